import type { BatchListener } from './collection-repository';

/** Small enough for a progress bar to move, and large enough to keep the statement count low. */
const RECIPES_PER_BATCH = 125;

export async function runInBatches<Item>(
  items: readonly Item[],
  onBatch: BatchListener | undefined,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += RECIPES_PER_BATCH) {
    const batch = items.slice(startIndex, startIndex + RECIPES_PER_BATCH);
    await processBatch(batch);
    await onBatch?.(startIndex + batch.length, items.length);
  }
}
