import type { SqlConnection, SqlValue } from '@/core/database/sql-connection';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** Runs `insertClause`, such as `INSERT INTO t (a, b)`, with many rows at once. */
export async function insertRows(
  connection: SqlConnection,
  insertClause: string,
  rows: readonly (readonly SqlValue[])[]
): Promise<void> {
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    const tuples = chunk.map((row) => `(${row.map(() => '?').join()})`);
    await connection.runAsync(
      `${insertClause} VALUES ${tuples.join()}`,
      chunk.flat()
    );
  }
}
