import type { Collection, CollectionCounts } from '@domain/backup/collection';
import type { FailedItem } from '@domain/collection-import/collection-item';
import type { StorageFailure } from '@domain/failure';
import type { Photo } from '@domain/photos/photo';
import type { AppContext } from '../app-context';
import { mergeCollection } from '../backup/merge-collection';
import type { LongOperationOptions } from '../long-operation';
import type { AddedRecipe, ImportJob, StagedRecipe } from './import-job';
import { saveStagedRecipes } from './save-staged-recipes';

export interface ImportOutcome {
  /** What a cancellation or `failure` left undone is still pending, so the job can run again. */
  job: ImportJob;
  failure: StorageFailure | null;
  /** What the merge of a Keepspoon JSON export added. */
  mergedCounts: CollectionCounts | null;
}

function summarizeAddedRecipe(recipe: StagedRecipe, photos: Photo[]): AddedRecipe {
  const { id, title, servings, tagNames } = recipe;
  const missingPhotoCount = recipe.missingPhotoCount + recipe.photoUris.length - photos.length;
  return { id, title, servings, tagNames, coverFileUri: photos[0]?.fileUri ?? null, missingPhotoCount };
}

async function mergeJob(
  context: AppContext,
  job: ImportJob,
  collection: Collection,
  options: LongOperationOptions,
): Promise<ImportOutcome> {
  const result = await mergeCollection(context, collection, options);
  if (result.status !== 'ok') {
    return { job, failure: result.status === 'failed' ? result.failure : null, mergedCounts: null };
  }
  const added = job.pending.map((recipe) => summarizeAddedRecipe(recipe, []));
  return {
    job: { ...job, collection: null, pending: [], added },
    failure: null,
    mergedCounts: result.value.added,
  };
}

/** Adds the pending recipes of `job` to the library. */
export async function importCollection(
  context: AppContext,
  job: ImportJob,
  options: LongOperationOptions,
): Promise<ImportOutcome> {
  if (job.collection !== null) return mergeJob(context, job, job.collection, options);

  const { photosBySavedId, failedIds, failure } = await saveStagedRecipes(context, job.pending, options);
  const pending: StagedRecipe[] = [];
  const added = [...job.added];
  const failed: FailedItem[] = [...job.failed];
  for (const recipe of job.pending) {
    const photos = photosBySavedId.get(recipe.id);
    if (photos !== undefined) {
      added.push(summarizeAddedRecipe(recipe, photos));
    } else if (failedIds.has(recipe.id)) {
      failed.push({ title: recipe.title, failure: { kind: 'recipeNotSaved' } });
    } else {
      pending.push(recipe);
    }
  }
  return { job: { ...job, pending, added, failed }, failure, mergedCounts: null };
}
