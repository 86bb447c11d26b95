import { discardDraft } from '@application/drafts/discard-draft';
import { addDraftPhotos, removeDraftPhoto, retryQueuedImages } from '@application/drafts/draft-photos';
import { persistDraft } from '@application/drafts/persist-draft';
import { saveDraftAsRecipe } from '@application/drafts/save-draft-as-recipe';
import { startEditDraft, startNewDraft } from '@application/drafts/start-draft';
import { updateDraft } from '@application/drafts/update-draft';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { createRows } from '@domain/drafts/create-draft';
import fc from 'fast-check';
import { indexes, ingredientLists, selectId, selectItem, tagNames, titles } from '../arbitraries';
import {
  clearCovers,
  findNewId,
  getRecipeContent,
  omitItems,
  resolveTagIds,
  type CollectionModel,
  type DraftModel,
} from '../model';
import { defineStep } from '../step';
import { PAGE_BYTE_COUNT } from '../system';

function setPhotoLabels(draft: DraftModel, photoLabels: string[]): DraftModel {
  return { ...draft, content: { ...draft.content, photoLabels } };
}

/** Opens the editor and types. An existing draft must not be replaced, so it receives the text instead. */
export const typeDraftStep = defineStep({
  name: 'typeDraft',
  parameters: {
    editedRecipeIndex: fc.option(indexes, { freq: 2 }),
    title: titles,
    ingredients: ingredientLists,
    tagNames: fc.uniqueArray(tagNames, { maxLength: 3 }),
  },
  maxCallCount: 2,
  createOperation({ collection, draft, stepCount }, { editedRecipeIndex, ...typedFields }) {
    // The notes fill a page, so that a new recipe always needs one.
    const fields = { ...typedFields, notes: `Revision ${stepCount}`.padEnd(PAGE_BYTE_COUNT, '.') };
    const recipeId = editedRecipeIndex === null ? undefined : selectId(collection.recipes, editedRecipeIndex);
    const baseContent = getRecipeContent(collection, recipeId);
    const photoLabels = (draft?.content ?? baseContent)?.photoLabels ?? [];
    return {
      async run(context) {
        if (recipeId === undefined) await startNewDraft(context, { sourceKind: 'manual' });
        else await startEditDraft(context, await context.repositories.recipes.getRecipe(recipeId));
        updateDraft(context, { ...fields, ingredients: createRows(fields.ingredients) });
        await retryQueuedImages(context);
        await persistDraft(context);
      },
      expectedDraft: { recipeId, baseContent, ...draft, content: { ...fields, photoLabels } },
    };
  },
});

export const addPhotoStep = defineStep({
  name: 'addPhoto',
  parameters: { isSource: fc.boolean() },
  createOperation({ draft, stepCount }, options) {
    if (draft === null) return null;
    const label = `photo-${stepCount}`;
    return {
      async run(context, device) {
        const uri = `${context.fileSystem.cacheDirectoryUri}Camera/${label}.jpg`;
        device.files.set(uri, createFakeImage(label));
        await retryQueuedImages(context);
        await addDraftPhotos(context, [uri], options);
      },
      expectedDraft: setPhotoLabels(draft, [...draft.content.photoLabels, label]),
    };
  },
});

export const removePhotoStep = defineStep({
  name: 'removePhoto',
  parameters: { photoIndex: indexes },
  maxCallCount: 4,
  createOperation({ draft }, { photoIndex }) {
    const labels = draft?.content.photoLabels ?? [];
    if (labels.length === 0) return null;
    return {
      async run(context) {
        const state = context.stores.draft.getState();
        const { id } = selectItem([...state.draft.photos, ...state.queuedImages], photoIndex);
        await removeDraftPhoto(context, id);
        await retryQueuedImages(context);
      },
      expectedDraft: setPhotoLabels(draft, omitItems(labels, [selectItem(labels, photoIndex)])),
    };
  },
});

export const discardDraftStep = defineStep({
  name: 'discardDraft',
  parameters: {},
  maxCallCount: 4,
  createOperation: ({ draft }) => draft && { run: discardDraft, expectedDraft: null },
});

/** A draft whose recipe has been changed or deleted becomes a new recipe. */
function applyDraft(draft: DraftModel, expected: CollectionModel, actual: CollectionModel) {
  const storedContent = getRecipeContent(expected, draft.recipeId);
  const isStale = JSON.stringify(storedContent) !== JSON.stringify(draft.baseContent);
  const recipeId = isStale ? findNewId(expected.recipes, actual.recipes) : draft.recipeId;
  const { tagNames: names, photoLabels, ...text } = draft.content;

  const previousPhotos = expected.recipes[recipeId]?.photos ?? [];
  const deletedPhotos = previousPhotos.filter((photo) => !photoLabels.includes(photo.label));
  clearCovers(expected, deletedPhotos);
  const actualPhotos = actual.recipes[recipeId]?.photos ?? [];
  expected.recipes[recipeId] = {
    ...text,
    tagIds: resolveTagIds(expected, actual, names),
    photos: photoLabels.map((label, index) => ({ label, fileUri: actualPhotos[index]?.fileUri })),
  };
}

export const saveDraftStep = defineStep({
  name: 'saveDraft',
  parameters: {},
  maxCallCount: 24,
  createOperation: ({ draft }) =>
    draft && {
      run: saveDraftAsRecipe,
      updateCollection: (expected, actual) => applyDraft(draft, expected, actual),
      expectedDraft: null,
    },
});
