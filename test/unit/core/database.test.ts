import { createDatabase } from '@/core/database/database';
import { MIGRATIONS } from '@/core/database/migrations';

import { openSqlJsConnection } from '../../../dev/node/sql-js-connection';
import { spyOnStatements } from '../../support/walk-sql-spy';

const readVersion = (sql) => sql.getAllAsync('PRAGMA user_version', []);
const readNotes = (sql) => sql.getAllAsync('SELECT text FROM notes', []);
const insertNote = (text) => (sql) =>
  sql.runAsync('INSERT INTO notes VALUES (?)', [text]);

async function openNotesDatabase() {
  const connection = await openSqlJsConnection();
  await connection.execAsync('CREATE TABLE notes (text TEXT)');
  return { connection, database: createDatabase(async () => connection) };
}

describe('opening', () => {
  test('migrates a new database to the latest version', async () => {
    const { database } = await openNotesDatabase();

    expect(await database.read(readVersion)).toMatchObject({
      value: [{ user_version: MIGRATIONS.length }],
    });
  });

  test('happens once for overlapping operations', async () => {
    const openConnection = jest.fn(() => openSqlJsConnection());
    const database = createDatabase(openConnection);

    await Promise.all([database.read(readVersion), database.read(readVersion)]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test('reports a failure, and is tried again by the next operation', async () => {
    const openConnection = jest
      .fn(() => openSqlJsConnection())
      .mockRejectedValueOnce(new Error('Injected open failure'));
    const database = createDatabase(openConnection);

    expect(await database.read(readVersion)).toMatchObject({
      error: { code: 'databaseOpenFailed' },
    });
    expect((await database.read(readVersion)).isOk()).toBe(true);
  });

  test('stops at reading the version of a corrupt file', async () => {
    const connection = await openSqlJsConnection(new Uint8Array(4096).fill(7));
    const spy = spyOnStatements(connection);

    const result = await createDatabase(async () => connection).read(readNotes);

    expect(result).toMatchObject({ error: { code: 'databaseOpenFailed' } });
    expect(spy.statements.at(-1)?.sql).toBe('PRAGMA user_version');
  });

  test('never writes to a newer version', async () => {
    const { connection, database } = await openNotesDatabase();
    await connection.execAsync('PRAGMA user_version = 999');
    const bytes = [...connection.exportBytes()];

    const result = await database.transact(insertNote('new'));

    expect(result).toMatchObject({ error: { code: 'databaseVersionNewer' } });
    expect([...connection.exportBytes()]).toEqual(bytes);
  });

  test('rolls back a failed migration, and completes it later', async () => {
    const { connection, database } = await openNotesDatabase();
    const spy = spyOnStatements(connection);
    spy.shouldFail = (sql) => sql === 'COMMIT';
    await database.read(readVersion);
    expect(await readVersion(connection)).toEqual([{ user_version: 0 }]);

    spy.shouldFail = () => false;

    expect((await database.read(readVersion)).isOk()).toBe(true);
  });
});

describe('transactions', () => {
  test('a full disk fails the write and keeps what was stored', async () => {
    const { connection, database } = await openNotesDatabase();
    await database.transact(insertNote('kept'));
    // SQLite raises a smaller limit to the current size.
    await connection.execAsync('PRAGMA max_page_count = 1');

    const result = await database.transact(async (sql) => {
      await insertNote('partial')(sql);
      await insertNote('x'.repeat(100_000))(sql);
    });

    expect(result).toMatchObject({ error: { code: 'storageWriteFailed' } });
    expect(await database.read(readNotes)).toMatchObject({
      value: [{ text: 'kept' }],
    });
  });

  test('overlapping ones run in call order, and a failure affects only its own', async () => {
    const { database } = await openNotesDatabase();

    const [, , , notes] = await Promise.all([
      database.transact(insertNote('first')),
      database.transact(async (sql) => {
        await insertNote('second')(sql);
        throw new Error('Injected command failure');
      }),
      database.transact(insertNote('third')),
      database.read(readNotes),
    ]);

    expect(notes).toMatchObject({
      value: [{ text: 'first' }, { text: 'third' }],
    });
  });

  test('a failed read has its own code', async () => {
    const { database } = await openNotesDatabase();

    expect(
      await database.read((sql) => sql.getAllAsync('SELECT * FROM absent', []))
    ).toMatchObject({ error: { code: 'storageReadFailed' } });
  });
});
