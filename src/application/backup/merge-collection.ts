import type { Collection } from '@domain/backup/collection';
import type { MergeReport } from '@domain/backup/plan-merge';
import type { StorageFailure } from '@domain/failure';
import { succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import type { LongOperationOptions } from '../long-operation';
import { attemptCancellableWrite, createBatchListener } from '../storage/cancellable-write';

/**
 * Adds the absent records of `collection` in one transaction, which a failure or a cancellation rolls
 * back. The file of each photo and cover must be stored already; mapFileUris can remove them instead.
 */
export function mergeCollection(
  context: AppContext,
  collection: Collection,
  options?: LongOperationOptions,
): Promise<CancellableResult<MergeReport, StorageFailure>> {
  return attemptCancellableWrite(context, options?.signal, async () => {
    const onBatch = options && createBatchListener(options);
    return succeedWith(await context.repositories.collection.mergeCollection(collection, onBatch));
  });
}
