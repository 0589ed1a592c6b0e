import { clamp } from 'es-toolkit/math/clamp'
import { sumBy } from 'es-toolkit/math/sumBy'
import { MS_PER_SECOND } from '@/domain/date'
import { STALE_WORKOUT_AGE_MS } from '@/domain/gym/workout'

export const CARDIO_TYPES = [
  'running',
  'walking',
  'cycling',
  'rowing',
  'swimming',
  'elliptical',
  'stairs',
  'hiking',
  'other',
] as const
export type CardioType = typeof CARDIO_TYPES[number]

export const MAX_SEGMENT_COUNT = 100
export const MAX_SEGMENT_DURATION_MIN = 1440

export interface CardioTotals {
  durationSec: number
  distanceM: number | null
}

export interface CardioSegment extends CardioTotals {
  type: CardioType
  /** The activity's name in the app that it was imported from. It is shown in place of the type. */
  name?: string
}

export interface CardioSession {
  id: string
  startedAt: number
  /** null while the session is active. Pauses make the span longer than the sum of the segments. */
  endedAt: number | null
  /** While the timer runs, the time since this instant is not yet part of the last segment. */
  resumedAt: number | null
  /** Set while the timer is paused. */
  pausedAt: number | null
  /** At least one. */
  segments: CardioSegment[]
  note: string
}

export function getLastSegment(session: CardioSession): CardioSegment {
  return session.segments.at(-1)!
}

/** `distanceM` is null when no segment has a distance. */
export function computeTotals(segments: readonly CardioSegment[]): CardioTotals {
  return {
    durationSec: sumBy(segments, segment => segment.durationSec),
    distanceM: sumBy(segments, segment => segment.distanceM ?? 0) || null,
  }
}

/** Adds the running time to the last segment and stops the timer. */
export function pauseTimer(session: CardioSession, now: number): CardioSession {
  if (session.resumedAt === null)
    return session
  const segment = getLastSegment(session)
  const runningSec = (now - session.resumedAt) / MS_PER_SECOND
  const durationSec = clamp(segment.durationSec + runningSec, segment.durationSec, MAX_SEGMENT_DURATION_MIN * 60)
  const segments = [...session.segments.slice(0, -1), { ...segment, durationSec }]
  return { ...session, resumedAt: null, pausedAt: now, segments }
}

export function resumeTimer(session: CardioSession, now: number): CardioSession {
  return { ...session, resumedAt: session.resumedAt ?? now, pausedAt: null }
}

/** True when the timer was last started, paused or resumed more than 12 hours ago. */
export function isTimerStale({ startedAt, resumedAt, pausedAt }: CardioSession, now: number): boolean {
  return now - (resumedAt ?? pausedAt ?? startedAt) > STALE_WORKOUT_AGE_MS
}

/** The timed duration of all segments, without pauses. */
export function computeActiveSec(session: CardioSession, now: number): number {
  return computeTotals(pauseTimer(session, now).segments).durationSec
}

/** The segments as of `now`, in the whole seconds that the timer showed. */
function closeSegments(session: CardioSession, now: number): CardioSegment[] {
  return pauseTimer(session, now).segments.map(segment => ({ ...segment, durationSec: Math.floor(segment.durationSec) || 1 }))
}

export function startNextSegment(session: CardioSession, type: CardioType, now: number): CardioSession {
  const segments = [...closeSegments(session, now), { type, durationSec: 0, distanceM: null }]
  return { ...session, resumedAt: now, pausedAt: null, segments }
}

/** The timer stops at its pause, or when the last segment reaches its limit. Release 1.0 did not store the pause. */
function getTimerStoppedAt(session: CardioSession, now: number): number {
  if (session.resumedAt === null)
    return session.pausedAt ?? session.startedAt
  const remainingSec = MAX_SEGMENT_DURATION_MIN * 60 - getLastSegment(session).durationSec
  return Math.min(now, session.resumedAt + Math.round(remainingSec * MS_PER_SECOND))
}

export function finishSession(session: CardioSession, now: number): CardioSession {
  const segments = closeSegments(session, now)
  // The clock can have moved back since the start.
  const minEndedAt = session.startedAt + computeTotals(segments).durationSec * MS_PER_SECOND
  return { ...session, resumedAt: null, pausedAt: null, segments, endedAt: Math.max(getTimerStoppedAt(session, now), minEndedAt) }
}

/** The type with the most time. */
export function getMainType(segments: readonly CardioSegment[]): CardioType {
  const durations = CARDIO_TYPES.map(type => computeTotals(segments.filter(segment => segment.type === type)).durationSec)
  return CARDIO_TYPES[durations.indexOf(Math.max(...durations))]!
}
