import type { CardioType } from '@/domain/cardio/cardio-session'
import type { WorkoutSession } from '@/domain/gym/workout'
import type { DistanceUnit, WeightUnit } from '@/domain/units'
import { z } from 'zod'
import { SET_METRIC_KINDS } from '@/domain/gym/exercise'
import { REST_RULE, SET_TYPES } from '@/domain/gym/workout'

/** Mirrored by targets/watch/Logic/Snapshot.swift. Increase it for a change that an older watch app cannot read. */
export const WATCH_PROTOCOL_VERSION = 1

export const restSecSchema = z.int().min(REST_RULE.min).max(REST_RULE.max)

// The defaults restore the nulls that Swift's JSONEncoder omits.
export const watchSetSchema = z.object({
  id: z.string(),
  setType: z.enum(SET_TYPES),
  weightKg: z.number().nonnegative().nullable().default(null),
  reps: z.int().positive().nullable().default(null),
  durationSec: z.int().positive().nullable().default(null),
  doneAt: z.int().nullable().default(null),
})

export const watchExerciseSchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  name: z.string(),
  setMetricKind: z.enum(SET_METRIC_KINDS),
  restSec: restSecSchema,
  warmUpRestSec: restSecSchema.nullable().default(null),
  targetReps: z.int().positive().nullable().default(null),
  targetMaxReps: z.int().positive().nullable().default(null),
  progressionKg: z.number().positive().nullable().default(null),
  supersetId: z.string().nullable().default(null),
  sets: z.array(watchSetSchema),
})

export type WatchSet = z.infer<typeof watchSetSchema>
export type WatchExercise = z.infer<typeof watchExerciseSchema>

/** Its sets are prefilled, so that the watch can start it offline. The watch replaces the exercise and set IDs. */
export interface WatchRoutine {
  id: string
  name: string
  exercises: WatchExercise[]
}

export interface WatchWorkout extends Pick<WorkoutSession, 'id' | 'name' | 'startedAt' | 'restEndsAt' | 'restSetId'> {
  exercises: WatchExercise[]
}

export interface WatchCardio {
  id: string
  type: CardioType
  startedAt: number
  /** The timed duration up to `resumedAt`, or up to the pause. */
  durationSec: number
  resumedAt: number | null
  pausedAt: number | null
}

/** Everything that the watch shows. */
export interface WatchSnapshot {
  protocolVersion: number
  /** Increases with each snapshot, so that the watch can ignore one that arrives late. */
  revision: number
  /** Acknowledges this command and all earlier ones. Their effects are part of the snapshot. */
  lastCommandId: string | null
  weightUnit: WeightUnit
  distanceUnit: DistanceUnit
  routines: WatchRoutine[]
  workout: WatchWorkout | null
  cardio: WatchCardio | null
  /** Finished workouts that the watch has yet to save to the health store. It discards any other ended recording. */
  finishedRecordings: { workoutId: string, endedAt: number }[]
}
