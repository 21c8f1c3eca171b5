import type { SqlConnection } from '@/core/database/sql-connection';

export interface CollectedStamp {
  readonly stationId: string;
  readonly firstArrivedAtMs: number;
  readonly walkCount: number;
}

/**
 * Begin stamps the start from anywhere, so a start counts only once its walk
 * has a second arrival. A closing arrival does not count the start twice.
 */
export function listCollectedStamps(
  connection: SqlConnection
): Promise<CollectedStamp[]> {
  return connection.getAllAsync<CollectedStamp>(
    `SELECT station_id AS stationId, min(arrived_at_ms) AS firstArrivedAtMs,
       count(*) FILTER (
         WHERE seq > 0
           OR NOT (SELECT is_loop_closed FROM walks WHERE id = arrival.walk_id)
       ) AS walkCount
     FROM arrivals AS arrival
     WHERE seq > 0 OR EXISTS (
       SELECT 1 FROM arrivals WHERE walk_id = arrival.walk_id AND seq = 1
     )
     GROUP BY station_id`,
    []
  );
}
