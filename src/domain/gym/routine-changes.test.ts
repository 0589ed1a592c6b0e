import type { Routine } from './routine'
import type { Workout, WorkoutExercise } from './workout'
import { BENCH_PRESS_ID, logRoutineWorkout, seedRoutine, SQUAT_ID } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { findRoutine } from '@/db/gym/routines'
import { applyRoutineChanges, isRemoval, listRoutineChanges } from './routine-changes'

describe('a workout that skipped a set of bench press and the plank', () => {
  let routine: Routine
  let workout: Workout
  beforeAll(async () => {
    const context = await createTestContext()
    const routineId = await seedRoutine(context, [
      { setCount: 2, incrementKg: 1 },
      { exerciseId: 'plank' },
      { exerciseId: SQUAT_ID, setCount: 1 },
    ])
    routine = (await findRoutine(context.database, routineId))!
    workout = await logRoutineWorkout(context, routineId, [[[60, 10]], [], [[80, 10]]])
  })

  function applyDefaultChanges(exercises: WorkoutExercise[]) {
    const changes = listRoutineChanges(routine, { ...workout, exercises })
    return applyRoutineChanges(routine, changes.filter(change => !isRemoval(change))).items
  }

  it('changes nothing without its removals', () => {
    expect(applyDefaultChanges(workout.exercises)).toEqual(routine.items)
  })

  it('keeps the other targets when its removals are applied', () => {
    expect(applyRoutineChanges(routine, listRoutineChanges(routine, workout)).items)
      .toMatchObject([{ exerciseId: BENCH_PRESS_ID, setCount: 1, incrementKg: 1 }, { exerciseId: SQUAT_ID }])
  })

  it('reorders the done items around the skipped one', () => {
    expect(applyDefaultChanges([...workout.exercises].reverse()).map(item => item.exerciseId))
      .toEqual([SQUAT_ID, 'plank', BENCH_PRESS_ID])
  })

  it('applies a new superset to the routine', () => {
    const exercises = workout.exercises.map(exercise => ({ ...exercise, supersetId: 'pair' }))

    expect(applyDefaultChanges(exercises).map(item => item.supersetId)).toEqual(['pair', null, 'pair'])
  })
})
