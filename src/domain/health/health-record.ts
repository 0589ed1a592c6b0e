import type { CardioType } from '@/domain/cardio/cardio-session'
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/date'

export type WorkoutActivity = 'strength' | CardioType

/** A value is null when it is missing or its permission is denied. */
export interface HealthValues {
  avgHeartRateBpm: number | null
  activeKcal: number | null
}

export interface HeartRateSample {
  bpm: number
  measuredAt: number
}

/** A gym or cardio workout, as far as the health store is concerned. */
export interface HealthWorkout {
  id: string
  activity: WorkoutActivity
  startedAt: number
  /** null while it is active. */
  endedAt: number | null
  distanceM: number | null
}

export interface HealthRecord extends HealthValues {
  workoutId: string
  /** `pending` while the store does not yet reflect the workout, its new times or its deletion. */
  syncState: 'pending' | 'synced' | 'skipped'
  /** The device that saves the workout to the store. */
  writer: 'phone' | 'watch'
  /** The time of the last change in epoch seconds, or 0 before any. The store keeps a workout's highest version. */
  version: number
}

const LIVE_SAMPLE_MAX_AGE_MS = MS_PER_MINUTE
const WATCH_SAVE_TIMEOUT_MS = 24 * MS_PER_HOUR
const DELETION_TIMEOUT_MS = 7 * 24 * MS_PER_HOUR

/** Both stores can report a range without samples as 0. */
export function toHealthValues(avgHeartRateBpm: number | undefined, activeKcal: number | undefined): HealthValues {
  return { avgHeartRateBpm: Math.round(avgHeartRateBpm ?? 0) || null, activeKcal: Math.round(activeKcal ?? 0) || null }
}

export function isSampleLive(sample: HeartRateSample, now: number): boolean {
  return Math.abs(now - sample.measuredAt) <= LIVE_SAMPLE_MAX_AGE_MS
}

/** Health Connect can reject the deletion of a record that it does not have, so retries end after a week. */
export function canRetryDeletion(record: HealthRecord, now: number): boolean {
  return now - record.version * MS_PER_SECOND < DELETION_TIMEOUT_MS
}

/** The phone becomes the writer when the watch has not confirmed its save in time, such as after its battery ran out. */
export function isAwaitingWatch(record: HealthRecord, endedAt: number, now: number): boolean {
  return record.writer === 'watch' && now - endedAt < WATCH_SAVE_TIMEOUT_MS
}
