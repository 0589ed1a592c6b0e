import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate } from '@/domain/date'
import type { AppGroup } from '@/domain/focus/app-group'
import type { Challenge } from '@/domain/focus/challenge'
import { upsertRows } from '@/db/rows'
import { CHALLENGE_DAY_COUNT, computeChallengeProgress } from '@/domain/focus/challenge'
import { APP_GROUP_COLUMNS, parseAppGroupRow } from './app-groups'

type ChallengeRow = SqlRow<AppGroup> & Pick<Challenge, 'startDate' | 'loosenedDate'> & { resultsJson: string }

/** The running challenge, or the ended one whose result the user has not yet dismissed. */
export async function findChallenge(executor: SqlExecutor): Promise<Challenge | null> {
  const row = await executor.findRow<ChallengeRow>(
    `SELECT ${APP_GROUP_COLUMNS}, start_date AS startDate, loosened_date AS loosenedDate, (
       SELECT json_group_array(json_object('date', date, 'result', result) ORDER BY date) FROM (
         SELECT date, result FROM usage_days
         WHERE usage_days.group_id = app_groups.id
           AND date BETWEEN start_date AND coalesce(loosened_date, first_unevaluated_date)
           AND (result IN ('passed', 'failed') OR (result = 'unenforced' AND date = first_unevaluated_date))
         ORDER BY date LIMIT ${CHALLENGE_DAY_COUNT}
       )
     ) AS resultsJson
     FROM focus_challenge JOIN app_groups ON app_groups.id = focus_challenge.group_id`,
  )
  if (!row)
    return null
  const { startDate, loosenedDate, resultsJson, ...groupRow } = row
  return computeChallengeProgress({ group: parseAppGroupRow(groupRow), startDate, loosenedDate }, JSON.parse(resultsJson))
}

export function upsertChallenge(executor: SqlExecutor, row: { groupId: string, startDate: LocalDate }) {
  return upsertRows(executor, 'focus_challenge', [{ id: 1, ...row, loosenedDate: null }])
}

export async function updateChallengeLoosenedDate(executor: SqlExecutor, loosenedDate: LocalDate) {
  await executor.runStatement('UPDATE focus_challenge SET loosened_date = ?', [loosenedDate])
}

export async function deleteChallenge(executor: SqlExecutor) {
  await executor.runStatement('DELETE FROM focus_challenge')
}
