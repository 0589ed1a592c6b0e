import { z } from 'zod'

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  save_not_allowed: 403,
  quota_exceeded: 403,
  not_found: 404,
  media_not_found: 404,
  conflict: 409,
  trip_exists: 409,
  not_mutual_friends: 409,
  version_lost: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE

const QUOTA_NAMES = ['uploads', 'shares', 'trips', 'tripRecords', 'friendRequests'] as const

/** The body of every HTTP error, and part of a refused acknowledgement or handshake. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    /** For `not_mutual_friends`: the linked members who are not friends of the invited user. */
    displayNames: z.array(z.string()).optional(),
    /** For `unauthorized`: the token belonged to an account that has been deleted. */
    isAccountDeleted: z.boolean().optional(),
    /** For `quota_exceeded`. */
    quotaName: z.enum(QUOTA_NAMES).optional(),
    /** For `version_lost`: the latest earlier version that the server has, or 0. */
    commonVersion: z.int().optional(),
  }),
})

export type ErrorDetails = z.infer<typeof errorResponseSchema>['error']
