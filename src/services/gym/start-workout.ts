import type { PlannedExercise } from './workout-exercises'
import type { SqlExecutor } from '@/db/database'
import type { WorkoutSession } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { findRoutine } from '@/db/gym/routines'
import { listPreviousSets } from '@/db/gym/set-entries'
import { findActiveSession, getWorkout, insertWorkoutSessions } from '@/db/gym/workouts'
import { planSets } from '@/domain/gym/set-plan'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { getWorkoutSession } from './edit-workout'
import { appendPlannedExercises } from './workout-exercises'

export type WorkoutSource
  = | { kind: 'empty' }
    | { kind: 'routine', routineId: string }
    | { kind: 'repeat', workoutId: string }

interface WorkoutPlan extends Pick<WorkoutSession, 'name' | 'routineId'> {
  exercises: PlannedExercise[]
}

type SessionStart = Pick<WorkoutSession, 'id' | 'startedAt'>

async function planWorkout(executor: SqlExecutor, source: WorkoutSource, start: SessionStart): Promise<WorkoutPlan> {
  if (source.kind === 'empty')
    return { name: i18n.t('workout.defaultName', { ns: 'gym' }), routineId: null, exercises: [] }
  if (source.kind === 'repeat')
    return getWorkout(executor, await getWorkoutSession(executor, source.workoutId))

  const routine = await findRoutine(executor, source.routineId)
  if (!routine)
    throw new Error(`No routine has routineId ${source.routineId}`)
  const previousSets = await listPreviousSets(executor, routine.items.map(item => item.exerciseId), start)
  const exercises = routine.items.map(item => ({
    ...item,
    sets: planSets(previousSets.get(item.exerciseId) ?? [], item),
  }))
  return { name: routine.name, routineId: routine.id, exercises }
}

/** Returns the new workout's ID. Rejects while another workout is active. */
export function startWorkout(context: ServiceContext, params: WorkoutSource & Partial<SessionStart>): Promise<string> {
  const { id = context.generateId(), startedAt = context.clock.getNow() } = params
  return context.database.runTransaction(async (transaction) => {
    const activeSession = await findActiveSession(transaction)
    if (activeSession)
      throw new UserFacingError(`Workout ${activeSession.id} is active`, i18n.t('start.activeTitle', { ns: 'gym' }))

    const { name, routineId, exercises } = await planWorkout(transaction, params, { id, startedAt })
    await insertWorkoutSessions(transaction, [
      { id, routineId, name, note: '', state: 'active', startedAt, endedAt: null },
    ])
    await appendPlannedExercises(context, transaction, id, exercises)
    return id
  })
}
