import type { Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { storePhoto } from '../photos/store-photo';
import { attemptPaidWrite, requireEntitlement, type PaidResult } from '../purchases/require-entitlement';

/** `fileUri` is a stored photo, or null for the mosaic. Deletes the files of a previous gallery cover. */
export function setCookbookCover(
  context: AppContext,
  cookbookId: string,
  fileUri: string | null,
): Promise<PaidResult> {
  return attemptPaidWrite(context, async () => {
    const previousUris = await context.repositories.cookbooks.setCover(cookbookId, fileUri);
    await deleteUnreferencedPhotos(context, previousUris);
  });
}

/** Stores the gallery image at `sourceUri` as a file that the cookbook owns, and makes it the cover. */
export async function importCookbookCover(
  context: AppContext,
  cookbookId: string,
  sourceUri: string,
): Promise<Result> {
  const check = requireEntitlement(context);
  if (check.status === 'failed') return check;
  const photo = await storePhoto(context, sourceUri, { isSource: false });
  if (photo.status === 'failed') return photo;

  const result = await setCookbookCover(context, cookbookId, photo.value.fileUri);
  // No row references the new file if the write failed or the cookbook was deleted meanwhile.
  await deleteUnreferencedPhotos(context, [photo.value.fileUri]);
  return result;
}
