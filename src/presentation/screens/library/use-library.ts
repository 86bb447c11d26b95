import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { useRecipeCount } from '@presentation/hooks/use-recipe-count';
import { useRecipeSearch, type RecipeSearch } from '@presentation/hooks/use-recipe-search';
import { useSettings } from '@presentation/hooks/use-settings';
import type { TabScreenProps } from '@presentation/navigation/routes';
import { useTabBarStyle } from '@presentation/navigation/use-tab-bar-style';
import { useEffect, useLayoutEffect } from 'react';
import { useLibrarySelection, type LibrarySelection } from './use-library-selection';

interface Library {
  search: RecipeSearch;
  selection: LibrarySelection;
  totalCount: number | undefined;
  /** The ids of all current results. Loaded only during selection. */
  resultIds: string[];
}

export function useLibrary({ navigation, route }: TabScreenProps<'Library'>): Library {
  const search = useRecipeSearch(useSettings().librarySortOrder);
  const selection = useLibrarySelection();
  const totalCount = useRecipeCount(EMPTY_FILTER);
  const tabBarStyle = useTabBarStyle();
  const { query, setFilter } = search;
  const { isSelecting } = selection;
  const resultIds = useCollectionQuery(['resultIds', isSelecting, query], async ({ recipes }) =>
    isSelecting ? recipes.listRecipeIds(query) : [],
  );

  useEffect(() => {
    if (route.params !== undefined) setFilter({ searchText: '', tagIds: [route.params.tagId] });
  }, [route.params, setFilter]);

  // The first-run screen has no search field, so a leftover filter would hide the next recipe.
  useEffect(() => {
    if (totalCount === 0) setFilter(EMPTY_FILTER);
  }, [totalCount, setFilter]);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : tabBarStyle });
  }, [navigation, isSelecting, tabBarStyle]);

  return { search, selection, totalCount, resultIds: resultIds ?? [] };
}
