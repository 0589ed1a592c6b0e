import type { TimerContent, TimerKind } from '@/platform/live-timer'
import { createEmitter } from '@/lib/emitter'

export function createFakeLiveTimer() {
  const shownTimers = new Map<TimerKind, TimerContent>()
  const taps = createEmitter<TimerKind>()
  return {
    showTimer: async (kind: TimerKind, content: TimerContent) => void shownTimers.set(kind, content),
    hideTimer: async (kind: TimerKind) => void shownTimers.delete(kind),
    subscribeToTaps: taps.subscribe,
    shownTimers,
    tapTimer: taps.emit,
  }
}
