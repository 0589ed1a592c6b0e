import type { Permission } from './permission'
import type { TimeRange } from '@/domain/date'
import type { HealthValues, HealthWorkout, HeartRateSample } from '@/domain/health/health-record'

export interface HealthStoreWorkout extends HealthWorkout {
  endedAt: number
  activeKcal: number | null
  version: number
}

/** HealthKit or Health Connect. The permission status is that of saving workouts; a denied read yields null. */
export interface HealthStore extends Permission {
  /** Opens the store's own app, because the app's page in the system settings does not list these permissions. */
  openSettings: () => Promise<void>
  getValues: (range: TimeRange) => Promise<HealthValues>
  findLatestHeartRate: (range: TimeRange) => Promise<HeartRateSample | null>
  /** Replaces a stored workout with the same ID and a lower version, so a repeated save adds nothing. */
  saveWorkout: (workout: HealthStoreWorkout) => Promise<void>
  deleteWorkout: (workoutId: string) => Promise<void>
}
