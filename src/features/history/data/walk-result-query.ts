import type { ResultAsync } from 'neverthrow';

import type { Database } from '@/core/database/database';
import type { Failure } from '@/core/errors/failure';
import { listIntervals } from '@/features/walk/data/interval-table';
import {
  readWalkSnapshot,
  type WalkSnapshot,
} from '@/features/walk/data/walk-snapshot';
import { findWalk } from '@/features/walk/data/walk-table';

import type { WalkHistory } from '../domain/walk-history';

export type WalkResult = WalkHistory & WalkSnapshot;

/**
 * Returns a query that resolves to null for an unknown `walkId`. It keeps the
 * simplified track, so a repeated call reads only the points added since.
 */
export function createWalkResultQuery(
  database: Database,
  walkId: string
): () => ResultAsync<WalkResult | null, Failure> {
  let snapshot: WalkSnapshot | null = null;

  return () =>
    database.read(async (connection) => {
      const walk = await findWalk(connection, walkId);
      if (walk === null) return null;
      snapshot = await readWalkSnapshot(connection, walk, snapshot);
      return {
        ...snapshot,
        intervals: await listIntervals(connection, walkId),
      };
    });
}
