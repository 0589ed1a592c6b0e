import type { SqlExecutor } from '@/db/database'
import type { TimeRange } from '@/domain/date'
import type { HealthRecord } from '@/domain/health/health-record'
import type { ServiceContext } from '@/services/dependencies'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { getHealthRecord, upsertHealthValues } from '@/db/health/health-records'
import { findHealthWorkout } from '@/db/health/health-workouts'

/** Returns null unless the workout is finished. */
async function findWorkoutRange(executor: SqlExecutor, workoutId: string): Promise<TimeRange | null> {
  const workout = await findHealthWorkout(executor, workoutId)
  return workout?.endedAt ? { startAt: workout.startedAt, endAt: workout.endedAt } : null
}

/**
 * Returns a workout's record with the store's current values, which can arrive long after the workout.
 * A value that the store no longer yields is kept, and so are both while the store cannot be read.
 */
export async function refreshHealthRecord({ database, healthStore }: ServiceContext, workoutId: string): Promise<HealthRecord> {
  const range = await findWorkoutRange(database, workoutId)
  const storeValues = range && await healthStore.getValues(range).catch(console.warn)
  return database.runTransaction(async (transaction) => {
    const record = await getHealthRecord(transaction, workoutId)
    // The workout can have been edited or deleted while the store was read.
    if (!storeValues || !isEqual(range, await findWorkoutRange(transaction, workoutId)))
      return record
    const avgHeartRateBpm = storeValues.avgHeartRateBpm ?? record.avgHeartRateBpm
    const activeKcal = storeValues.activeKcal ?? record.activeKcal
    if (avgHeartRateBpm !== record.avgHeartRateBpm || activeKcal !== record.activeKcal)
      await upsertHealthValues(transaction, workoutId, { avgHeartRateBpm, activeKcal })
    return { ...record, avgHeartRateBpm, activeKcal }
  })
}

/** The latest heart rate and the calories of a workout that is still going on. */
export async function readLiveHealthValues({ healthStore, clock }: ServiceContext, startedAt: number) {
  const range = { startAt: startedAt, endAt: clock.getNow() }
  const { activeKcal } = await healthStore.getValues(range)
  return { heartRate: await healthStore.findLatestHeartRate(range), activeKcal }
}
