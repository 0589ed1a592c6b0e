import type { HabitHistory } from './habit'
import { range, sumBy } from 'es-toolkit'
import { countDaysBetween } from '@/domain/date'
import { getPeriodIndex, isScheduledPeriod } from './period'

/** Logs after `todayDate`, which a change of time zone can leave, are ignored. */
function sumCountsByPeriod({ habit, habitLogs, todayDate, weekStartsOn }: HabitHistory): Map<number, number> {
  const countByPeriod = new Map<number, number>()
  for (const { habitId, date, count } of habitLogs) {
    if (habitId === habit.id && date <= todayDate) {
      const periodIndex = getPeriodIndex(habit.period, date, weekStartsOn)
      countByPeriod.set(periodIndex, (countByPeriod.get(periodIndex) ?? 0) + count)
    }
  }
  return countByPeriod
}

interface HabitProgress {
  streak: number
  /** The sum of the counts in the current period. */
  periodCount: number
  /** The most recent missed period. Older logs cannot change `streak`. */
  missedPeriodIndex: number
}

export function computeHabitProgress(history: HabitHistory): HabitProgress {
  const { habit, todayDate, weekStartsOn } = history
  const currentIndex = getPeriodIndex(habit.period, todayDate, weekStartsOn)
  if (habit.kind === 'anti') {
    const streak = Math.max(0, countDaysBetween(habit.lastRelapse ?? habit.startDate, todayDate))
    return { streak, periodCount: 0, missedPeriodIndex: currentIndex }
  }

  const countByPeriod = sumCountsByPeriod(history)
  const periodCount = countByPeriod.get(currentIndex) ?? 0
  let streak = periodCount >= habit.targetCount && isScheduledPeriod(habit, currentIndex) ? 1 : 0
  for (let periodIndex = currentIndex - 1; ; periodIndex--) {
    if (!isScheduledPeriod(habit, periodIndex))
      continue
    const count = countByPeriod.get(periodIndex)
    if (count === undefined || count < habit.targetCount)
      return { streak, periodCount, missedPeriodIndex: periodIndex }
    streak++
  }
}

/**
 * Counts consecutive met periods. The current period counts once it is met and breaks nothing while it is open;
 * unscheduled weekdays are skipped. For an anti-habit, counts calendar days since the last relapse or the start.
 */
export function computeHabitStreak(history: HabitHistory): number {
  return computeHabitProgress(history).streak
}

export interface HabitStatistics {
  bestStreak: number
  /** Completions, or relapses of an anti-habit. */
  totalCount: number
  /** Met periods over scheduled periods, 0 to 1. null for an anti-habit, and until a period is met or missed. */
  completionRate: number | null
}

function computeBestRun(history: HabitHistory): number {
  const relapseDates = history.habitLogs.map(log => log.date).sort()
  const endedRuns = relapseDates.map((date, index) => countDaysBetween(relapseDates[index - 1] ?? history.habit.startDate, date))
  return Math.max(computeHabitStreak(history), ...endedRuns)
}

/** `history` must hold all of the habit's logs. A log before `startDate` moves the start back. */
export function computeHabitStatistics(history: HabitHistory): HabitStatistics {
  const { habit, todayDate, weekStartsOn } = history
  const totalCount = sumBy(history.habitLogs, log => log.count)
  if (habit.kind === 'anti')
    return { bestStreak: computeBestRun(history), totalCount, completionRate: null }

  const countByPeriod = sumCountsByPeriod(history)
  const isMet = (periodIndex: number) => (countByPeriod.get(periodIndex) ?? 0) >= habit.targetCount
  const currentIndex = getPeriodIndex(habit.period, todayDate, weekStartsOn)
  const firstIndex = Math.min(getPeriodIndex(habit.period, habit.startDate, weekStartsOn), ...countByPeriod.keys())
  const periodResults = range(firstIndex, isMet(currentIndex) ? currentIndex + 1 : currentIndex)
    .filter(periodIndex => isScheduledPeriod(habit, periodIndex))
    .map(isMet)

  let streak = 0
  let bestStreak = 0
  for (const isPeriodMet of periodResults) {
    streak = isPeriodMet ? streak + 1 : 0
    bestStreak = Math.max(bestStreak, streak)
  }
  const metCount = periodResults.filter(Boolean).length
  return { bestStreak, totalCount, completionRate: periodResults.length === 0 ? null : metCount / periodResults.length }
}
