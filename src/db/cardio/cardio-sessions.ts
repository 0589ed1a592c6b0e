import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { CardioSession, CardioTotals } from '@/domain/cardio/cardio-session'
import type { TimeRange } from '@/domain/date'
import type { SqlValue } from '@/platform/sql-driver'
import { PAGE_SIZE } from '@/config/limits'
import { deleteRow, insertRows, updateRow } from '@/db/rows'

async function listSessions(executor: SqlExecutor, clauses: string, params: SqlValue[] = []): Promise<CardioSession[]> {
  const rows = await executor.listRows<SqlRow<CardioSession>>(
    `SELECT id, started_at AS startedAt, ended_at AS endedAt, resumed_at AS resumedAt, paused_at AS pausedAt, segments, note
     FROM cardio_sessions ${clauses}`,
    params,
  )
  return rows.map(row => ({ ...row, segments: JSON.parse(row.segments) }))
}

function toRow({ id, startedAt, endedAt, resumedAt, pausedAt, segments, note }: CardioSession): SqlRow<CardioSession> {
  return { id, startedAt, endedAt, resumedAt, pausedAt, segments: JSON.stringify(segments), note }
}

export async function findCardioSession(executor: SqlExecutor, sessionId: string): Promise<CardioSession | null> {
  const [session] = await listSessions(executor, 'WHERE id = ?', [sessionId])
  return session ?? null
}

export async function findActiveCardioSession(executor: SqlExecutor): Promise<CardioSession | null> {
  const [session] = await listSessions(executor, 'INDEXED BY cardio_sessions_single_active WHERE ended_at IS NULL')
  return session ?? null
}

/** Finished sessions, newest first. */
export function listCardioPage(executor: SqlExecutor, lastSession: CardioSession | null) {
  return listSessions(
    executor,
    'WHERE ended_at IS NOT NULL AND (started_at, id) < (?, ?) ORDER BY started_at DESC, id DESC LIMIT ?',
    [lastSession?.startedAt ?? Number.MAX_SAFE_INTEGER, lastSession?.id ?? '', PAGE_SIZE],
  )
}

/** Totals over the finished sessions that started within `range`. */
export function getCardioTotals(executor: SqlExecutor, range: TimeRange) {
  return executor.getRow<CardioTotals>(
    `SELECT total(segment.value ->> 'durationSec') AS durationSec, sum(segment.value ->> 'distanceM') AS distanceM
     FROM cardio_sessions, json_each(segments) AS segment
     WHERE ended_at IS NOT NULL AND started_at >= ? AND started_at < ?`,
    [range.startAt, range.endAt],
  )
}

/** Inserting alone queues nothing for the health store, so an importer can call it directly. */
export function insertCardioSessions(executor: SqlExecutor, sessions: readonly CardioSession[]) {
  return insertRows(executor, 'cardio_sessions', sessions.map(toRow))
}

export function updateCardioSession(executor: SqlExecutor, session: CardioSession) {
  return updateRow(executor, 'cardio_sessions', session.id, toRow(session))
}

export function deleteCardioSession(executor: SqlExecutor, sessionId: string) {
  return deleteRow(executor, 'cardio_sessions', sessionId)
}
