import type { TestContext } from './test-context'
import type { RoutineItem } from '@/domain/gym/routine'
import type { SetValues, Workout } from '@/domain/gym/workout'
import { findExercise } from '@/db/gym/exercises'
import { upsertRoutine } from '@/db/gym/routines'
import { findWorkout } from '@/db/gym/workouts'
import { MS_PER_HOUR } from '@/domain/date'
import { createRoutineItem } from '@/domain/gym/routine'
import { EMPTY_SET } from '@/domain/gym/set-plan'
import { storeLoggedWorkouts } from '@/services/gym/logged-workouts'
import { startWorkout } from '@/services/gym/start-workout'

export const BENCH_PRESS_ID = 'bench-press-barbell'
export const SQUAT_ID = 'squat-barbell'

type ItemOverrides = Partial<RoutineItem>

/** Stores the routine "Push day". An item defaults to bench press, 3 × 10, with 90 s of rest. */
export async function seedRoutine(context: TestContext, itemOverrides: ItemOverrides[] = [{}]): Promise<string> {
  const id = context.generateId()
  const items = await Promise.all(itemOverrides.map(async (overrides) => {
    const exercise = await findExercise(context.database, overrides.exerciseId ?? BENCH_PRESS_ID)
    return { ...createRoutineItem(exercise!), ...overrides }
  }))
  await upsertRoutine(context.database, { id, name: 'Push day', items })
  return id
}

export async function loadWorkout(context: TestContext, workoutId: string): Promise<Workout> {
  return (await findWorkout(context.database, workoutId))!
}

export async function seedActiveWorkout(context: TestContext, itemOverrides?: ItemOverrides[]): Promise<Workout> {
  const routineId = await seedRoutine(context, itemOverrides)
  return loadWorkout(context, await startWorkout(context, { kind: 'routine', routineId }))
}

interface FinishedWorkoutOptions {
  sets: Partial<SetValues>[]
  exerciseId?: string
  daysAgo?: number
  name?: string
}

/** Stores a one-hour workout of one exercise. */
export async function seedFinishedWorkout(context: TestContext, options: FinishedWorkoutOptions): Promise<string> {
  const { sets, exerciseId = BENCH_PRESS_ID, daysAgo = 2, name = 'Earlier workout' } = options
  const startedAt = context.clock.getNow() - daysAgo * 24 * MS_PER_HOUR
  const exercise = { exerciseId, note: '', supersetId: null, sets: sets.map(set => ({ ...EMPTY_SET, rpe: null, ...set })) }
  const [workoutId] = await storeLoggedWorkouts(context, context.database, [
    { name, note: '', startedAt, endedAt: startedAt + MS_PER_HOUR, exercises: [exercise] },
  ])
  return workoutId!
}
