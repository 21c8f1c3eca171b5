import type { SqlConnection } from '@/core/database/sql-connection';

import type { Walk } from '../domain/walk';
import { mapWalkRow, WALK_COLUMNS, type WalkRow } from './walk-row';
import { findCurrentWalk } from './walk-table';

/** The walk in progress, or else the one that started last. */
export async function findLatestWalk(
  connection: SqlConnection
): Promise<Walk | null> {
  const currentWalk = await findCurrentWalk(connection);
  if (currentWalk !== null) return currentWalk;
  const [row] = await connection.getAllAsync<WalkRow>(
    `SELECT ${WALK_COLUMNS} FROM walks ORDER BY started_at_ms DESC LIMIT 1`,
    []
  );
  return row ? mapWalkRow(row) : null;
}
