import type { HabitHistory, HabitSkip } from './habit'
import type { DaySpan, PeriodSpan } from './period'
import { isScheduledWeekday, roundAmount } from './habit'
import { getIndexWeekday, getPeriodSpan, listRuleSpans, toDayIndex, toDaySpan } from './period'

export interface PeriodResult {
  span: PeriodSpan
  /** The sum of the period's logs. */
  count: number
  /** For a period that has not ended, the outcome if nothing more is logged. */
  outcome: 'met' | 'missed' | 'skipped'
}

/** Logs after `todayDate`, which a change of time zone can leave, are ignored. */
function sumCountsByDay({ habitLogs, todayDate }: HabitHistory): Map<number, number> {
  const countByDay = new Map<number, number>()
  for (const { date, count } of habitLogs) {
    const dayIndex = toDayIndex(date)
    if (date <= todayDate)
      countByDay.set(dayIndex, (countByDay.get(dayIndex) ?? 0) + count)
  }
  return countByDay
}

function collectSkippedDays(skips: readonly HabitSkip[], bounds: DaySpan): Set<number> {
  const skippedDays = new Set<number>()
  for (const { startIndex, endIndex } of skips.map(toDaySpan)) {
    for (let dayIndex = Math.max(startIndex, bounds.startIndex); dayIndex < Math.min(endIndex, bounds.endIndex); dayIndex++)
      skippedDays.add(dayIndex)
  }
  return skippedDays
}

function getOutcome({ habit }: HabitHistory, span: PeriodSpan, count: number, hasSkippedDay: boolean): PeriodResult['outcome'] {
  if (habit.kind === 'anti')
    return count === 0 ? 'met' : 'missed'
  if (!isScheduledWeekday(span.rule, getIndexWeekday(span.startIndex)))
    return 'skipped'
  if (count >= span.rule.targetCount)
    return 'met'
  return hasSkippedDay || span.isPartial ? 'skipped' : 'missed'
}

/** Evaluates each period that overlaps the span by its own rule, oldest first. `history` must cover those periods. */
export function listPeriodResults(history: HabitHistory, { startIndex, endIndex }: DaySpan): PeriodResult[] {
  const { habit, skips, weekStartsOn } = history
  const ruleSpans = listRuleSpans(habit)
  const countByDay = sumCountsByDay(history)
  const skippedDays = collectSkippedDays(skips, {
    startIndex: getPeriodSpan(ruleSpans, startIndex, weekStartsOn).startIndex,
    endIndex: getPeriodSpan(ruleSpans, endIndex - 1, weekStartsOn).endIndex,
  })

  const results: PeriodResult[] = []
  for (let nextIndex = startIndex; nextIndex < endIndex;) {
    const span = getPeriodSpan(ruleSpans, nextIndex, weekStartsOn)
    let sum = 0
    let hasSkippedDay = false
    for (let dayIndex = span.startIndex; dayIndex < span.endIndex; dayIndex++) {
      sum += countByDay.get(dayIndex) ?? 0
      hasSkippedDay ||= skippedDays.has(dayIndex)
    }
    const count = roundAmount(sum)
    results.push({ span, count, outcome: getOutcome(history, span, count, hasSkippedDay) })
    nextIndex = span.endIndex
  }
  return results
}
