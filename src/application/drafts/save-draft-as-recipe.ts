import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { validateDraft, type InvalidDraft, type ValidContent } from '@domain/drafts/validate-draft';
import type { StorageFailure } from '@domain/failure';
import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import { CANCELLED, failWith, succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { attemptWrite } from '../storage/attempt-write';
import { discardDraft } from './discard-draft';
import { retryQueuedImages } from './draft-photos';
import { countImages } from './draft-store';
import { resumeDraft } from './resume-draft';

/** Returns the fileUri of each photo that the recipe had before. A clean draft writes nothing. */
async function writeRecipe(
  context: AppContext,
  draft: RecipeDraft,
  content: ValidContent,
): Promise<string[]> {
  if (!draft.isDirty) return [];
  const { recipes } = context.repositories;
  const previousRecipe = await recipes.getRecipe(draft.recipeId);
  const record = createRecipeRecord(
    { ...content, id: draft.recipeId, sourceKind: draft.sourceKind, createdAt: previousRecipe?.createdAt },
    context.random,
  );
  await recipes.saveRecipes([record], { deletesDraft: true });
  return previousRecipe?.photos.map((photo) => photo.fileUri) ?? [];
}

type SaveResult = CancellableResult<string, StorageFailure> | InvalidDraft;

async function saveWhenImagesAreStored(context: AppContext, draftId: string): Promise<SaveResult> {
  await retryQueuedImages(context);
  const resumed = await resumeDraft(context);

  // The user can keep typing, or discard the draft, while its images are stored.
  const { draft, queuedImages } = context.stores.draft.getState();
  if (draft?.id !== draftId) return CANCELLED;
  if (resumed.status === 'failed') return resumed;
  if (countImages(queuedImages, 'storageFull') > 0) return failWith({ kind: 'storageFull' });
  if (countImages(queuedImages, 'pending') > 0) return saveWhenImagesAreStored(context, draftId);
  const validation = validateDraft(draft);
  if (validation.status === 'invalid') return validation;

  const written = await attemptWrite(context, () => writeRecipe(context, draft, validation.content));
  if (written.status === 'failed') return written;
  if (context.stores.draft.getState().draft?.id === draftId) await discardDraft(context);
  await deleteUnreferencedPhotos(context, written.value);
  return succeedWith(draft.recipeId);
}

/**
 * Saves the draft, ends it and returns the recipe's id. It waits for the queued images, and retries those
 * that failed for lack of space. After a failure the draft is kept. A second call during a save is cancelled.
 */
export async function saveDraftAsRecipe(context: AppContext): Promise<SaveResult> {
  const store = context.stores.draft;
  const { draft, savingDraftId } = store.getState();
  if (draft === null || draft.id === savingDraftId) return CANCELLED;
  const validation = validateDraft(draft);
  if (validation.status === 'invalid') return validation;

  store.setState({ savingDraftId: draft.id });
  try {
    return await saveWhenImagesAreStored(context, draft.id);
  } finally {
    if (store.getState().savingDraftId === draft.id) store.setState({ savingDraftId: null });
  }
}
