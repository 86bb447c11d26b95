import type { ArchiveEntry } from '../device/archiver';
import { getThumbnailFileUri } from '../photos/photo';
import { listFileUris, type Collection } from './collection';

export const COLLECTION_ENTRY_PATH = 'collection.json';

/** Returns the paths of a photo and its thumbnail. They are the same in the zip and on the device. */
export function listPhotoPaths(fileUri: string): string[] {
  return [fileUri, getThumbnailFileUri(fileUri)];
}

/** Returns the path of a file that the zip of `collection` must hold and that `entries` lack. */
export function findMissingPath(
  collection: Collection,
  entries: readonly ArchiveEntry[],
): string | undefined {
  const entryPaths = new Set(entries.map((entry) => entry.path));
  const requiredPaths = [COLLECTION_ENTRY_PATH, ...listFileUris(collection).flatMap(listPhotoPaths)];
  return requiredPaths.find((path) => !entryPaths.has(path));
}
