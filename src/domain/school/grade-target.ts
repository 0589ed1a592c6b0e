import type { GradeScale } from './grade-scale'
import type { SubjectOverview } from './grades'
import { round } from 'es-toolkit/math/round'
import { LETTER_GRADES, normalizeGrade } from './grade-scale'
import { computeGradeAverage } from './grades'

/** The state is `unknown` while the target is not met and no weighted exam is left to compute from. */
type TargetStatus = { state: 'reached' | 'unreachable' | 'unknown' } | { state: 'reachable', requiredValue: number }

type TargetTotals = Pick<SubjectOverview, 'creditWeight' | 'weightedValueSum' | 'weightSum' | 'remainingWeight'>

/** Rounds towards the better grade, so that the result still reaches the target. */
function roundRequiredValue(value: number, { kind, isLowerBetter }: GradeScale): number {
  if (kind === 'letters')
    return LETTER_GRADES.find(letterGrade => letterGrade.value >= value)?.value ?? value
  const hundredths = round(value * 100, 4)
  return (isLowerBetter ? Math.floor(hundredths) : Math.ceil(hundredths)) / 100
}

/** Computes the average that the ungraded exams need, so that the subject's average reaches `targetValue`. */
export function computeTargetStatus(totals: TargetTotals, targetValue: number, scale: GradeScale): TargetStatus {
  const { weightedValueSum, weightSum, remainingWeight } = totals
  if (remainingWeight === 0) {
    const average = computeGradeAverage([totals])
    const isReached = average !== null && normalizeGrade(average, scale) >= normalizeGrade(targetValue, scale)
    return { state: isReached ? 'reached' : 'unknown' }
  }
  const requiredValue = round((targetValue * (weightSum + remainingWeight) - weightedValueSum) / remainingWeight, 6)
  const requiredFraction = normalizeGrade(requiredValue, scale)
  if (requiredFraction <= 0)
    return { state: 'reached' }
  if (requiredFraction > 1)
    return { state: 'unreachable' }
  return { state: 'reachable', requiredValue: roundRequiredValue(requiredValue, scale) }
}
