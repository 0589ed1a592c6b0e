import { z } from 'zod'

const optionalUrlSchema = z.url({ protocol: /^https$/ }).optional()

const envSchema = z.object({
  /** Without it, the app offers no sign-in and runs solo. */
  EXPO_PUBLIC_SERVER_URL: optionalUrlSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  /** Without it, no crash report is sent. */
  EXPO_PUBLIC_BUGSNAG_API_KEY: z.string().optional(),
  EXPO_PUBLIC_PRIVACY_URL: optionalUrlSchema,
  EXPO_PUBLIC_TERMS_URL: optionalUrlSchema,
  EXPO_PUBLIC_SUPPORT_URL: optionalUrlSchema,
})

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions. An empty value counts as unset.
export const env = envSchema.parse({
  EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL || undefined,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID || undefined,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || undefined,
  EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY || undefined,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL || undefined,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL || undefined,
  EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL || undefined,
})
