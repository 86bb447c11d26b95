import type { RecipeSummary } from '../recipes/recipe';
import type { CookbookMembership, CookbookSummary, CoverCandidate } from './cookbook';

/** `nameTaken` means that another cookbook has the name, ignoring case, and that nothing was written. */
export type NameWriteOutcome = 'saved' | 'nameTaken';

/** Cookbooks are listed oldest first, and a cookbook's recipes in its own order. */
export interface CookbookRepository {
  listCookbooks(): Promise<CookbookSummary[]>;
  getCookbook(cookbookId: string): Promise<CookbookSummary | null>;
  listMemberships(recipeIds: readonly string[]): Promise<CookbookMembership[]>;
  listRecipeIds(cookbookId: string): Promise<string[]>;
  listRecipes(cookbookId: string): Promise<RecipeSummary[]>;
  listCoverCandidates(cookbookId: string): Promise<CoverCandidate[]>;

  insertCookbook(
    cookbook: { id: string; name: string; createdAt: string },
    recipeIds: readonly string[],
  ): Promise<NameWriteOutcome>;
  renameCookbook(cookbookId: string, name: string): Promise<NameWriteOutcome>;
  /** Returns the fileUris that lost a reference: the previous cover, if there was one. */
  setCover(cookbookId: string, fileUri: string | null): Promise<string[]>;
  /** Keeps the recipes. Returns the fileUris that lost a reference, as setCover does. */
  deleteCookbook(cookbookId: string): Promise<string[]>;

  /** Appends the recipes in the given order. One that is already in the cookbook keeps its position. */
  addRecipes(cookbookId: string, recipeIds: readonly string[]): Promise<void>;
  /** Appends as addRecipes does, and removes the recipes from every other cookbook. */
  moveRecipes(cookbookId: string, recipeIds: readonly string[]): Promise<void>;
  removeRecipe(cookbookId: string, recipeId: string): Promise<void>;
  /** `targetIndex` is the index that the recipe has afterwards. */
  reorderRecipe(cookbookId: string, recipeId: string, targetIndex: number): Promise<void>;
}
