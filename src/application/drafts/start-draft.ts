import { createEditDraft, createNewDraft, type NewDraftOptions } from '@domain/drafts/create-draft';
import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import type { Recipe } from '@domain/recipes/recipe';
import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { persistDraft } from './persist-draft';

async function startDraft(context: AppContext, draft: RecipeDraft): Promise<boolean> {
  const store = context.stores.draft;
  if (store.getState().draft?.isDirty) {
    const fileUris = draft.photos.map((photo) => photo.fileUri);
    await deleteUnreferencedPhotos(context, fileUris);
    return false;
  }
  store.setState({ draft, queuedImages: [] });
  // On a full disk the draft stays in memory, and Save reports the failure.
  if (draft.isDirty) await persistDraft(context);
  return true;
}

/**
 * Puts the draft into the store synchronously; imported content makes it dirty and is persisted. If a
 * dirty draft exists, that one is kept, the files of `options.photos` are deleted, and the result is false.
 */
export function startNewDraft(context: AppContext, options: NewDraftOptions): Promise<boolean> {
  return startDraft(context, createNewDraft(options, context.random));
}

/** Puts a draft of `recipe` into the store synchronously. Resolves to false if a dirty draft exists. */
export function startEditDraft(context: AppContext, recipe: Recipe): Promise<boolean> {
  return startDraft(context, createEditDraft(recipe, context.random));
}
