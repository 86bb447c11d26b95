import type { Collection, CollectionCounts } from './collection';
import type { MergeReport } from './plan-merge';

/** Awaited after each batch of recipes. If it rejects, so does the method, and a write rolls back. */
export type BatchListener = (completedCount: number, totalCount: number) => Promise<void>;

/** Reads and writes the collection as a whole. Each method that writes is one transaction. */
export interface CollectionRepository {
  getCounts(): Promise<CollectionCounts>;
  /** Returns a snapshot: no write runs between its batches. */
  readCollection(onBatch?: BatchListener): Promise<Collection>;
  mergeCollection(collection: Collection, onBatch?: BatchListener): Promise<MergeReport>;
  /** Returns the fileUri of each photo and cover that the previous collection had. */
  replaceCollection(collection: Collection, onBatch?: BatchListener): Promise<string[]>;
  /** Deletes the collection and the draft, and resets the settings. Keeps the entitlement. */
  deleteAllRows(): Promise<void>;
  /** Rewrites the database file without its free pages, which can hold deleted text. */
  vacuumDatabase(): Promise<void>;
}
