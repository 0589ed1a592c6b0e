import type { TestContext } from './test-context'
import type { Routine, RoutineItem } from '@/domain/gym/routine'
import type { SetValues, Workout } from '@/domain/gym/workout'
import { findExercise } from '@/db/gym/exercises'
import { upsertRoutine } from '@/db/gym/routines'
import { findWorkout } from '@/db/gym/workouts'
import { MS_PER_HOUR } from '@/domain/date'
import { createRoutineItem } from '@/domain/gym/routine'
import { EMPTY_SET } from '@/domain/gym/set-plan'
import { finishWorkout } from '@/services/gym/finish-workout'
import { storeLoggedWorkouts } from '@/services/gym/logged-workouts'
import { completeSet } from '@/services/gym/sets'
import { startWorkout } from '@/services/gym/start-workout'

export const BENCH_PRESS_ID = 'bench-press-barbell'
export const SQUAT_ID = 'squat-barbell'

type ItemOverrides = Partial<RoutineItem>

/** Stores the routine "Push day". An item defaults to bench press, 3 × 10, with 90 s of rest. */
export async function seedRoutine(context: TestContext, itemOverrides: ItemOverrides[] = [{}], routine?: Partial<Routine>) {
  const id = context.generateId()
  const items = await Promise.all(itemOverrides.map(async (overrides, itemIndex) => {
    const exercise = await findExercise(context.database, overrides.exerciseId ?? BENCH_PRESS_ID)
    return { ...createRoutineItem(String(itemIndex), exercise!), ...overrides }
  }))
  await upsertRoutine(context.database, { id, name: 'Push day', weekdays: [], items, ...routine })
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

type SetResult = [weightKg: number, reps: number]

/** Starts a routine a day later, ticks `results[exerciseIndex][setIndex]`, finishes, and returns the workout. */
export async function logRoutineWorkout(context: TestContext, routineId: string, results: SetResult[][]): Promise<Workout> {
  context.clock.advanceBy(24 * MS_PER_HOUR)
  const { id: workoutId, exercises } = await loadWorkout(context, await startWorkout(context, { kind: 'routine', routineId }))
  for (const [exerciseIndex, setResults] of results.entries()) {
    for (const [setIndex, [weightKg, reps]] of setResults.entries())
      await completeSet(context, { workoutId, setId: exercises[exerciseIndex]!.sets[setIndex]!.id, values: { weightKg, reps } })
  }
  await finishWorkout(context, { workoutId })
  return loadWorkout(context, workoutId)
}
