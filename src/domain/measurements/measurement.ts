import type { LocalDate } from '@/domain/date'
import type { NumberRange } from '@/domain/number'
import type { WeightUnit } from '@/domain/units'
import { meanBy } from 'es-toolkit/math/meanBy'
import { round } from 'es-toolkit/math/round'
import { MS_PER_HOUR, toUtcWallTime } from '@/domain/date'
import { convertToKg } from '@/domain/units'

export const MEASUREMENT_KINDS = ['weight', 'bodyFat', 'waist', 'chest', 'hips', 'arm', 'thigh', 'calf', 'neck'] as const
export type MeasurementKind = typeof MEASUREMENT_KINDS[number]

export const AVERAGE_DAY_COUNT = 7

export interface DailyValue {
  date: LocalDate
  /** kg for `weight`, percent for `bodyFat`, and cm for the other kinds. */
  value: number
}

export interface Measurement extends DailyValue {
  id: string
  kind: MeasurementKind
}

export interface TrendPoint extends DailyValue {
  /** The mean of the daily values of `date` and the six days before it. */
  average: number
}

interface MeasurementUnit {
  symbol: string
  /** The stored value of one unit. */
  factor: number
  inputRange: NumberRange
}

const UNITS = {
  kg: { symbol: 'kg', factor: 1, inputRange: { min: 10, max: 500 } },
  lb: { symbol: 'lb', factor: convertToKg(1, 'lb'), inputRange: { min: 20, max: 1200 } },
  cm: { symbol: 'cm', factor: 1, inputRange: { min: 5, max: 300 } },
  in: { symbol: 'in', factor: 2.54, inputRange: { min: 1, max: 120 } },
  percent: { symbol: '%', factor: 1, inputRange: { min: 1, max: 80 } },
} satisfies Record<string, MeasurementUnit>

/** Lengths are in inches for a user who weighs in pounds. */
export function getMeasurementUnit(kind: MeasurementKind, weightUnit: WeightUnit): MeasurementUnit {
  if (kind === 'weight')
    return UNITS[weightUnit]
  if (kind === 'bodyFat')
    return UNITS.percent
  return weightUnit === 'kg' ? UNITS.cm : UNITS.in
}

/** Rounds to two decimals. Use the result for display only. */
export function convertToUnit(storedValue: number, unit: MeasurementUnit): number {
  return round(storedValue / unit.factor, 2)
}

/** `dailyValues` has one element per date, oldest first. A date without a value does not count towards an average. */
export function computeTrend(dailyValues: readonly DailyValue[]): TrendPoint[] {
  const dayNumbers = dailyValues.map(({ date }) => toUtcWallTime(date) / (24 * MS_PER_HOUR))
  let startIndex = 0
  return dailyValues.map((dailyValue, index) => {
    while (dayNumbers[index]! - dayNumbers[startIndex]! >= AVERAGE_DAY_COUNT)
      startIndex++
    return { ...dailyValue, average: meanBy(dailyValues.slice(startIndex, index + 1), ({ value }) => value) }
  })
}
