import type { TestContext } from '@test/support/test-context'
import { seedEvent, seedTask } from '@test/support/agenda'
import { seedGoal } from '@test/support/goals'
import { loadWorkout, seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { seedJournalEntry } from '@test/support/journal'
import { createReleaseEnvironment } from '@test/support/release-fixture'
import { seedAssignment, seedExam, seedSubject } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { seedExpense, seedTrip } from '@test/support/trips'
import { range } from 'es-toolkit'
import { createDatabase } from '@/db/database'
import { listMatchingExercises } from '@/db/gym/exercise-search'
import { updateWorkoutExercise } from '@/db/gym/workout-exercises'
import { updateWorkoutSession } from '@/db/gym/workouts'
import { upsertNote } from '@/db/notes/notes'
import { listPastItemPage } from '@/db/shopping/shopping-items'
import { listSearchableKinds } from '@/domain/search/search-result'
import { loadSearchGroups, loadSearchPage } from './search-results'

const ALL_KINDS = listSearchableKinds({ isStudiesHidden: false, isJournalLocked: false })
const TEXT = 'Train to Łódź'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function listMatchingKinds(searchText: string) {
  return (await loadSearchGroups(context, ALL_KINDS, searchText)).map(group => group.id)
}

function seedWorkout(name?: string) {
  return seedFinishedWorkout(context, { name, sets: [{ weightKg: 60, reps: 5 }] })
}

async function seedExerciseNote(note: string) {
  const { exercises } = await loadWorkout(context, await seedWorkout())
  await updateWorkoutExercise(context.database, exercises[0]!.id, { note })
}

describe('loadSearchGroups', () => {
  it.each<[string, string, () => Promise<unknown>]>([
    ['note', 'text', () => upsertNote(context.database, { id: 'id', kind: 'idea', text: TEXT, isPinned: false, updatedAt: 0 })],
    ['journalEntry', 'text', () => seedJournalEntry(context, { text: TEXT })],
    ['task', 'title', () => seedTask(context, { title: TEXT })],
    ['event', 'location', () => seedEvent(context, { location: TEXT })],
    ['exam', 'title', async () => seedExam(context, await seedSubject(context), { title: TEXT })],
    ['assignment', 'title', async () => seedAssignment(context, await seedSubject(context), { title: TEXT })],
    ['habit', 'name', () => seedHabit(context, { name: TEXT })],
    ['goal', 'title', () => seedGoal(context, { title: TEXT })],
    ['trip', 'name', () => seedTrip(context, { name: TEXT })],
    ['expense', 'description', async () => seedExpense(context, await seedTrip(context), { description: TEXT })],
    ['workout', 'name', () => seedWorkout(TEXT)],
    ['workout', 'note', async () => updateWorkoutSession(context.database, await seedWorkout(), { note: TEXT })],
    ['workout', 'exercise note', () => seedExerciseNote(TEXT)],
  ])('finds the kind %s by its %s', async (kind, _fieldName, seedItem) => {
    await seedItem()

    expect(await listMatchingKinds('lodz train')).toEqual([kind])
  })

  it('finds exams and assignments by the name of their subject', async () => {
    const subject = await seedSubject(context, { name: 'Álgebra' })
    await seedExam(context, subject)
    await seedAssignment(context, subject)

    expect(await listMatchingKinds('algebra')).toEqual(['exam', 'assignment'])
  })

  it.each(['deadl', 'deadlift', 'bench presses'])('finds an exercise for "%s"', async (searchText) => {
    expect(await listMatchingKinds(searchText)).toEqual(['exercise'])
  })

  it.each([' ', '*', '?', '[a-z]', '%', '\' OR 1 --'])('finds nothing for "%s"', async (searchText) => {
    await seedTask(context)

    expect(await listMatchingKinds(searchText)).not.toContain('task')
  })

  it('does not match part of an exercise name by a shortened word', async () => {
    expect(await listMatchingKinds('bencs')).toEqual([])
  })

  it('targets the next occurrence of a series', async () => {
    await seedEvent(context, { startDate: '2026-12-03', frequency: 'weekly', excludedDates: ['2027-01-14'] })

    const [group] = await loadSearchGroups(context, ALL_KINDS, 'dentist')

    expect(group?.results[0]?.target.params).toMatchObject({ date: '2027-01-21' })
  })
})

describe('loadSearchPage', () => {
  it('returns each result once across pages', async () => {
    await Promise.all(range(35).map(() => seedTask(context)))

    const firstPage = await loadSearchPage(context, 'task', 'landlord', null)
    const secondPage = await loadSearchPage(context, 'task', 'landlord', firstPage.at(-1)!)

    expect([secondPage.length, new Set([...firstPage, ...secondPage].map(result => result.id)).size]).toEqual([5, 35])
  })
})

describe('text stored by release 1.0.0', () => {
  beforeEach(async () => {
    const environment = await createReleaseEnvironment('1.0.0')
    const database = createDatabase(await environment.openSqlDriver())
    await database.executeScript(`
      UPDATE notes SET text = 'Łódź', search_text = 'łodz';
      UPDATE journal_entries SET text = 'Łódź', search_text = 'łodz';
      UPDATE shopping_items SET name = 'Łódź', search_text = 'łodz';
      UPDATE exercises SET name = 'Łódź', name_key = 'łodz', search_text = '| łodz |' WHERE catalogue_index IS NULL;
      UPDATE expenses SET description = 'Łódź';
      UPDATE workout_exercises SET note = 'Łódź';
      ${['events', 'exams', 'assignments', 'goals'].map(tableName => `UPDATE ${tableName} SET title = 'Łódź';`).join('')}
      ${['habits', 'trips'].map(tableName => `UPDATE ${tableName} SET name = 'Łódź';`).join('')}
    `)
    await database.close()
    context = await createTestContext(environment)
  })

  it('is found in every area that the release had', async () => {
    expect(await listMatchingKinds('lodz')).toEqual(ALL_KINDS.filter(kind => kind !== 'task'))
  })

  it('is found among past shopping items', async () => {
    expect(await listPastItemPage(context.database, { listId: 'default', searchText: 'lodz' }, null)).toHaveLength(1)
  })

  it('is found in the exercise library', async () => {
    const [exercise] = await listMatchingExercises(context.database, { searchText: 'lodz', equipment: null, muscles: [] }, null)

    expect(exercise).toMatchObject({ name: 'Łódź', isSecondPass: false })
  })
})
