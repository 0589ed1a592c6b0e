import type { ImportRecordKind } from './import-records'
import type { SqlExecutor } from '@/db/database'
import type { Photo } from '@/domain/photo'
import { updateExerciseRecords } from '@/db/gym/records'
import { deleteSummaries, insertSummaries } from '@/db/gym/summaries'
import { buildRecordIdQuery, listRecordIds } from './import-records'

// Every parameter of the statements in this file is the ID of the import.

function buildCondition(columnName: string, kind: ImportRecordKind): string {
  return `${columnName} IN (${buildRecordIdQuery(kind)})`
}

function buildHabitDayCondition(dateColumnName: string, kind: ImportRecordKind): string {
  const dayQuery = `SELECT record_id, source_key FROM import_records WHERE import_id = ? AND kind = '${kind}'`
  return `(habit_id, ${dateColumnName}) IN (${dayQuery})`
}

function listParams(sql: string, importId: string): string[] {
  return sql.split('?').slice(1).map(() => importId)
}

const DELETE_RECORD_STATEMENTS = [
  `DELETE FROM workout_exercises
   WHERE id IN (SELECT workout_exercise_id FROM set_entries WHERE ${buildCondition('id', 'set')}) AND NOT EXISTS (
     SELECT 1 FROM set_entries WHERE workout_exercise_id = workout_exercises.id AND NOT ${buildCondition('id', 'set')}
   )`,
  `DELETE FROM set_entries WHERE ${buildCondition('id', 'set')}`,
  `DELETE FROM health_records WHERE ${buildCondition('workout_id', 'workout')} OR ${buildCondition('workout_id', 'cardio')}`,
  `DELETE FROM workout_sessions WHERE ${buildCondition('id', 'workout')}`,
  `DELETE FROM cardio_sessions WHERE ${buildCondition('id', 'cardio')}`,
  // The imported log is the first of its day. Later ones are the user's.
  `DELETE FROM habit_logs WHERE rowid IN (
     SELECT min(rowid) FROM habit_logs
     WHERE ${buildHabitDayCondition('date', 'habitLog')} AND coalesce(workout_id, cardio_session_id, study_session_id) IS NULL
     GROUP BY habit_id, date
   )`,
  `DELETE FROM habit_skips WHERE reason = 'skip' AND ${buildHabitDayCondition('end_date', 'habitSkip')}`,
  `DELETE FROM habit_notes WHERE ${buildHabitDayCondition('date', 'habitNote')}`,
  `DELETE FROM journal_entries WHERE ${buildCondition('id', 'journalEntry')}`,
  `DELETE FROM events WHERE ${buildCondition('id', 'event')}`,
  `DELETE FROM timetable_slots WHERE ${buildCondition('subject_id', 'subjectSlots')}`,
  `DELETE FROM holidays WHERE ${buildCondition('id', 'holiday')}`,
]

/** Rows that hold other rows. Each stays while one of `usageQueries` returns its ID. */
const CONTAINERS: { kind: ImportRecordKind, tableName: string, usageQueries: string[] }[] = [
  {
    kind: 'exercise',
    tableName: 'exercises',
    usageQueries: ['SELECT exercise_id FROM workout_exercises', 'SELECT exercise_id FROM routine_items'],
  },
  {
    kind: 'habit',
    tableName: 'habits',
    usageQueries: [
      'SELECT habit_id FROM habit_logs',
      'SELECT habit_id FROM habit_notes',
      `SELECT habit_id FROM habit_skips WHERE reason = 'skip'`,
      'SELECT id FROM shared_subjects',
    ],
  },
  { kind: 'journalTag', tableName: 'journal_tags', usageQueries: ['SELECT tag_id FROM journal_entry_tags'] },
  { kind: 'trip', tableName: 'trips', usageQueries: ['SELECT trip_id FROM expenses', 'SELECT trip_id FROM trip_links'] },
  {
    kind: 'subject',
    tableName: 'subjects',
    usageQueries: ['timetable_slots', 'exams', 'assignments', 'grades', 'study_sessions']
      .map(tableName => `SELECT subject_id FROM ${tableName} WHERE subject_id IS NOT NULL`),
  },
  {
    kind: 'term',
    tableName: 'terms',
    // School needs one term.
    usageQueries: ['SELECT term_id FROM subjects', 'SELECT id FROM terms ORDER BY rowid LIMIT 1'],
  },
]

