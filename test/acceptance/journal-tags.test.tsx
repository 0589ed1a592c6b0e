import type { TestContext } from '@test/support/test-context'
import { fillField, flushUpdates, pressButton, pressRole } from '@test/support/interactions'
import { seedJournalEntry } from '@test/support/journal'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedJournalEntry(context, { date: '2027-01-10', mood: 2, text: 'Deadline', tagIds: ['work'] })
  await seedJournalEntry(context, { date: '2027-01-11', mood: 5, text: 'Promotion', tagIds: ['work', 'friends'] })
  await seedJournalEntry(context, { date: '2027-01-12', mood: 5, text: 'Picnic', tagIds: ['friends'] })
})

async function enableSetting(label: string) {
  await pressButton('Journal settings')
  await fireEvent(screen.getByLabelText(label), 'valueChange', true)
  await flushUpdates()
  await pressButton('Back')
}

describe('the journal', () => {
  beforeEach(() => renderApp(context, { name: 'Journal' }))

  it('saves an entry with a chosen tag and a new one', async () => {
    await pressRole('radio', 'Good')
    await pressRole('checkbox', 'Family')
    await pressButton('New tag')
    await fillField('Name', 'Cooking')
    // The sheet's button precedes the screen's footer.
    await fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]!)
    await flushUpdates()
    await pressButton('Save')
    expect(screen.getByText('Family · Cooking')).toBeOnTheScreen()
  })

  it('renames a tag in its entries', async () => {
    await pressButton('Journal settings')
    await pressButton('Work')
    await fillField('Name', 'Office')
    await pressButton('Save')
    await pressButton('Back')
    expect(screen.getByText('Friends · Office')).toBeOnTheScreen()
  })

  it('saves an entry with a photo', async () => {
    await pressRole('radio', 'Good')
    await pressButton('Add photos')
    await pressButton('Take a photo')
    await pressButton('Save')
    expect(screen.getByLabelText('1 photo')).toBeOnTheScreen()
  })

  it('filters by tag and mood together', async () => {
    await pressButton('Filter by mood or tag')
    await pressRole('checkbox', 'Only Work')
    await pressRole('checkbox', 'Only Great')
    expect(screen.getByText(/Deadline|Promotion|Picnic/)).toHaveTextContent('Promotion')
  })

  it('shows the average mood of a tag', async () => {
    await pressRole('radio', 'Trends')
    expect(screen.getByText('3.5 · 2 entries')).toBeOnTheScreen()
  })

  it('shows the year as a grid', async () => {
    await pressRole('radio', 'Trends')
    expect(screen.getByLabelText('January 2027: Good, 3 days')).toBeOnTheScreen()
  })

  it('reminds until the day has an entry', async () => {
    await enableSetting('Daily reminder')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-13 21:00 Journal'])

    await pressRole('radio', 'Good')
    await pressButton('Save')
    expect((await listPendingSummaries(context))[0]).toBe('2027-01-14 21:00 Journal')
  })

  it('hides its entries and the app’s preview in the background once the lock is on', async () => {
    await enableSetting('Lock the journal')
    await changeAppState('background')
    expect(screen.queryByText('Picnic')).toBeNull()
    expect(context.deviceLock.isPreviewHidden()).toBe(true)
  })

  it('keeps unsaved text while it is locked', async () => {
    await enableSetting('Lock the journal')
    await pressRole('radio', 'Good')
    await fillField('Entry', 'Half a thought')
    await changeAppState('background')
    await changeAppState('active')
    await pressButton('Unlock')
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Half a thought')
  })
})

describe('a locked journal', () => {
  beforeEach(() => {
    context.settingsStore.setState({ isJournalLockEnabled: true, dashboardCards: ['mood'] })
    context.deviceLock.setAuthenticationOutcome('refused')
  })

  it('stays closed when the prompt is refused', async () => {
    await renderApp(context, { name: 'Journal' })
    await pressButton('Unlock')
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen()
    expect(screen.queryByText('Picnic')).toBeNull()
  })

  it('locks again when the background and active events arrive before one render', async () => {
    context.deviceLock.setAuthenticationOutcome('accepted')
    await renderApp(context, { name: 'Journal' })
    expect(screen.getByText('Picnic')).toBeOnTheScreen()
    await changeAppState('background', 'active')
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen()
  })

  it('shows no mood on Home', async () => {
    await seedJournalEntry(context, { date: '2027-01-13' })
    await renderApp(context)
    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen()
    expect(screen.queryByLabelText(/Great/)).toBeNull()
  })
})
