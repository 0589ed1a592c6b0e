// A cleared item keeps its row, which supplies the suggestions and the remembered aisle.
export const SHOPPING_MIGRATION = `
CREATE TABLE aisles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sort_index INTEGER
) STRICT;

CREATE TABLE shopping_items (
  id TEXT PRIMARY KEY,
  aisle_id TEXT NOT NULL DEFAULT 'other' REFERENCES aisles ON DELETE SET DEFAULT,
  name TEXT NOT NULL,
  search_text TEXT NOT NULL,
  quantity TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('unchecked', 'checked', 'cleared')),
  added_count INTEGER NOT NULL
) STRICT;
CREATE INDEX shopping_items_by_state ON shopping_items (state, added_count, search_text);
CREATE INDEX shopping_items_by_name ON shopping_items (search_text);
`
