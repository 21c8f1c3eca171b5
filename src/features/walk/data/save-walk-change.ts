import type { SqlConnection } from '@/core/database/sql-connection';

import { toActiveInterval } from '../domain/active-interval';
import { createStartArrival } from '../domain/create-walk';
import type { CurrentWalk } from '../domain/walk';
import type { WalkChange } from '../domain/walk-change';
import { insertArrivals } from './arrival-table';
import { saveIntervals } from './interval-table';
import { insertTrackPoints } from './track-point-table';
import { insertWalk, updateWalk } from './walk-table';

function saveLatestInterval(
  connection: SqlConnection,
  walk: CurrentWalk
): Promise<void> {
  const interval = toActiveInterval(walk.recording.interval, walk);
  return saveIntervals(connection, walk.id, [interval]);
}

export async function saveNewWalk(
  connection: SqlConnection,
  walk: CurrentWalk
): Promise<void> {
  await insertWalk(connection, walk);
  await insertArrivals(connection, walk.id, [createStartArrival(walk)]);
  await saveLatestInterval(connection, walk);
}

/** An ordinary batch costs one insert and one update. */
export async function saveWalkChange(
  connection: SqlConnection,
  storedWalk: CurrentWalk,
  { walk, points = [], events = [] }: WalkChange
): Promise<void> {
  const arrivals = events.flatMap((event) =>
    event.kind === 'arrival' ? event.arrival : []
  );
  await insertTrackPoints(connection, walk.id, points);
  await insertArrivals(connection, walk.id, arrivals);
  await updateWalk(connection, walk);
  if (walk.recording.interval !== storedWalk.recording.interval) {
    await saveLatestInterval(connection, walk);
  }
}
