import { createDraftFromFields, isDraftStale } from '@domain/drafts/create-draft';
import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import type { StorageFailure } from '@domain/failure';
import { createPhotoFileUri, getThumbnailFileUri, type Photo } from '@domain/photos/photo';
import { SUCCEEDED, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos, resolveFileUri } from '../photos/photo-files';
import { attemptWrite } from '../storage/attempt-write';
import { updateDraft } from './update-draft';

async function copyPhotoFiles(context: AppContext, source: Photo, target: Photo): Promise<void> {
  const copyFile = (sourceUri: string, targetUri: string): Promise<void> =>
    context.fileSystem.copyFile(resolveFileUri(context, sourceUri), resolveFileUri(context, targetUri));
  await copyFile(source.fileUri, target.fileUri);
  await copyFile(getThumbnailFileUri(source.fileUri), getThumbnailFileUri(target.fileUri));
}

/** Turns `draft` into a draft of a new recipe that shares no id and no file with the stored one. */
async function detachDraft(context: AppContext, draft: RecipeDraft): Promise<Result<void, StorageFailure>> {
  const store = context.stores.draft;
  const isCurrent = (): boolean => store.getState().draft?.id === draft.id;
  const photos: Photo[] = [];

  const result = await attemptWrite(context, async () => {
    for (const photo of draft.photos) {
      const id = context.random.createUuid();
      const copy = { ...photo, id, fileUri: createPhotoFileUri(id) };
      photos.push(copy);
      await copyPhotoFiles(context, photo, copy);
    }
    const newDraft = createDraftFromFields({ ...draft, photos }, draft.sourceKind, context.random);
    const detachedDraft = { ...newDraft, id: draft.id };
    if (isCurrent()) await context.repositories.drafts.saveDraft(detachedDraft);
    if (isCurrent()) store.setState({ draft: detachedDraft });
  });
  // The originals are now unreferenced, or the copies are if a write failed.
  const fileUris = [...draft.photos, ...photos].map((photo) => photo.fileUri);
  await deleteUnreferencedPhotos(context, fileUris);
  return result;
}

/** A photo that was removed while the disk was too full to persist the draft is still listed in it. */
function removeMissingPhotos(context: AppContext): void {
  const photos = context.stores.draft.getState().draft?.photos ?? [];
  const storedPhotos = photos.filter(({ fileUri }) =>
    context.fileSystem.hasFile(resolveFileUri(context, fileUri)),
  );
  if (storedPhotos.length < photos.length) updateDraft(context, { photos: storedPhotos });
}

/**
 * Prepares the draft for editing or saving. If its recipe has been deleted or changed since the draft
 * started, it becomes a draft of a new recipe. After a failure the draft is unchanged.
 */
export async function resumeDraft(context: AppContext): Promise<Result<void, StorageFailure>> {
  removeMissingPhotos(context);
  const { draft } = context.stores.draft.getState();
  if (draft === null) return SUCCEEDED;
  const storedRecipe = await attemptWrite(context, () =>
    context.repositories.recipes.getRecipe(draft.recipeId),
  );
  if (storedRecipe.status === 'failed') return storedRecipe;
  return isDraftStale(draft, storedRecipe.value) ? detachDraft(context, draft) : SUCCEEDED;
}
