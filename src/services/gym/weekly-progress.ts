import type { SqlExecutor } from '@/db/database'
import type { LocalDate, Weekday } from '@/domain/date'
import { range } from 'es-toolkit/math/range'
import { listWorkoutTotals } from '@/db/gym/history'
import { listExerciseSetCounts } from '@/db/gym/summaries'
import { addDaysToDate, getWeekRange, toTimeRange } from '@/domain/date'
import { computeRegionLoads } from '@/domain/gym/body-map'

const WEEK_COUNT = 12

/** The recent weeks, ending with the current one. */
export async function loadWeeklyProgress(executor: SqlExecutor, todayDate: LocalDate, weekStartsOn: Weekday) {
  const weeks = range(1 - WEEK_COUNT, 1).map(weekOffset => getWeekRange(addDaysToDate(todayDate, weekOffset * 7), weekStartsOn))
  const timeRanges = weeks.map(toTimeRange)
  const totals = await listWorkoutTotals(executor, timeRanges)
  const setCounts = await listExerciseSetCounts(executor, timeRanges)
  return weeks.map(({ startDate }, weekIndex) => (
    { startDate, ...totals[weekIndex]!, regionLoads: computeRegionLoads(setCounts[weekIndex]!) }
  ))
}

export type WeekProgress = Awaited<ReturnType<typeof loadWeeklyProgress>>[number]
