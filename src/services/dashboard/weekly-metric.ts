import type { SqlExecutor } from '@/db/database'
import type { MetricType } from '@/domain/dashboard/layout'
import type { DateRange } from '@/domain/date'
import { getCardioTotals } from '@/db/cardio/cardio-sessions'
import { getTotalScreenMinutes } from '@/db/focus/usage-days'
import { getWorkoutTotals } from '@/db/gym/history'
import { getStudyFocusSec } from '@/db/study/study-sessions'
import { addDaysToDate, getTrailingRange, toTimeRange } from '@/domain/date'

/** Times are in seconds and volume is in kg. */
const LOADER_BY_METRIC: Record<MetricType, (executor: SqlExecutor, range: DateRange) => Promise<number>> = {
  workoutCount: async (executor, range) => (await getWorkoutTotals(executor, toTimeRange(range))).workoutCount,
  volume: async (executor, range) => (await getWorkoutTotals(executor, toTimeRange(range))).volumeKg,
  cardioTime: async (executor, range) => (await getCardioTotals(executor, toTimeRange(range))).durationSec,
  studyTime: (executor, range) => getStudyFocusSec(executor, toTimeRange(range)),
  screenTime: async (executor, range) => await getTotalScreenMinutes(executor, range) * 60,
}

/** Returns the total of `week` and its change from the whole week before. */
export async function loadWeeklyMetric(executor: SqlExecutor, type: MetricType, week: DateRange) {
  const loadTotal = LOADER_BY_METRIC[type]
  const value = await loadTotal(executor, week)
  const previousValue = await loadTotal(executor, getTrailingRange(addDaysToDate(week.startDate, -1), 7))
  return { value, change: value - previousValue }
}
