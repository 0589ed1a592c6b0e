import type { SqlExecutor } from '@/db/database'
import type { Grade, GradeOverview } from '@/domain/school/grades'
import { listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { SUBJECT_COLUMNS } from './subjects'

/** The most recently added first. A null `subjectId` lists every subject's grades. */
export function listGradePage(executor: SqlExecutor, subjectId: string | null, lastGrade: Grade | null) {
  return listPageRows<GradeOverview>(executor, {
    tableName: 'grades',
    selectSql: `SELECT grades.id, ${SUBJECT_COLUMNS}, title, value, weight FROM grades JOIN subjects ON subjects.id = subject_id`,
    conditions: subjectId === null ? [] : [{ sql: 'subject_id = ?', params: [subjectId] }],
    sortColumns: [],
    direction: 'DESC',
    lastRow: lastGrade,
  })
}

/** Updates every subject, because an edit can move a grade between two. */
export async function updateGradeTotals(transaction: SqlExecutor) {
  await transaction.runStatement(
    `UPDATE subjects SET (weighted_value_sum, weight_sum) =
       (SELECT total(value * weight), total(weight) FROM grades WHERE subject_id = subjects.id)`,
  )
}

export async function upsertGrade(transaction: SqlExecutor, grade: Grade) {
  await upsertRows(transaction, 'grades', [grade])
  await updateGradeTotals(transaction)
}

export async function deleteGrade(transaction: SqlExecutor, gradeId: string) {
  await deleteRow(transaction, 'grades', gradeId)
  await updateGradeTotals(transaction)
}
