import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { TimeRange } from '@/domain/date'
import type { Assignment, AssignmentOverview } from '@/domain/school/school'
import { listPageRows } from '@/db/paging'
import { deleteRow, updateRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'
import { SUBJECT_COLUMNS } from './subjects'

const SELECT_ASSIGNMENTS = `
  SELECT assignments.id, ${SUBJECT_COLUMNS}, title, due_at AS dueAt, is_done AS isDone, reminder_lead_min AS reminderLeadMin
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

export async function listAssignmentsInRange(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  // Listing both values of is_done lets SQLite use assignments_by_due_time.
  const rows = await executor.listRows<SqlRow<AssignmentOverview>>(
    `${SELECT_ASSIGNMENTS} WHERE is_done IN (0, 1) AND due_at >= ? AND due_at < ?`,
    [startAt, endAt],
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

export function updateAssignmentDone(executor: SqlExecutor, { id, isDone }: Pick<Assignment, 'id' | 'isDone'>) {
  return updateRow(executor, 'assignments', id, { isDone })
}

export function deleteAssignment(executor: SqlExecutor, assignmentId: string) {
  return deleteRow(executor, 'assignments', assignmentId)
}
