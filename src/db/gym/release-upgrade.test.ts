import type { TestContext } from '@test/support/test-context'
import { openReleaseFixture } from '@test/support/release-fixture'
import { insertAllDerivedGymRows } from './derived-rows'
import { listRoutines } from './routines'
import { findActiveWorkout } from './workouts'

describe('the gym data of release 1.0.0', () => {
  let context: TestContext
  beforeEach(async () => {
    context = await openReleaseFixture('1.0.0')
  })

  it('keeps its routines in alphabetical order', async () => {
    expect((await listRoutines(context.database)).map(routine => routine.name)).toEqual(['Leg day', 'Pull day', 'Push day'])
  })

  it('links the exercises of a workout to their routine items', async () => {
    const workout = await findActiveWorkout(context.database)

    expect(workout?.exercises.map(exercise => exercise.routineItemId)).toEqual(['0', '1', '2', '3', '4'])
  })

  it.each(['exercise_summaries', 'personal_records'])('has the %s that the app computes', async (tableName) => {
    const { database } = context
    const migratedRows = await database.listRows(`SELECT * FROM ${tableName}`)

    await database.executeScript('DELETE FROM exercise_summaries')
    await insertAllDerivedGymRows(database)

    expect(migratedRows).toEqual(await database.listRows(`SELECT * FROM ${tableName}`))
  })
})
