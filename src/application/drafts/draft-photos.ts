import type { Photo } from '@domain/photos/photo';
import type { AppContext } from '../app-context';
import { deletePhotoFiles, deleteUnreferencedPhotos } from '../photos/photo-files';
import { storePhoto } from '../photos/store-photo';
import type { QueuedImage } from './draft-store';
import { persistDraft } from './persist-draft';
import { updateDraft } from './update-draft';

/** The camera, the picker and a share each leave a copy with its location tags in the cache directory. */
export async function deleteCachedOriginal({ fileSystem }: AppContext, uri: string): Promise<void> {
  if (uri.startsWith(fileSystem.cacheDirectoryUri)) await fileSystem.deleteFile(uri).catch(() => undefined);
}

/** An image that leaves queuedImages, before or while it is stored, is cancelled and leaves no file. */
async function storeQueuedImage(context: AppContext, image: QueuedImage): Promise<void> {
  const store = context.stores.draft;
  if (!store.getState().queuedImages.includes(image)) return;
  const stored = await storePhoto(context, image.uri, image);

  const { draft, queuedImages } = store.getState();
  if (draft === null || !queuedImages.includes(image)) {
    if (stored.status === 'ok') await deletePhotoFiles(context, stored.value.fileUri);
  } else if (stored.status === 'failed') {
    const status = stored.failure.kind === 'storageFull' ? 'storageFull' : 'unreadable';
    const markedImages = queuedImages.map((other): QueuedImage =>
      other === image ? { ...image, status } : other,
    );
    updateDraft(context, {}, markedImages);
  } else {
    const remainingImages = queuedImages.filter((other) => other !== image);
    updateDraft(context, { photos: [...draft.photos, stored.value] }, remainingImages);
    await persistDraft(context);
    await deleteCachedOriginal(context, image.uri);
  }
}

/** Images are stored one at a time, which keeps their order and bounds the decoder's memory. */
function enqueueImages(
  context: AppContext,
  sources: readonly Pick<QueuedImage, 'uri' | 'isSource'>[],
): Promise<void> {
  const store = context.stores.draft;
  const images = sources.map(({ uri, isSource }): QueuedImage => ({
    id: context.random.createUuid(),
    uri,
    isSource,
    status: 'pending',
  }));
  updateDraft(context, {}, [...store.getState().queuedImages, ...images]);
  const lastImageTask = store.getState().lastImageTask.then(async () => {
    for (const image of images) await storeQueuedImage(context, image);
  });
  store.setState({ lastImageTask });
  return lastImageTask;
}

export function removeUnreadableImages(context: AppContext): void {
  const { queuedImages } = context.stores.draft.getState();
  for (const { id, status } of queuedImages) {
    if (status === 'unreadable') void removeDraftPhoto(context, id);
  }
}

/**
 * Stores each image and appends it to the draft's photos. An image that fails stays in queuedImages
 * with the cause as its status, and the others are still added.
 */
export function addDraftPhotos(
  context: AppContext,
  uris: readonly string[],
  { isSource }: Pick<Photo, 'isSource'>,
): Promise<void> {
  removeUnreadableImages(context);
  const sources = uris.map((uri) => ({ uri, isSource }));
  return enqueueImages(context, sources);
}

/** Queues again the images that failed for lack of space. Resolves when the whole queue is processed. */
export function retryQueuedImages(context: AppContext): Promise<void> {
  const { queuedImages } = context.stores.draft.getState();
  const retriedImages = queuedImages.filter((image) => image.status === 'storageFull');
  const otherImages = queuedImages.filter((image) => image.status !== 'storageFull');
  updateDraft(context, {}, otherImages);
  return enqueueImages(context, retriedImages);
}

/** `id` is that of a photo or of a queued image. The files of a saved photo stay until the draft is saved. */
export async function removeDraftPhoto(context: AppContext, id: string): Promise<void> {
  const { draft, queuedImages } = context.stores.draft.getState();
  if (draft === null) return;
  const photo = draft.photos.find((other) => other.id === id);
  const image = queuedImages.find((other) => other.id === id);
  updateDraft(
    context,
    { photos: draft.photos.filter((other) => other !== photo) },
    queuedImages.filter((other) => other !== image),
  );
  await persistDraft(context);
  if (photo !== undefined) await deleteUnreferencedPhotos(context, [photo.fileUri]);
  if (image !== undefined) await deleteCachedOriginal(context, image.uri);
}
