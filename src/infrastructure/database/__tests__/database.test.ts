import { StorageFullError } from '@domain/storage-full-error';
import { createSqlJsConnection, createSqlJsDatabase } from '@tests/support/sql-js-connection';
import { createDatabase } from '../database';
import { insertRows, selectValues } from '../sql';

async function createItemDatabase() {
  const sqlDatabase = await createSqlJsDatabase();
  sqlDatabase.run('CREATE TABLE items (value)');
  return createDatabase(createSqlJsConnection(sqlDatabase));
}

const listItems = (database) =>
  database.runTask((connection) => selectValues(connection, 'SELECT value FROM items'));

async function insertThenThrow(connection) {
  await insertRows(connection, 'items', [{ value: 1 }]);
  throw new Error('task failed');
}

describe('runTransaction', () => {
  it('rolls back when the task throws', async () => {
    const database = await createItemDatabase();

    await expect(database.runTransaction(insertThenThrow)).rejects.toThrow('task failed');

    expect(await listItems(database)).toEqual([]);
  });

  it('hides its uncommitted rows from a concurrent read', async () => {
    const database = await createItemDatabase();

    const [, read] = await Promise.allSettled([
      database.runTransaction(insertThenThrow),
      listItems(database),
    ]);

    expect(read.value).toEqual([]);
  });

  it('notifies listeners of a commit only', async () => {
    const database = await createItemDatabase();
    const listener = jest.fn();
    database.onCommit(listener);

    await database.runTransaction(insertThenThrow).catch(() => undefined);
    await database.runTransaction((connection) => insertRows(connection, 'items', [{ value: 2 }]));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('rejects with StorageFullError when SQLite runs out of pages', async () => {
    const database = await createItemDatabase();
    await database.runTask((connection) => connection.execAsync('PRAGMA max_page_count = 3'));

    const write = database.runTransaction((connection) =>
      insertRows(connection, 'items', [{ value: 'x'.repeat(100_000) }]),
    );

    await expect(write).rejects.toBeInstanceOf(StorageFullError);
  });
});

describe('insertRows', () => {
  it('inserts more rows than one statement has variables for', async () => {
    const database = await createItemDatabase();
    const rows = Array.from({ length: 40_000 }, (_, value) => ({ value }));

    await database.runTransaction((connection) => insertRows(connection, 'items', rows));

    expect(await listItems(database)).toHaveLength(40_000);
  });
});
