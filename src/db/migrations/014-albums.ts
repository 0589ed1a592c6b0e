export const ALBUMS_MIGRATION = `
CREATE TABLE albums (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL
) STRICT;

CREATE TABLE album_photos (
  id TEXT PRIMARY KEY,
  album_id TEXT NOT NULL REFERENCES albums ON DELETE CASCADE,
  path TEXT NOT NULL
) STRICT;
CREATE INDEX album_photos_by_album ON album_photos (album_id);
`
