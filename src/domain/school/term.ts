import type { GradeScale } from './grade-scale'
import type { SubjectOverview } from './grades'
import type { DateRange, LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import type { Translate } from '@/domain/translate'
import { z } from 'zod'

/** The term that a new database has. The last term cannot be deleted. */
export const DEFAULT_TERM_ID = 'default'

export interface Term {
  id: string
  /** Empty until the default term is renamed. */
  name: string
  /** Only the default term can lack it. */
  startDate: LocalDate | null
  /** null lasts until the next term starts. */
  endDate: LocalDate | null
  /** The first date of any week A. */
  rotationStartDate: LocalDate
  scale: GradeScale
}

export interface TermOverview extends Term {
  subjects: SubjectOverview[]
}

/** Dates without classes. */
export interface Holiday extends DateRange {
  id: string
  name: string
}

export function formatTermName({ name }: Term, t: Translate): string {
  return name || t('term.defaultName', { ns: 'school' })
}

export function isDateInTerm(date: LocalDate, { startDate, endDate }: Term): boolean {
  return date >= (startDate ?? date) && date <= (endDate ?? date)
}

/** The running term that started last; between terms, the one that started last. `terms` is non-empty and in start order. */
export function getCurrentTerm(terms: readonly Term[], todayDate: LocalDate): Term {
  const startedTerms = terms.filter(({ startDate }) => startDate === null || startDate <= todayDate)
  const runningTerms = terms.filter(term => isDateInTerm(todayDate, term))
  return runningTerms.at(-1) ?? startedTerms.at(-1) ?? terms[0]!
}

export function createTermSchema({ uniqueName, t }: FieldSchemas, otherNames: readonly string[]) {
  return z
    .object({
      name: uniqueName(otherNames),
      startDate: z.string().nullable(),
      endDate: z.string().nullable(),
      shouldCopySubjects: z.boolean(),
    })
    .refine(
      ({ startDate, endDate }) => startDate === null || endDate === null || endDate >= startDate,
      { path: ['endDate'], message: t('timetable.endBeforeStart', { ns: 'school' }) },
    )
}

export function createHolidaySchema({ requiredText, t }: FieldSchemas) {
  return z
    .object({ name: requiredText(), startDate: z.string(), endDate: z.string().nullable() })
    .transform(values => ({ ...values, endDate: values.endDate ?? values.startDate }))
    .refine(
      ({ startDate, endDate }) => endDate >= startDate,
      { path: ['endDate'], message: t('timetable.endBeforeStart', { ns: 'school' }) },
    )
}
