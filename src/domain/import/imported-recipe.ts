import { createUrlKey } from './web-url';

/** A recipe as a parser read it from a web page, pasted text or another app's export. */
export interface ImportedRecipe {
  /** At most RECIPE_TITLE_MAX_LENGTH characters; empty when the input has no title. */
  title: string;
  /** Within SERVINGS_MIN and SERVINGS_MAX, or null. */
  servings: number | null;
  /** One raw line each. A heading ends in a colon. */
  ingredients: string[];
  /** One step each, without list numbers. A heading ends in a colon. */
  steps: string[];
  notes: string;
  /** An http or https URL, or null. */
  sourceUrl: string | null;
}

/** Sets the source of `recipe`. A different source that it already had moves to the notes. */
export function replaceSourceUrl(recipe: ImportedRecipe, sourceUrl: string): ImportedRecipe {
  const previousUrl = recipe.sourceUrl ?? sourceUrl;
  const isSamePage = createUrlKey(previousUrl) === createUrlKey(sourceUrl);
  return {
    ...recipe,
    sourceUrl,
    notes: isSamePage ? recipe.notes : `${recipe.notes}\n${previousUrl}`.trim(),
  };
}
