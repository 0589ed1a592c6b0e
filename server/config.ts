import { z } from 'zod'

const requiredTextSchema = z.string({ error: 'must be set' }).min(1)
const countSchema = z.coerce.number().int().positive()

export const serverConfigSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(?:ql)?:\/\//, 'must start with postgres://'),
  HOST: requiredTextSchema.optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8100),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  /** The number of reverse proxies that append to X-Forwarded-For. Unset, every proxy on a private address counts. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().optional(),
  DATABASE_POOL_SIZE: countSchema.min(2).default(20),
  MEDIA_POOL_SIZE: countSchema.default(2),
  TRANSFERS_PER_USER: countSchema.default(4),
  TRANSFERS_PER_PROCESS: countSchema.default(12),
  SIGN_INS_PER_MINUTE: countSchema.default(30),
  REQUESTS_PER_MINUTE: countSchema.default(1200),
  MESSAGES_PER_MINUTE: countSchema.default(600),
  UPLOAD_MB_PER_DAY: countSchema.default(200),
})

export const identityConfigSchema = z.object({
  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY: requiredTextSchema.startsWith('-----BEGIN PRIVATE KEY-----'),
  GOOGLE_CLIENT_IDS: requiredTextSchema.transform(text => text.split(',').map(clientId => clientId.trim())),
})

export type ServerConfig = z.infer<typeof serverConfigSchema>
export type IdentityConfig = z.infer<typeof identityConfigSchema>

/** Reads `process.env`. The error names each invalid variable, but no value. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env)
  if (!result.success)
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`)
  return result.data
}
