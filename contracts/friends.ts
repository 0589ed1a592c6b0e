import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { createTextSchema, idSchema, nameSchema } from './fields'

/** Leaves out 0, 1, I, L and O, which are easily confused. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const FRIEND_CODE_LENGTH = 8
export const FRIEND_CODE_SUFFIX_LENGTH = 4
export const NEARBY_TOKEN_LIFETIME_SEC = 120
export const MAX_REPORT_LENGTH = 1000
export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const

export function normalizeFriendCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase()
}

const userSchema = z.object({ userId: idSchema, displayName: nameSchema })
const friendSchema = userSchema.extend({
  status: z.enum(['incoming', 'outgoing', 'accepted', 'blocked']),
  /** The end of the friend code, which distinguishes two users with one name. */
  codeSuffix: z.string(),
})
const userInput = { userId: idSchema }

export const FRIEND_ENDPOINTS = {
  listFriends: defineEndpoint('get', '/friends', {}, z.array(friendSchema)),
  findByCode: defineEndpoint(
    'get',
    '/friends/by-code/:code',
    { code: createTextSchema(32).overwrite(normalizeFriendCode) },
    userSchema,
  ),
  createNearbyToken: defineEndpoint('post', '/nearby-tokens', {}, z.object({ token: z.string() })),
  findByNearbyToken: defineEndpoint('get', '/friends/by-nearby-token/:token', { token: z.hex().length(16) }, userSchema),
  sendRequest: defineEndpoint('put', '/friend-requests/:userId', userInput, z.void()),
  /** Declines an incoming request or cancels an outgoing one. */
  deleteRequest: defineEndpoint('delete', '/friend-requests/:userId', userInput, z.void()),
  acceptRequest: defineEndpoint('put', '/friends/:userId', userInput, z.void()),
  removeFriend: defineEndpoint('delete', '/friends/:userId', userInput, z.void()),
  blockUser: defineEndpoint('put', '/blocks/:userId', userInput, z.void()),
  unblockUser: defineEndpoint('delete', '/blocks/:userId', userInput, z.void()),
  reportUser: defineEndpoint(
    'post',
    '/reports',
    { ...userInput, reason: z.enum(REPORT_REASONS), details: createTextSchema(MAX_REPORT_LENGTH) },
    z.void(),
  ),
}

export type User = z.infer<typeof userSchema>
export type Friend = z.infer<typeof friendSchema>
export type Report = z.infer<typeof FRIEND_ENDPOINTS.reportUser.input>
