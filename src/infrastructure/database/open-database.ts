import type { SqlConnection } from '@domain/device/sql-connection';
import type { DatabaseFailure } from '@domain/failure';
import { failWith, succeedWith, type Result } from '@domain/result';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { selectOnlyRow } from './sql';

async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<Result<Database, DatabaseFailure>> {
  const { user_version: version } = await selectOnlyRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (version > migrations.length) return failWith({ kind: 'databaseTooNew' });

  const database = createDatabase(connection);
  if (version < migrations.length) {
    // Foreign keys are still off, so a migration can rebuild a table without cascading deletes.
    const statements = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
    await database.runTransaction(() => connection.execAsync(statements.join(';\n')));
  }
  await connection.execAsync('PRAGMA foreign_keys = ON');
  // Search text and its patterns are folded already, and LIKE is several times faster without its own folding.
  await connection.execAsync('PRAGMA case_sensitive_like = ON');
  // In KiB. With the default of 2 MB, a bulk write to a large collection rewrites index pages many times.
  await connection.execAsync('PRAGMA cache_size = -16384');
  return succeedWith(database);
}

/** Opens the database and applies the missing migrations. After a failure the file is unchanged. */
export async function openDatabase(
  openSqlConnection: () => Promise<SqlConnection>,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Result<Database, DatabaseFailure>> {
  let connection: SqlConnection | undefined;
  let result: Result<Database, DatabaseFailure>;
  try {
    connection = await openSqlConnection();
    result = await migrateDatabase(connection, migrations);
  } catch (cause) {
    result = failWith({ kind: 'databaseUnavailable', cause });
  }
  // The failure that is already in `result` says more than an error from closing would.
  if (result.status === 'failed') await connection?.closeAsync().catch(() => undefined);
  return result;
}
