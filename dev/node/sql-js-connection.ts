import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/core/database/sql-connection';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js resets the pragmas when it does. */
  exportBytes(): Uint8Array;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsConnection(
  bytes?: Uint8Array
): Promise<SqlJsConnection> {
  const database = new (await initSqlJs()).Database(bytes);
  return {
    execAsync: async (sql) => {
      database.exec(sql);
    },
    runAsync: async (sql, params) => {
      database.run(sql, params);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => {
      const statement = database.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    exportBytes: () => database.export(),
  };
}
