import { createSqlJsConnection, createSqlJsDatabase, selectRows } from '@tests/support/sql-js-connection';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../open-database';

const openSqlJsDatabase = (sqlDatabase, migrations?) =>
  openDatabase(async () => createSqlJsConnection(sqlDatabase), migrations);

async function createMigratedDatabase() {
  const sqlDatabase = await createSqlJsDatabase();
  await openSqlJsDatabase(sqlDatabase);
  return sqlDatabase;
}

describe('openDatabase', () => {
  it('migrates a new database to the latest version', async () => {
    const sqlDatabase = await createMigratedDatabase();

    expect(selectRows(sqlDatabase, 'PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  });

  it('applies only the migrations that the database lacks', async () => {
    const sqlDatabase = await createMigratedDatabase();

    await openSqlJsDatabase(sqlDatabase, [...MIGRATIONS, "UPDATE settings SET appearance = 'dark'"]);

    expect(selectRows(sqlDatabase, 'SELECT appearance FROM settings')).toEqual([{ appearance: 'dark' }]);
  });

  it('leaves the file unchanged when a migration fails', async () => {
    const sqlDatabase = await createMigratedDatabase();
    const expectedBytes = sqlDatabase.export();

    const result = await openSqlJsDatabase(sqlDatabase, [...MIGRATIONS, 'DROP TABLE draft', 'NOT SQL']);

    expect(result).toMatchObject({ failure: { kind: 'databaseUnavailable' } });
    expect(Buffer.compare(sqlDatabase.export(), expectedBytes)).toBe(0);
  });

  it('refuses a database from a newer version without changing it', async () => {
    const sqlDatabase = await createMigratedDatabase();
    sqlDatabase.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const expectedBytes = sqlDatabase.export();

    const result = await openSqlJsDatabase(sqlDatabase);

    expect(result).toMatchObject({ failure: { kind: 'databaseTooNew' } });
    expect(Buffer.compare(sqlDatabase.export(), expectedBytes)).toBe(0);
  });

  it('reports a file that is no database', async () => {
    const sqlDatabase = await createSqlJsDatabase(new Uint8Array(4096).fill(7));

    expect(await openSqlJsDatabase(sqlDatabase)).toMatchObject({ failure: { kind: 'databaseUnavailable' } });
  });
});

describe('the schema', () => {
  it('has an index that starts with each foreign key', async () => {
    const unindexedKeys = selectRows(
      await createMigratedDatabase(),
      `SELECT tables.name, keys."from" FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
       WHERE NOT EXISTS (
         SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
         WHERE columns.seqno = 0 AND columns.name = keys."from"
       )`,
    );

    expect(unindexedKeys).toEqual([]);
  });

  it.each([
    ['an empty title', "UPDATE recipes SET title = ''"],
    ['a title of 201 characters', `UPDATE recipes SET title = '${'a'.repeat(201)}'`],
    ['servings below 0.25', 'UPDATE recipes SET servings = 0.2'],
    ['servings above 999', 'UPDATE recipes SET servings = 1000'],
    ['an unknown source kind', "UPDATE recipes SET source_kind = 'scan'"],
    ['a date that does not exist', "INSERT INTO meal_plan_entries VALUES ('e', '2027-02-30', 'r', 0)"],
    ['an entry for a missing recipe', "INSERT INTO meal_plan_entries VALUES ('e', '2027-02-03', 'x', 0)"],
  ])('rejects %s', async (_description, statement) => {
    const sqlDatabase = await createMigratedDatabase();
    sqlDatabase.run("INSERT INTO recipes VALUES ('r', 'Toast', 1, '[]', '', NULL, NULL, 'manual', '', '')");

    expect(() => sqlDatabase.run(statement)).toThrow(/constraint failed/);
  });
});
