import { z } from 'zod'
import { CARDIO_TYPES } from '@/domain/cardio/cardio-session'
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/units'
import { restSecSchema, watchExerciseSchema, watchSetSchema } from './snapshot'

const workoutId = z.string()
const setId = z.string()

/** Mirrored by `Action` in targets/watch/Logic/Command.swift. */
const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('startWorkout'),
    workoutId,
    routineId: z.string(),
    name: z.string(),
    exercises: z.array(watchExerciseSchema),
  }),
  z.object({ type: z.literal('editSet'), workoutId, set: watchSetSchema }),
  // Carries the set's whole exercise, so that a workout that was finished meanwhile can still take the set.
  z.object({ type: z.literal('completeSet'), workoutId, setId, exercise: watchExerciseSchema }),
  z.object({ type: z.literal('setRestTime'), workoutId, workoutExerciseId: z.string(), restSec: restSecSchema }),
  z.object({ type: z.literal('adjustRest'), workoutId, setId, deltaSec: z.int32() }),
  z.object({ type: z.literal('skipRest'), workoutId, setId }),
  z.object({ type: z.literal('finishWorkout'), workoutId }),
  z.object({ type: z.literal('startCardio'), workoutId, cardioType: z.enum(CARDIO_TYPES) }),
  z.object({ type: z.literal('setCardioPaused'), workoutId, isPaused: z.boolean() }),
  z.object({ type: z.literal('finishCardio'), workoutId }),
  z.object({ type: z.literal('setUnits'), weightUnit: z.enum(WEIGHT_UNITS), distanceUnit: z.enum(DISTANCE_UNITS) }),
  z.object({ type: z.literal('startRecording'), workoutId }),
  z.object({ type: z.literal('endRecording'), workoutId, isSaved: z.boolean() }),
])

// Swift encodes an enum case as an object with one key: `{ "skipRest": { "workoutId": … } }`.
const encodedActionSchema = z.record(z.string(), z.looseObject({}))
  .transform((encodedAction): unknown => Object.entries(encodedAction).map(([type, values]) => ({ ...values, type }))[0])
  .pipe(actionSchema)

const commandSchema = z.object({
  id: z.string(),
  issuedAt: z.int(),
  /** null for an invalid action, such as one from a newer watch app. The command is still acknowledged. */
  action: encodedActionSchema.nullable().catch(null),
})

export type WatchAction = z.infer<typeof actionSchema>
export type WatchActionOf<Type extends WatchAction['type']> = Extract<WatchAction, { type: Type }>
export type WatchCommand = z.infer<typeof commandSchema>

/** Returns null when `json` is not a command. */
export function parseWatchCommand(json: string): WatchCommand | null {
  try {
    return commandSchema.parse(JSON.parse(json))
  }
  catch (error) {
    console.warn('Dropping a malformed watch command', error)
    return null
  }
}
