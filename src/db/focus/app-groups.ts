import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate } from '@/domain/date'
import type { AppGroup, AppGroupOverview, UsageDay } from '@/domain/focus/app-group'
import { deleteRow, insertRows, updateRow } from '@/db/rows'
import { getTrailingRange, listDates } from '@/domain/date'
import { getUsageDay, USAGE_DAY_COUNT } from '@/domain/focus/app-group'

export const APP_GROUP_COLUMNS = `app_groups.id, name, phrase, created_at AS createdAt, restriction,
  pending_change AS pendingChange, past_restrictions AS pastRestrictions, unlocked_until AS unlockedUntil,
  ignored_until AS ignoredUntil, first_unevaluated_date AS firstUnevaluatedDate, streak, best_streak AS bestStreak`

export function parseAppGroupRow(row: SqlRow<AppGroup>): AppGroup {
  return {
    ...row,
    restriction: JSON.parse(row.restriction),
    pendingChange: JSON.parse(row.pendingChange ?? 'null'),
    pastRestrictions: JSON.parse(row.pastRestrictions),
  }
}

/** In order of creation. */
export async function listAppGroups(executor: SqlExecutor): Promise<AppGroup[]> {
  const rows = await executor.listRows<SqlRow<AppGroup>>(`SELECT ${APP_GROUP_COLUMNS} FROM app_groups ORDER BY rowid`)
  return rows.map(parseAppGroupRow)
}

export async function listWorkoutBlockGroupIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.listRows<{ id: string }>(
    `SELECT id FROM app_groups WHERE restriction ->> 'isBlockedDuringWorkouts'`,
  )
  return rows.map(row => row.id)
}

/** Every group with its streaks and its use today and on the recent dates. */
export async function listAppGroupOverviews(executor: SqlExecutor, todayDate: LocalDate): Promise<AppGroupOverview[]> {
  const range = getTrailingRange(todayDate, USAGE_DAY_COUNT)
  const dates = listDates(range)
  const rows = await executor.listRows<SqlRow<AppGroup> & { daysJson: string }>(
    `SELECT ${APP_GROUP_COLUMNS}, (
       SELECT json_group_array(json_object(
         'groupId', group_id, 'date', date, 'opens', opens, 'minutes', minutes, 'exemptMinutes', exempt_minutes, 'result', result
       ))
       FROM usage_days WHERE group_id = app_groups.id AND date BETWEEN ? AND ?
     ) AS daysJson
     FROM app_groups ORDER BY rowid`,
    [range.startDate, range.endDate],
  )
  return rows.map(({ daysJson, ...row }) => {
    const days: UsageDay[] = JSON.parse(daysJson)
    return {
      ...parseAppGroupRow(row),
      today: getUsageDay(days, row.id, todayDate),
      recentDays: dates.map(date => getUsageDay(days, row.id, date)),
    }
  })
}

export async function findAppGroupOverview(executor: SqlExecutor, groupId: string, todayDate: LocalDate) {
  const groups = await listAppGroupOverviews(executor, todayDate)
  return groups.find(group => group.id === groupId) ?? null
}

function toColumns(group: AppGroup): SqlRow<Omit<AppGroup, 'id'>> {
  return {
    name: group.name,
    phrase: group.phrase,
    createdAt: group.createdAt,
    restriction: JSON.stringify(group.restriction),
    pendingChange: group.pendingChange && JSON.stringify(group.pendingChange),
    pastRestrictions: JSON.stringify(group.pastRestrictions),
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
