import type { SqlRow } from './rows'
import type { RepeatRule } from '@/domain/recurrence'

/** Selects a `RepeatRule` from `events` or `tasks`. */
export const REPEAT_COLUMNS = `frequency, repeat_interval AS repeatInterval, weekdays, week_starts_on AS weekStartsOn,
  month_day AS monthDay, week_of_month AS weekOfMonth, until_date AS untilDate, repeat_count AS repeatCount`

export function parseWeekdays(row: SqlRow<RepeatRule>): RepeatRule['weekdays'] {
  return JSON.parse(row.weekdays)
}
