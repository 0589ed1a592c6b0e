// A list without a name shows the default one in the user's language. aisle_order is a JSON array of aisle IDs.
export const LISTS_MIGRATION = `
CREATE TABLE shopping_lists (
  id TEXT PRIMARY KEY,
  name TEXT,
  aisle_order TEXT NOT NULL DEFAULT '[]'
) STRICT;
INSERT INTO shopping_lists (id, aisle_order)
  SELECT 'default', json_group_array(id ORDER BY sort_index NULLS LAST, rowid) FROM aisles HAVING count(*) > 0;
ALTER TABLE aisles DROP COLUMN sort_index;

ALTER TABLE shopping_items ADD COLUMN list_id TEXT NOT NULL DEFAULT 'default' REFERENCES shopping_lists ON DELETE CASCADE;
CREATE INDEX shopping_items_by_list ON shopping_items (list_id, state);

CREATE TABLE note_photos (
  id TEXT PRIMARY KEY,
  note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
  path TEXT NOT NULL
) STRICT;
CREATE INDEX note_photos_by_note ON note_photos (note_id);
`
