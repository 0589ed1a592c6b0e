import type { HealthRecord } from '@/domain/health/health-record'
import type { ServiceContext } from '@/services/dependencies'
import { getHealthRecord, upsertHealthValues } from '@/db/health/health-records'
import { findHealthWorkout } from '@/db/health/health-workouts'

/**
 * Returns a workout's record with the store's current values, which can arrive long after the workout.
 * A value that the store no longer yields is kept, and so are both while the store cannot be read.
 */
export async function refreshHealthRecord({ database, healthStore }: ServiceContext, workoutId: string): Promise<HealthRecord> {
  const record = await getHealthRecord(database, workoutId)
  const workout = await findHealthWorkout(database, workoutId)
  if (!workout?.endedAt)
    return record

  const storeValues = await healthStore.getValues({ startAt: workout.startedAt, endAt: workout.endedAt }).catch(console.warn)
  const avgHeartRateBpm = storeValues?.avgHeartRateBpm ?? record.avgHeartRateBpm
  const activeKcal = storeValues?.activeKcal ?? record.activeKcal
  if (avgHeartRateBpm !== record.avgHeartRateBpm || activeKcal !== record.activeKcal)
    await upsertHealthValues(database, workoutId, { avgHeartRateBpm, activeKcal })
  return { ...record, avgHeartRateBpm, activeKcal }
}

/** The latest heart rate and the calories of a workout that is still going on. */
export async function readLiveHealthValues({ healthStore, clock }: ServiceContext, startedAt: number) {
  const range = { startAt: startedAt, endAt: clock.getNow() }
  const { activeKcal } = await healthStore.getValues(range)
  return { heartRate: await healthStore.findLatestHeartRate(range), activeKcal }
}
