import type { SqlConnection, SqlValue } from '@/core/database/sql-connection';

import {
  type CurrentWalk,
  isCurrentWalk,
  isInProgress,
  type Walk,
  type WalkRecord,
} from '../domain/walk';
import { insertRows } from './insert-rows';
import { mapWalkRow, WALK_COLUMNS, type WalkRow } from './walk-row';

/** `WalkRecord`, or a `Walk` with its recorder-only fields. */
type StorableWalk = WalkRecord & Partial<Walk>;

const MUTABLE_COLUMNS = `
  direction, state, ended_at_ms, paused_ms, moving_ms, distance_m,
  distance_source, track_distance_m, steps, next_station_id,
  stamped_station_ids, is_loop_closed, recording_state`;

function getMutableValues(walk: StorableWalk): SqlValue[] {
  return [
    walk.direction,
    walk.state,
    walk.endedAtMs,
    walk.pausedMs,
    walk.movingMs,
    walk.distanceM,
    walk.distanceSource,
    walk.trackDistanceM,
    walk.steps,
    walk.nextStationId,
    JSON.stringify(walk.stampedStationIds),
    Number(walk.isLoopClosed),
    isInProgress(walk) ? JSON.stringify(walk.recording) : null,
  ];
}

export async function findWalk(
  connection: SqlConnection,
  walkId: string
): Promise<Walk | null> {
  const [row] = await connection.getAllAsync<WalkRow>(
    `SELECT ${WALK_COLUMNS} FROM walks WHERE id = ?`,
    [walkId]
  );
  return row ? mapWalkRow(row) : null;
}

export async function findCurrentWalk(
  connection: SqlConnection
): Promise<CurrentWalk | null> {
  const [row] = await connection.getAllAsync<WalkRow>(
    `SELECT ${WALK_COLUMNS} FROM walks WHERE ended_at_ms IS NULL`,
    []
  );
  const walk = row && mapWalkRow(row);
  return walk && isCurrentWalk(walk) ? walk : null;
}

export function insertWalk(
  connection: SqlConnection,
  walk: StorableWalk
): Promise<void> {
  const { id, lineId, startStationId, startedAtMs } = walk;
  const shownArrivalCount = walk.shownArrivalCount ?? null;
  return insertRows(
    connection,
    `INSERT INTO walks (id, line_id, start_station_id, started_at_ms,
       shown_arrival_count, ${MUTABLE_COLUMNS})`,
    [
      [
        ...[id, lineId, startStationId, startedAtMs, shownArrivalCount],
        ...getMutableValues(walk),
      ],
    ]
  );
}

export async function updateWalk(
  connection: SqlConnection,
  walk: Walk
): Promise<void> {
  const values = getMutableValues(walk);
  await connection.runAsync(
    `UPDATE walks SET (${MUTABLE_COLUMNS}) = (${values.map(() => '?').join()})
     WHERE id = ?`,
    [...values, walk.id]
  );
}

export async function raiseShownArrivalCount(
  connection: SqlConnection,
  walkId: string,
  arrivalCount: number
): Promise<void> {
  await connection.runAsync(
    `UPDATE walks SET shown_arrival_count = max(shown_arrival_count, ?)
     WHERE id = ?`,
    [arrivalCount, walkId]
  );
}

/** Foreign keys delete its points, arrivals, intervals and photo rows. */
export async function deleteWalkRows(
  connection: SqlConnection,
  walkId: string
): Promise<void> {
  await connection.runAsync('DELETE FROM walks WHERE id = ?', [walkId]);
}
