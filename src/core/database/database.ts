import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { Failure, FailureCode } from '@/core/errors/failure';

import { prepareConnection } from './prepare-connection';
import { runTransaction } from './run-transaction';
import type { SqlConnection } from './sql-connection';

type Operation<Value> = (connection: SqlConnection) => Promise<Value>;

/**
 * One connection behind one queue, shared by the location task and the UI.
 * An operation must not call `read` or `transact`: it would wait for itself.
 */
export interface Database {
  read<Value>(query: Operation<Value>): ResultAsync<Value, Failure>;
  transact<Value>(command: Operation<Value>): ResultAsync<Value, Failure>;
}

/** Opens on first use. After a failed open, the next operation tries again. */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>
): Database {
  const enqueueTask = createTaskQueue();
  let openedConnection: SqlConnection | undefined;
  let preparedConnection: Result<SqlConnection, Failure> | undefined;

  async function getConnection(): Promise<Result<SqlConnection, Failure>> {
    try {
      openedConnection ??= await openConnection();
      preparedConnection ??= await prepareConnection(openedConnection);
      return preparedConnection;
    } catch (cause) {
      return err({ code: 'databaseOpenFailed', cause });
    }
  }

  function enqueueOperation<Value>(
    operation: Operation<Value>,
    failureCode: FailureCode
  ): ResultAsync<Value, Failure> {
    return new ResultAsync(
      enqueueTask(async (): Promise<Result<Value, Failure>> => {
        const connection = await getConnection();
        if (connection.isErr()) return err(connection.error);
        try {
          return ok(await operation(connection.value));
        } catch (cause) {
          return err({ code: failureCode, cause });
        }
      })
    );
  }

  return {
    read: (query) => enqueueOperation(query, 'storageReadFailed'),
    transact: (command) =>
      enqueueOperation(
        (connection) => runTransaction(connection, command),
        'storageWriteFailed'
      ),
  };
}
