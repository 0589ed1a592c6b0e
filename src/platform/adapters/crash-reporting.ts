import Bugsnag from '@bugsnag/expo'
import { env } from '@/config/env'
import { redactCrashEvent } from './crash-redaction'

/** Does nothing without an API key. Call it after NetInfo is configured, because Bugsnag subscribes to NetInfo. */
export function startCrashReporting() {
  if (!env.EXPO_PUBLIC_BUGSNAG_API_KEY)
    return
  Bugsnag.start({
    apiKey: env.EXPO_PUBLIC_BUGSNAG_API_KEY,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    enabledErrorTypes: { unhandledExceptions: true, unhandledRejections: false },
    logger: null,
    onError: redactCrashEvent,
  })
}
