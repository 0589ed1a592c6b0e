// A subject's sums are derived from its grades, in the transaction that changes them.
export const SCHOOL_MIGRATION = `
CREATE TABLE subjects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  credit_weight REAL NOT NULL CHECK (credit_weight > 0),
  weighted_value_sum REAL NOT NULL DEFAULT 0,
  weight_sum REAL NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE timetable_slots (
  subject_id TEXT NOT NULL REFERENCES subjects ON DELETE CASCADE,
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_minute INTEGER NOT NULL CHECK (start_minute >= 0),
  end_minute INTEGER NOT NULL CHECK (end_minute > start_minute AND end_minute <= 1440),
  room TEXT NOT NULL
) STRICT;

CREATE TABLE timetable_settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  has_weekend INTEGER NOT NULL,
  start_hour INTEGER NOT NULL CHECK (start_hour >= 0),
  end_hour INTEGER NOT NULL CHECK (end_hour > start_hour AND end_hour <= 24),
  term_start_date TEXT,
  term_end_date TEXT
) STRICT;

CREATE TABLE exams (
  id TEXT PRIMARY KEY,
  subject_id TEXT NOT NULL REFERENCES subjects ON DELETE CASCADE,
  title TEXT NOT NULL,
  starts_at INTEGER NOT NULL,
  reminder_lead_min INTEGER
) STRICT;
CREATE INDEX exams_by_start ON exams (starts_at);

CREATE TABLE exam_prep_items (
  id TEXT PRIMARY KEY,
  exam_id TEXT NOT NULL REFERENCES exams ON DELETE CASCADE,
  text TEXT NOT NULL,
  is_done INTEGER NOT NULL
) STRICT;
CREATE INDEX exam_prep_items_by_exam ON exam_prep_items (exam_id);

CREATE TABLE assignments (
  id TEXT PRIMARY KEY,
  subject_id TEXT NOT NULL REFERENCES subjects ON DELETE CASCADE,
  title TEXT NOT NULL,
  due_at INTEGER NOT NULL,
  is_done INTEGER NOT NULL,
  reminder_lead_min INTEGER
) STRICT;
CREATE INDEX assignments_by_due_time ON assignments (is_done, due_at);

CREATE TABLE grades (
  id TEXT PRIMARY KEY,
  subject_id TEXT NOT NULL REFERENCES subjects ON DELETE CASCADE,
  title TEXT NOT NULL,
  value REAL NOT NULL CHECK (value BETWEEN 0 AND 10),
  weight REAL NOT NULL CHECK (weight > 0)
) STRICT;
CREATE INDEX grades_by_subject ON grades (subject_id, value, weight);
`
