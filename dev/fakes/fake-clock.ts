import type { Clock } from '@/platform/clock'
import type { KeyValueStore } from '@/platform/key-value-store'
import { createEmitter } from '@/lib/emitter'
import { createStoredValue } from './fake-key-value-store'

/** `baseClock` shifted by an adjustable offset. */
export function createFakeClock(baseClock: Clock, keyValueStore: KeyValueStore) {
  const offsetMs = createStoredValue(keyValueStore, 'clockOffsetMs', 0)
  const ticks = createEmitter()
  baseClock.subscribe(ticks.emit)

  function setOffset(nextOffsetMs: number) {
    offsetMs.setValue(nextOffsetMs)
    ticks.emit()
  }

  return {
    getNow: () => baseClock.getNow() + offsetMs.getValue(),
    subscribe: ticks.subscribe,
    advanceBy: (durationMs: number) => setOffset(offsetMs.getValue() + durationMs),
    setNow: (now: number) => setOffset(now - baseClock.getNow()),
    resetOffset: () => setOffset(0),
  }
}
