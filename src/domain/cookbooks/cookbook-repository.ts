export interface CookbookRepository {
  /** Returns the ids in the cookbook's order. */
  listRecipeIds(cookbookId: string): Promise<string[]>;
}
