import type { StorageFailure } from '@domain/failure';
import { failWith, succeedWith, type Result } from '@domain/result';
import { StorageFullError } from '@domain/storage-full-error';
import type { AppContext } from '../app-context';

type StorageContext = Pick<AppContext, 'fileSystem'>;

/** More than the largest photo that the app writes, and room for the database journal. */
const RESERVED_BYTE_COUNT = 16 * 1024 * 1024;

/** Returns true also when the system does not report the free space. */
export function hasFreeSpace({ fileSystem }: StorageContext, byteCount: number): boolean {
  const availableByteCount = fileSystem.getAvailableByteCount();
  return availableByteCount === null || availableByteCount >= byteCount + RESERVED_BYTE_COUNT;
}

/** File errors have no portable out-of-space code, so the free space after the error decides. */
export function toStorageFailure(context: StorageContext, error: unknown): StorageFailure {
  const isFull = error instanceof StorageFullError || !hasFreeSpace(context, 0);
  return isFull ? { kind: 'storageFull' } : { kind: 'unexpected', cause: error };
}

/** Runs `write` and returns what it throws as a failure. */
export async function attemptWrite<Value>(
  context: StorageContext,
  write: () => Promise<Value>,
): Promise<Result<Value, StorageFailure>> {
  try {
    return succeedWith(await write());
  } catch (error) {
    return failWith(toStorageFailure(context, error));
  }
}
