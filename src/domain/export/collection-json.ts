import { z } from 'zod';
import type { CollectionJsonFailure } from '../backup/backup-failure';
import type { Collection } from '../backup/collection';
import { failWith, succeedWith, type Result } from '../result';
import { collectionSchema } from './collection-schema';

const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().positive() });

export function serializeCollectionJson(collection: Collection, indentWidth = 2): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...collection }, null, indentWidth);
}

/** Returns the path of the first field that must be unique and is not. */
function findDuplicateField(collection: Collection): string | undefined {
  const { recipes, cookbooks, cookbookEntries, mealPlanEntries } = collection;
  const photos = recipes.flatMap((recipe) => recipe.photos);
  const keysByFieldPath = {
    'recipes.id': recipes.map((recipe) => recipe.id),
    'recipes.ingredients.id': recipes.flatMap((recipe) => recipe.ingredients.map((line) => line.id)),
    'recipes.photos.id': photos.map((photo) => photo.id),
    'recipes.photos.fileUri': photos.map((photo) => photo.fileUri),
    'cookbooks.id': cookbooks.map((cookbook) => cookbook.id),
    'cookbookEntries.recipeId': cookbookEntries.map((entry) => `${entry.cookbookId} ${entry.recipeId}`),
    'mealPlanEntries.id': mealPlanEntries.map((entry) => entry.id),
  };
  return Object.entries(keysByFieldPath).find(([, keys]) => new Set(keys).size < keys.length)?.[0];
}

/** A recipe or cookbook that the user cut from the file takes its entries along, as it does in the app. */
function removeDanglingEntries(collection: Collection): Collection {
  const recipeIds = new Set(collection.recipes.map((recipe) => recipe.id));
  const cookbookIds = new Set(collection.cookbooks.map((cookbook) => cookbook.id));
  return {
    ...collection,
    cookbookEntries: collection.cookbookEntries.filter(
      (entry) => recipeIds.has(entry.recipeId) && cookbookIds.has(entry.cookbookId),
    ),
    mealPlanEntries: collection.mealPlanEntries.filter((entry) => recipeIds.has(entry.recipeId)),
  };
}

/** Validates `value`, the result of JSON.parse on the output of serializeCollectionJson. */
export function parseCollectionJson(value: unknown): Result<Collection, CollectionJsonFailure> {
  const version = versionSchema.safeParse(value);
  if (!version.success) return failWith({ kind: 'collectionInvalid', fieldPath: 'schemaVersion' });
  if (version.data.schemaVersion > SCHEMA_VERSION) return failWith({ kind: 'collectionTooNew' });

  const parsed = collectionSchema.safeParse(value);
  if (!parsed.success) {
    return failWith({ kind: 'collectionInvalid', fieldPath: parsed.error.issues[0]?.path.join('.') ?? '' });
  }
  const fieldPath = findDuplicateField(parsed.data);
  if (fieldPath !== undefined) return failWith({ kind: 'collectionInvalid', fieldPath });
  return succeedWith(removeDanglingEntries(parsed.data));
}
