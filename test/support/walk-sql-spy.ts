import type { SqlConnection } from '@/core/database/sql-connection';

export interface SpiedStatement {
  readonly sql: string;
  readonly params: (string | number | null)[];
}

/** Records every statement on `connection`, and fails those it is told to. */
export function spyOnStatements(connection: SqlConnection) {
  const spy = {
    statements: [] as SpiedStatement[],
    shouldFail: (_sql: string, _index: number): boolean => false,
    /** The first keyword of each statement. */
    listVerbs: () => spy.statements.map(({ sql }) => sql.trim().split(/\s/)[0]),
  };
  for (const method of ['execAsync', 'runAsync', 'getAllAsync'] as const) {
    const runStatement = connection[method] as (...args: unknown[]) => unknown;
    Object.assign(connection, {
      [method]: async (sql: string, params: SpiedStatement['params'] = []) => {
        const index = spy.statements.push({ sql, params }) - 1;
        if (spy.shouldFail(sql, index)) throw new Error('Injected SQL failure');
        return runStatement(sql, params);
      },
    });
  }
  return spy;
}
