import type { SqlExecutor } from '@/db/database'

/** The tables of the records that can be shared. */
const SUBJECT_TABLE_NAMES = ['routines', 'workout_sessions', 'goals', 'habits', 'app_groups']

const SUBJECT_EXISTS = SUBJECT_TABLE_NAMES.map(name => `EXISTS (SELECT 1 FROM ${name} WHERE id = subject.id)`).join(' OR ')

/** Skips an ID without a record here, because that record was shared from another phone rather than deleted. */
export async function insertSharedSubjects(executor: SqlExecutor, subjectIds: readonly string[]) {
  await executor.runStatement(
    `INSERT OR IGNORE INTO shared_subjects (id)
     SELECT id FROM (SELECT value AS id FROM json_each(?)) AS subject WHERE ${SUBJECT_EXISTS}`,
    [JSON.stringify(subjectIds)],
  )
}

export async function listSharedSubjectIds(executor: SqlExecutor): Promise<string[]> {
  return (await executor.listRows<{ id: string }>('SELECT id FROM shared_subjects')).map(row => row.id)
}

export async function listDeletedSubjectIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.listRows<{ id: string }>(`SELECT id FROM shared_subjects AS subject WHERE NOT (${SUBJECT_EXISTS})`)
  return rows.map(row => row.id)
}

export async function deleteOtherSharedSubjects(executor: SqlExecutor, retainedIds: readonly string[]) {
  const sql = 'DELETE FROM shared_subjects WHERE id NOT IN (SELECT value FROM json_each(?))'
  await executor.runStatement(sql, [JSON.stringify(retainedIds)])
}
