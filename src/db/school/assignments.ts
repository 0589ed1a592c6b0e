import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { TimeRange } from '@/domain/date'
import type { Assignment, AssignmentOverview, AssignmentState } from '@/domain/school/school'
import { listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'
import { SUBJECT_COLUMNS } from './subjects'

const SELECT_ASSIGNMENTS = `
  SELECT assignments.id, ${SUBJECT_COLUMNS}, title, due_at AS dueAt, is_done AS isDone, done_at AS doneAt,
    reminder_lead_min AS reminderLeadMin
  FROM assignments JOIN subjects ON subjects.id = subject_id`

function parseAssignmentRow(row: SqlRow<AssignmentOverview>): AssignmentOverview {
  return { ...row, isDone: row.isDone === 1 }
}

/** Open assignments are listed earliest first, and done ones latest first. */
export async function listAssignmentPage(executor: SqlExecutor, isDone: boolean, lastAssignment: Assignment | null) {
  const rows = await listPageRows<SqlRow<AssignmentOverview>>(executor, {
    tableName: 'assignments',
    selectSql: SELECT_ASSIGNMENTS,
    conditions: [{ sql: 'is_done = ?', params: [Number(isDone)] }],
    sortColumns: ['due_at'],
    direction: isDone ? 'DESC' : 'ASC',
    lastRow: lastAssignment,
  })
  return rows.map(parseAssignmentRow)
}

export async function listOpenAssignments(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  const rows = await executor.listRows<SqlRow<AssignmentOverview>>(
    `${SELECT_ASSIGNMENTS} WHERE is_done = 0 AND due_at >= ? AND due_at < ?`,
    [startAt, endAt],
  )
  return rows.map(parseAssignmentRow)
}

/** The open assignments that are due before `endAt`, and the done ones that were due or completed in the range. */
export async function listAssignmentsInRange(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  const rows = await executor.listRows<SqlRow<AssignmentOverview>>(
    `${SELECT_ASSIGNMENTS}
     WHERE (is_done = 0 AND due_at < ?) OR (is_done = 1 AND due_at >= ? AND due_at < ?) OR (done_at >= ? AND done_at < ?)
     ORDER BY due_at, assignments.rowid`,
    [endAt, startAt, endAt, startAt, endAt],
  )
  return rows.map(parseAssignmentRow)
}

export async function findAssignment(executor: SqlExecutor, assignmentId: string): Promise<AssignmentOverview | null> {
  const row = await executor.findRow<SqlRow<AssignmentOverview>>(`${SELECT_ASSIGNMENTS} WHERE assignments.id = ?`, [assignmentId])
  return row && parseAssignmentRow(row)
}

export function upsertAssignment(executor: SqlExecutor, { id, subjectId, title, dueAt, isDone, reminderLeadMin }: Assignment) {
  const searchText = normalizeText(title)
  return upsertRows(executor, 'assignments', [{ id, subjectId, title, dueAt, isDone, reminderLeadMin, searchText }])
}

/** An assignment that already has `isDone` keeps its `done_at`. */
export async function updateAssignmentDone(executor: SqlExecutor, { id, isDone }: AssignmentState, now: number) {
  await executor.runStatement(
    'UPDATE assignments SET is_done = ?, done_at = ? WHERE id = ? AND is_done <> ?',
    [Number(isDone), isDone ? now : null, id, Number(isDone)],
  )
}

export function deleteAssignment(executor: SqlExecutor, assignmentId: string) {
  return deleteRow(executor, 'assignments', assignmentId)
}
