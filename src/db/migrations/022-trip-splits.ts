// Both expense tables are rebuilt, because a refund has a negative amount and negative shares.
// The new columns of trips belong to this phone and are not synchronised.
export const TRIP_SPLITS_MIGRATION = `
ALTER TABLE trips ADD COLUMN own_member_id TEXT;
ALTER TABLE trips ADD COLUMN album_id TEXT REFERENCES albums ON DELETE SET NULL;
ALTER TABLE trips ADD COLUMN packing_note_id TEXT REFERENCES notes ON DELETE SET NULL;

CREATE TABLE new_expenses (
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('expense', 'repayment')),
  description TEXT NOT NULL,
  date TEXT NOT NULL,
  payer_id TEXT NOT NULL,
  amount_minor_units INTEGER NOT NULL CHECK (amount_minor_units > 0 OR kind = 'expense' AND amount_minor_units < 0),
  currency_code TEXT NOT NULL CHECK (length(currency_code) = 3),
  category TEXT NOT NULL,
  split TEXT NOT NULL CHECK (json_valid(split)),
  PRIMARY KEY (trip_id, id),
  FOREIGN KEY (trip_id, payer_id) REFERENCES trip_members
) STRICT;
INSERT INTO new_expenses SELECT *, 'other', '{"mode":"equal"}' FROM expenses ORDER BY rowid;
DROP TABLE expenses;
ALTER TABLE new_expenses RENAME TO expenses;
CREATE INDEX expenses_by_date ON expenses (trip_id, date);
CREATE INDEX expenses_by_payer ON expenses (trip_id, payer_id, currency_code, kind, amount_minor_units);
CREATE INDEX expenses_by_category ON expenses (trip_id, kind, currency_code, category, amount_minor_units);

CREATE TABLE new_expense_shares (
  trip_id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  currency_code TEXT NOT NULL,
  amount_minor_units INTEGER NOT NULL,
  PRIMARY KEY (trip_id, expense_id, member_id),
  FOREIGN KEY (trip_id, expense_id) REFERENCES expenses ON DELETE CASCADE,
  FOREIGN KEY (trip_id, member_id) REFERENCES trip_members
) STRICT, WITHOUT ROWID;
INSERT INTO new_expense_shares SELECT * FROM expense_shares;
DROP TABLE expense_shares;
ALTER TABLE new_expense_shares RENAME TO expense_shares;
CREATE INDEX expense_shares_by_member ON expense_shares (trip_id, member_id, currency_code, amount_minor_units);
`
