import type { SqlConnection } from '@domain/device/sql-connection';
import { StorageFullError } from '@domain/storage-full-error';

type SqlTask<Value> = (connection: SqlConnection) => Promise<Value>;

/** Runs tasks one at a time on one connection, so that no query interleaves with a transaction. */
export interface Database {
  /** Runs `task` outside a transaction and notifies no listener. */
  runTask<Value>(task: SqlTask<Value>): Promise<Value>;
  /** Runs `task`, a change to the collection, atomically and then notifies the listeners. */
  runTransaction<Value>(task: SqlTask<Value>): Promise<Value>;
  /** Returns the function that unsubscribes. */
  onCommit: (listener: () => void) => () => void;
}

const SQLITE_FULL_MESSAGE = /Error code 13\b|database or disk is full/;

function translateError(error: unknown): unknown {
  return SQLITE_FULL_MESSAGE.test(String(error)) ? new StorageFullError(error) : error;
}

async function runAtomically<Value>(connection: SqlConnection, task: SqlTask<Value>): Promise<Value> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const value = await task(connection);
    await connection.execAsync('COMMIT');
    return value;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already, and then ROLLBACK itself fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const commitListeners = new Set<() => void>();
  let lastTask: Promise<unknown> = Promise.resolve();

  async function runTask<Value>(task: SqlTask<Value>): Promise<Value> {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(() => undefined);
    try {
      return await result;
    } catch (error) {
      throw translateError(error);
    }
  }

  return {
    runTask,
    async runTransaction(task) {
      const value = await runTask(() => runAtomically(connection, task));
      commitListeners.forEach((listener) => listener());
      return value;
    },
    onCommit(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
