import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate } from '@/domain/date'
import type { Term, TermOverview } from '@/domain/school/term'
import { deleteRow, upsertRows } from '@/db/rows'
import { getCurrentTerm } from '@/domain/school/term'
import { listTermSubjects } from './subjects'

/** In start order. */
export async function listTerms(executor: SqlExecutor): Promise<Term[]> {
  const rows = await executor.listRows<SqlRow<Term>>(
    `SELECT id, name, start_date AS startDate, end_date AS endDate, rotation_start_date AS rotationStartDate, scale
     FROM terms ORDER BY start_date, rowid`,
  )
  return rows.map(row => ({ ...row, scale: JSON.parse(row.scale) }))
}

/** Returns the term that is current on `todayDate` when `termId` is null or deleted. */
export async function getTermOverview(executor: SqlExecutor, termId: string | null, todayDate: LocalDate): Promise<TermOverview> {
  const terms = await listTerms(executor)
  const term = terms.find(({ id }) => id === termId) ?? getCurrentTerm(terms, todayDate)
  return { ...term, subjects: await listTermSubjects(executor, term.id) }
}

export function upsertTerm(executor: SqlExecutor, { id, name, startDate, endDate, rotationStartDate, scale }: Term) {
  return upsertRows(executor, 'terms', [{ id, name, startDate, endDate, rotationStartDate, scale: JSON.stringify(scale) }])
}

/** Also deletes the term's subjects, as `deleteSubject` does. */
export function deleteTerm(executor: SqlExecutor, termId: string) {
  return deleteRow(executor, 'terms', termId)
}
