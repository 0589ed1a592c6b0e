import type { Unsubscribe } from '@/lib/emitter'

export const TIMER_KINDS = ['rest', 'study', 'cardio'] as const
export type TimerKind = typeof TIMER_KINDS[number]

/** With both instants it counts down, with only `startAt` it counts up, and with neither it has no clock. */
export interface TimerPhase {
  title: string
  detail: string
  startAt?: number
  endAt?: number
}

export interface TimerContent {
  /** The current phase, then the later ones. Android shows each in turn, and removes the timer after the last. */
  phases: [TimerPhase, ...TimerPhase[]]
  /** What iOS shows after the first phase, because a Live Activity changes only once while the app is suspended. */
  stalePhase?: TimerPhase
}

/** Timers on the lock screen, which the system advances while the app is suspended. */
export interface LiveTimer {
  /** Replaces the timer of `kind`. Does nothing when the user has turned them off. */
  showTimer: (kind: TimerKind, content: TimerContent) => Promise<void>
  /** Also ends a timer that an earlier process has shown. */
  hideTimer: (kind: TimerKind) => Promise<void>
  /** Also reports the tap that launched the app, if any. */
  subscribeToTaps: (listener: (kind: TimerKind) => void) => Unsubscribe
}