const DELETE_CONTAINER_STATEMENTS = CONTAINERS.map(({ kind, tableName, usageQueries }) => {
  const conditions = [buildCondition('id', kind), ...usageQueries.map(sql => `id NOT IN (${sql})`)]
  return `DELETE FROM ${tableName} WHERE ${conditions.join(' AND ')}`
})

// A container that stays for another import's rows is deleted with that import.
const TRANSFER_CONTAINER_STATEMENTS = CONTAINERS.map(({ kind, tableName }) => `
  UPDATE import_records SET import_id = coalesce((
    SELECT id FROM imports WHERE id <> ? AND source = (SELECT source FROM imports WHERE id = ?) ORDER BY rowid DESC LIMIT 1
  ), import_id)
  WHERE import_id = ? AND kind = '${kind}' AND record_id IN (SELECT id FROM ${tableName})`)

const SELECT_EXERCISE_IDS = `
  SELECT DISTINCT exercise_id AS id FROM workout_exercises
  WHERE ${buildCondition('session_id', 'workout')} OR ${buildCondition('session_id', 'workoutUpdate')}`

const SELECT_PHOTOS = `
  SELECT id, path FROM workout_photos WHERE ${buildCondition('session_id', 'workout')}
  UNION ALL SELECT id, path FROM journal_photos WHERE ${buildCondition('entry_id', 'journalEntry')}`

// The ID of a set that was imported together with its workout starts with the workout's ID.
const SELECT_LOSS_COUNTS = `
  SELECT (
    SELECT count(*) FROM workout_exercises JOIN set_entries ON workout_exercise_id = workout_exercises.id
    WHERE ${buildCondition('session_id', 'workout')} AND instr(set_entries.id, session_id) <> 1
  ) AS sets,
  (SELECT count(*) FROM (${SELECT_PHOTOS})) AS photos,
  (SELECT count(*) FROM shared_subjects WHERE ${buildCondition('id', 'workout')}) AS posts,
  (SELECT count(*) FROM expenses JOIN trip_links USING (trip_id) WHERE ${buildCondition('id', 'expense')}) AS sharedExpenses,
  (SELECT count(*) FROM events WHERE ${buildCondition('series_id', 'event')} AND NOT ${buildCondition('id', 'event')}) AS events`

export function listImportPhotos(executor: SqlExecutor, importId: string) {
  return executor.listRows<Photo>(SELECT_PHOTOS, listParams(SELECT_PHOTOS, importId))
}

/** Counts what was added to, or shared from, the import's rows since, and is lost with them. */
export function countUndoLosses(executor: SqlExecutor, importId: string) {
  type LossCounts = Record<'sets' | 'photos' | 'posts' | 'sharedExpenses' | 'events', number>
  return executor.getRow<LossCounts>(SELECT_LOSS_COUNTS, listParams(SELECT_LOSS_COUNTS, importId))
}

/** Deletes an import and its rows. Call it after deleting its expenses, which a shared trip must also queue. */
export async function deleteImport(transaction: SqlExecutor, importId: string) {
  async function runStatements(statements: readonly string[]) {
    for (const sql of statements)
      await transaction.runStatement(sql, listParams(sql, importId))
  }

  const exercises = await transaction.listRows<{ id: string }>(SELECT_EXERCISE_IDS, listParams(SELECT_EXERCISE_IDS, importId))
  const updatedWorkoutIds = await listRecordIds(transaction, importId, 'workoutUpdate')
  await runStatements(DELETE_RECORD_STATEMENTS)
  await deleteSummaries(transaction, updatedWorkoutIds)
  await insertSummaries(transaction, updatedWorkoutIds)
  await updateExerciseRecords(transaction, exercises.map(exercise => exercise.id))
  await runStatements([...DELETE_CONTAINER_STATEMENTS, ...TRANSFER_CONTAINER_STATEMENTS, 'DELETE FROM imports WHERE id = ?'])
}
