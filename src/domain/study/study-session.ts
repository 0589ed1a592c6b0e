import type { SwatchName } from '@/config/tokens'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { MS_PER_HOUR } from '@/domain/date'

export const FOCUS_MIN_RULE = { min: 1, max: 180, isInteger: true }
export const BREAK_MIN_RULE = { min: 1, max: 60, isInteger: true }
export const ROUND_COUNT_RULE = { min: 1, max: 12, isInteger: true }

export const LONG_BREAK_INTERVALS = [2, 3, 4, 5, 6]
export const LONG_BREAK_MINUTES = [10, 15, 20, 25, 30, 45, 60]

/** The maximum duration of a stopwatch session and of its app block. */
export const MAX_STOPWATCH_MS = 12 * MS_PER_HOUR

export const TIMER_MODES = ['rounds', 'stopwatch'] as const
export const STUDY_MODES = [...TIMER_MODES, 'manual'] as const

export interface StudyPlan {
  /** Only `rounds` uses the lengths and counts below. A stopwatch keeps them for the next plan. */
  mode: typeof STUDY_MODES[number]
  subjectId: string | null
  focusMin: number
  breakMin: number
  roundCount: number
  /** A long break follows each multiple of this many rounds. null is none. */
  longBreakInterval: number | null
  longBreakMin: number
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

export const DEFAULT_STUDY_PLAN: StudyPlan = {
  mode: 'rounds',
  subjectId: null,
  focusMin: 25,
  breakMin: 5,
  roundCount: 4,
  longBreakInterval: null,
  longBreakMin: 15,
  blockGroupIds: [],
}

export function createStudySession(id: string, plan: StudyPlan, startedAt: number): StudySession {
  return { ...plan, id, state: 'running', startedAt, checkpointAt: startedAt, positionMs: 0, focusMs: 0 }
}

export function isStudySessionActive({ state }: StudySession): boolean {
  return state === 'running' || state === 'paused'
}

/** True for a stopwatch that ran to `MAX_STOPWATCH_MS` and whose focus time was not corrected. */
export function isStopwatchExpired({ mode, focusMs }: StudySession): boolean {
  return mode === 'stopwatch' && focusMs === MAX_STOPWATCH_MS
}

export function createStudyPlanSchema({ requiredNumber }: FieldSchemas) {
  const roundsSchema = z.object({
    mode: z.literal('rounds'),
    subjectId: z.string().nullable(),
    focusMin: requiredNumber(FOCUS_MIN_RULE),
    breakMin: requiredNumber(BREAK_MIN_RULE),
    roundCount: requiredNumber(ROUND_COUNT_RULE),
    longBreakInterval: z.number().nullable(),
    longBreakMin: z.number(),
    blockGroupIds: z.array(z.string()),
  })
  // A stopwatch hides these fields, so they could not show an error.
  const stopwatchSchema = roundsSchema.extend({
    mode: z.literal('stopwatch'),
    focusMin: roundsSchema.shape.focusMin.catch(DEFAULT_STUDY_PLAN.focusMin),
    breakMin: roundsSchema.shape.breakMin.catch(DEFAULT_STUDY_PLAN.breakMin),
    roundCount: roundsSchema.shape.roundCount.catch(DEFAULT_STUDY_PLAN.roundCount),
  })
  return z.discriminatedUnion('mode', [roundsSchema, stopwatchSchema])
}

export const STUDY_PERIODS = ['week', 'month', 'year'] as const
export type StudyPeriod = typeof STUDY_PERIODS[number]
