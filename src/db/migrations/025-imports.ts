// The workouts that 1.0 imported become one import. 1.0 derived the ID of an imported set from that of its workout.
export const IMPORTS_MIGRATION = `
CREATE TABLE imports (
  id TEXT PRIMARY KEY,
  source TEXT,
  file_name TEXT NOT NULL,
  imported_at INTEGER,
  counts TEXT NOT NULL CHECK (json_valid(counts))
) STRICT;

-- record_id refers to the table of its kind, and can outlive its row.
CREATE TABLE import_records (
  import_id TEXT NOT NULL REFERENCES imports ON DELETE CASCADE,
  kind TEXT NOT NULL,
  record_id TEXT NOT NULL,
  source_key TEXT NOT NULL,
  set_counts TEXT
) STRICT;
CREATE INDEX import_records_by_import ON import_records (import_id, kind);
CREATE INDEX import_records_by_key ON import_records (kind, source_key);

INSERT INTO imports
SELECT 'release-1.0', NULL, '', NULL, json_object('workouts', count(workout_id), 'cardio', count(cardio_session_id))
FROM workout_imports HAVING count(*) > 0;

INSERT INTO import_records
SELECT 'release-1.0', iif(workout_id IS NULL, 'cardio', 'workout'), coalesce(workout_id, cardio_session_id),
  substr(import_key, instr(import_key, ' ') + 1),
  json_array(json_array('', coalesce(
    (SELECT json_array_length(segments) FROM cardio_sessions WHERE id = cardio_session_id),
    (
      SELECT count(*) FROM workout_exercises JOIN set_entries ON workout_exercise_id = workout_exercises.id
      WHERE session_id = workout_id AND instr(set_entries.id, workout_id) = 1
    )
  )))
FROM workout_imports;

DROP TABLE workout_imports;
`
