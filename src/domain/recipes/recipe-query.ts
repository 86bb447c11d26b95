export const RECIPE_SORT_ORDERS = ['createdAt', 'updatedAt', 'title'] as const;
export type RecipeSortOrder = (typeof RECIPE_SORT_ORDERS)[number];

/** A recipe matches when it has every tag, and every word occurs in its title, tags or ingredients. */
export interface RecipeFilter {
  searchText: string;
  tagIds: string[];
}

export interface RecipeQuery extends RecipeFilter {
  sortOrder: RecipeSortOrder;
}

export const EMPTY_FILTER: RecipeFilter = { searchText: '', tagIds: [] };

export function isFilterActive(filter: RecipeFilter): boolean {
  return filter.searchText.trim() !== '' || filter.tagIds.length > 0;
}
