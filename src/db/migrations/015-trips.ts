export const TRIPS_MIGRATION = `
-- Countries marked as visited without a trip.
CREATE TABLE marked_countries (code TEXT PRIMARY KEY CHECK (length(code) = 2)) STRICT, WITHOUT ROWID;

CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  start_date TEXT,
  end_date TEXT CHECK (end_date >= start_date),
  country_codes TEXT NOT NULL CHECK (json_valid(country_codes))
) STRICT;

-- Keys include trip_id, so that an ID chosen on a friend's phone cannot address a row of another trip.
CREATE TABLE trip_members (
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  is_removed INTEGER NOT NULL CHECK (is_removed IN (0, 1)),
  PRIMARY KEY (trip_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE expenses (
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('expense', 'repayment')),
  description TEXT NOT NULL,
  date TEXT NOT NULL,
  payer_id TEXT NOT NULL,
  amount_minor_units INTEGER NOT NULL CHECK (amount_minor_units > 0),
  currency_code TEXT NOT NULL CHECK (length(currency_code) = 3),
  PRIMARY KEY (trip_id, id),
  FOREIGN KEY (trip_id, payer_id) REFERENCES trip_members
) STRICT;
CREATE INDEX expenses_by_date ON expenses (trip_id, date);
CREATE INDEX expenses_by_payer ON expenses (trip_id, payer_id, currency_code, kind, amount_minor_units);

-- currency_code repeats the expense's, so that balances are summed from one index without a join.
CREATE TABLE expense_shares (
  trip_id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  currency_code TEXT NOT NULL,
  amount_minor_units INTEGER NOT NULL CHECK (amount_minor_units >= 0),
  PRIMARY KEY (trip_id, expense_id, member_id),
  FOREIGN KEY (trip_id, expense_id) REFERENCES expenses ON DELETE CASCADE,
  FOREIGN KEY (trip_id, member_id) REFERENCES trip_members
) STRICT, WITHOUT ROWID;
CREATE INDEX expense_shares_by_member ON expense_shares (trip_id, member_id, currency_code, amount_minor_units);

-- One row per shared trip. version is the server's trip version up to which changes were downloaded.
CREATE TABLE trip_links (
  trip_id TEXT PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
  version INTEGER NOT NULL,
  member_links TEXT NOT NULL CHECK (json_valid(member_links))
) STRICT, WITHOUT ROWID;

-- The records of shared trips whose latest change the server has not confirmed.
CREATE TABLE trip_changes (
  trip_id TEXT NOT NULL REFERENCES trip_links ON DELETE CASCADE,
  record_kind TEXT NOT NULL CHECK (record_kind IN ('details', 'member', 'expense')),
  record_id TEXT NOT NULL,
  change_id TEXT NOT NULL,
  is_insert_only INTEGER NOT NULL CHECK (is_insert_only IN (0, 1)),
  PRIMARY KEY (trip_id, record_kind, record_id)
) STRICT;
`
