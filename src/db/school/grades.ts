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

export function upsertGrade(executor: SqlExecutor, grade: Grade) {
  return upsertRows(executor, 'grades', [grade])
}

export function deleteGrade(executor: SqlExecutor, gradeId: string) {
  return deleteRow(executor, 'grades', gradeId)
}
