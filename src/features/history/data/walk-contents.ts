import type { SqlConnection } from '@/core/database/sql-connection';
import { selectWalkPhotos } from '@/features/photos/data/photo-table';
import { listArrivals } from '@/features/walk/data/arrival-table';
import { listIntervals } from '@/features/walk/data/interval-table';
import { listTrackPoints } from '@/features/walk/data/track-point-table';
import { findWalk } from '@/features/walk/data/walk-table';

import type { WalkContents } from '../domain/walk-history';

export async function findWalkContents(
  connection: SqlConnection,
  walkId: string
): Promise<WalkContents | null> {
  const walk = await findWalk(connection, walkId);
  if (walk === null) return null;
  return {
    walk,
    arrivals: await listArrivals(connection, walkId),
    intervals: await listIntervals(connection, walkId),
    points: await listTrackPoints(connection, walkId),
    photos: await selectWalkPhotos(connection, walkId),
  };
}
