import { RECIPE_TITLE_MAX_LENGTH } from '@domain/recipes/recipe';
import { truncateText } from '@domain/text/character-count';
import type { ImportedRecipe } from './imported-recipe';

/** Shortens a title over RECIPE_TITLE_MAX_LENGTH and puts its full text at the start of the notes. */
export function limitTitleLength(recipe: ImportedRecipe): ImportedRecipe {
  const title = truncateText(recipe.title, RECIPE_TITLE_MAX_LENGTH);
  if (title === recipe.title) return recipe;
  return { ...recipe, title, notes: [recipe.title, recipe.notes].filter(Boolean).join('\n\n') };
}
