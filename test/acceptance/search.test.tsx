import type { TestContext } from '@test/support/test-context'
import { seedTask } from '@test/support/agenda'
import { fillField, pressButton } from '@test/support/interactions'
import { seedJournalEntry } from '@test/support/journal'
import { changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { seedExam, seedSubject } from '@test/support/school'
import { screen } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { upsertNote } from '@/db/notes/notes'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function searchFromHome(searchText: string) {
  await renderApp(context)
  await pressButton('Search')
  await fillField('Search everything', searchText)
}

function seedNote(text: string) {
  return upsertNote(context.database, { id: 'note', kind: 'note', text, isPinned: false, updatedAt: context.clock.getNow() })
}

describe('search', () => {
  it('groups the results by kind', async () => {
    await seedNote('Passport number')
    await seedTask(context, { title: 'Renew passport' })

    await searchFromHome('passport')

    expect(screen.getAllByRole('heading').map(heading => heading.children.join(''))).toEqual(['Search', 'Notes', 'Tasks'])
  })

  it('marks the match in its original spelling', async () => {
    await seedNote('Summer\nPack light\nTrain to Łódź at noon')

    await searchFromHome('lodz')

    expect(screen.getByText('Łódź')).toHaveStyle({ textDecorationLine: 'underline' })
  })

  it('shows an edit after returning from a result', async () => {
    await seedTask(context, { title: 'Renew passport' })
    await searchFromHome('passport')

    await pressButton('Renew passport, Today')
    await fillField('Title', 'Collect passport')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Collect passport, Today' })).toBeOnTheScreen()
  })

  it('lists every result of a kind after See all', async () => {
    for (const taskIndex of range(6))
      await seedTask(context, { title: `Passport ${taskIndex}` })
    await searchFromHome('passport')

    await pressButton('See all: Tasks')

    expect(screen.getAllByRole('button', { name: /^Passport/ })).toHaveLength(6)
  })

  it('leaves out hidden Studies', async () => {
    await seedExam(context, await seedSubject(context), { title: 'Midterm' })
    context.settingsStore.setState({ isStudiesHidden: true })

    await searchFromHome('midterm')

    expect(screen.getByText('Nothing found')).toBeOnTheScreen()
  })

  it('removes journal results when the journal locks', async () => {
    await seedJournalEntry(context, { text: 'Rainy day' })
    context.journalLockStore.setState({ isUnlocked: true })
    context.settingsStore.setState({ isJournalLockEnabled: true })
    await searchFromHome('rainy')
    expect(screen.getByText('Rainy day')).toBeOnTheScreen()

    await changeAppState('background')

    expect(screen.queryByText('Rainy day')).toBeNull()
  })
})
