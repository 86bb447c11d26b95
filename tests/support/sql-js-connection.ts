import type { SqlConnection } from '@domain/device/sql-connection';
import initSqlJs, { type Database } from 'sql.js';

const sqlJs = initSqlJs();

export async function createSqlJsDatabase(fileBytes?: Uint8Array) {
  const { Database } = await sqlJs;
  return new Database(fileBytes);
}

export function selectRows(database: Database, source: string, parameters = []) {
  const statement = database.prepare(source, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Closing the connection keeps `database`, as closing a real one keeps its file. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execAsync: async (source) => void database.exec(source),
    async runAsync(source, parameters) {
      database.run(source, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (source, parameters) => selectRows(database, source, parameters),
    closeAsync: async () => undefined,
  };
}
