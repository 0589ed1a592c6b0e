import type { ExerciseSessionRecord, HeartRateRecord } from 'react-native-health-connect'
import type { HeartRateSample, WorkoutActivity } from '@/domain/health/health-record'
import type { HealthStoreWorkout } from '@/platform/health-store'
import { maxBy } from 'es-toolkit/array/maxBy'
import { ExerciseType, RecordingMethod } from 'react-native-health-connect'

const EXERCISE_TYPES: Record<WorkoutActivity, number> = {
  strength: ExerciseType.STRENGTH_TRAINING,
  running: ExerciseType.RUNNING,
  walking: ExerciseType.WALKING,
  cycling: ExerciseType.BIKING,
  rowing: ExerciseType.ROWING_MACHINE,
  swimming: ExerciseType.SWIMMING_POOL,
  elliptical: ExerciseType.ELLIPTICAL,
  stairs: ExerciseType.STAIR_CLIMBING_MACHINE,
  hiking: ExerciseType.HIKING,
  other: ExerciseType.OTHER_WORKOUT,
}

export function toExerciseSessionRecord(workout: HealthStoreWorkout): ExerciseSessionRecord {
  return {
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[workout.activity],
    startTime: new Date(workout.startedAt).toISOString(),
    endTime: new Date(workout.endedAt).toISOString(),
    metadata: {
      clientRecordId: workout.id,
      clientRecordVersion: workout.version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  }
}

/** A heart rate record holds a series of samples. */
export function findLatestSample(records: readonly Pick<HeartRateRecord, 'samples'>[]): HeartRateSample | null {
  const samples = records.flatMap(record => record.samples)
  const latestSample = maxBy(samples, sample => Date.parse(sample.time))
  return latestSample ? { bpm: latestSample.beatsPerMinute, measuredAt: Date.parse(latestSample.time) } : null
}
