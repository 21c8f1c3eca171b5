import type { SqlConnection } from '@/core/database/sql-connection';

import type { TrackPoint } from '../domain/walk';
import { insertRows } from './insert-rows';

/** In time order. With `afterMs`, only the points later than it. */
export function listTrackPoints(
  connection: SqlConnection,
  walkId: string,
  afterMs = Number.MIN_SAFE_INTEGER
): Promise<TrackPoint[]> {
  return connection.getAllAsync<TrackPoint>(
    `SELECT time_ms AS timeMs, lat, lon, accuracy_m AS accuracyM,
       speed_mps AS speedMps, track_distance_m AS trackDistanceM, link
     FROM track_points WHERE walk_id = ? AND time_ms > ? ORDER BY time_ms`,
    [walkId, afterMs]
  );
}

export function insertTrackPoints(
  connection: SqlConnection,
  walkId: string,
  points: readonly TrackPoint[]
): Promise<void> {
  return insertRows(
    connection,
    `INSERT INTO track_points (walk_id, time_ms, lat, lon, accuracy_m,
       speed_mps, track_distance_m, link)`,
    points.map((point) => [
      walkId,
      point.timeMs,
      point.lat,
      point.lon,
      point.accuracyM,
      point.speedMps,
      point.trackDistanceM,
      point.link,
    ])
  );
}

interface TrackEdit {
  readonly walkId: string;
  readonly afterMs: number;
}

/** Starts a new polyline at the first point later than `afterMs`. */
export async function breakTrack(
  connection: SqlConnection,
  { walkId, afterMs }: TrackEdit
): Promise<void> {
  await connection.runAsync(
    `UPDATE track_points SET link = 'break'
     WHERE walk_id = ? AND time_ms = (
       SELECT min(time_ms) FROM track_points WHERE walk_id = ? AND time_ms > ?
     )`,
    [walkId, walkId, afterMs]
  );
}

/** Adds `distanceM` to every point and arrival later than `afterMs`. */
export async function shiftTrackDistances(
  connection: SqlConnection,
  { walkId, afterMs }: TrackEdit,
  distanceM: number
): Promise<void> {
  await connection.runAsync(
    `UPDATE track_points SET track_distance_m = track_distance_m + ?
     WHERE walk_id = ? AND time_ms > ?`,
    [distanceM, walkId, afterMs]
  );
  await connection.runAsync(
    `UPDATE arrivals SET track_distance_m = track_distance_m + ?
     WHERE walk_id = ? AND arrived_at_ms > ?`,
    [distanceM, walkId, afterMs]
  );
}
