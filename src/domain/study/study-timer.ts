import type { StudyPlan, StudySession } from './study-session'
import { range } from 'es-toolkit/math/range'
import { sumBy } from 'es-toolkit/math/sumBy'
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/date'
import { isStudySessionActive } from './study-session'

export interface StudyPhase {
  kind: 'focus' | 'break'
  /** Starts at 1. A break belongs to the round before it. */
  roundNumber: number
  startMs: number
  endMs: number
}

export function listStudyPhases({ focusMin, breakMin, roundCount }: StudyPlan): StudyPhase[] {
  const roundMs = (focusMin + breakMin) * MS_PER_MINUTE
  const phases = range(roundCount).flatMap((roundIndex): StudyPhase[] => {
    const startMs = roundIndex * roundMs
    const breakStartMs = startMs + focusMin * MS_PER_MINUTE
    return [
      { kind: 'focus', roundNumber: roundIndex + 1, startMs, endMs: breakStartMs },
      { kind: 'break', roundNumber: roundIndex + 1, startMs: breakStartMs, endMs: startMs + roundMs },
    ]
  })
  return phases.slice(0, -1)
}

function computePlanDurationMs({ focusMin, breakMin, roundCount }: StudyPlan): number {
  return (roundCount * focusMin + (roundCount - 1) * breakMin) * MS_PER_MINUTE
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
  const state = now >= endAt ? 'done' : 'running'
  return { ...session, state, checkpointAt, positionMs, focusMs: session.focusMs + addedFocusMs }
}

/** The current phase. At the end of the timeline, that is the last phase with nothing remaining. */
export function getStudyPhase(session: StudySession, now: number): StudyPhase & { remainingSec: number } {
  const { positionMs } = advanceStudySession(session, now)
  const phases = listStudyPhases(session)
  const phase = phases.find(({ endMs }) => positionMs < endMs) ?? phases[phases.length - 1]!
  return { ...phase, remainingSec: Math.ceil((phase.endMs - positionMs) / MS_PER_SECOND) }
}

export type StudyCommand = 'pause' | 'resume' | 'skip' | 'cancel'

/** A session whose time ran out before `now` is done, whatever `command` is. */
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
      return { ...session, positionMs, state: positionMs === computePlanDurationMs(session) ? 'done' : session.state }
    }
  }
}
