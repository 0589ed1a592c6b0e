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
CREATE INDEX expenses_by_payer ON expenses (trip_id, payer_id);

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
CREATE INDEX expense_shares_by_member ON expense_shares (trip_id, member_id);

-- Sums of both expense tables, so that balances and totals do not read every share.
CREATE TABLE trip_totals (
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  member_id TEXT NOT NULL,
  currency_code TEXT NOT NULL,
  kind TEXT NOT NULL,
  category TEXT NOT NULL,
  paid_minor_units INTEGER NOT NULL,
  share_minor_units INTEGER NOT NULL,
  row_count INTEGER NOT NULL,
  PRIMARY KEY (trip_id, member_id, currency_code, kind, category)
) STRICT, WITHOUT ROWID;
INSERT INTO trip_totals
  SELECT trip_id, member_id, currency_code, kind, 'other', sum(paid), sum(share), count(*) FROM (
    SELECT trip_id, payer_id AS member_id, currency_code, kind, amount_minor_units AS paid, 0 AS share FROM expenses
    UNION ALL
    SELECT share.trip_id, member_id, share.currency_code, kind, 0, share.amount_minor_units
    FROM expense_shares AS share JOIN expenses ON expenses.trip_id = share.trip_id AND id = expense_id
  ) GROUP BY trip_id, member_id, currency_code, kind;
`
