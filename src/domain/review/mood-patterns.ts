import type { LocalDate } from '@/domain/date'
import type { DailyMood } from '@/domain/journal/journal-entry'
import { sortBy } from 'es-toolkit/array/sortBy'
import { mean } from 'es-toolkit/math/mean'
import { sumBy } from 'es-toolkit/math/sumBy'

export const PATTERN_DAY_COUNT = 90
export const MIN_SIDE_DAY_COUNT = 10

// Stricter than the usual 0.05, because the test is approximate and the moods of consecutive days are correlated.
const SIGNIFICANCE_LEVEL = 0.01

interface FactorLabel {
  id: string
  kind: 'workout' | 'study' | 'appLimit' | 'habit' | 'anti'
  /** The name of the habit or app group. */
  name?: string
}

export interface MoodFactor extends FactorLabel {
  /** undefined leaves the date out of the comparison. */
  isPresentOn: (date: LocalDate) => boolean | undefined
}

export interface PatternSide {
  averageMood: number
  dayCount: number
}

export interface MoodPattern extends FactorLabel {
  present: PatternSide
  absent: PatternSide
}

/** An upper bound of the two-sided p-value of a permutation test of the means, in its normal approximation. */
function computePValue(firstValues: number[], secondValues: number[]): number {
  const values = [...firstValues, ...secondValues]
  const overallMean = mean(values)
  const variance = sumBy(values, value => (value - overallMean) ** 2) / (values.length - 1)
  // Equal values can leave a variance of rounding errors.
  if (variance < Number.EPSILON)
    return 1
  const standardError = Math.sqrt(variance * (1 / firstValues.length + 1 / secondValues.length))
  const zScore = Math.abs(mean(firstValues) - mean(secondValues)) / standardError
  // Mills' inequality. It exceeds the normal tail by less than 12% from a zScore of 2.6.
  return Math.min(1, Math.sqrt(2 / Math.PI) * Math.exp(-(zScore ** 2) / 2) / zScore)
}

function splitMoods(moods: readonly DailyMood[], { isPresentOn, ...label }: MoodFactor) {
  const presentMoods: number[] = []
  const absentMoods: number[] = []
  for (const { date, averageMood } of moods) {
    const isPresent = isPresentOn(date)
    if (isPresent !== undefined)
      (isPresent ? presentMoods : absentMoods).push(averageMood)
  }
  return { label, presentMoods, absentMoods }
}

function summarizeSide(moods: number[]): PatternSide {
  return { averageMood: mean(moods), dayCount: moods.length }
}

/** The factors whose difference in mood is significant after Bonferroni correction, largest difference first. */
export function findMoodPatterns(moods: readonly DailyMood[], factors: readonly MoodFactor[]): MoodPattern[] {
  const comparisons = factors
    .map(factor => splitMoods(moods, factor))
    .filter(({ presentMoods, absentMoods }) => Math.min(presentMoods.length, absentMoods.length) >= MIN_SIDE_DAY_COUNT)
  const patterns = comparisons
    .filter(({ presentMoods, absentMoods }) => computePValue(presentMoods, absentMoods) < SIGNIFICANCE_LEVEL / comparisons.length)
    .map(({ label, presentMoods, absentMoods }) => (
      { ...label, present: summarizeSide(presentMoods), absent: summarizeSide(absentMoods) }
    ))
  return sortBy(patterns, [pattern => -Math.abs(pattern.present.averageMood - pattern.absent.averageMood)])
}
