import type { SqlExecutor } from '@/db/database'
import type { DateRange, LocalDate } from '@/domain/date'
import type { UsageDay, UsageTotal } from '@/domain/focus/app-group'
import { upsertRows } from '@/db/rows'

/** The stored days of all groups. */
export function listUsageDays(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  // The condition on group_id lets SQLite use the primary key for the date range.
  return executor.listRows<UsageDay>(
    `SELECT group_id AS groupId, date, opens, minutes, exempt_minutes AS exemptMinutes, result FROM usage_days
     WHERE group_id IN (SELECT id FROM app_groups) AND date BETWEEN ? AND ?`,
    [startDate, endDate],
  )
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

export async function deleteUnusedDaysAfter(executor: SqlExecutor, groupId: string, date: LocalDate) {
  await executor.runStatement(
    'DELETE FROM usage_days WHERE group_id = ? AND date > ? AND opens = 0 AND minutes = 0',
    [groupId, date],
  )
}

/** The use of all limited apps on each date that has any. */
export function listUsageTotals(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  return executor.listRows<UsageTotal>(
    'SELECT date, opens, minutes FROM usage_totals WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  )
}

/** Raises the total minutes of each date to the highest of its `measurements`. */
export async function upsertTotalMinutes(executor: SqlExecutor, measurements: readonly Omit<UsageTotal, 'opens'>[]) {
  await executor.runStatement(
    `INSERT INTO usage_totals (date, opens, minutes)
     SELECT value ->> 'date', 0, value ->> 'minutes' FROM json_each(?) WHERE value ->> 'minutes' > 0
     ON CONFLICT DO UPDATE SET minutes = excluded.minutes WHERE excluded.minutes > minutes`,
    [JSON.stringify(measurements)],
  )
}

/** Adds one open to the total of `date`. */
export async function upsertTotalOpen(executor: SqlExecutor, date: LocalDate) {
  await executor.runStatement(
    'INSERT INTO usage_totals (date, opens, minutes) VALUES (?, 1, 0) ON CONFLICT DO UPDATE SET opens = opens + 1',
    [date],
  )
}
