export const PROGRAMMES_MIGRATION = `
CREATE TABLE measurements (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  date TEXT NOT NULL,
  -- kg, percent or cm, depending on kind.
  value REAL NOT NULL CHECK (value > 0)
) STRICT;
CREATE INDEX measurements_by_date ON measurements (kind, date);

ALTER TABLE cardio_sessions ADD COLUMN paused_at INTEGER;

ALTER TABLE routines ADD COLUMN sort_index INTEGER NOT NULL DEFAULT 0;
ALTER TABLE routines ADD COLUMN weekdays TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(weekdays));
UPDATE routines SET sort_index = ranked.sort_index
FROM (SELECT id, row_number() OVER (ORDER BY name COLLATE NOCASE, rowid) - 1 AS sort_index FROM routines) AS ranked
WHERE ranked.id = routines.id;

-- Unique within a routine.
ALTER TABLE routine_items ADD COLUMN item_id TEXT NOT NULL DEFAULT '';
ALTER TABLE routine_items ADD COLUMN max_reps INTEGER CHECK (max_reps > 0);
ALTER TABLE routine_items ADD COLUMN increment_kg REAL CHECK (increment_kg >= 0);
ALTER TABLE routine_items ADD COLUMN warm_up_count INTEGER CHECK (warm_up_count >= 0);
ALTER TABLE routine_items ADD COLUMN warm_up_rest_sec INTEGER NOT NULL DEFAULT 45 CHECK (warm_up_rest_sec >= 0);
UPDATE routine_items SET item_id = CAST(sort_index AS TEXT);

CREATE INDEX workout_sessions_by_routine ON workout_sessions (routine_id, state, started_at) WHERE routine_id IS NOT NULL;

ALTER TABLE workout_exercises ADD COLUMN routine_item_id TEXT;
ALTER TABLE workout_exercises ADD COLUMN target_max_reps INTEGER CHECK (target_max_reps > 0);
ALTER TABLE workout_exercises ADD COLUMN warm_up_rest_sec INTEGER CHECK (warm_up_rest_sec >= 0);
ALTER TABLE workout_exercises ADD COLUMN progression_kg REAL CHECK (progression_kg > 0);
-- The nth occurrence of an exercise in a workout came from its nth occurrence in the routine.
UPDATE workout_exercises SET routine_item_id = item.item_id
FROM (
  SELECT entry.id, routine_id, exercise_id,
    row_number() OVER (PARTITION BY session_id, exercise_id ORDER BY sort_index) AS occurrence
  FROM workout_exercises AS entry JOIN workout_sessions ON workout_sessions.id = session_id WHERE routine_id IS NOT NULL
) AS logged, (
  SELECT item_id, routine_id, exercise_id,
    row_number() OVER (PARTITION BY routine_id, exercise_id ORDER BY sort_index) AS occurrence
  FROM routine_items
) AS item
WHERE logged.id = workout_exercises.id
  AND (item.routine_id, item.exercise_id, item.occurrence) = (logged.routine_id, logged.exercise_id, logged.occurrence);

ALTER TABLE exercise_summaries ADD COLUMN best_set_reps INTEGER;
ALTER TABLE exercise_summaries ADD COLUMN one_rep_max_kg REAL;
ALTER TABLE exercise_summaries ADD COLUMN min_assistance_kg REAL;
UPDATE exercise_summaries SET (best_set_reps, one_rep_max_kg, min_assistance_kg) = (
  SELECT
    json_group_array(reps ORDER BY weight_kg * reps DESC, reps)
      FILTER (WHERE set_metric_kind IN ('weight-reps', 'bodyweight') AND weight_kg * reps > 0) ->> 0,
    max(iif(reps = 1, weight_kg, weight_kg * (1 + reps / 30.0)))
      FILTER (WHERE set_metric_kind = 'weight-reps' AND weight_kg > 0 AND reps <= 12),
    min(weight_kg) FILTER (WHERE set_metric_kind = 'assisted')
  FROM workout_exercises AS entry
  JOIN exercises ON exercises.id = entry.exercise_id
  JOIN set_entries ON workout_exercise_id = entry.id AND done_at IS NOT NULL AND set_type <> 'warm-up'
  WHERE entry.session_id = exercise_summaries.session_id AND entry.exercise_id = exercise_summaries.exercise_id
);
`
