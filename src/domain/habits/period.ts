import type { Habit, HabitPeriod, HabitRule } from './habit'
import type { DateRange, LocalDate, Weekday } from '@/domain/date'
import { millisecondsInDay } from 'date-fns/constants'
import { parseUtcWallTime } from '@/domain/date'

// Day 0, 1 January 1970, is a Thursday.
const EPOCH_WEEKDAY = 4

/** Day indexes. `endIndex` is exclusive. */
export interface DaySpan {
  startIndex: number
  endIndex: number
}

interface RuleSpan extends DaySpan {
  rule: HabitRule
}

export interface PeriodSpan extends RuleSpan {
  /** A rule with another period was in force on some of the calendar period's days. */
  isPartial: boolean
}

/** Numbers dates consecutively. `Date.parse` reads a bare date without a time zone, so DST has no effect. */
export function toDayIndex(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay
}

export function formatDayIndex(dayIndex: number): LocalDate {
  return parseUtcWallTime(dayIndex * millisecondsInDay).date
}

export function toDaySpan({ startDate, endDate }: DateRange): DaySpan {
  return { startIndex: toDayIndex(startDate), endIndex: toDayIndex(endDate) + 1 }
}

export function getIndexWeekday(dayIndex: number): number {
  // `dayIndex` is negative before 1970.
  return (dayIndex % 7 + 7 + EPOCH_WEEKDAY) % 7
}

export function getCalendarSpan(period: HabitPeriod, dayIndex: number, weekStartsOn: Weekday): DaySpan {
  if (period === 'daily')
    return { startIndex: dayIndex, endIndex: dayIndex + 1 }
  if (period === 'weekly') {
    const startIndex = dayIndex - getIndexWeekday(dayIndex - weekStartsOn)
    return { startIndex, endIndex: startIndex + 7 }
  }
  const utcDate = new Date(dayIndex * millisecondsInDay)
  return {
    startIndex: dayIndex - utcDate.getUTCDate() + 1,
    endIndex: Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + 1) / millisecondsInDay,
  }
}

/** Oldest first. Together they cover every day. */
export function listRuleSpans(habit: Habit): RuleSpan[] {
  const endIndexes = habit.pastRules.map(rule => toDayIndex(rule.endDate) + 1)
  return [...habit.pastRules, habit].map((rule, ruleIndex) => (
    { rule, startIndex: endIndexes[ruleIndex - 1] ?? -Infinity, endIndex: endIndexes[ruleIndex] ?? Infinity }
  ))
}

function getRuleAtIndex(ruleSpans: readonly RuleSpan[], dayIndex: number): HabitRule {
  return ruleSpans.find(span => dayIndex < span.endIndex)!.rule
}

/** The period around `dayIndex`, with the rule of its last day. A rule with another period ends it early. */
export function getPeriodSpan(ruleSpans: readonly RuleSpan[], dayIndex: number, weekStartsOn: Weekday): PeriodSpan {
  const rule = getRuleAtIndex(ruleSpans, dayIndex)
  const { startIndex, endIndex: calendarEndIndex } = getCalendarSpan(rule.period, dayIndex, weekStartsOn)
  if (rule.period === 'daily')
    return { rule, startIndex, endIndex: calendarEndIndex, isPartial: false }
  const otherSpans = ruleSpans
    .filter(span => span.rule.period !== rule.period && span.startIndex < calendarEndIndex && span.endIndex > startIndex)
  const endIndex = otherSpans.find(span => span.startIndex > dayIndex)?.startIndex ?? calendarEndIndex
  return { rule: getRuleAtIndex(ruleSpans, endIndex - 1), startIndex, endIndex, isPartial: otherSpans.length > 0 }
}

/** The last day up to `dayIndex` that splits no period. The first period of a later rule can reach back past `dayIndex`. */
export function getPeriodBoundary(ruleSpans: readonly RuleSpan[], dayIndex: number, weekStartsOn: Weekday): number {
  const startIndex = Math.min(...ruleSpans.map(span =>
    getPeriodSpan(ruleSpans, Math.max(dayIndex, span.startIndex), weekStartsOn).startIndex))
  return startIndex === dayIndex ? dayIndex : getPeriodBoundary(ruleSpans, startIndex, weekStartsOn)
}
