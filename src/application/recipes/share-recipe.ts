import { formatRecipeText } from '@domain/export/format-recipe-text';
import { roundToDecimals } from '@domain/ingredients/round-quantity';
import { joinSegments } from '@domain/ingredients/segments';
import type { FormattedRecipe } from '@domain/recipes/format-recipe';
import { failWith, SUCCEEDED, type Result } from '@domain/result';
import type { AppContext } from '../app-context';

/** Shares `recipe` as text, with the servings and units that are on screen. */
export async function shareRecipe(context: AppContext, recipe: FormattedRecipe): Promise<Result> {
  const text = formatRecipeText({
    ...recipe,
    servings: recipe.servings === null ? null : roundToDecimals(recipe.servings, 2),
    ingredients: recipe.ingredients.map((ingredient) => joinSegments(ingredient.segments)),
    steps: recipe.steps.map((step) => step.text),
  });
  try {
    await context.shareSheet.shareText(text);
    return SUCCEEDED;
  } catch (cause) {
    return failWith({ kind: 'unexpected', cause });
  }
}
