/** Reads and writes the collection as a whole. */
export interface CollectionRepository {
  deleteCollection(): Promise<void>;
}
