import type { GalleryPickResult } from '@domain/photos/gallery-picker';
import type { Photo } from '@domain/photos/photo';
import type { StorageFailure } from '@domain/failure';
import type { Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { attemptWrite } from '../storage/attempt-write';
import { addDraftPhotos } from './draft-photos';
import { persistDraft } from './persist-draft';

/** Opens the gallery and queues the picked images. Resolves when the picker closes, before they are stored. */
export async function pickDraftPhotos(
  context: AppContext,
  options: Pick<Photo, 'isSource'>,
): Promise<Result<GalleryPickResult['status'], StorageFailure>> {
  const getDraftId = (): string | undefined => context.stores.draft.getState().draft?.id;
  const draftId = getDraftId();
  // Android may kill the app while the picker is in front.
  await persistDraft(context);
  // The picker copies each image into the cache directory, which can fail.
  return attemptWrite(context, async () => {
    const pick = await context.galleryPicker.pickImages({ allowsMultiple: true });
    if (pick.status === 'picked' && getDraftId() === draftId)
      void addDraftPhotos(context, pick.uris, options);
    return pick.status;
  });
}
