import type { SqlExecutor } from '@/db/database'
import type { DateRange, LocalDate } from '@/domain/date'
import type { UsageDay } from '@/domain/focus/app-group'
import { upsertRows } from '@/db/rows'

// The condition on group_id lets SQLite use the primary key for the date range.
const FROM_DAYS_IN_RANGE = 'FROM usage_days WHERE group_id IN (SELECT id FROM app_groups) AND date BETWEEN ? AND ?'

/** The stored days of all groups. */
export function listUsageDays(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  return executor.listRows<UsageDay>(
    `SELECT group_id AS groupId, date, opens, minutes, result ${FROM_DAYS_IN_RANGE}`,
    [startDate, endDate],
  )
}

/** Whole minutes over all groups. An app in two groups counts in both. */
export async function getTotalScreenMinutes(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<number> {
  const { minutes } = await executor.getRow<{ minutes: number }>(
    `SELECT total(minutes) AS minutes ${FROM_DAYS_IN_RANGE}`,
    [startDate, endDate],
  )
  return Math.floor(minutes)
}

/** Oldest first. */
export function listResultsBefore(executor: SqlExecutor, groupId: string, date: LocalDate) {
  return executor.listRows<Pick<UsageDay, 'result'>>(
    'SELECT result FROM usage_days WHERE group_id = ? AND date < ? ORDER BY date',
    [groupId, date],
  )
}

export function upsertUsageDays(executor: SqlExecutor, days: readonly UsageDay[]) {
  return upsertRows(executor, 'usage_days', days)
}

export async function deletePassedResultsFrom(executor: SqlExecutor, groupId: string, startDate: LocalDate) {
  await executor.runStatement(
    `UPDATE usage_days SET result = NULL WHERE group_id = ? AND date >= ? AND result = 'passed'`,
    [groupId, startDate],
  )
}
