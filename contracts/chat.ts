import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { errorResponseSchema } from './errors'
import { createTextSchema, cursorSchema, idSchema, nameSchema } from './fields'

export const MAX_MESSAGE_LENGTH = 4000
export const MAX_VOICE_DURATION_SEC = 120

const envelopeFields = { id: idSchema, threadId: idSchema }

/** The payload of `message:send`. */
export const outgoingMessageSchema = z.discriminatedUnion('kind', [
  z.object({ ...envelopeFields, kind: z.literal('text'), body: createTextSchema(MAX_MESSAGE_LENGTH).min(1) }),
  z.object({
    ...envelopeFields,
    kind: z.literal('voice'),
    audioRef: idSchema,
    durationSec: z.int().min(1).max(MAX_VOICE_DURATION_SEC),
  }),
])

export const acknowledgementSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), id: idSchema, sentAt: z.int() }),
  errorResponseSchema.extend({ ok: z.literal(false) }),
])

/** The payload of `message:new`. */
export const messageSchema = z.object({
  ...envelopeFields,
  /** Consecutive from 1 within a thread, in commit order. */
  sequence: z.int(),
  senderId: idSchema,
  kind: z.enum(['text', 'voice']),
  body: z.string().nullable(),
  audioRef: idSchema.nullable(),
  durationSec: z.int().nullable(),
  sentAt: z.int(),
})

const threadSchema = z.object({
  id: idSchema,
  friendId: idSchema,
  friendName: nameSchema,
  lastSequence: z.int(),
  lastMessageId: idSchema.nullable(),
  lastSentAt: z.int().nullable(),
})

export const CHAT_ENDPOINTS = {
  listThreads: defineEndpoint('get', '/threads', {}, z.object({
    threads: z.array(threadSchema),
    /** Threads with former friends. */
    closedThreadIds: z.array(idSchema),
    /** The closed threads whose other user the caller has not blocked. */
    readOnlyThreads: z.array(threadSchema),
    /** The other user has deleted their account. A thread that is in no list was lost in a restore of the server. */
    deletedThreadIds: z.array(idSchema),
  })),
  listMessages: defineEndpoint(
    'get',
    '/threads/:threadId/messages',
    { threadId: idSchema, afterSequence: cursorSchema },
    z.array(messageSchema),
  ),
}

export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>
export type Acknowledgement = z.infer<typeof acknowledgementSchema>
export type Message = z.infer<typeof messageSchema>
export type Thread = z.infer<typeof threadSchema>
