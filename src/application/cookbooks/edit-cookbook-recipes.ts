import type { AppContext } from '../app-context';
import { attemptPaidWrite, type PaidResult } from '../purchases/require-entitlement';

/** The recipes stay in their other cookbooks. */
export function addRecipesToCookbook(
  context: AppContext,
  cookbookId: string,
  recipeIds: readonly string[],
): Promise<PaidResult> {
  return attemptPaidWrite(context, () => context.repositories.cookbooks.addRecipes(cookbookId, recipeIds));
}

/** The recipes leave their other cookbooks. */
export function moveRecipesToCookbook(
  context: AppContext,
  cookbookId: string,
  recipeIds: readonly string[],
): Promise<PaidResult> {
  return attemptPaidWrite(context, () => context.repositories.cookbooks.moveRecipes(cookbookId, recipeIds));
}

export function removeRecipeFromCookbook(
  context: AppContext,
  cookbookId: string,
  recipeId: string,
): Promise<PaidResult> {
  return attemptPaidWrite(context, () => context.repositories.cookbooks.removeRecipe(cookbookId, recipeId));
}

export function reorderCookbookRecipe(
  context: AppContext,
  cookbookId: string,
  recipeId: string,
  targetIndex: number,
): Promise<PaidResult> {
  return attemptPaidWrite(context, () =>
    context.repositories.cookbooks.reorderRecipe(cookbookId, recipeId, targetIndex),
  );
}
