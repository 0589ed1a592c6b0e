import type { SqlExecutor } from '@/db/database'
import type { PlannedExercise } from '@/domain/gym/set-plan'
import type { SetValues, WorkoutSession } from '@/domain/gym/workout'
import type { WeightUnit } from '@/domain/units'
import type { ServiceContext } from '@/services/dependencies'
import { findRoutine } from '@/db/gym/routines'
import { insertSetEntries } from '@/db/gym/set-entries'
import { getNextExerciseSortIndex, insertWorkoutExercises } from '@/db/gym/workout-exercises'
import { findActiveSession, getWorkout, insertWorkoutSessions } from '@/db/gym/workouts'
import { toExerciseTargets } from '@/domain/gym/routine'
import { copySetValues } from '@/domain/gym/set-plan'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite } from '@/services/commit-write'
import { getWorkoutSession } from './edit-workout'
import { planRoutines } from './plan-routines'
import { appendPlannedExercises, toWorkoutExerciseRow } from './workout-exercises'

export type WorkoutSource
  = | { kind: 'empty' }
    | { kind: 'routine', routineId: string }
    | { kind: 'repeat', workoutId: string }

interface WorkoutPlan extends Pick<WorkoutSession, 'name' | 'routineId'> {
  exercises: PlannedExercise[]
}

type SessionStart = Pick<WorkoutSession, 'id' | 'startedAt'>
type NewSession = SessionStart & Pick<WorkoutSession, 'name' | 'routineId'>

/** A planned exercise that already has IDs, because the watch refers to them before the phone has stored it. */
export interface PreparedExercise extends PlannedExercise {
  id: string
  sets: readonly (SetValues & { id: string })[]
}

async function planRepeat(executor: SqlExecutor, workoutId: string): Promise<WorkoutPlan> {
  const workout = await getWorkout(executor, await getWorkoutSession(executor, workoutId))
  const exercises = workout.exercises.map(exercise => (
    { ...exercise, progressionKg: null, sets: exercise.sets.map(set => copySetValues(set, exercise.setMetricKind)) }
  ))
  return { ...workout, exercises }
}

async function planWorkout(executor: SqlExecutor, source: WorkoutSource, startedAt: number, weightUnit: WeightUnit) {
  if (source.kind === 'empty')
    return { name: i18n.t('workout.defaultName', { ns: 'gym' }), routineId: null, exercises: [] }
  if (source.kind === 'repeat')
    return planRepeat(executor, source.workoutId)

  const routine = await findRoutine(executor, source.routineId)
  if (!routine)
    throw new Error(`No routine has routineId ${source.routineId}`)
  const [plan] = await planRoutines(executor, [routine], startedAt, weightUnit)
  return plan!
}

async function insertActiveSession(transaction: SqlExecutor, session: NewSession) {
  const activeSession = await findActiveSession(transaction)
  if (activeSession)
    throw new UserFacingError(`Workout ${activeSession.id} is active`, i18n.t('start.activeTitle', { ns: 'gym' }))
  await insertWorkoutSessions(transaction, [{ ...session, note: '', state: 'active', endedAt: null }])
}

/** Returns the new workout's ID. Rejects while another workout is active. */
export function startWorkout(context: ServiceContext, params: WorkoutSource & Partial<SessionStart>): Promise<string> {
  const { id = context.generateId(), startedAt = context.clock.getNow() } = params
  return commitWrite(context, ['activeWorkout', 'workoutState'], async (transaction) => {
    const { weightUnit } = context.settingsStore.getState()
    const { name, routineId, exercises } = await planWorkout(transaction, params, startedAt, weightUnit)
    await insertActiveSession(transaction, { id, routineId, name, startedAt })
    await appendPlannedExercises(context, transaction, { id, endedAt: null }, exercises)
    return id
  })
}

export async function insertPreparedExercise(transaction: SqlExecutor, sessionId: string, exercise: PreparedExercise) {
  const { id, sets } = exercise
  const sortIndex = await getNextExerciseSortIndex(transaction, sessionId)
  await insertWorkoutExercises(transaction, [toWorkoutExerciseRow(exercise, sessionId, sortIndex)])
  await insertSetEntries(transaction, sets.map((set, setIndex) => (
    { ...set, workoutExerciseId: id, sortIndex: setIndex, rpe: null, doneAt: null }
  )))
}

/** Stores a workout that the watch has started. Rejects while another workout is active. */
export function startPreparedWorkout(context: ServiceContext, workout: NewSession & { exercises: PreparedExercise[] }) {
  const { exercises, ...session } = workout
  return commitWrite(context, ['activeWorkout', 'workoutState'], async (transaction) => {
    await insertActiveSession(transaction, session)
    const routine = session.routineId === null ? null : await findRoutine(transaction, session.routineId)
    for (const [exerciseIndex, exercise] of exercises.entries()) {
      // The routine can have changed since the watch received it.
      const item = routine?.items[exerciseIndex]
      const targets = item?.exerciseId === exercise.exerciseId ? toExerciseTargets(item) : {}
      await insertPreparedExercise(transaction, session.id, { ...exercise, ...targets })
    }
  })
}
