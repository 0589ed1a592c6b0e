import type { Subject, SubjectLabel } from './school'
import { round } from 'es-toolkit/math/round'
import { sumBy } from 'es-toolkit/math/sumBy'

export const WEIGHT_RULE = { min: 0.01, max: 1000 }

export interface Grade {
  id: string
  subjectId: string
  /** The linked exam. The two have the same subject and weight. */
  examId: string | null
  title: string
  /** On the grade scale of the subject's term. */
  value: number
  weight: number
}

export type GradeOverview = Grade & SubjectLabel

/** The sums of one subject's grades. */
export interface GradeTotals {
  creditWeight: number
  /** Σ(value × weight). */
  weightedValueSum: number
  /** Σweight, which is 0 without grades. */
  weightSum: number
}

export interface SubjectOverview extends Subject, GradeTotals {
  /** Σweight of the exams that have no grade yet. */
  remainingWeight: number
}

/** Divides and rounds half up to two decimals. The inner rounding removes binary error, so that 1.005 gives 1.01. */
function divideToHundredths(dividend: number, divisor: number): number {
  return Math.round(round(dividend / divisor * 100, 6)) / 100
}

/** Σ(value × weight) / Σweight over the grades of `subjects`, or null without grades. */
export function computeGradeAverage(subjects: readonly GradeTotals[]): number | null {
  const weightSum = sumBy(subjects, subject => subject.weightSum)
  return weightSum === 0 ? null : divideToHundredths(sumBy(subjects, subject => subject.weightedValueSum), weightSum)
}

/** The subject averages weighted by credits, or null without grades. */
export function computeCreditWeightedAverage(subjects: readonly GradeTotals[]): number | null {
  const gradedSubjects = subjects.filter(subject => subject.weightSum > 0)
  if (gradedSubjects.length === 0)
    return null
  return divideToHundredths(
    sumBy(gradedSubjects, subject => subject.weightedValueSum / subject.weightSum * subject.creditWeight),
    sumBy(gradedSubjects, subject => subject.creditWeight),
  )
}
