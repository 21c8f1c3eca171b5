import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { SqlConnection } from '@/core/database/sql-connection';

import type { Faults, SimulatorStore } from './simulator-state';

/** Differs from the app's own, so a development build keeps its real walks. */
const DATABASE_NAME = 'simulator.db';

export interface SimulatedDatabase {
  readonly openConnection: () => Promise<SqlConnection>;
  /** Whether a statement is running. One held by the `hang` fault is not. */
  readonly isBusy: () => boolean;
  readonly deleteDatabase: () => Promise<void>;
}

/** Real SQLite, with the faults that `store` asks for. */
export function createSimulatedDatabase(
  store: SimulatorStore
): SimulatedDatabase {
  let runningCount = 0;
  let openedConnection: SQLiteDatabase | undefined;
  const getFault = (): Faults['database'] => store.getState().faults.database;

  function waitWhileHanging(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        if (getFault() === 'hang') return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function runOperation<Value>(
    kind: 'open' | 'read' | 'write' | 'control',
    operation: () => Promise<Value>
  ): Promise<Value> {
    if (getFault() === 'hang') await waitWhileHanging();
    if (getFault() === kind) throw new Error(`Simulated ${kind} failure`);
    runningCount += 1;
    try {
      return await operation();
    } finally {
      runningCount -= 1;
    }
  }

  return {
    isBusy: () => runningCount > 0,
    deleteDatabase: async () => {
      await openedConnection?.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
    openConnection: async () => {
      const connection = await runOperation('open', () =>
        openDatabaseAsync(DATABASE_NAME)
      );
      openedConnection = connection;
      return {
        execAsync: (sql) =>
          runOperation('control', () => connection.execAsync(sql)),
        runAsync: (sql, params) =>
          runOperation('write', () => connection.runAsync(sql, params)),
        getAllAsync: (sql, params) =>
          runOperation(sql.startsWith('PRAGMA') ? 'control' : 'read', () =>
            connection.getAllAsync(sql, params)
          ),
      };
    },
  };
}
