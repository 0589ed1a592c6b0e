import type { saveWorkoutSample } from '@kingstinct/react-native-healthkit'
import type { WorkoutActivity } from '@/domain/health/health-record'
import type { HealthStoreWorkout } from '@/platform/health-store'
import { WorkoutActivityType } from '@kingstinct/react-native-healthkit/types'

export const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier'

export const HEALTHKIT_ACTIVITY_TYPES: Record<WorkoutActivity, WorkoutActivityType> = {
  strength: WorkoutActivityType.traditionalStrengthTraining,
  running: WorkoutActivityType.running,
  walking: WorkoutActivityType.walking,
  cycling: WorkoutActivityType.cycling,
  rowing: WorkoutActivityType.rowing,
  swimming: WorkoutActivityType.swimming,
  elliptical: WorkoutActivityType.elliptical,
  stairs: WorkoutActivityType.stairClimbing,
  hiking: WorkoutActivityType.hiking,
  other: WorkoutActivityType.mixedCardio,
}

export function toSaveWorkoutArguments(workout: HealthStoreWorkout): Parameters<typeof saveWorkoutSample> {
  return [
    HEALTHKIT_ACTIVITY_TYPES[workout.activity],
    // Quantities would be written as new samples, doubling those that were read from the store.
    [],
    new Date(workout.startedAt),
    new Date(workout.endedAt),
    { distance: workout.distanceM ?? undefined, energyBurned: workout.activeKcal ?? undefined },
    { [SYNC_IDENTIFIER_KEY]: workout.id, HKMetadataKeySyncVersion: workout.version },
  ]
}
