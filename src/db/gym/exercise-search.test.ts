import type { TestContext } from '@test/support/test-context'
import type { ExerciseFilter } from '@/domain/gym/exercise'
import { seedFinishedWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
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
  ])('corrects the typo in "%s"', async (searchText, expectedName) => {
    expect((await searchNames(context, { searchText }))[0]).toBe(expectedName)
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
