import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { Challenge } from '@/domain/focus/challenge'
import { upsertRows } from '@/db/rows'
import { addDaysToDate, listDates } from '@/domain/date'
import { getUsageDay } from '@/domain/focus/app-group'
import { CHALLENGE_DAY_COUNT, computeChallengeProgress } from '@/domain/focus/challenge'
import { listAppGroups } from './app-groups'
import { listUsageDays } from './usage-days'

interface ChallengeRow {
  groupId: string
  startDate: LocalDate
}

/** The running challenge, or the ended one whose result the user has not yet dismissed. */
export async function findChallenge(executor: SqlExecutor): Promise<Challenge | null> {
  const row = await executor.findRow<ChallengeRow>('SELECT group_id AS groupId, start_date AS startDate FROM focus_challenge')
  const group = row && (await listAppGroups(executor)).find(({ id }) => id === row.groupId)
  if (!group)
    return null
  const range = { startDate: row.startDate, endDate: addDaysToDate(row.startDate, CHALLENGE_DAY_COUNT - 1) }
  const storedDays = await listUsageDays(executor, range)
  const days = listDates(range).map(date => getUsageDay(storedDays, group.id, date))
  return { group, startDate: row.startDate, ...computeChallengeProgress(days) }
}

export function upsertChallenge(executor: SqlExecutor, row: ChallengeRow) {
  return upsertRows(executor, 'focus_challenge', [{ id: 1, ...row }])
}

export async function deleteChallenge(executor: SqlExecutor) {
  await executor.runStatement('DELETE FROM focus_challenge')
}
