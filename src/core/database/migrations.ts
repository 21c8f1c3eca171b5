/**
 * The migration at index N upgrades `PRAGMA user_version` from N to N + 1.
 * Append to this list; never edit a released entry.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE walks (
    id TEXT PRIMARY KEY
  ) STRICT;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    walk_id TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    file_path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    taken_at_ms INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    comment TEXT NOT NULL,
    song_title TEXT,
    song_artist TEXT,
    saved_to_library INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX photos_by_walk ON photos (walk_id, taken_at_ms)
  `,
];
