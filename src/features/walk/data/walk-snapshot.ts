import type { SqlConnection } from '@/core/database/sql-connection';
import {
  appendTrackPoints,
  EMPTY_TRACK,
  type MapTrack,
} from '@/features/map/domain/map-track';

import { type Arrival, getArrivalCount, type Walk } from '../domain/walk';
import { listArrivals } from './arrival-table';
import { listTrackPoints } from './track-point-table';

/** `arrivals`, `track` and the stamped IDs keep their identity until they change. */
export interface WalkSnapshot {
  readonly walk: Walk;
  readonly arrivals: readonly Arrival[];
  readonly track: MapTrack;
  /** Of the last point in `track`. */
  readonly lastPointTimeMs: number | undefined;
}

export function hasUnshownArrivals(walk: Walk): boolean {
  return walk.shownArrivalCount < getArrivalCount(walk);
}

function isReusable(snapshot: WalkSnapshot, walk: Walk): boolean {
  return (
    snapshot.walk.id === walk.id &&
    snapshot.walk.recording?.trackRevision === walk.recording?.trackRevision
  );
}

/** Reads only what `walk` has gained since `previousSnapshot`. */
export async function readWalkSnapshot(
  connection: SqlConnection,
  walk: Walk,
  previousSnapshot: WalkSnapshot | null
): Promise<WalkSnapshot> {
  const base =
    previousSnapshot && isReusable(previousSnapshot, walk)
      ? previousSnapshot
      : null;
  const points = await listTrackPoints(
    connection,
    walk.id,
    base?.lastPointTimeMs
  );
  const trackFields = {
    track: appendTrackPoints(base?.track ?? EMPTY_TRACK, points),
    lastPointTimeMs: points.at(-1)?.timeMs ?? base?.lastPointTimeMs,
  };

  if (base?.arrivals.length === getArrivalCount(walk)) {
    const { stampedStationIds } = base.walk;
    const { arrivals } = base;
    return { ...trackFields, walk: { ...walk, stampedStationIds }, arrivals };
  }
  const arrivals = await listArrivals(connection, walk.id);
  return { ...trackFields, walk, arrivals };
}
