// The subjects of 1.0 move into one term, which takes the dates from the timetable settings. 2024-01-01 is a Monday.
const SCHOOL_SQL = `
CREATE TABLE terms (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  start_date TEXT,
  end_date TEXT,
  rotation_start_date TEXT NOT NULL,
  scale TEXT NOT NULL
) STRICT;
INSERT INTO terms VALUES (
  'default', '', (SELECT term_start_date FROM timetable_settings), (SELECT term_end_date FROM timetable_settings),
  '2024-01-01', '{"kind":"ten","min":0,"max":10,"isLowerBetter":false}'
);

CREATE TABLE holidays (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date >= start_date)
) STRICT;
CREATE INDEX holidays_by_end ON holidays (end_date);

ALTER TABLE timetable_settings DROP COLUMN term_start_date;
ALTER TABLE timetable_settings DROP COLUMN term_end_date;
ALTER TABLE timetable_settings ADD COLUMN reminder_lead_min INTEGER;
ALTER TABLE timetable_slots ADD COLUMN week TEXT CHECK (week IN ('A', 'B'));
CREATE INDEX timetable_slots_by_subject ON timetable_slots (subject_id);

ALTER TABLE subjects ADD COLUMN term_id TEXT NOT NULL DEFAULT 'default' REFERENCES terms ON DELETE CASCADE;
ALTER TABLE subjects ADD COLUMN target_value REAL;

ALTER TABLE exams ADD COLUMN duration_min INTEGER CHECK (duration_min > 0);
ALTER TABLE exams ADD COLUMN room TEXT NOT NULL DEFAULT '';
ALTER TABLE exams ADD COLUMN weight REAL CHECK (weight > 0);
CREATE INDEX weighted_exams_by_subject ON exams (subject_id) WHERE weight IS NOT NULL;

ALTER TABLE exam_prep_items ADD COLUMN sort_index INTEGER NOT NULL DEFAULT 0;
UPDATE exam_prep_items SET sort_index = rowid;

CREATE TABLE new_grades (
  id TEXT PRIMARY KEY,
  subject_id TEXT NOT NULL REFERENCES subjects ON DELETE CASCADE,
  exam_id TEXT REFERENCES exams ON DELETE SET NULL,
  title TEXT NOT NULL,
  value REAL NOT NULL CHECK (value >= 0),
  weight REAL NOT NULL CHECK (weight > 0)
) STRICT;
INSERT INTO new_grades SELECT id, subject_id, NULL, title, value, weight FROM grades ORDER BY rowid;
DROP TABLE grades;
ALTER TABLE new_grades RENAME TO grades;
CREATE INDEX grades_by_subject ON grades (subject_id, value, weight);
CREATE UNIQUE INDEX grades_by_exam ON grades (exam_id) WHERE exam_id IS NOT NULL;
`

const STUDY_SQL = `
ALTER TABLE study_sessions ADD COLUMN mode TEXT NOT NULL DEFAULT 'rounds' CHECK (mode IN ('rounds', 'stopwatch', 'manual'));
ALTER TABLE study_sessions ADD COLUMN long_break_interval INTEGER CHECK (long_break_interval > 0);
ALTER TABLE study_sessions ADD COLUMN long_break_min INTEGER NOT NULL DEFAULT 15 CHECK (long_break_min > 0);
`

// 1.0 could store a last_date in the year 10000, which sorts before every other date.
const AGENDA_SQL = `
ALTER TABLE events ADD COLUMN location TEXT NOT NULL DEFAULT '';
ALTER TABLE events ADD COLUMN repeat_interval INTEGER NOT NULL DEFAULT 1 CHECK (repeat_interval > 0);
ALTER TABLE events ADD COLUMN weekdays TEXT NOT NULL DEFAULT '[]';
ALTER TABLE events ADD COLUMN week_starts_on INTEGER NOT NULL DEFAULT 1;
ALTER TABLE events ADD COLUMN month_day INTEGER;
ALTER TABLE events ADD COLUMN week_of_month INTEGER;
ALTER TABLE events ADD COLUMN repeat_count INTEGER CHECK (repeat_count > 0);
UPDATE events SET last_date = '9999-12-31' WHERE length(last_date) > 10;
`

// A row with a frequency is a series and is never done. Each of its done occurrences is a row with its ID as series_id.
const TASKS_SQL = `
CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  series_id TEXT REFERENCES tasks ON DELETE SET NULL,
  title TEXT NOT NULL,
  due_date TEXT,
  due_minute INTEGER CHECK (due_minute BETWEEN 0 AND 1439),
  reminder_lead_min INTEGER,
  done_at INTEGER,
  frequency TEXT CHECK (frequency IN ('daily', 'weekly', 'monthly', 'yearly')),
  repeat_interval INTEGER NOT NULL CHECK (repeat_interval > 0),
  weekdays TEXT NOT NULL,
  week_starts_on INTEGER NOT NULL,
  month_day INTEGER,
  week_of_month INTEGER,
  until_date TEXT,
  repeat_count INTEGER CHECK (repeat_count > 0),
  CHECK (frequency IS NULL OR (due_date IS NOT NULL AND done_at IS NULL)),
  CHECK (series_id IS NULL OR (due_date IS NOT NULL AND done_at IS NOT NULL))
) STRICT;
CREATE INDEX tasks_by_done_time ON tasks (done_at);
CREATE INDEX tasks_by_due_date ON tasks (due_date);
CREATE UNIQUE INDEX tasks_by_series ON tasks (series_id, due_date) WHERE series_id IS NOT NULL;
`

export const SEMESTER_MIGRATION = SCHOOL_SQL + STUDY_SQL + AGENDA_SQL + TASKS_SQL
