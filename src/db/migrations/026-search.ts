import type { SqlExecutor } from '@/db/database'
import { normalizeText } from '@/domain/text'

const BATCH_ROW_COUNT = 500

/** Each is a table, its search column, and the SQL expression of the text that the column holds normalised. */
const NEW_COLUMNS = [
  ['tasks', 'search_text', 'title'],
  ['events', 'search_text', `title || ' ' || location || ' ' || note`],
  ['exams', 'search_text', 'title'],
  ['assignments', 'search_text', 'title'],
  ['workout_sessions', 'name_search_text', 'name'],
  ['workout_sessions', 'note_search_text', 'note'],
  ['workout_exercises', 'search_text', 'note'],
  ['habits', 'search_text', 'name'],
  ['goals', 'search_text', 'title'],
  ['trips', 'search_text', 'name'],
  ['expenses', 'search_text', 'description'],
] as const

const EXISTING_COLUMNS = [
  ['notes', 'search_text', 'text'],
  ['journal_entries', 'search_text', 'text'],
  ['shopping_items', 'search_text', 'name'],
] as const

// Without a catalogue version, start-up stores the search keys and words of every exercise again.
// initial_progress is a goal's progress before its first row in goal_values.
const SCRIPT = `
${NEW_COLUMNS.map(([table, column]) => `ALTER TABLE ${table} ADD COLUMN ${column} TEXT NOT NULL DEFAULT '';`).join('\n')}
CREATE INDEX workout_exercise_notes ON workout_exercises (session_id, search_text) WHERE search_text <> '';

DELETE FROM exercise_catalogue;
DELETE FROM exercise_words;

ALTER TABLE goals ADD COLUMN initial_progress REAL;
UPDATE goals SET initial_progress = coalesce((SELECT value FROM goal_values WHERE goal_id = goals.id ORDER BY date), progress);
`

async function updateSearchColumn(transaction: SqlExecutor, tableName: string, columnName: string, textSql: string) {
  let rows: { rowId: number, text: string }[] = []
  do {
    rows = await transaction.listRows(
      `SELECT rowid AS rowId, ${textSql} AS text FROM ${tableName} WHERE rowid > ? AND ${textSql} <> '' ORDER BY rowid LIMIT ?`,
      [rows.at(-1)?.rowId ?? 0, BATCH_ROW_COUNT],
    )
    await transaction.runStatement(
      `UPDATE ${tableName} SET ${columnName} = entry.value ->> 1
       FROM json_each(?) AS entry WHERE ${tableName}.rowid = entry.value ->> 0`,
      [JSON.stringify(rows.map(row => [row.rowId, normalizeText(row.text)]))],
    )
  } while (rows.length === BATCH_ROW_COUNT)
}

export async function migrateSearchText(transaction: SqlExecutor) {
  await transaction.executeScript(SCRIPT)
  for (const [tableName, columnName, textSql] of [...NEW_COLUMNS, ...EXISTING_COLUMNS])
    await updateSearchColumn(transaction, tableName, columnName, textSql)
}
