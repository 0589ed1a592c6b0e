import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { Comparison, ReviewPeriod } from '@/domain/review/review-period'
import type { SubjectFocus } from '@/domain/study/study-session'
import type { ServiceContext } from '@/services/dependencies'
import { unionBy } from 'es-toolkit/array/unionBy'
import { listRecordsSetInRange } from '@/db/gym/records'
import { listDailyMoods } from '@/db/journal/entries'
import { listActivityTotals } from '@/db/review/activity-totals'
import { listFocusBySubject } from '@/db/study/study-sessions'
import { listDates, toTimeRange } from '@/domain/date'
import { getHabitCalendar } from '@/services/habits/habit-status'
import { loadGoalReview } from './goal-review'
import { loadHabitReview } from './habit-review'

async function loadComparison<Value>(
  period: ReviewPeriod,
  loadValue: (dateRange: DateRange) => Promise<Value>,
): Promise<Comparison<Value>> {
  return { current: await loadValue(period.current), previous: await loadValue(period.previous) }
}

async function loadSubjects(executor: SqlExecutor, period: ReviewPeriod) {
  const { current, previous } = await loadComparison(period, dateRange => listFocusBySubject(executor, toTimeRange(dateRange)))
  return unionBy(current, previous, subject => subject.subjectName).map(({ subjectName, subjectColor }) => {
    const getFocusSec = (subjects: SubjectFocus[]) => subjects.find(other => other.subjectName === subjectName)?.focusSec ?? 0
    return { subjectName, subjectColor, focusSec: { current: getFocusSec(current), previous: getFocusSec(previous) } }
  })
}

/** Reads every area. The caller leaves out hidden Studies and a locked journal. */
export async function loadReview(context: ServiceContext, period: ReviewPeriod) {
  const { database } = context
  const dayRanges = listDates(period.calendarRange).map(date => ({ startDate: date, endDate: date }))
  const [current, previous, ...dailyTotals] = await listActivityTotals(database, [period.current, period.previous, ...dayRanges])
  return {
    period,
    totals: { current: current!, previous: previous! },
    dailyTotals,
    habitReview: await loadHabitReview(database, period, getHabitCalendar(context)),
    records: await loadComparison(period, dateRange => listRecordsSetInRange(database, toTimeRange(dateRange))),
    subjects: await loadSubjects(database, period),
    goals: await loadGoalReview(database, period),
    moods: await loadComparison(period, dateRange => listDailyMoods(database, dateRange)),
  }
}

export type Review = Awaited<ReturnType<typeof loadReview>>
