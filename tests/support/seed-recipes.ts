import type { AppContext } from '@application/app-context';
import { storePhoto } from '@application/photos/store-photo';
import { createFakeImage } from '@dev/fakes/fake-image-encoder';
import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import { EMPTY_FILTER, type RecipeQuery } from '@domain/recipes/recipe-query';
import { unwrapResult } from './unwrap-result';

type RecipeOverrides = Partial<Parameters<typeof createRecipeRecord>[0]>;

const LEMON_RICE = {
  title: 'Lemon Rice',
  servings: 4,
  ingredients: ['2 cups rice', 'a pinch salt'],
  steps: ['Boil the rice.'],
  notes: '',
  sourceUrl: null,
  sourceKind: 'manual' as const,
  tagNames: [],
  photos: [],
};

/** Saves Lemon Rice once per item, with that item's fields changed. Returns the stored recipes. */
export async function seedRecipes(context: AppContext, overridesList: RecipeOverrides[]) {
  const records = overridesList.map((overrides) =>
    createRecipeRecord({ ...LEMON_RICE, ...overrides }, context.random),
  );
  await context.repositories.recipes.saveRecipes(records);
  return context.repositories.recipes.getRecipes(records.map((record) => record.id));
}

export async function seedRecipe(context: AppContext, overrides: RecipeOverrides = {}) {
  const [recipe] = await seedRecipes(context, [overrides]);
  return recipe;
}

/** Stores the files of a new photo, for the `photos` field of seedRecipe. */
export async function seedPhoto(context: AppContext, { isSource = false } = {}) {
  const label = context.random.createUuid();
  const sourceUri = `content://gallery/${label}`;
  await context.fileSystem.writeBytes(sourceUri, createFakeImage(label));
  return unwrapResult(await storePhoto(context, sourceUri, { isSource }));
}

export async function listRecipeTitles(context: AppContext, query: Partial<RecipeQuery> = {}) {
  const summaries = await context.repositories.recipes.listSummaries(
    { ...EMPTY_FILTER, sortOrder: 'title', ...query },
    { offset: 0, limit: 100_000 },
  );
  return summaries.map((summary) => summary.title);
}
