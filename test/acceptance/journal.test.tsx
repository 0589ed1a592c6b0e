import type { TestContext } from '@test/support/test-context'
import type { JournalEntry } from '@/domain/journal/journal-entry'
import { sqlProbe } from '@test/support/app-activity'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { seedJournalEntry } from '@test/support/journal'
import { advanceClock, createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { listJournalDrafts } from '@/db/journal/drafts'
import { listJournalPage } from '@/db/journal/entries'
import { MS_PER_HOUR } from '@/domain/date'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function renderJournal(entries: Partial<JournalEntry>[] = []) {
  for (const overrides of entries)
    await seedJournalEntry(context, overrides)
  await renderApp(context, { name: 'Journal' })
}

function listEntries() {
  return listJournalPage(context.database, {}, null)
}

describe('writing', () => {
  it('adds a second entry to a day in two taps', async () => {
    await renderJournal([{ date: '2027-01-13', minuteOfDay: 480 }])
    await pressRole('radio', 'Great')
    await pressButton('Save')
    expect(await listEntries()).toMatchObject([{ date: '2027-01-13', mood: 5 }, { date: '2027-01-13', mood: 3 }])
  })

  it('dates a new entry today after one with only a mood was left yesterday', async () => {
    await renderJournal()
    await pressButton('New entry')
    await pressRole('radio', 'Good')
    await pressButton('Back')
    await advanceClock(context, 24 * MS_PER_HOUR)
    await pressButton('New entry')
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-14')
  })

  it.each([
    { position: 'beside the field', message: 'Choose a mood.' },
    { position: 'above Save', message: 'Check the marked fields.' },
  ])('reports a missing mood $position', async ({ message }) => {
    await renderJournal()
    await pressButton('New entry')
    await pressButton('Save')
    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  it('edits and backdates an entry', async () => {
    await renderJournal([{}])
    await pressButton(/Rainy day/)
    await fillField('Entry', 'Sunny day')
    await fillField('Date', '2027-01-02')
    await pressButton('Save')
    expect(await listEntries()).toMatchObject([{ date: '2027-01-02', text: 'Sunny day' }])
  })

  it('deletes an entry after confirmation', async () => {
    await renderJournal([{}])
    await pressButton(/Rainy day/)
    await pressButton('Delete')
    await pressButton('Delete')
    expect(await screen.findByText('Your journal is empty')).toBeOnTheScreen()
  })
})

describe('a draft', () => {
  beforeEach(async () => {
    await renderJournal()
    await pressRole('radio', 'Good')
    await fillField('Entry', 'Half a thought')
  })

  it('asks before it closes when the last change was not stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    sqlProbe.failurePattern = /INTO journal_drafts/
    await fillField('Entry', 'A whole thought')
    await pressButton('Back')
    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen()
  })

  it('closes on Save after a change that was not stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    sqlProbe.failurePattern = /INTO journal_drafts/
    await fillField('Entry', 'A whole thought')
    await pressButton('Save')
    expect(screen.getByRole('button', { name: /A whole thought/ })).toBeOnTheScreen()
  })

  it('survives a force-quit', async () => {
    await relaunchApp(context, { name: 'Journal' })
    await pressButton('Continue writing')
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Half a thought')
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked()
  })

  it('is deleted when the entry is saved', async () => {
    expect(await listJournalDrafts(context.database)).toHaveLength(1)

    await pressButton('Save')
    expect(await listJournalDrafts(context.database)).toEqual([])
  })

  it.each([
    [['Continue it on 13 Jan'], { date: '2027-01-13', text: 'Half a thought' }],
    [['Move it to 5 Jan'], { date: '2027-01-05', text: 'Half a thought' }],
    [['Discard it and start again', 'Discard'], { date: '2027-01-05', text: '' }],
  ])('follows the choice %j when an entry is added to another day', async (buttonNames, expectedEntry) => {
    context = await relaunchApp(context, { name: 'JournalEditor', params: { entryId: null, date: '2027-01-05', mood: 3 } })
    for (const buttonName of buttonNames)
      await pressButton(buttonName)
    await pressButton('Save')
    expect(await listEntries()).toMatchObject([expectedEntry])
  })

  it('does not backdate the next day’s mood when it has no text', async () => {
    await fillField('Entry', '')
    await advanceClock(context, 24 * MS_PER_HOUR)
    await relaunchApp(context, { name: 'JournalEditor', params: { entryId: null, mood: 5 } })
    expect(await screen.findByLabelText('Date')).toHaveDisplayValue('2027-01-14')
  })

  it('can be discarded', async () => {
    await pressButton('Discard')
    await pressButton('Discard')
    await pressRole('radio', 'Good')
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('')
  })
})

describe('browsing', () => {
  it('searches without case or accents', async () => {
    await renderJournal([{}, { text: 'Un café' }])
    await fillField('Search your journal', 'CAFE')
    expect(screen.getByText('Un café')).toBeOnTheScreen()
    expect(screen.queryByText('Rainy day')).toBeNull()
  })

  it('marks a calendar day with its average mood', async () => {
    await renderJournal([{ mood: 3 }, { mood: 5 }])
    await pressRole('radio', 'Calendar')
    expect(screen.getByRole('button', { name: 'Tuesday 12 January, Good' })).toBeOnTheScreen()
  })

  it('charts the mood by day', async () => {
    await renderJournal([{ date: '2027-01-10', mood: 2 }, { mood: 5 }])
    await pressRole('radio', 'Trends')
    expect(screen.getByLabelText('Mood by day, 10 Jan: 2, 12 Jan: 5')).toBeOnTheScreen()
  })
})
