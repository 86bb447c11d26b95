import type { FileSystem } from '@domain/device/file-system';
import type { SqlConnection } from '@domain/device/sql-connection';

export type StorageOperation = 'fileWrite' | 'databaseWrite' | 'databaseRead';

/** Switches that the wrapped file system and connection read before each operation. */
export interface StorageFaults {
  isFileSystemFull: boolean;
  isDatabaseFull: boolean;
  /** Can delay the operation, or fail it by throwing. */
  beforeOperation: ((operation: StorageOperation) => Promise<void> | void) | null;
}

export function createStorageFaults(): StorageFaults {
  return { isFileSystemFull: false, isDatabaseFull: false, beforeOperation: null };
}

/** Statements that succeed on a full disk and that the app needs in order to recover. */
const NON_WRITING_STATEMENT = /^(BEGIN|ROLLBACK|PRAGMA)\b/;

async function applyFaults(faults: StorageFaults, operation: StorageOperation): Promise<void> {
  await faults.beforeOperation?.(operation);
  if (operation === 'fileWrite' && faults.isFileSystemFull) throw new Error('ENOSPC');
  if (operation === 'databaseWrite' && faults.isDatabaseFull) throw new Error('database or disk is full');
}

export function injectFileFaults(fileSystem: FileSystem, faults: StorageFaults): FileSystem {
  function wrapWrite<Arguments extends unknown[]>(
    write: (...writeArguments: Arguments) => Promise<void>,
  ): typeof write {
    return async (...writeArguments) => {
      await applyFaults(faults, 'fileWrite');
      await write(...writeArguments);
    };
  }

  return {
    ...fileSystem,
    getAvailableByteCount: () => (faults.isFileSystemFull ? 0 : fileSystem.getAvailableByteCount()),
    writeBytes: wrapWrite((uri, bytes) => fileSystem.writeBytes(uri, bytes)),
    writeText: wrapWrite((uri, text) => fileSystem.writeText(uri, text)),
    writeBase64: wrapWrite((uri, base64) => fileSystem.writeBase64(uri, base64)),
    copyFile: wrapWrite((sourceUri, targetUri) => fileSystem.copyFile(sourceUri, targetUri)),
    moveFile: wrapWrite((sourceUri, targetUri) => fileSystem.moveFile(sourceUri, targetUri)),
    openWriter(uri) {
      const writer = fileSystem.openWriter(uri);
      return { writeBytes: wrapWrite((bytes) => writer.writeBytes(bytes)), close: () => writer.close() };
    },
  };
}

export function injectSqlFaults(connection: SqlConnection, faults: StorageFaults): SqlConnection {
  return {
    async execAsync(source) {
      if (!NON_WRITING_STATEMENT.test(source)) await applyFaults(faults, 'databaseWrite');
      return connection.execAsync(source);
    },
    async runAsync(source, parameters) {
      await applyFaults(faults, 'databaseWrite');
      return connection.runAsync(source, parameters);
    },
    async getAllAsync(source, parameters) {
      if (!NON_WRITING_STATEMENT.test(source)) await applyFaults(faults, 'databaseRead');
      return connection.getAllAsync(source, parameters);
    },
    closeAsync: () => connection.closeAsync(),
  };
}
