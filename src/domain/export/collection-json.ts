import { z } from 'zod';
import type { CollectionJsonFailure } from '../backup/backup-failure';
import type { Collection } from '../backup/collection';
import type { BatchListener } from '../backup/collection-repository';
import { runInBatches } from '../backup/run-in-batches';
import type { Recipe } from '../recipes/recipe';
import { failWith, succeedWith, type Result } from '../result';
import { collectionSchema, recipeSchema } from './collection-schema';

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

function failWithField(
  error: z.ZodError,
  ...parentPath: (string | number)[]
): Result<never, CollectionJsonFailure> {
  const fieldPath = [...parentPath, ...(error.issues[0]?.path ?? [])].join('.');
  return failWith({ kind: 'collectionInvalid', fieldPath });
}

async function parseRecipes(
  values: unknown[],
  onBatch?: BatchListener,
): Promise<Result<Recipe[], CollectionJsonFailure>> {
  const results: z.ZodSafeParseResult<Recipe>[] = [];
  await runInBatches(values, onBatch, async (batch) => {
    for (const value of batch) results.push(recipeSchema.safeParse(value));
  });

  const recipes: Recipe[] = [];
  for (const [index, result] of results.entries()) {
    if (!result.success) return failWithField(result.error, 'recipes', index);
    recipes.push(result.data);
  }
  return succeedWith(recipes);
}

/** Validates `value`, the result of JSON.parse on the output of serializeCollectionJson. */
export async function parseCollectionJson(
  value: unknown,
  onBatch?: BatchListener,
): Promise<Result<Collection, CollectionJsonFailure>> {
  const version = versionSchema.safeParse(value);
  if (!version.success) return failWith({ kind: 'collectionInvalid', fieldPath: 'schemaVersion' });
  if (version.data.schemaVersion > SCHEMA_VERSION) return failWith({ kind: 'collectionTooNew' });

  const parsed = collectionSchema.safeParse(value);
  if (!parsed.success) return failWithField(parsed.error);
  const recipes = await parseRecipes(parsed.data.recipes, onBatch);
  if (recipes.status === 'failed') return recipes;

  const collection = { ...parsed.data, recipes: recipes.value };
  const fieldPath = findDuplicateField(collection);
  if (fieldPath !== undefined) return failWith({ kind: 'collectionInvalid', fieldPath });
  return succeedWith(removeDanglingEntries(collection));
}
