import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { idSchema, nameSchema } from './fields'

export const PROVIDER_NAMES = ['apple', 'google'] as const
export type ProviderName = typeof PROVIDER_NAMES[number]

const profileSchema = z.object({
  userId: idSchema,
  displayName: nameSchema,
  friendCode: z.string(),
  /** Equal for every account of one Apple or Google identity, such as one that replaces an account lost in a restore. */
  identityHash: z.string(),
})
export type Profile = z.infer<typeof profileSchema>

export const CREATE_SESSION_ENDPOINT = defineEndpoint('post', '/auth/session', {
  provider: z.enum(PROVIDER_NAMES),
  idToken: z.string().max(8192),
  /** Apple only: the value whose SHA-256 the ID token's `nonce` claim holds. */
  nonce: z.string().max(256).optional(),
  /** Apple only: exchanged for the refresh token that account deletion revokes. */
  authorizationCode: z.string().max(1024).optional(),
  /** Used only when the account is new. */
  displayName: nameSchema.default('Daykeel user'),
}, z.object({ token: z.string(), profile: profileSchema }))

export const ACCOUNT_ENDPOINTS = {
  deleteSession: defineEndpoint('delete', '/auth/session', {}, z.void()),
  getProfile: defineEndpoint('get', '/me', {}, profileSchema),
  updateProfile: defineEndpoint('patch', '/me', { displayName: nameSchema }, profileSchema),
  deleteAccount: defineEndpoint('delete', '/me', {}, z.void()),
}
