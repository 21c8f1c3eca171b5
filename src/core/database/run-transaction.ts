import type { SqlConnection } from './sql-connection';

export async function runTransaction<Value>(
  connection: SqlConnection,
  command: (connection: SqlConnection) => Promise<Value>
): Promise<Value> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const value = await command(connection);
    await connection.execAsync('COMMIT');
    return value;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
