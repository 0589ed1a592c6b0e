export const PROGRAMMES_MIGRATION = `
CREATE TABLE measurements (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  date TEXT NOT NULL,
  -- kg, percent or cm, depending on kind.
  value REAL NOT NULL CHECK (value > 0)
) STRICT;
CREATE INDEX measurements_by_date ON measurements (kind, date);
`
