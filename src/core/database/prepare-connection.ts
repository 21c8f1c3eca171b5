import { err, ok, type Result } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './run-transaction';
import type { SqlConnection } from './sql-connection';

/** Sets the pragmas and migrates. Writes nothing to a newer schema version. */
export async function prepareConnection(
  connection: SqlConnection
): Promise<Result<SqlConnection, Failure>> {
  await connection.execAsync('PRAGMA busy_timeout = 5000');
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    return err({ code: 'databaseVersionNewer' });
  }

  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON'
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`)
    );
  }
  return ok(connection);
}
