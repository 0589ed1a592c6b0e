import type { Event } from '@bugsnag/expo'
import { redactCrashEvent } from './crash-redaction'

// @bugsnag/expo needs native modules on import; it re-exports this class.
const { Event: BugsnagEvent } = jest.requireActual<{ Event: typeof Event }>('@bugsnag/core')

/** Every piece of user text and every identifier contains "SECRET". */
function createEvent(isUnhandled: boolean): Event {
  const error = new TypeError('Journal says SECRET\n    at SECRET (SECRET-note:1:2)', { cause: new Error('SECRET cause') })
  error.stack = `TypeError: ${error.message}\n    at saveEntry (address at /SECRET-ID/Daykeel.app/main.jsbundle:1:4242)`
  const handledState = { unhandled: isUnhandled, severity: 'error', severityReason: { type: 'unhandledException' } }
  const event = BugsnagEvent.create(error, true, handledState, 'test', 0)
  event.setUser('SECRET-id', 'SECRET@example.com', 'SECRET name')
  event.addMetadata('workout', { note: 'SECRET note' })
  event.context = 'SECRET screen'
  event.device = { id: 'SECRET-device', model: 'Pixel 9' }
  event.request = { url: 'https://example.com/friends/by-code/SECRET', clientIp: 'SECRET-ip' }
  event.breadcrumbs = [{ message: 'SECRET tap', metadata: {}, type: 'user', timestamp: new Date(0) }]
  return event
}

describe('redactCrashEvent', () => {
  it('leaves no user text or identifier in the payload', () => {
    const event = createEvent(true)

    redactCrashEvent(event)

    expect(JSON.stringify(event)).not.toContain('SECRET')
  })

  it('keeps the error class and the frames of the bundle', () => {
    const event = createEvent(true)

    redactCrashEvent(event)

    expect(event.errors[0]).toMatchObject({
      errorClass: 'TypeError',
      stacktrace: [{ file: 'main.jsbundle', method: 'saveEntry', lineNumber: 1, columnNumber: 4242 }],
    })
  })

  it.each([true, false])('returns %s when unhandled has that value', (isUnhandled) => {
    expect(redactCrashEvent(createEvent(isUnhandled))).toBe(isUnhandled)
  })
})
