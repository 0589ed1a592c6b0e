import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate } from '@/domain/date'
import type { AppGroup, AppGroupOverview } from '@/domain/focus/app-group'
import { deleteRow, insertRows, updateRow } from '@/db/rows'
import { getTrailingRange, listDates } from '@/domain/date'
import { getUsageDay, USAGE_DAY_COUNT } from '@/domain/focus/app-group'
import { listUsageDays } from './usage-days'

/** In order of creation. */
export async function listAppGroups(executor: SqlExecutor): Promise<AppGroup[]> {
  const rows = await executor.listRows<SqlRow<AppGroup>>(
    `SELECT id, name, created_at AS createdAt, restriction, pending_change AS pendingChange,
       unlocked_until AS unlockedUntil, ignored_until AS ignoredUntil, first_unevaluated_date AS firstUnevaluatedDate,
       streak, best_streak AS bestStreak
     FROM app_groups ORDER BY rowid`,
  )
  return rows.map(row => ({
    ...row,
    restriction: JSON.parse(row.restriction),
    pendingChange: JSON.parse(row.pendingChange ?? 'null'),
  }))
}

/** Every group with its streaks and its use today and on the recent dates. */
export async function listAppGroupOverviews(executor: SqlExecutor, todayDate: LocalDate): Promise<AppGroupOverview[]> {
  const range = getTrailingRange(todayDate, USAGE_DAY_COUNT)
  const dates = listDates(range)
  const groups = await listAppGroups(executor)
  const days = await listUsageDays(executor, range)
  return groups.map(group => ({
    ...group,
    today: getUsageDay(days, group.id, todayDate),
    recentDays: dates.map(date => getUsageDay(days, group.id, date)),
  }))
}

export async function findAppGroupOverview(executor: SqlExecutor, groupId: string, todayDate: LocalDate) {
  const groups = await listAppGroupOverviews(executor, todayDate)
  return groups.find(group => group.id === groupId) ?? null
}

function toColumns(group: AppGroup): SqlRow<Omit<AppGroup, 'id'>> {
  return {
    name: group.name,
    createdAt: group.createdAt,
    restriction: JSON.stringify(group.restriction),
    pendingChange: group.pendingChange && JSON.stringify(group.pendingChange),
    unlockedUntil: group.unlockedUntil,
    ignoredUntil: group.ignoredUntil,
    firstUnevaluatedDate: group.firstUnevaluatedDate,
    streak: group.streak,
    bestStreak: group.bestStreak,
  }
}

export function insertAppGroup(executor: SqlExecutor, group: AppGroup) {
  return insertRows(executor, 'app_groups', [{ id: group.id, ...toColumns(group) }])
}

/** An upsert would assign `id`, which makes SQLite check the foreign key of each of the group's days. */
export function updateAppGroup(executor: SqlExecutor, group: AppGroup) {
  return updateRow(executor, 'app_groups', group.id, toColumns(group))
}

export function deleteAppGroupRow(executor: SqlExecutor, groupId: string) {
  return deleteRow(executor, 'app_groups', groupId)
}
