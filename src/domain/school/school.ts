import type { SwatchName } from '@/config/tokens'
import type { Translate } from '@/domain/translate'
import { z } from 'zod'

export const MAX_PREP_ITEM_COUNT = 200
export const EXAM_DURATION_RULE = { min: 1, max: 24 * 60, isInteger: true }

export interface Subject {
  id: string
  termId: string
  name: string
  color: SwatchName
  creditWeight: number
  /** The average to reach, on the term's grade scale. */
  targetValue: number | null
}

/** The subject's fields that are shown beside one of its items. */
export interface SubjectLabel {
  subjectName: string
  subjectColor: SwatchName
}

export interface Exam {
  id: string
  subjectId: string
  title: string
  startsAt: number
  durationMin: number | null
  room: string
  /** The weight of the exam's linked grade. */
  weight: number | null
  reminderLeadMin: number | null
}

export interface ExamOverview extends Exam, SubjectLabel {
  termId: string
  prepItemCount: number
  donePrepItemCount: number
}

/** An exam is upcoming until the end of its day. */
export const EXAM_FILTERS = ['upcoming', 'past'] as const
export type ExamFilter = typeof EXAM_FILTERS[number]

export interface PrepItem {
  id: string
  examId: string
  text: string
  isDone: boolean
  sortIndex: number
}

export interface Assignment {
  id: string
  subjectId: string
  title: string
  dueAt: number
  isDone: boolean
  reminderLeadMin: number | null
}

export type AssignmentState = Pick<Assignment, 'id' | 'isDone'>

export interface AssignmentOverview extends Assignment, SubjectLabel {
  /** null while it is open, and when the time of its completion is unknown. */
  doneAt: number | null
}

/** A required choice of `SubjectField`, which holds null until a subject is chosen. */
export function createSubjectIdSchema(t: Translate) {
  return z.string().nullable().pipe(z.string(t('subject.required', { ns: 'school' })))
}
