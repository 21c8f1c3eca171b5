import type { SqlConnection } from '@/core/database/sql-connection';

import type { Arrival } from '../domain/walk';
import { insertRows } from './insert-rows';

interface ArrivalRow extends Omit<Arrival, 'isAddedByWalker'> {
  readonly isAddedByWalker: number;
}

export async function listArrivals(
  connection: SqlConnection,
  walkId: string
): Promise<Arrival[]> {
  const rows = await connection.getAllAsync<ArrivalRow>(
    `SELECT seq, station_id AS stationId, arrived_at_ms AS arrivedAtMs,
       track_distance_m AS trackDistanceM,
       is_added_by_walker AS isAddedByWalker
     FROM arrivals WHERE walk_id = ? ORDER BY seq`,
    [walkId]
  );
  return rows.map((row) => ({
    ...row,
    isAddedByWalker: row.isAddedByWalker === 1,
  }));
}

export function insertArrivals(
  connection: SqlConnection,
  walkId: string,
  arrivals: readonly Arrival[]
): Promise<void> {
  return insertRows(
    connection,
    `INSERT INTO arrivals (walk_id, seq, station_id, arrived_at_ms,
       track_distance_m, is_added_by_walker)`,
    arrivals.map((arrival) => [
      walkId,
      arrival.seq,
      arrival.stationId,
      arrival.arrivedAtMs,
      arrival.trackDistanceM,
      Number(arrival.isAddedByWalker),
    ])
  );
}
