import type { SwatchName } from '@/config/tokens'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'

export const FOCUS_MIN_RULE = { min: 1, max: 180, isInteger: true }
export const BREAK_MIN_RULE = { min: 1, max: 60, isInteger: true }
export const ROUND_COUNT_RULE = { min: 1, max: 12, isInteger: true }

export interface StudyPlan {
  subjectId: string | null
  focusMin: number
  breakMin: number
  roundCount: number
  blockGroupIds: string[]
}

/**
 * A plan defines a timeline of alternating phases that starts and ends with focus. A session stores its position on
 * that timeline at a checkpoint; while it runs, the current position follows from the clock.
 */
export interface StudySession extends StudyPlan {
  id: string
  state: 'running' | 'paused' | 'done' | 'cancelled'
  startedAt: number
  /** When `positionMs` and `focusMs` were recorded. For an ended session, its end. */
  checkpointAt: number
  positionMs: number
  /** Time spent in focus phases, without pauses and skipped parts. */
  focusMs: number
}

export interface StudySessionOverview extends StudySession {
  subjectName: string | null
  subjectColor: SwatchName | null
}

export interface SubjectFocus extends Pick<StudySessionOverview, 'subjectId' | 'subjectName' | 'subjectColor'> {
  focusSec: number
}

export const DEFAULT_STUDY_PLAN: StudyPlan = { subjectId: null, focusMin: 25, breakMin: 5, roundCount: 4, blockGroupIds: [] }

export function createStudySession(id: string, plan: StudyPlan, startedAt: number): StudySession {
  return { ...plan, id, state: 'running', startedAt, checkpointAt: startedAt, positionMs: 0, focusMs: 0 }
}

export function isStudySessionActive({ state }: StudySession): boolean {
  return state === 'running' || state === 'paused'
}

export function createStudyPlanSchema({ requiredNumber }: FieldSchemas) {
  return z.object({
    subjectId: z.string().nullable(),
    focusMin: requiredNumber(FOCUS_MIN_RULE),
    breakMin: requiredNumber(BREAK_MIN_RULE),
    roundCount: requiredNumber(ROUND_COUNT_RULE),
    blockGroupIds: z.array(z.string()),
  })
}

export const STUDY_PERIODS = ['week', 'month', 'year'] as const
export type StudyPeriod = typeof STUDY_PERIODS[number]
