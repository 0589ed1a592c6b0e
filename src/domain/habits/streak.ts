import type { Habit, HabitCheckpoint, HabitHistory, HabitStatistics } from './habit'
import { countDaysBetween } from '@/domain/date'
import { getPeriodIndex, isScheduledPeriod } from './period'

type HabitTotals = Omit<HabitCheckpoint, 'date'>

/** Precedes every log. */
export const INITIAL_CHECKPOINT: HabitCheckpoint
  = { date: '0001-01-01', streak: 0, bestStreak: 0, metCount: 0, scheduledCount: 0, totalCount: 0 }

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

/** Adds a scheduled period with `count` logs to `totals`. */
function addPeriod(totals: HabitTotals, { kind, targetCount }: Habit, count: number) {
  const isMet = kind === 'anti' ? count === 0 : count >= targetCount
  // The day after a relapse is one day since it.
  const resetStreak = kind === 'anti' ? 1 : 0
  totals.streak = isMet ? totals.streak + 1 : resetStreak
  totals.bestStreak = Math.max(totals.bestStreak, totals.streak)
  totals.metCount += Number(isMet)
  totals.scheduledCount++
}

/** Adds the periods before the current one to `checkpoint`. A log before `startDate` moves the start back. */
function sumClosedPeriods(history: HabitHistory, { date, ...totals }: HabitCheckpoint) {
  const { habit, todayDate, weekStartsOn } = history
  const countByPeriod = sumCountsByPeriod(history)
  const checkpointIndex = getPeriodIndex(habit.period, date, weekStartsOn)
  const currentIndex = getPeriodIndex(habit.period, todayDate, weekStartsOn)
  const startIndex = Math.min(getPeriodIndex(habit.period, habit.startDate, weekStartsOn), ...countByPeriod.keys())
  const firstIndex = totals.totalCount > 0 ? checkpointIndex : Math.max(checkpointIndex, startIndex)

  for (let periodIndex = firstIndex; periodIndex < currentIndex; periodIndex++) {
    const count = countByPeriod.get(periodIndex) ?? 0
    totals.totalCount += count
    if (isScheduledPeriod(habit, periodIndex))
      addPeriod(totals, habit, count)
  }
  return { totals, currentIndex, currentCount: countByPeriod.get(currentIndex) ?? 0 }
}

/** Moves `checkpoint` to `history.todayDate`, which must start a period. `history` must hold the logs in between. */
export function advanceHabitCheckpoint(history: HabitHistory, checkpoint: HabitCheckpoint): HabitCheckpoint {
  return { ...sumClosedPeriods(history, checkpoint).totals, date: history.todayDate }
}

/** `history` must hold every log since `checkpoint`. */
export function computeHabitStatistics(history: HabitHistory, checkpoint = INITIAL_CHECKPOINT): HabitStatistics {
  const { habit, todayDate } = history
  const { totals, currentIndex, currentCount } = sumClosedPeriods(history, checkpoint)
  const totalCount = totals.totalCount + currentCount
  if (habit.kind === 'anti') {
    const streak = Math.max(0, countDaysBetween(habit.lastRelapseDate ?? habit.startDate, todayDate))
    return { streak, bestStreak: totals.bestStreak, totalCount, completionRate: null, periodCount: 0, isPeriodMet: false }
  }

  const isPeriodMet = currentCount >= habit.targetCount
  if (isPeriodMet && isScheduledPeriod(habit, currentIndex))
    addPeriod(totals, habit, currentCount)
  const { streak, bestStreak, metCount, scheduledCount } = totals
  const completionRate = scheduledCount === 0 ? null : metCount / scheduledCount
  return { streak, bestStreak, totalCount, completionRate, periodCount: currentCount, isPeriodMet }
}

/**
 * Counts consecutive met periods. The current period counts once it is met and breaks nothing while it is open;
 * unscheduled weekdays are skipped. For an anti-habit, counts calendar days since the last relapse or the start.
 */
export function computeHabitStreak(history: HabitHistory): number {
  return computeHabitStatistics(history).streak
}
