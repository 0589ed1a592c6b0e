import type { DateRange, LocalDate } from '@/domain/date'
import type { StudyPeriod, SubjectFocus } from '@/domain/study/study-session'
import type { ServiceContext } from '@/services/dependencies'
import { addMonths } from 'date-fns/addMonths'
import { range } from 'es-toolkit/math/range'
import { getStudyFocusSec, listFocusBySubject } from '@/db/study/study-sessions'
import { addDaysToDate, getMonthRange, getTrailingRange, toInstant, toLocalDate, toTimeRange } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'

export interface StudyProgress {
  period: StudyPeriod
  subjects: SubjectFocus[]
  /** Oldest first. */
  intervals: { startDate: LocalDate, focusSec: number }[]
}

/** The last 7 days, 4 runs of 7 days or 12 calendar months. */
function listIntervalRanges(period: StudyPeriod, todayDate: LocalDate): DateRange[] {
  switch (period) {
    case 'week':
      return range(-6, 1).map(dayOffset => getTrailingRange(addDaysToDate(todayDate, dayOffset), 1))
    case 'month':
      return range(-3, 1).map(weekOffset => getTrailingRange(addDaysToDate(todayDate, weekOffset * 7), 7))
    case 'year':
      return range(-11, 1).map(monthOffset => getMonthRange(toLocalDate(addMonths(toInstant(todayDate), monthOffset))))
  }
}

export async function loadStudyProgress(context: ServiceContext, period: StudyPeriod): Promise<StudyProgress> {
  const todayDate = getTodayDate(context)
  const intervalRanges = listIntervalRanges(period, todayDate)
  const periodRange = { startDate: intervalRanges[0]!.startDate, endDate: todayDate }
  const intervals = await Promise.all(intervalRanges.map(async dateRange => ({
    startDate: dateRange.startDate,
    focusSec: await getStudyFocusSec(context.database, toTimeRange(dateRange)),
  })))
  return { period, subjects: await listFocusBySubject(context.database, toTimeRange(periodRange)), intervals }
}
