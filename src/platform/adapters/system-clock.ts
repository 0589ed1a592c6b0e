import type { Clock } from '@/platform/clock'
import { createEmitter } from '@/lib/emitter'

// Shorter than a second, so that a countdown never skips a value.
const TICK_INTERVAL_MS = 250

export function createSystemClock(): Clock {
  const ticks = createEmitter()
  setInterval(ticks.emit, TICK_INTERVAL_MS)
  return { getNow: Date.now, subscribe: ticks.subscribe }
}
