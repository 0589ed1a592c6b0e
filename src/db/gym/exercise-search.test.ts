import type { TestContext } from '@test/support/test-context'
import type { Database } from '@/db/database'
import type { ExerciseFilter } from '@/domain/gym/exercise'
import { seedFinishedWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { groupBy, memoize, uniq } from 'es-toolkit'
import catalogue from '@/assets/exercises.json'
import { listOneLetterEdits } from '@/domain/gym/word-correction'
import { listMatchingExercises } from './exercise-search'

const NO_FILTER: ExerciseFilter = { searchText: '', muscles: [], equipment: null }

async function searchNames({ database }: TestContext, filter: Partial<ExerciseFilter>) {
  const results = await listMatchingExercises(database, { ...NO_FILTER, ...filter }, null)
  return results.map(result => result.name)
}

describe('listMatchingExercises', () => {
  let context: TestContext
  beforeAll(async () => {
    context = await createTestContext()
  })

  it.each([
    ['bench', 'Bench Press (Barbell)'],
    ['ben', 'Bench Press (Barbell)'],
    ['press bench incline', 'Incline Bench Press (Barbell)'],
    ['RDL', 'Romanian Deadlift (Barbell)'],
    ['pec deck', 'Chest Fly (Machine)'],
    ['skull crushers', 'Skullcrusher (Barbell)'],
    ['pullups', 'Pull Up'],
    ['sentadilla', 'Squat (Barbell)'],
    ['press banca', 'Bench Press (Barbell)'],
    ['jalón al pecho', 'Lat Pulldown (Cable)'],
    ['lagartijas', 'Push Up'],
    ['de', 'Deadlift (Barbell)'],
    ['back squat', 'Squat (Barbell)'],
    ['db row', 'Single Arm Row (Dumbbell)'],
    ['low to high cable fly', 'Low to High Fly (Cable)'],
    ['high to low cable fly', 'Cable Crossover'],
  ])('ranks the common lift first for "%s"', async (searchText, expectedName) => {
    expect((await searchNames(context, { searchText }))[0]).toBe(expectedName)
  })

  it.each([
    ['dumbell curl', 'Bicep Curl (Dumbbell)'],
    ['sqaut', 'Squat (Barbell)'],
    ['dedlift', 'Deadlift (Barbell)'],
    ['dead lift', 'Deadlift (Barbell)'],
    ['bnech press', 'Bench Press (Barbell)'],
    ['latteral rase', 'Lateral Raise (Dumbbell)'],
    ['bulgerian', 'Bulgarian Split Squat (Dumbbell)'],
    ['lat puldown', 'Lat Pulldown (Cable)'],
    ['lat pulldo', 'Lat Pulldown (Cable)'],
    ['skullcru', 'Skullcrusher (Barbell)'],
    ['bench prss', 'Bench Press (Barbell)'],
    ['vench press', 'Bench Press (Barbell)'],
    ['bicep cul', 'Bicep Curl (Dumbbell)'],
    ['push upp', 'Push Up'],
    ['hipthrust', 'Hip Thrust (Barbell)'],
    ['latpulldown', 'Lat Pulldown (Cable)'],
    ['legpress', 'Leg Press (Machine)'],
    ['inclinebenchpress', 'Incline Bench Press (Barbell)'],
    ['bulgeryan', 'Bulgarian Split Squat (Dumbbell)'],
    ['sentadila', 'Squat (Barbell)'],
    ['press dr banca', 'Bench Press (Barbell)'],
  ])('corrects the typo in "%s"', async (searchText, expectedName) => {
    expect((await searchNames(context, { searchText }))[0]).toBe(expectedName)
  })

  it('has the lift in the first three results for 99% of the one-letter edits of the 50 most common names', async () => {
    // Most edits of a name produce the same SQL statement.
    const listRows = memoize(
      ([sql, params]: Parameters<Database['listRows']>) => context.database.listRows<never>(sql, params),
      { getCacheKey: statement => statement.join() },
    )
    const database: Database = { ...context.database, listRows: (...statement) => listRows(statement) }
    const failedQueries: string[] = []
    let searchCount = 0
    for (const [shortName, lifts] of Object.entries(groupBy(catalogue.slice(0, 50), ({ name }) => name.replace(/ \(.*/, '')))) {
      for (const searchText of uniq(listOneLetterEdits(shortName.toLowerCase()))) {
        const firstNames = (await searchNames({ ...context, database }, { searchText })).slice(0, 3)
        failedQueries.push(...lifts.filter(lift => !firstNames.includes(lift.name)).map(lift => `${searchText}: ${lift.name}`))
        searchCount += lifts.length
      }
    }

    expect(failedQueries.length / searchCount).toBeLessThanOrEqual(0.01)
  })

  it.each([
    ['abs', 'abs'],
    ['quads', 'quads'],
    ['glúteos', 'glutes'],
  ] as const)('reads "%s" as a muscle', async (searchText, muscle) => {
    const results = await listMatchingExercises(context.database, { ...NO_FILTER, searchText }, null)

    expect(results.filter(result => result.primaryMuscles.includes(muscle))).toHaveLength(30)
  })

  it('continues a search whose first page needed the second pass', async () => {
    const filter = { ...NO_FILTER, searchText: 'push upp' }
    const firstPage = await listMatchingExercises(context.database, filter, null)

    expect(await listMatchingExercises(context.database, filter, firstPage.at(-1)!)).not.toEqual([])
  })

  it.each(['zzzzzz', `'; DROP TABLE exercises; --`])('returns nothing for "%s"', async (searchText) => {
    expect(await searchNames(context, { searchText })).toEqual([])
  })

  it('combines the muscle and equipment filters', async () => {
    expect(await searchNames(context, { muscles: ['neck'], equipment: 'machine' })).toEqual(['Four Way Neck (Machine)'])
  })

  it('continues after the last result of a page', async () => {
    const firstPage = await listMatchingExercises(context.database, NO_FILTER, null)

    const secondPage = await listMatchingExercises(context.database, NO_FILTER, firstPage.at(-1)!)

    expect(new Set([...firstPage, ...secondPage].map(result => result.id)).size).toBe(60)
  })

  it('ranks an exercise that the user has done above the others', async () => {
    const contextWithHistory = await createTestContext()
    await seedFinishedWorkout(contextWithHistory, { exerciseId: 'incline-push-up', sets: [{ reps: 10 }] })

    expect((await searchNames(contextWithHistory, { searchText: 'incline' }))[0]).toBe('Incline Push Up')
  })
})
