import type { BatchListener } from '@domain/backup/collection-repository';
import type { Failure, StorageFailure } from '@domain/failure';
import { CANCELLED, failWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { yieldToEventLoop, type LongOperationOptions } from '../long-operation';
import { toStorageFailure } from './attempt-write';
import { createTemporaryDirectoryUri, deleteTemporaryDirectory } from './temporary-files';

/** Reports `progress`, lets the UI run, and then rejects if the user has cancelled. */
export async function reportProgress<Progress>(
  { signal, onProgress }: LongOperationOptions<Progress>,
  progress: Progress,
): Promise<void> {
  onProgress(progress);
  await yieldToEventLoop();
  if (signal.aborted) throw new Error('The operation was aborted by its signal');
}

export function createBatchListener(options: LongOperationOptions): BatchListener {
  return (completedCount, totalCount) => reportProgress(options, { completedCount, totalCount });
}

/**
 * Runs `write` and returns what it throws as a failure, or as CANCELLED once `signal` is aborted.
 * Delete temporary files outside of `write`: the free space after an error decides the kind of failure.
 */
export async function attemptCancellableWrite<Value, Cause extends Failure = never>(
  context: AppContext,
  signal: AbortSignal | undefined,
  write: () => Promise<CancellableResult<Value, Cause>>,
): Promise<CancellableResult<Value, Cause | StorageFailure>> {
  try {
    return await write();
  } catch (error) {
    return signal?.aborted ? CANCELLED : failWith(toStorageFailure(context, error));
  }
}

/** Runs attemptCancellableWrite with a new temporary directory, which remains only after a success. */
export async function attemptInTemporaryDirectory<Value>(
  context: AppContext,
  signal: AbortSignal | undefined,
  write: (directoryUri: string) => Promise<CancellableResult<Value>>,
): Promise<CancellableResult<Value>> {
  const directoryUri = createTemporaryDirectoryUri(context);
  const result = await attemptCancellableWrite(context, signal, () => write(directoryUri));
  if (result.status !== 'ok') await deleteTemporaryDirectory(context, directoryUri);
  return result;
}
