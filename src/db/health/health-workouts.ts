import type { SqlExecutor } from '@/db/database'
import type { HealthWorkout } from '@/domain/health/health-record'
import { findCardioSession } from '@/db/cardio/cardio-sessions'
import { findWorkoutSession } from '@/db/gym/workouts'
import { computeTotals, getMainType } from '@/domain/cardio/cardio-session'

/** Finds the gym or cardio workout with this ID. */
export async function findHealthWorkout(executor: SqlExecutor, id: string): Promise<HealthWorkout | null> {
  const gymSession = await findWorkoutSession(executor, id)
  if (gymSession)
    return { id, activity: 'strength', startedAt: gymSession.startedAt, endedAt: gymSession.endedAt, distanceM: null }

  const cardioSession = await findCardioSession(executor, id)
  if (!cardioSession)
    return null
  const { startedAt, endedAt, segments } = cardioSession
  return { id, activity: getMainType(segments), startedAt, endedAt, distanceM: computeTotals(segments).distanceM }
}
