import type { Unsubscribe } from '@/lib/emitter'

export interface Clock {
  /** Epoch milliseconds. */
  getNow: () => number
  /** Calls `listener` at least once a second while the app is in the foreground. */
  subscribe: (listener: () => void) => Unsubscribe
}
