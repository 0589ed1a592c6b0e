import type { SqlExecutor } from '@/db/database'
import type { NumberRange } from '@/domain/number'
import type { Grade, GradeOverview } from '@/domain/school/grades'
import { listPageRows } from '@/db/paging'
import { deleteRow, updateRow, updateRows, upsertRows } from '@/db/rows'
import { SUBJECT_COLUMNS } from './subjects'

const FROM_GRADES = 'FROM grades JOIN subjects ON subjects.id = subject_id'
const SELECT_GRADES = `SELECT grades.id, ${SUBJECT_COLUMNS}, exam_id AS examId, title, value, weight ${FROM_GRADES}`

export interface GradeFilter {
  termId: string
  /** null lists the grades of every subject of the term. */
  subjectId: string | null
}

/** The most recently added first. */
export function listGradePage(executor: SqlExecutor, { termId, subjectId }: GradeFilter, lastGrade: Grade | null) {
  return listPageRows<GradeOverview>(executor, {
    tableName: 'grades',
    selectSql: SELECT_GRADES,
    conditions: [subjectId === null ? { sql: 'term_id = ?', params: [termId] } : { sql: 'subject_id = ?', params: [subjectId] }],
    sortColumns: [],
    direction: 'DESC',
    lastRow: lastGrade,
  })
}

export function findExamGrade(executor: SqlExecutor, examId: string) {
  return executor.findRow<GradeOverview>(`${SELECT_GRADES} WHERE exam_id = ?`, [examId])
}

export function listGradeValues(executor: SqlExecutor, termId: string) {
  return executor.listRows<Pick<Grade, 'id' | 'value'>>(`SELECT grades.id, value ${FROM_GRADES} WHERE term_id = ?`, [termId])
}

/** The lowest and the highest of a term's grades and targets, or null without any. */
export function findGradeValueRange(executor: SqlExecutor, termId: string) {
  return executor.findRow<NumberRange>(
    `SELECT min(value) AS min, max(value) AS max
     FROM (SELECT term_id, value ${FROM_GRADES} UNION ALL SELECT term_id, target_value FROM subjects)
     WHERE term_id = ? HAVING count(value) > 0`,
    [termId],
  )
}

/** Updates every subject, because an edit can move a grade between two. */
export async function updateGradeTotals(transaction: SqlExecutor) {
  await transaction.runStatement(
    `UPDATE subjects SET (weighted_value_sum, weight_sum) =
       (SELECT total(value * weight), total(weight) FROM grades WHERE subject_id = subjects.id)`,
  )
}

export async function updateGradeValues(transaction: SqlExecutor, grades: readonly Pick<Grade, 'id' | 'value'>[]) {
  await updateRows(transaction, 'grades', grades)
  await updateGradeTotals(transaction)
}

export async function upsertGrade(transaction: SqlExecutor, grade: Grade) {
  await upsertRows(transaction, 'grades', [grade])
  if (grade.examId !== null)
    await updateRow(transaction, 'exams', grade.examId, { weight: grade.weight })
  await updateGradeTotals(transaction)
}

export async function deleteGrade(transaction: SqlExecutor, gradeId: string) {
  await deleteRow(transaction, 'grades', gradeId)
  await updateGradeTotals(transaction)
}
