import type { LoopDay, LoopHabit } from './parse-loop'
import type { SwatchName } from '@/config/tokens'
import type { LocalDate } from '@/domain/date'
import type { HabitPeriod, StoredHabit } from '@/domain/habits/habit'
import { compact } from 'es-toolkit/array/compact'
import { minBy } from 'es-toolkit/array/minBy'
import { clamp } from 'es-toolkit/math/clamp'
import { round } from 'es-toolkit/math/round'
import { MAX_UNIT_LENGTH } from '@/config/limits'
import { LIGHT_THEME, SWATCH_NAMES } from '@/config/tokens'
import { MAX_HABIT_AMOUNT } from '@/domain/habits/habit'
import { createDefaultHabit } from '@/domain/habits/habit-form'
import { truncateText } from '@/domain/names'
import { LOOP_AMOUNT_SCALE, LOOP_VALUES } from './parse-loop'

const PERIOD_BY_DAY_COUNT = new Map<number, HabitPeriod>([[1, 'daily'], [7, 'weekly'], [30, 'monthly'], [31, 'monthly']])

function isLimitHabit({ isNumerical, isTargetMaximum }: LoopHabit): boolean {
  return isNumerical && isTargetMaximum
}

function findExactRule({ isNumerical, repeatCount, dayCount, targetValue }: LoopHabit) {
  if (!isNumerical && repeatCount >= dayCount)
    return { period: 'daily' as const, targetCount: 1 }
  const period = PERIOD_BY_DAY_COUNT.get(dayCount)
  return period && { period, targetCount: isNumerical ? targetValue : Math.floor(repeatCount) }
}

/** Completions are rounded down, so that Loop's frequency meets the target. */
function getClosestRule({ isNumerical, repeatCount, dayCount, targetValue }: LoopHabit) {
  const isWeekly = repeatCount * 7 >= dayCount
  const targetCount = (isNumerical ? targetValue : repeatCount) * (isWeekly ? 7 : 30) / dayCount
  const period: HabitPeriod = isWeekly ? 'weekly' : 'monthly'
  return { period, targetCount: isNumerical ? round(targetCount, 2) : Math.floor(targetCount) }
}

/** Names what Daykeel cannot express: a maximum above zero, or a rolling period other than a day, week or month. */
export function findInexactPart(habit: LoopHabit): 'limit' | 'frequency' | null {
  if (isLimitHabit(habit))
    return habit.targetValue > 0 ? 'limit' : null
  return findExactRule(habit) ? null : 'frequency'
}

function findClosestSwatch(hexColor: string): SwatchName {
  const readChannel = (color: string, offset: number) => Number.parseInt(color.slice(offset, offset + 2), 16) || 0
  return minBy([...SWATCH_NAMES], name =>
    Math.hypot(...[1, 3, 5].map(offset => readChannel(hexColor, offset) - readChannel(LIGHT_THEME.swatches[name], offset))))!
}

/** The result is not archived, because archiving needs a date. */
export function toHabit(loopHabit: LoopHabit, id: string, startDate: LocalDate): StoredHabit {
  const habit = { ...createDefaultHabit(id, startDate), name: loopHabit.name, color: findClosestSwatch(loopHabit.hexColor) }
  if (isLimitHabit(loopHabit))
    return { ...habit, kind: 'anti' }
  const rule = findExactRule(loopHabit) ?? getClosestRule(loopHabit)
  const targetCount = clamp(rule.targetCount || 1, 0.01, MAX_HABIT_AMOUNT)
  // Only a habit with a unit accepts decimal amounts.
  const unit = loopHabit.isNumerical ? truncateText(loopHabit.unit, MAX_UNIT_LENGTH) || '×' : ''
  return { ...habit, period: rule.period, targetCount, unit, step: Math.min(1, targetCount) }
}

/** For a habit with a maximum, a day above it is a relapse, and the note keeps the amount. */
export function toHabitDay(habit: LoopHabit, { value, note }: LoopDay) {
  const isSkipped = value === LOOP_VALUES.SKIP
  if (!habit.isNumerical)
    return { count: Number(value === LOOP_VALUES.YES_MANUAL), isSkipped, note }
  const amount = value > LOOP_VALUES.SKIP ? value / LOOP_AMOUNT_SCALE : 0
  if (!isLimitHabit(habit))
    return { count: amount, isSkipped, note }
  const amountText = amount > 0 && `${amount} ${habit.unit}`.trim()
  return { count: Number(amount > habit.targetValue), isSkipped, note: compact([amountText, note]).join('\n') }
}
