import type { Event } from '@bugsnag/expo'
import { pick } from 'es-toolkit/object/pick'

const BUNDLE_FILE_PATTERN = /(?:main\.jsbundle|index\.android\.bundle)$/

/** `toJSON` is the payload that Bugsnag sends. Its type declarations omit the method. */
type SerializableEvent = Event & { toJSON: () => { metaData: object } }

/** The lines of a multi-line message are parsed as frames, so only frames of the app's bundle remain. */
function redactError(error: Event['errors'][number]) {
  error.errorMessage = ''
  error.errorClass = /^\w*Error$/.test(error.errorClass) ? error.errorClass : 'Error'
  error.stacktrace = error.stacktrace.flatMap((frame) => {
    // The directory of the iOS bundle contains an ID of the installation.
    const [file] = BUNDLE_FILE_PATTERN.exec(frame.file) ?? []
    return file ? { ...pick(frame, ['method', 'lineNumber', 'columnNumber']), file } : []
  })
}

/** A Bugsnag `onError` callback. It drops handled errors, and removes user content and identifiers from crashes. */
export function redactCrashEvent(event: Event): boolean {
  if (!event.unhandled)
    return false

  event.errors.forEach(redactError)
  event.device = pick(event.device, ['manufacturer', 'model', 'osName', 'osVersion', 'runtimeVersions', 'totalMemory'])
  // Without a value here, Bugsnag records the sender's IP address.
  event.request = { clientIp: '[REDACTED]' }
  event.setUser()
  event.context = undefined
  event.breadcrumbs = []
  for (const section of Object.keys((event as SerializableEvent).toJSON().metaData))
    event.clearMetadata(section)
  return true
}
