import type { SqlConnection } from '@/core/database/sql-connection';

import type { ActiveInterval } from '../domain/walk';
import { insertRows } from './insert-rows';

export function listIntervals(
  connection: SqlConnection,
  walkId: string
): Promise<ActiveInterval[]> {
  return connection.getAllAsync<ActiveInterval>(
    `SELECT started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs, steps,
       distance_m AS distanceM
     FROM active_intervals WHERE walk_id = ? ORDER BY started_at_ms`,
    [walkId]
  );
}

/** Replaces a stored interval that has the same `startedAtMs`. */
export function saveIntervals(
  connection: SqlConnection,
  walkId: string,
  intervals: readonly ActiveInterval[]
): Promise<void> {
  return insertRows(
    connection,
    `INSERT OR REPLACE INTO active_intervals (walk_id, started_at_ms,
       ended_at_ms, steps, distance_m)`,
    intervals.map((interval) => [
      walkId,
      interval.startedAtMs,
      interval.endedAtMs,
      interval.steps,
      interval.distanceM,
    ])
  );
}
