import Bugsnag from '@bugsnag/expo'
import { env } from '@/config/env'
import { redactCrashEvent } from './crash-redaction'

// `Bugsnag.notify` creates a handled event, and its own callback runs only after `onError` has dropped that.
const reportedCrashes = new Set<unknown>()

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
    onError(event) {
      event.unhandled ||= reportedCrashes.delete(event.originalError)
      return redactCrashEvent(event)
    },
  })
}

export function reportCrash(error: unknown) {
  if (Bugsnag.isStarted() && error instanceof Error) {
    reportedCrashes.add(error)
    Bugsnag.notify(error)
  }
}
