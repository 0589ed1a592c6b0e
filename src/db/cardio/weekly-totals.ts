import type { SqlExecutor } from '@/db/database'
import type { LocalDate, Weekday } from '@/domain/date'
import { range } from 'es-toolkit/math/range'
import { addDaysToDate, getWeekRange, toTimeRange } from '@/domain/date'
import { getCardioTotals } from './cardio-sessions'

const WEEK_COUNT = 8

/** The totals of the recent weeks, ending with the current one. */
export function listWeeklyCardioTotals(executor: SqlExecutor, todayDate: LocalDate, weekStartsOn: Weekday) {
  return Promise.all(range(1 - WEEK_COUNT, 1).map(async (weekOffset) => {
    const week = getWeekRange(addDaysToDate(todayDate, weekOffset * 7), weekStartsOn)
    return { startDate: week.startDate, ...await getCardioTotals(executor, toTimeRange(week)) }
  }))
}
