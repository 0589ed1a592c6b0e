import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { TimeRange } from '@/domain/date'
import type { StudySession, StudySessionOverview, SubjectFocus } from '@/domain/study/study-session'
import { sumBy } from 'es-toolkit/math/sumBy'
import { listPageRows } from '@/db/paging'
import { deleteRow, insertRows, updateRow } from '@/db/rows'
import { SUBJECT_COLUMNS } from '@/db/school/subjects'

const FROM_SESSIONS = 'FROM study_sessions LEFT JOIN subjects ON subjects.id = subject_id'
const SELECT_SESSIONS = `
  SELECT study_sessions.id, ${SUBJECT_COLUMNS}, focus_min AS focusMin, break_min AS breakMin, round_count AS roundCount,
    block_group_ids AS blockGroupIds, state, started_at AS startedAt, checkpoint_at AS checkpointAt,
    position_ms AS positionMs, focus_ms AS focusMs, mode, long_break_interval AS longBreakInterval,
    long_break_min AS longBreakMin
  ${FROM_SESSIONS}`
const IS_ACTIVE = `state IN ('running', 'paused')`

function parseSessionRow(row: SqlRow<StudySessionOverview>): StudySessionOverview {
  return { ...row, blockGroupIds: JSON.parse(row.blockGroupIds) }
}

async function findSession(executor: SqlExecutor, clauses: string, params: string[] = []) {
  const row = await executor.findRow<SqlRow<StudySessionOverview>>(`${SELECT_SESSIONS} ${clauses}`, params)
  return row && parseSessionRow(row)
}

export function findStudySession(executor: SqlExecutor, sessionId: string) {
  return findSession(executor, 'WHERE study_sessions.id = ?', [sessionId])
}

export function findActiveStudySession(executor: SqlExecutor) {
  return findSession(executor, `WHERE ${IS_ACTIVE}`)
}

/** The active session, or else the timed one that started last. */
export async function findLatestStudySession(executor: SqlExecutor) {
  return await findActiveStudySession(executor)
    ?? findSession(executor, `WHERE mode <> 'manual' ORDER BY started_at DESC, study_sessions.rowid DESC LIMIT 1`)
}

/** Ended sessions, newest first. */
export async function listStudyHistoryPage(executor: SqlExecutor, lastSession: StudySessionOverview | null) {
  const rows = await listPageRows<SqlRow<StudySessionOverview>>(executor, {
    tableName: 'study_sessions',
    selectSql: SELECT_SESSIONS,
    conditions: [{ sql: `NOT ${IS_ACTIVE}`, params: [] }],
    sortColumns: ['started_at'],
    direction: 'DESC',
    lastRow: lastSession,
  })
  return rows.map(parseSessionRow)
}

/** The focus time of the ended sessions that started in the range, by subject name across terms, longest first. */
export function listFocusBySubject(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  return executor.listRows<SubjectFocus>(
    `SELECT ${SUBJECT_COLUMNS}, sum(focus_ms) / 1000 AS focusSec ${FROM_SESSIONS}
     WHERE started_at >= ? AND started_at < ? AND NOT ${IS_ACTIVE}
     GROUP BY subjects.name HAVING focusSec > 0 ORDER BY focusSec DESC`,
    [startAt, endAt],
  )
}

export async function getStudyFocusSec(executor: SqlExecutor, timeRange: TimeRange): Promise<number> {
  return sumBy(await listFocusBySubject(executor, timeRange), subject => subject.focusSec)
}

export function insertStudySession(executor: SqlExecutor, session: StudySession) {
  return insertRows(executor, 'study_sessions', [{ ...session, blockGroupIds: JSON.stringify(session.blockGroupIds) }])
}

export function updateStudyCheckpoint(executor: SqlExecutor, { id, state, checkpointAt, positionMs, focusMs }: StudySession) {
  return updateRow(executor, 'study_sessions', id, { state, checkpointAt, positionMs, focusMs })
}

export function updateEndedSession(executor: SqlExecutor, session: StudySession) {
  const { id, subjectId, startedAt, state, checkpointAt, positionMs, focusMs } = session
  return updateRow(executor, 'study_sessions', id, { subjectId, startedAt, state, checkpointAt, positionMs, focusMs })
}

export function deleteStudySession(executor: SqlExecutor, sessionId: string) {
  return deleteRow(executor, 'study_sessions', sessionId)
}
