import type { SqlConnection } from '@/core/database/sql-connection';
import {
  mapWalkRow,
  WALK_COLUMNS,
  type WalkRow,
} from '@/features/walk/data/walk-row';
import type { Walk } from '@/features/walk/domain/walk';

/** The latest `limit` walks that have ended, newest first. */
export async function listPastWalks(
  connection: SqlConnection,
  limit: number
): Promise<Walk[]> {
  const rows = await connection.getAllAsync<WalkRow>(
    `SELECT ${WALK_COLUMNS} FROM walks WHERE ended_at_ms IS NOT NULL
     ORDER BY started_at_ms DESC, id DESC LIMIT ?`,
    [limit]
  );
  return rows.map(mapWalkRow);
}
