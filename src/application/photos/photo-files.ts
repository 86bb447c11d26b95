import { getOwnerFileUri, getThumbnailFileUri, PHOTO_DIRECTORY } from '@domain/photos/photo';
import type { AppContext } from '../app-context';
import { yieldToEventLoop } from '../long-operation';

// Deleting a file is a synchronous native call.
const DELETIONS_PER_YIELD = 100;

/** Returns the absolute URI of a stored fileUri. */
export function resolveFileUri({ fileSystem }: Pick<AppContext, 'fileSystem'>, fileUri: string): string {
  return fileSystem.documentDirectoryUri + fileUri;
}

/** Deletes a photo and its thumbnail. Never rejects: the next start deletes what this call could not. */
export async function deletePhotoFiles(context: AppContext, fileUri: string): Promise<void> {
  const uris = [fileUri, getThumbnailFileUri(fileUri)].map((uri) => resolveFileUri(context, uri));
  await Promise.allSettled(uris.map((uri) => context.fileSystem.deleteFile(uri)));
}

/**
 * Deletes those of `fileUris` that neither a row nor the draft references. Call it after the commit
 * that removed the references. Never rejects, because that commit has succeeded.
 */
export async function deleteUnreferencedPhotos(
  context: AppContext,
  fileUris: readonly string[],
): Promise<void> {
  const unreferencedUris = await context.repositories.photos.filterUnreferenced(fileUris).catch(() => []);
  const draftUris = new Set(context.stores.draft.getState().draft?.photos.map((photo) => photo.fileUri));
  const deletableUris = unreferencedUris.filter((fileUri) => !draftUris.has(fileUri));

  for (const [index, fileUri] of deletableUris.entries()) {
    await deletePhotoFiles(context, fileUri);
    if ((index + 1) % DELETIONS_PER_YIELD === 0) await yieldToEventLoop();
  }
}

/**
 * Deletes every unreferenced file in the photo directory. The listing is synchronous, so a photo that
 * is stored after this call begins is safe; do not call it while one is being stored.
 */
export async function deleteOrphanedPhotos(context: AppContext): Promise<void> {
  const entries = context.fileSystem.listDirectory(resolveFileUri(context, PHOTO_DIRECTORY));
  const fileUris = entries.map((entry) => getOwnerFileUri(entry.name));
  await deleteUnreferencedPhotos(context, fileUris);
}
