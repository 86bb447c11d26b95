import type { Recipe, RecipeSummary } from './recipe';
import type { RecipeFilter, RecipeQuery } from './recipe-query';

/** A recipe to store. Each tag name maps to the existing tag of that name, or to a new tag. */
export interface RecipeRecord extends Omit<Recipe, 'tags'> {
  tagNames: string[];
}

interface PageRange {
  offset: number;
  limit: number;
}

/** Each method that writes is one transaction. */
export interface RecipeRepository {
  getRecipe(recipeId: string): Promise<Recipe | null>;
  /** Returns the recipes in the order of `recipeIds`, without those that do not exist. */
  getRecipes(recipeIds: readonly string[]): Promise<Recipe[]>;
  /** Recipes with more of the search words in their title come first. */
  listSummaries(query: RecipeQuery, range: PageRange): Promise<RecipeSummary[]>;
  listRecipeIds(query: RecipeQuery): Promise<string[]>;
  countRecipes(filter: RecipeFilter): Promise<number>;
  /** Ignores case and accents. */
  findByTitle(title: string, excludedRecipeId: string): Promise<RecipeSummary | null>;
  /** Ignores tracking parameters. */
  findBySourceUrl(sourceUrl: string): Promise<RecipeSummary | null>;
  /**
   * Inserts each record, or replaces the recipe with the same id. With `deletesDraft` the same transaction
   * deletes the persisted draft, so that saved content is never offered as a draft after a restart.
   */
  saveRecipes(records: readonly RecipeRecord[], options?: { deletesDraft: boolean }): Promise<void>;
  /** Returns the fileUri of each photo that the recipes had. */
  deleteRecipes(recipeIds: readonly string[]): Promise<string[]>;
}
