import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { createTextSchema, cursorSchema, idSchema, MAX_NAME_LENGTH, nameSchema } from './fields'

export const MAX_SHARE_PAGE_SIZE = 150
export const MAX_SHARED_EXERCISE_COUNT = 200
const MAX_PHOTO_COUNT = 10
const MAX_RECIPIENT_COUNT = 1000

const keySchema = z.string().regex(/^[\w-]{1,200}$/)
const quantitySchema = z.number().nonnegative()
const setMetricKindSchema = z.enum(['weight-reps', 'bodyweight', 'assisted', 'duration'])

export const routineTargetsSchema = z.object({
  setCount: z.int().min(1).max(100),
  reps: z.int().min(1).max(86_400),
  restSec: z.int().min(0).max(3600),
  // Absent when the item does not set them, and in every share of release 1.0.
  maxReps: z.int().min(1).max(86_400).optional(),
  incrementKg: z.number().min(0).max(250).optional(),
  warmUpCount: z.int().min(0).max(100).optional(),
  warmUpRestSec: z.int().min(0).max(3600).optional(),
})

const routinePayloadSchema = z.object({
  kind: z.literal('routine'),
  name: nameSchema,
  items: z.array(routineTargetsSchema.extend({
    name: nameSchema,
    /** null for a custom exercise, which the recipient creates from the other fields. */
    catalogueId: keySchema.nullable(),
    primaryMuscles: z.array(keySchema).max(50),
    secondaryMuscles: z.array(keySchema).max(50),
    equipment: keySchema,
    setMetricKind: setMetricKindSchema,
    supersetLetter: createTextSchema(2).nullable(),
  })).min(1).max(MAX_SHARED_EXERCISE_COUNT),
})

const workoutPayloadSchema = z.object({
  kind: z.literal('workout'),
  name: nameSchema,
  durationSec: quantitySchema,
  volumeKg: quantitySchema,
  recordCount: z.int().nonnegative(),
  exercises: z.array(z.object({
    name: nameSchema,
    setMetricKind: setMetricKindSchema,
    setCount: z.int().positive(),
    bestSet: z.object({
      weightKg: quantitySchema.nullable(),
      reps: quantitySchema.nullable(),
      durationSec: quantitySchema.nullable(),
    }),
  })).max(MAX_SHARED_EXERCISE_COUNT),
})

/** Parsing strips every field that is not listed here. */
const sharePayloadSchema = z.discriminatedUnion('kind', [
  routinePayloadSchema,
  workoutPayloadSchema,
  z.object({
    kind: z.literal('goal'),
    name: nameSchema,
    /** 0 when absent. */
    startValue: z.number().optional(),
    progress: z.number(),
    target: z.number(),
    unit: createTextSchema(MAX_NAME_LENGTH),
  }),
  z.object({
    kind: z.literal('streak'),
    name: nameSchema,
    count: z.int().nonnegative(),
    period: z.enum(['daily', 'weekly', 'monthly']),
    /** `count` is the number of days without the habit. */
    isAntiHabit: z.boolean().optional(),
  }),
])

const contentFields = {
  payload: sharePayloadSchema,
  photoRefs: z.array(idSchema).max(MAX_PHOTO_COUNT),
  allowSave: z.boolean(),
}

const shareSchema = z.object({
  ...contentFields,
  id: idSchema,
  /** Increases with time. */
  position: z.int(),
  ownerId: idSchema,
  ownerName: nameSchema,
  /** Empty unless the caller is the owner. */
  recipientNames: z.array(nameSchema),
  sharedAt: z.int(),
  /** The list ends here. A page can end earlier, at its byte limit. */
  isOldest: z.boolean(),
})

export const SHARE_LIST_NAMES = ['received', 'own'] as const
const shareInput = { shareId: idSchema }

export const FEED_ENDPOINTS = {
  listShares: defineEndpoint('get', '/shares', {
    listName: z.enum(SHARE_LIST_NAMES),
    beforePosition: cursorSchema.optional(),
    limit: z.coerce.number<number>().int().min(1).max(MAX_SHARE_PAGE_SIZE),
  }, z.array(shareSchema)),
  listSubjects: defineEndpoint('get', '/share-subjects', {}, z.array(z.object({ ...shareInput, subjectId: keySchema }))),
  createShare: defineEndpoint('put', '/shares/:shareId', {
    ...shareInput,
    ...contentFields,
    recipientIds: z.array(idSchema).min(1).max(MAX_RECIPIENT_COUNT),
    /** The ID of the shared record on the owner's phone. Only the owner can read it. */
    subjectId: keySchema.optional(),
  }, z.void()),
  updateShare: defineEndpoint('patch', '/shares/:shareId', { ...shareInput, allowSave: z.boolean() }, z.void()),
  deleteShare: defineEndpoint('delete', '/shares/:shareId', shareInput, z.void()),
  saveRoutine: defineEndpoint('post', '/shares/:shareId/save', shareInput, routinePayloadSchema),
}

export type ShareListName = typeof SHARE_LIST_NAMES[number]
export type RoutinePayload = z.infer<typeof routinePayloadSchema>
export type WorkoutPayload = z.infer<typeof workoutPayloadSchema>
export type SharePayload = z.infer<typeof sharePayloadSchema>
export type Share = z.infer<typeof shareSchema>
export type ShareListParams = z.infer<typeof FEED_ENDPOINTS.listShares.input>
export type NewShare = z.infer<typeof FEED_ENDPOINTS.createShare.input>
