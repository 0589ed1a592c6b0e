import type { DateRange } from '@/domain/date'
import type { HabitHistory } from '@/domain/habits/habit'
import type { DaySpan } from '@/domain/habits/period'
import type { PeriodResult } from '@/domain/habits/period-results'
import { getFirstDate, roundAmount } from '@/domain/habits/habit'
import { toDayIndex, toDaySpan } from '@/domain/habits/period'
import { listPeriodResults } from '@/domain/habits/period-results'

export interface HabitOutcome {
  dayIndex: number
  isMet: boolean
}

export interface OutcomeCounts {
  metCount: number
  dueCount: number
}

function isInSpan(dayIndex: number, { startIndex, endIndex }: DaySpan): boolean {
  return dayIndex >= startIndex && dayIndex < endIndex
}

/** The day of the log that reached the target, or else the period's last day. */
function getOutcomeDayIndex({ habitLogs }: HabitHistory, { span, outcome }: PeriodResult): number {
  if (outcome !== 'met' || span.rule.period === 'daily')
    return span.endIndex - 1
  let total = 0
  const completingLog = habitLogs.filter(log => isInSpan(toDayIndex(log.date), span)).reverse().find((log) => {
    total = roundAmount(total + log.count)
    return total >= span.rule.targetCount
  })
  return toDayIndex(completingLog!.date)
}

/**
 * Dates each met or missed period that overlaps `dateRange`, so that it counts in exactly one week and one month.
 * An outcome that can still change today is left out.
 */
export function listHabitOutcomes(history: HabitHistory, dateRange: DateRange): HabitOutcome[] {
  const { habit, skips, todayDate } = history
  const todayIndex = toDayIndex(todayDate)
  const { startIndex, endIndex } = toDaySpan(dateRange)
  const archivedSpans = skips.filter(skip => skip.reason === 'archive').map(toDaySpan)
  const unloggedOutcome = habit.kind === 'anti' ? 'met' : 'missed'
  const isFinal = ({ span, outcome }: PeriodResult) => outcome !== unloggedOutcome
    || (span.endIndex <= todayIndex && !archivedSpans.some(archivedSpan => isInSpan(span.startIndex, archivedSpan)))

  return listPeriodResults(history, { startIndex: Math.max(startIndex, toDayIndex(getFirstDate(habit))), endIndex })
    .filter(result => result.outcome !== 'skipped' && isFinal(result))
    .map(result => ({ dayIndex: getOutcomeDayIndex(history, result), isMet: result.outcome === 'met' }))
}

export function countOutcomes(outcomes: readonly HabitOutcome[], dateRange: DateRange): OutcomeCounts {
  const span = toDaySpan(dateRange)
  const dueOutcomes = outcomes.filter(outcome => isInSpan(outcome.dayIndex, span))
  return { metCount: dueOutcomes.filter(outcome => outcome.isMet).length, dueCount: dueOutcomes.length }
}
