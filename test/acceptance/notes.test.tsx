import type { TestContext } from '@test/support/test-context'
import { sqlProbe } from '@test/support/app-activity'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { listNotePage, upsertNote } from '@/db/notes/notes'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await upsertNote(context.database, { id: 'older', kind: 'idea', text: 'Open a café', isPinned: false, updatedAt: 1 })
  await upsertNote(context.database, { id: 'newer', kind: 'note', text: 'Packing\nPassport', isPinned: false, updatedAt: 2 })
  await renderApp(context, { name: 'Notes' })
})

async function listNoteIds() {
  const notes = await listNotePage(context.database, { kind: null, searchText: '' }, null)
  return notes.map(note => note.id)
}

describe('editing', () => {
  it('keeps typed text after a force-quit', async () => {
    await pressButton('New note')
    await fillField('Text', 'Call the plumber')
    await relaunchApp(context, { name: 'Notes' })
    expect(await screen.findByText('Call the plumber')).toBeOnTheScreen()
  })

  it('shows an edit in the list', async () => {
    await pressButton(/^Packing/)
    await fillField('Text', 'Packing\nCharger')
    await pressButton('Back')
    expect(screen.getByText('Charger')).toBeOnTheScreen()
  })

  it('discards a note that is left blank', async () => {
    await pressButton('New note')
    await fillField('Text', 'x')
    await fillField('Text', ' \n')
    await pressButton('Back')
    expect(await listNoteIds()).toEqual(['newer', 'older'])
  })

  it('moves a pinned note to the top', async () => {
    await pressButton(/^Open a café/)
    await pressButton('Pin')
    expect(await listNoteIds()).toEqual(['older', 'newer'])
  })

  it('restores a deleted note with undo', async () => {
    await pressButton(/^Packing/)
    await pressButton('Delete')
    expect(screen.queryByText('Packing')).toBeNull()

    await pressButton('Undo')
    expect(screen.getByText('Packing')).toBeOnTheScreen()
  })
})

describe('a note whose text is cleared', () => {
  it('is deleted with Undo', async () => {
    await pressButton(/^Packing/)
    await fillField('Text', 'P')
    await fillField('Text', '')
    await pressButton('Back')
    expect(await listNoteIds()).toEqual(['older'])

    await pressButton('Undo')
    expect(screen.getByText('Passport')).toBeOnTheScreen()
  })

  it('stays when it has a photo', async () => {
    await pressButton(/^Packing/)
    await pressButton('Add photos')
    await pressButton(/library/i)
    await fillField('Text', '')
    await pressButton('Back')
    expect(screen.getByRole('button', { name: /^Untitled.*photo/ })).toBeOnTheScreen()
  })
})

describe('a note whose save has failed', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    await pressButton(/^Packing/)
    sqlProbe.failurePattern = /INTO notes/
    await fillField('Text', 'Packing\nCharger')
    sqlProbe.failurePattern = null
  })

  it('asks before it closes', async () => {
    await pressButton('Back')
    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen()
  })

  it('is stored by a retry', async () => {
    await pressButton('Try again')
    await pressButton('Back')
    expect(screen.getByText('Charger')).toBeOnTheScreen()
  })
})

describe('a checklist', () => {
  beforeEach(async () => {
    await pressButton(/^Packing/)
    await pressButton('Checklist')
    await fillField('Add an item', 'Charger')
    await pressButton('Add')
    await pressRole('checkbox', 'Passport')
  })

  it('shows its progress in the list', async () => {
    await pressButton('Back')
    expect(screen.getByText(/1 of 2 ticked/)).toBeOnTheScreen()
  })

  it('keeps an item that is typed but not added', async () => {
    await fillField('Add an item', 'Socks')
    await pressButton('Back')
    expect(screen.getByText(/1 of 3 ticked/)).toBeOnTheScreen()
  })

  it('is sent as text with its boxes', async () => {
    const handleShare = jest.fn()
    context.sharedTexts.subscribe(handleShare)
    await pressButton('Send as text')
    expect(handleShare).toHaveBeenCalledWith('Packing\n☑ Passport\n☐ Charger')
  })
})

describe('finding', () => {
  it('searches without case or accents', async () => {
    await fillField('Search notes and ideas', 'CAFE')
    expect(screen.getByText('Open a café')).toBeOnTheScreen()
    expect(screen.queryByText('Packing')).toBeNull()
  })

  it('lists only ideas under Ideas, including a new one', async () => {
    await pressRole('radio', 'Ideas')
    await pressButton('New idea')
    await fillField('Text', 'Learn to sail')
    await pressButton('Back')
    expect(screen.getByText('Learn to sail')).toBeOnTheScreen()
    expect(screen.queryByText('Packing')).toBeNull()
  })
})
