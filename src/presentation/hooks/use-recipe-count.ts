import type { RecipeFilter } from '@domain/recipes/recipe-query';
import { useCollectionQuery } from './use-collection-query';

export function useRecipeCount(filter: RecipeFilter): number | undefined {
  return useCollectionQuery(['recipeCount', filter.searchText, filter.tagIds], ({ recipes }) =>
    recipes.countRecipes(filter),
  );
}
