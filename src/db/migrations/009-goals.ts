export const GOALS_MIGRATION = `
CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  target REAL NOT NULL CHECK (target > 0),
  progress REAL NOT NULL CHECK (progress >= 0),
  unit TEXT NOT NULL,
  quick_add_amount REAL NOT NULL CHECK (quick_add_amount > 0),
  due_date TEXT,
  reminder_at INTEGER,
  reminder_frequency TEXT
) STRICT;
CREATE INDEX goals_open_by_due_date ON goals (due_date) WHERE progress < target;
`
