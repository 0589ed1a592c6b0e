import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate } from '@/domain/date'
import type { ImportSource } from '@/domain/import/import'
import type { SetCounts } from '@/domain/import/workouts/added-sets'
import { insertRows } from '@/db/rows'

/** The IDs that a record of each kind can refer to. */
const ID_QUERY_BY_KIND = {
  workout: 'SELECT id FROM workout_sessions',
  /** A workout of an earlier import, to which this one added sets. */
  workoutUpdate: 'SELECT id FROM workout_sessions',
  set: 'SELECT id FROM set_entries',
  cardio: 'SELECT id FROM cardio_sessions',
  exercise: 'SELECT id FROM exercises',
  /** The exercise that a source name was assigned to. */
  exerciseMatch: 'SELECT id FROM exercises',
  habit: 'SELECT id FROM habits',
  /** A habit of the user that an imported one was assigned to by its name. */
  habitMatch: 'SELECT id FROM habits',
  // These three refer to a habit, and their source key is the date.
  habitLog: 'SELECT id FROM habits',
  habitSkip: 'SELECT id FROM habits',
  habitNote: 'SELECT id FROM habits',
  journalEntry: 'SELECT id FROM journal_entries',
  journalTag: 'SELECT id FROM journal_tags',
  trip: 'SELECT id FROM trips',
  tripMember: 'SELECT id FROM trip_members',
  expense: 'SELECT id FROM expenses',
  event: 'SELECT id FROM events',
  /** An event that became the timetable slots of a subject. */
  subjectSlots: 'SELECT subject_id FROM timetable_slots',
  subject: 'SELECT id FROM subjects',
  term: 'SELECT id FROM terms',
  holiday: 'SELECT id FROM holidays',
}

export type ImportRecordKind = keyof typeof ID_QUERY_BY_KIND

export const IMPORT_RECORD_KINDS = Object.keys(ID_QUERY_BY_KIND) as ImportRecordKind[]

/** A row that an import has stored. */
export interface ImportRecord {
  recordId: string
  /** Identifies it in a later export, whatever the user has edited since. */
  sourceKey?: string
  /** For a workout: the sets of the file that this import stored. */
  setCounts?: SetCounts
}

/** Selects the IDs of one kind. Its parameter is the ID of the import. */
export function buildRecordIdQuery(kind: ImportRecordKind): string {
  return `SELECT record_id FROM import_records WHERE import_id = ? AND kind = '${kind}'`
}

export function insertImportRecords(executor: SqlExecutor, importId: string, kind: ImportRecordKind, records: ImportRecord[]) {
  return insertRows(executor, 'import_records', records.map(({ recordId, sourceKey = '', setCounts }) => (
    { importId, kind, recordId, sourceKey, setCounts: setCounts && JSON.stringify(setCounts) }
  )))
}

export async function listRecordIds(executor: SqlExecutor, importId: string, kind: ImportRecordKind): Promise<string[]> {
  return (await executor.listRows<{ record_id: string }>(buildRecordIdQuery(kind), [importId])).map(row => row.record_id)
}

export interface ExistingRecord extends Required<ImportRecord> {
  source: ImportSource | null
}

/** The records with one of `sourceKeys` whose row still exists, oldest first. */
export async function listExistingRecords(
  executor: SqlExecutor,
  kind: ImportRecordKind,
  sourceKeys: readonly string[],
): Promise<ExistingRecord[]> {
  const rows = await executor.listRows<SqlRow<ExistingRecord>>(
    `SELECT record_id AS recordId, source_key AS sourceKey, coalesce(set_counts, '[]') AS setCounts, source
     FROM import_records CROSS JOIN imports ON imports.id = import_id
     WHERE kind = ? AND source_key IN (SELECT value FROM json_each(?)) AND record_id IN (${ID_QUERY_BY_KIND[kind]})
     ORDER BY import_records.rowid`,
    [kind, JSON.stringify(sourceKeys)],
  )
  return rows.map(row => ({ ...row, setCounts: JSON.parse(row.setCounts) }))
}

/** The source keys of `kind` none of whose rows exists any more. */
export async function listDeletedSourceKeys(executor: SqlExecutor, kind: ImportRecordKind): Promise<string[]> {
  const rows = await executor.listRows<{ sourceKey: string }>(
    `SELECT source_key AS sourceKey FROM import_records WHERE kind = ?
     GROUP BY source_key HAVING NOT max(record_id IN (${ID_QUERY_BY_KIND[kind]}))`,
    [kind],
  )
  return rows.map(row => row.sourceKey)
}

export interface ImportedHabitDates {
  habitId: string
  kind: 'habitLog' | 'habitSkip' | 'habitNote'
  dates: LocalDate[]
}

/** Includes the dates whose log, skip or note the user has deleted since. */
export async function listImportedHabitDates(executor: SqlExecutor): Promise<ImportedHabitDates[]> {
  const rows = await executor.listRows<SqlRow<ImportedHabitDates>>(
    `SELECT record_id AS habitId, kind, json_group_array(source_key) AS dates FROM import_records
     WHERE kind IN ('habitLog', 'habitSkip', 'habitNote') GROUP BY record_id, kind`,
  )
  return rows.map(row => ({ ...row, dates: JSON.parse(row.dates) }))
}

/** Every imported expense that still exists. */
export function listImportedExpenses(executor: SqlExecutor) {
  return executor.listRows<{ importId: string, tripId: string, expenseId: string, sourceKey: string }>(
    `SELECT import_id AS importId, trip_id AS tripId, id AS expenseId, source_key AS sourceKey
     FROM import_records CROSS JOIN expenses ON id = record_id WHERE import_records.kind = 'expense'`,
  )
}

export async function updateImportRecordId(executor: SqlExecutor, kind: ImportRecordKind, recordId: string, newRecordId: string) {
  const sql = 'UPDATE import_records SET record_id = ? WHERE kind = ? AND record_id = ?'
  await executor.runStatement(sql, [newRecordId, kind, recordId])
}
