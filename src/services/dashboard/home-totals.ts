import type { SqlExecutor } from '@/db/database'
import type { HabitCalendar } from '@/domain/habits/habit'
import { listActivityTotals } from '@/db/review/activity-totals'
import { getTrailingRange } from '@/domain/date'
import { getReviewPeriod } from '@/domain/review/review-period'

/** The totals of today, of this week so far, and of the same days of last week. */
export async function loadHomeTotals(executor: SqlExecutor, calendar: HabitCalendar) {
  const week = getReviewPeriod('week', calendar.todayDate, calendar)
  const dateRanges = [getTrailingRange(calendar.todayDate, 1), week.current, week.previous]
  const [today, current, previous] = await listActivityTotals(executor, dateRanges)
  return { today: today!, week: { current: current!, previous: previous! } }
}
