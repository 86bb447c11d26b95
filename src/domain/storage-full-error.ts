/** Thrown by a port when it knows that a write failed for lack of space. */
export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('The write failed because the storage is full', { cause });
    this.name = 'StorageFullError';
  }
}
