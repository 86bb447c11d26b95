import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import type { Repositories } from '@domain/repositories';

const COVER_CANDIDATE_RECIPE_COUNT = 40;

export interface BookOutline {
  /** Null for the whole collection. */
  cookbookName: string | null;
  coverFileUri: string | null;
  recipeIds: string[];
}

async function findFirstDishPhoto(repositories: Repositories, recipeIds: string[]): Promise<string | null> {
  const recipes = await repositories.recipes.getRecipes(recipeIds.slice(0, COVER_CANDIDATE_RECIPE_COUNT));
  return recipes.flatMap((recipe) => recipe.photos).find((photo) => !photo.isSource)?.fileUri ?? null;
}

/** Reads one cookbook in its order or, when `cookbookId` is null, all recipes by title. */
export async function readBookOutline(
  repositories: Repositories,
  cookbookId: string | null,
): Promise<BookOutline> {
  const cookbook = cookbookId === null ? null : await repositories.cookbooks.getCookbook(cookbookId);
  const recipeIds = await (cookbookId === null
    ? repositories.recipes.listRecipeIds({ ...EMPTY_FILTER, sortOrder: 'title' })
    : repositories.cookbooks.listRecipeIds(cookbookId));
  return {
    cookbookName: cookbook?.name ?? null,
    coverFileUri: cookbook?.coverPhotoUri ?? (await findFirstDishPhoto(repositories, recipeIds)),
    recipeIds,
  };
}
