import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { deleteCachedOriginal } from './draft-photos';
import { persistDraft } from './persist-draft';

/**
 * Removes the draft from the store synchronously, which cancels its queued images. Then deletes its
 * row and each of its files that no recipe references. Never rejects.
 */
export async function discardDraft(context: AppContext): Promise<void> {
  const { draft, queuedImages } = context.stores.draft.getState();
  if (draft === null) return;
  context.stores.draft.setState({ draft: null, queuedImages: [] });

  const rowDeletion = await persistDraft(context);
  const fileUris = draft.photos.map((photo) => photo.fileUri);
  await deleteUnreferencedPhotos(context, fileUris);
  await Promise.all(queuedImages.map((image) => deleteCachedOriginal(context, image.uri)));
  // Deleting a row needs space for the journal, which the deleted files may have freed.
  if (rowDeletion.status === 'failed') await persistDraft(context);
}
