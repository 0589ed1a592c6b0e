import type { HabitCheckpoint, HabitHistory, HabitPeriod, HabitStatistics } from './habit'
import type { PeriodResult } from './period-results'
import { sumBy } from 'es-toolkit/math/sumBy'
import { roundAmount } from './habit'
import { formatDayIndex, toDayIndex } from './period'
import { listPeriodResults } from './period-results'

type HabitTotals = Omit<HabitCheckpoint, 'date'>

const DAY_COUNT_BY_PERIOD: Record<HabitPeriod, number> = { daily: 1, weekly: 7, monthly: 30 }

/** Precedes every log. */
export const INITIAL_CHECKPOINT: HabitCheckpoint = {
  date: '0001-01-01',
  streak: 0,
  streakPeriod: 'daily',
  bestStreak: 0,
  bestStreakPeriod: 'daily',
  metCount: 0,
  scheduledCount: 0,
  totalCount: 0,
}

/** A running streak keeps its length when the period changes: 15 days become 2 weeks. */
function convertStreak(totals: HabitTotals, period: HabitPeriod) {
  if (period === totals.streakPeriod)
    return
  totals.streak = Math.floor(totals.streak * DAY_COUNT_BY_PERIOD[totals.streakPeriod] / DAY_COUNT_BY_PERIOD[period])
  totals.streakPeriod = period
  if (totals.bestStreak === 0)
    totals.bestStreakPeriod = period
}

function addPeriod(totals: HabitTotals, { habit }: HabitHistory, { span, outcome }: PeriodResult) {
  const { period } = span.rule
  convertStreak(totals, period)
  if (outcome === 'skipped')
    return
  // The streak is 1 on the day after a relapse.
  const resetStreak = habit.kind === 'anti' ? 1 : 0
  totals.streak = outcome === 'met' ? totals.streak + 1 : resetStreak
  totals.metCount += Number(outcome === 'met')
  totals.scheduledCount++
  if (totals.streak * DAY_COUNT_BY_PERIOD[period] > totals.bestStreak * DAY_COUNT_BY_PERIOD[totals.bestStreakPeriod]) {
    totals.bestStreak = totals.streak
    totals.bestStreakPeriod = period
  }
}

/** Lists the periods from `checkpoint` to `history.todayDate`, and adds their logs to `totals.totalCount`. */
function evaluateSinceCheckpoint(history: HabitHistory, { date: checkpointDate, ...totals }: HabitCheckpoint) {
  const { habit, todayDate } = history
  const habitLogs = history.habitLogs.filter(log => log.date >= checkpointDate && log.date <= todayDate)
  // A log before `startDate` moves the start back.
  const firstDate = habitLogs.reduce((date, log) => log.date < date ? log.date : date, habit.startDate)
  const startIndex = toDayIndex(totals.totalCount > 0 || firstDate < checkpointDate ? checkpointDate : firstDate)
  totals.totalCount = roundAmount(totals.totalCount + sumBy(habitLogs, log => log.count))
  return { totals, results: listPeriodResults({ ...history, habitLogs }, { startIndex, endIndex: toDayIndex(todayDate) + 1 }) }
}

/** Moves `checkpoint` to `dayIndex`, a result of `getPeriodBoundary`. `history` must hold the records in between. */
export function advanceHabitCheckpoint(history: HabitHistory, checkpoint: HabitCheckpoint, dayIndex: number): HabitCheckpoint {
  const { totals, results } = evaluateSinceCheckpoint({ ...history, todayDate: formatDayIndex(dayIndex - 1) }, checkpoint)
  results.forEach(result => addPeriod(totals, history, result))
  return { ...totals, date: formatDayIndex(dayIndex) }
}

/** `history` must hold every record since `checkpoint`. */
export function computeHabitStatistics(history: HabitHistory, checkpoint = INITIAL_CHECKPOINT): HabitStatistics {
  const { habit, todayDate } = history
  const { totals, results } = evaluateSinceCheckpoint(history, checkpoint)
  const currentResult = results.pop()
  results.forEach(result => addPeriod(totals, history, result))
  if (habit.kind === 'anti') {
    const { bestStreak, bestStreakPeriod, totalCount } = totals
    const streak = Math.max(0, toDayIndex(todayDate) - toDayIndex(habit.lastRelapseDate ?? habit.startDate))
    return { streak, bestStreak, bestStreakPeriod, totalCount, completionRate: null, periodCount: 0, isPeriodMet: false }
  }

  if (currentResult?.outcome === 'met')
    addPeriod(totals, history, currentResult)
  convertStreak(totals, habit.period)
  const { streak, bestStreak, bestStreakPeriod, totalCount, metCount, scheduledCount } = totals
  const completionRate = scheduledCount === 0 ? null : metCount / scheduledCount
  const periodCount = currentResult?.count ?? 0
  const isPeriodMet = periodCount >= habit.targetCount
  return { streak, bestStreak, bestStreakPeriod, totalCount, completionRate, periodCount, isPeriodMet }
}

/**
 * Counts consecutive met periods. The current period counts once it is met and breaks nothing while it is open; skipped
 * periods and unscheduled weekdays are left out. For an anti-habit, counts calendar days since the last relapse or the start.
 */
export function computeHabitStreak(history: HabitHistory): number {
  return computeHabitStatistics(history).streak
}
