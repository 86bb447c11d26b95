import type { StorageFailure } from '@domain/failure';
import type { Photo } from '@domain/photos/photo';
import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import type { RecipeRecord } from '@domain/recipes/recipe-repository';
import type { AppContext } from '../app-context';
import { yieldToEventLoop, type LongOperationOptions } from '../long-operation';
import { deletePhotoFiles } from '../photos/photo-files';
import { storePhoto } from '../photos/store-photo';
import { attemptWrite } from '../storage/attempt-write';
import { RECIPES_PER_YIELD, type StagedRecipe } from './import-job';

// Each commit reloads the open screens. Photos end a batch sooner, so that little work is lost if
// the system kills the app.
const BATCH_RECIPE_COUNT = 200;
const BATCH_PHOTO_COUNT = 25;

/** A recipe that is in neither collection was not reached, and has left no row or file. */
interface SaveOutcome {
  photosBySavedId: Map<string, Photo[]>;
  failedIds: Set<string>;
  /** Set when the storage became full, which stops the remaining recipes. */
  failure: StorageFailure | null;
}

async function deletePhotos(context: AppContext, photos: Photo[]): Promise<void> {
  for (const photo of photos) await deletePhotoFiles(context, photo.fileUri);
}

/** Leaves out a photo that cannot be decoded. Returns null, and keeps no file, when it had to stop. */
async function storeRecipePhotos(
  context: AppContext,
  recipe: StagedRecipe,
  signal: AbortSignal,
  outcome: SaveOutcome,
): Promise<Photo[] | null> {
  const photos: Photo[] = [];
  for (const uri of recipe.photoUris) {
    const result = await storePhoto(context, uri, { isSource: false });
    if (result.status === 'ok') photos.push(result.value);
    else if (result.failure.kind === 'storageFull') outcome.failure = result.failure;

    if (signal.aborted || outcome.failure !== null) {
      await deletePhotos(context, photos);
      return null;
    }
  }
  return photos;
}

async function commitBatch(
  context: AppContext,
  records: RecipeRecord[],
  outcome: SaveOutcome,
): Promise<void> {
  const result = await attemptWrite(context, () => context.repositories.recipes.saveRecipes(records));
  if (result.status === 'ok') {
    for (const { id, photos } of records) outcome.photosBySavedId.set(id, photos);
    return;
  }
  const isStorageFull = result.failure.kind === 'storageFull';
  if (!isStorageFull && records.length > 1) {
    // One invalid record rolls back the whole batch, so each is retried on its own.
    for (const record of records) await commitBatch(context, [record], outcome);
    return;
  }
  if (isStorageFull) outcome.failure = result.failure;
  else for (const { id } of records) outcome.failedIds.add(id);
  await deletePhotos(
    context,
    records.flatMap((record) => record.photos),
  );
}

/** Saves each recipe whole or not at all. A cancellation keeps the recipes that are complete. */
export async function saveStagedRecipes(
  context: AppContext,
  recipes: StagedRecipe[],
  { signal, onProgress }: LongOperationOptions,
): Promise<SaveOutcome> {
  const outcome: SaveOutcome = { photosBySavedId: new Map(), failedIds: new Set(), failure: null };
  let batch: RecipeRecord[] = [];
  let batchPhotoCount = 0;

  for (const [index, recipe] of recipes.entries()) {
    if (index % RECIPES_PER_YIELD === 0 || recipe.photoUris.length > 0) {
      onProgress({ completedCount: index, totalCount: recipes.length });
      await yieldToEventLoop();
    }
    if (signal.aborted || outcome.failure !== null) break;
    const photos = await storeRecipePhotos(context, recipe, signal, outcome);
    if (photos === null) break;

    const sourceKind = recipe.sourceUrl === null ? 'manual' : 'url';
    batch.push(createRecipeRecord({ ...recipe, sourceKind, photos }, context.random));
    batchPhotoCount += photos.length;
    if (batch.length >= BATCH_RECIPE_COUNT || batchPhotoCount >= BATCH_PHOTO_COUNT) {
      await commitBatch(context, batch, outcome);
      batch = [];
      batchPhotoCount = 0;
    }
  }
  if (batch.length > 0) await commitBatch(context, batch, outcome);
  return outcome;
}
