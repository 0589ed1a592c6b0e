import type { StudyPlan, StudySession } from './study-session'
import { sumBy } from 'es-toolkit/math/sumBy'
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/date'
import { isStudySessionActive, MAX_STOPWATCH_MS } from './study-session'

export interface StudyPhase {
  kind: 'focus' | 'break' | 'longBreak'
  /** Starts at 1. A break belongs to the round before it. */
  roundNumber: number
  startMs: number
  endMs: number
}

/** A stopwatch is a single focus phase. */
export function listStudyPhases(plan: StudyPlan): StudyPhase[] {
  if (plan.mode !== 'rounds')
    return [{ kind: 'focus', roundNumber: 1, startMs: 0, endMs: MAX_STOPWATCH_MS }]
  const minutesByKind = { focus: plan.focusMin, break: plan.breakMin, longBreak: plan.longBreakMin }
  const phases: StudyPhase[] = []
  for (let roundNumber = 1; roundNumber <= plan.roundCount; roundNumber++) {
    const hasLongBreak = plan.longBreakInterval !== null && roundNumber % plan.longBreakInterval === 0
    for (const kind of ['focus', hasLongBreak ? 'longBreak' : 'break'] as const) {
      const startMs = phases.at(-1)?.endMs ?? 0
      phases.push({ kind, roundNumber, startMs, endMs: startMs + minutesByKind[kind] * MS_PER_MINUTE })
    }
  }
  return phases.slice(0, -1)
}

function computePlanDurationMs(plan: StudyPlan): number {
  return listStudyPhases(plan).at(-1)!.endMs
}

/** The end of the timeline completes a session only with half of its planned focus time, or a minute on a stopwatch. */
function getEndState({ mode, focusMin, roundCount }: StudyPlan, focusMs: number): 'done' | 'cancelled' {
  const requiredFocusMin = mode === 'rounds' ? focusMin * roundCount / 2 : 1
  return focusMs >= requiredFocusMin * MS_PER_MINUTE ? 'done' : 'cancelled'
}

/** Returns the instant at which a running session reaches `positionMs`. */
export function computePositionInstant(session: StudySession, positionMs: number): number {
  return session.checkpointAt + positionMs - session.positionMs
}

export function computeStudyEndAt(session: StudySession): number {
  return computePositionInstant(session, computePlanDurationMs(session))
}

/** Moves a running session's checkpoint to `now`, or to its end if that has passed. Other states are returned as they are. */
export function advanceStudySession(session: StudySession, now: number): StudySession {
  if (session.state !== 'running')
    return session
  const endAt = computeStudyEndAt(session)
  const checkpointAt = Math.min(now, endAt)
  // The clock can have moved back since the checkpoint.
  const positionMs = session.positionMs + Math.max(0, checkpointAt - session.checkpointAt)
  const addedFocusMs = sumBy(
    listStudyPhases(session).filter(phase => phase.kind === 'focus'),
    phase => Math.max(0, Math.min(phase.endMs, positionMs) - Math.max(phase.startMs, session.positionMs)),
  )
  const focusMs = session.focusMs + addedFocusMs
  const state = now >= endAt ? getEndState(session, focusMs) : 'running'
  return { ...session, state, checkpointAt, positionMs, focusMs }
}

/** The current phase. At the end of the timeline, that is the last phase with nothing remaining. */
export function getStudyPhase(session: StudySession, now: number): StudyPhase & { remainingSec: number } {
  const { positionMs } = advanceStudySession(session, now)
  const phases = listStudyPhases(session)
  const phase = phases.find(({ endMs }) => positionMs < endMs) ?? phases[phases.length - 1]!
  return { ...phase, remainingSec: Math.ceil((phase.endMs - positionMs) / MS_PER_SECOND) }
}

/** What the timer shows: a stopwatch counts up, and a phase counts down. */
export function getStudyTimerSec(session: StudySession, now: number): number {
  return session.mode === 'rounds'
    ? getStudyPhase(session, now).remainingSec
    : Math.floor(advanceStudySession(session, now).focusMs / MS_PER_SECOND)
}

/** Skipping the single phase of a stopwatch finishes it. */
export type StudyCommand = 'pause' | 'resume' | 'skip' | 'cancel'

/** A session whose time ran out before `now` has ended, whatever `command` is. */
export function applyStudyCommand(storedSession: StudySession, command: StudyCommand, now: number): StudySession {
  const advancedSession = advanceStudySession(storedSession, now)
  if (!isStudySessionActive(advancedSession))
    return advancedSession
  const session = { ...advancedSession, checkpointAt: now }
  switch (command) {
    case 'pause':
      return { ...session, state: 'paused' }
    case 'resume':
      return { ...session, state: 'running' }
    case 'cancel':
      return { ...session, state: 'cancelled' }
    case 'skip': {
      const positionMs = getStudyPhase(session, now).endMs
      const state = positionMs === computePlanDurationMs(session) ? getEndState(session, session.focusMs) : session.state
      return { ...session, positionMs, state }
    }
  }
}
