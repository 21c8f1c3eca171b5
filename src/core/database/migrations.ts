/**
 * The migration at index N upgrades `PRAGMA user_version` from N to N + 1.
 * Append to this list; never edit a released entry.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE walks (
    id TEXT PRIMARY KEY,
    line_id TEXT NOT NULL,
    start_station_id TEXT NOT NULL,
    direction TEXT NOT NULL,
    state TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    paused_ms INTEGER NOT NULL,
    moving_ms INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    distance_source TEXT NOT NULL,
    track_distance_m REAL NOT NULL,
    steps INTEGER,
    next_station_id TEXT NOT NULL,
    stamped_station_ids TEXT NOT NULL, -- JSON array, in arrival order
    is_loop_closed INTEGER NOT NULL,
    -- Recorder-only columns. A restored walk has neither.
    shown_arrival_count INTEGER,
    recording_state TEXT, -- JSON
    CHECK ((ended_at_ms IS NULL) = (state IN ('active', 'paused'))),
    CHECK ((ended_at_ms IS NULL) = (recording_state IS NOT NULL))
  ) STRICT;
  CREATE INDEX walks_by_start ON walks (started_at_ms, id);
  -- Every indexed row has the same key, so only one walk can be in progress.
  CREATE UNIQUE INDEX walks_in_progress ON walks (ended_at_ms IS NULL)
    WHERE ended_at_ms IS NULL;

  CREATE TABLE track_points (
    walk_id TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    time_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    speed_mps REAL,
    track_distance_m REAL NOT NULL,
    link TEXT NOT NULL,
    PRIMARY KEY (walk_id, time_ms)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE arrivals (
    walk_id TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    station_id TEXT NOT NULL,
    arrived_at_ms INTEGER NOT NULL,
    track_distance_m REAL NOT NULL,
    is_added_by_walker INTEGER NOT NULL,
    PRIMARY KEY (walk_id, seq)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX arrivals_by_station ON arrivals (station_id, arrived_at_ms);

  CREATE TABLE active_intervals (
    walk_id TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    steps INTEGER,
    distance_m REAL NOT NULL,
    PRIMARY KEY (walk_id, started_at_ms)
  ) STRICT, WITHOUT ROWID;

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
