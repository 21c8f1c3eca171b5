import type { SqlConnection } from '@/core/database/sql-connection';
import { findWalkContents } from '@/features/history/data/walk-contents';
import type { WalkContents } from '@/features/history/domain/walk-history';
import { insertPhoto } from '@/features/photos/data/photo-table';
import { getPhotoPaths } from '@/features/photos/domain/photo-paths';
import { insertArrivals } from '@/features/walk/data/arrival-table';
import { saveIntervals } from '@/features/walk/data/interval-table';
import { insertTrackPoints } from '@/features/walk/data/track-point-table';
import { insertWalk } from '@/features/walk/data/walk-table';

import type { WalkDocument } from '../domain/walk-document';

/** Oldest first. */
export async function listWalkIds(
  connection: SqlConnection
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    'SELECT id FROM walks ORDER BY started_at_ms, id',
    []
  );
  return rows.map(({ id }) => id);
}

export async function hasAnyWalk(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.getAllAsync('SELECT id FROM walks LIMIT 1', []);
  return rows.length > 0;
}

export async function countTrackPoints(
  connection: SqlConnection,
  walkId: string
): Promise<number> {
  const [row] = await connection.getAllAsync<{ pointCount: number }>(
    'SELECT count(*) AS pointCount FROM track_points WHERE walk_id = ?',
    [walkId]
  );
  return row?.pointCount ?? 0;
}

export async function selectWalkRows(
  connection: SqlConnection,
  walkId: string
): Promise<WalkContents> {
  const contents = await findWalkContents(connection, walkId);
  if (contents === null) throw new Error(`No walk has walkId "${walkId}"`);
  return contents;
}

export async function insertWalkRows(
  connection: SqlConnection,
  { walk, arrivals, intervals, points, photos }: WalkDocument
): Promise<void> {
  await insertWalk(connection, walk);
  await insertArrivals(connection, walk.id, arrivals);
  await saveIntervals(connection, walk.id, intervals);
  await insertTrackPoints(connection, walk.id, points);
  for (const photo of photos) {
    const paths = getPhotoPaths(walk.id, photo.id);
    await insertPhoto(connection, { ...photo, ...paths, walkId: walk.id });
  }
}
