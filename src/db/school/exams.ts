import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate, TimeRange } from '@/domain/date'
import type { Exam, ExamFilter, ExamOverview, PrepItem } from '@/domain/school/school'
import { listPageRows } from '@/db/paging'
import { deleteRow, insertRows, updateRow, upsertRows } from '@/db/rows'
import { toInstant } from '@/domain/date'
import { normalizeText } from '@/domain/text'
import { findExamGrade, updateGradeTotals } from './grades'
import { SUBJECT_COLUMNS } from './subjects'

const SELECT_EXAMS = `
  SELECT exams.id, ${SUBJECT_COLUMNS}, title, starts_at AS startsAt, reminder_lead_min AS reminderLeadMin,
    term_id AS termId, duration_min AS durationMin, room, weight,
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

/** The exam's grade, if any, takes its subject and weight. */
export async function upsertExam(transaction: SqlExecutor, exam: Exam) {
  await upsertRows(transaction, 'exams', [{ ...exam, searchText: normalizeText(exam.title) }])
  const grade = await findExamGrade(transaction, exam.id)
  if (!grade)
    return
  await updateRow(transaction, 'grades', grade.id, { subjectId: exam.subjectId, weight: exam.weight ?? grade.weight })
  await updateGradeTotals(transaction)
}

/** The exam's grade remains. */
export function deleteExam(executor: SqlExecutor, examId: string) {
  return deleteRow(executor, 'exams', examId)
}

export async function listPrepItems(executor: SqlExecutor, examId: string): Promise<PrepItem[]> {
  const rows = await executor.listRows<SqlRow<PrepItem>>(
    `SELECT id, exam_id AS examId, text, is_done AS isDone, sort_index AS sortIndex
     FROM exam_prep_items WHERE exam_id = ? ORDER BY sort_index`,
    [examId],
  )
  return rows.map(row => ({ ...row, isDone: row.isDone === 1 }))
}

/** Adds the item at the end of its checklist. */
export async function insertPrepItem(executor: SqlExecutor, { id, examId, text, isDone }: Omit<PrepItem, 'sortIndex'>) {
  await executor.runStatement(
    `INSERT INTO exam_prep_items (id, exam_id, text, is_done, sort_index)
     SELECT ?, ?, ?, ?, coalesce(max(sort_index) + 1, 0) FROM exam_prep_items WHERE exam_id = ?`,
    [id, examId, text, Number(isDone), examId],
  )
}

/** Adds the item at its `sortIndex`, before any item that has taken that index since. */
export async function insertPrepItemAtIndex(transaction: SqlExecutor, prepItem: PrepItem) {
  await transaction.runStatement(
    'UPDATE exam_prep_items SET sort_index = sort_index + 1 WHERE exam_id = ? AND sort_index >= ?',
    [prepItem.examId, prepItem.sortIndex],
  )
  await insertRows(transaction, 'exam_prep_items', [prepItem])
}

export function updatePrepItem(executor: SqlExecutor, { id, text, isDone }: PrepItem) {
  return updateRow(executor, 'exam_prep_items', id, { text, isDone })
}

export function deletePrepItem(executor: SqlExecutor, prepItemId: string) {
  return deleteRow(executor, 'exam_prep_items', prepItemId)
}
