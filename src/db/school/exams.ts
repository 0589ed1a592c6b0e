import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate, TimeRange } from '@/domain/date'
import type { Exam, ExamFilter, ExamOverview, PrepItem } from '@/domain/school/school'
import { listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { toInstant } from '@/domain/date'
import { SUBJECT_COLUMNS } from './subjects'

const SELECT_EXAMS = `
  SELECT exams.id, ${SUBJECT_COLUMNS}, title, starts_at AS startsAt, reminder_lead_min AS reminderLeadMin,
    (SELECT count(*) FROM exam_prep_items WHERE exam_id = exams.id) AS prepItemCount,
    (SELECT count(*) FROM exam_prep_items WHERE exam_id = exams.id AND is_done) AS donePrepItemCount
  FROM exams JOIN subjects ON subjects.id = subject_id`

/** Nearest to `todayDate` first. */
export function listExamPage(executor: SqlExecutor, filter: ExamFilter, todayDate: LocalDate, lastExam: Exam | null) {
  const isUpcoming = filter === 'upcoming'
  return listPageRows<ExamOverview>(executor, {
    tableName: 'exams',
    selectSql: SELECT_EXAMS,
    conditions: [{ sql: isUpcoming ? 'starts_at >= ?' : 'starts_at < ?', params: [toInstant(todayDate)] }],
    sortColumns: ['starts_at'],
    direction: isUpcoming ? 'ASC' : 'DESC',
    lastRow: lastExam,
  })
}

export function listExamsInRange(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  return executor.listRows<ExamOverview>(`${SELECT_EXAMS} WHERE starts_at >= ? AND starts_at < ?`, [startAt, endAt])
}

/** The first exam on or after `todayDate`. */
export function findNextExam(executor: SqlExecutor, todayDate: LocalDate) {
  return executor.findRow<ExamOverview>(`${SELECT_EXAMS} WHERE starts_at >= ? ORDER BY starts_at LIMIT 1`, [toInstant(todayDate)])
}

export function findExam(executor: SqlExecutor, examId: string) {
  return executor.findRow<ExamOverview>(`${SELECT_EXAMS} WHERE exams.id = ?`, [examId])
}

export function upsertExam(executor: SqlExecutor, exam: Exam) {
  return upsertRows(executor, 'exams', [exam])
}

export function deleteExam(executor: SqlExecutor, examId: string) {
  return deleteRow(executor, 'exams', examId)
}

export async function listPrepItems(executor: SqlExecutor, examId: string): Promise<PrepItem[]> {
  const rows = await executor.listRows<SqlRow<PrepItem>>(
    'SELECT id, exam_id AS examId, text, is_done AS isDone FROM exam_prep_items WHERE exam_id = ? ORDER BY rowid',
    [examId],
  )
  return rows.map(row => ({ ...row, isDone: row.isDone === 1 }))
}

export function upsertPrepItem(executor: SqlExecutor, prepItem: PrepItem) {
  return upsertRows(executor, 'exam_prep_items', [prepItem])
}

export function deletePrepItem(executor: SqlExecutor, prepItemId: string) {
  return deleteRow(executor, 'exam_prep_items', prepItemId)
}
