import type { RecipeSummary } from '@domain/recipes/recipe';
import {
  EMPTY_FILTER,
  type RecipeFilter,
  type RecipeQuery,
  type RecipeSortOrder,
} from '@domain/recipes/recipe-query';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppContext } from './use-app-context';
import { useTags } from './use-tags';

const PAGE_SIZE = 60;

export interface RecipeSearch {
  query: RecipeQuery;
  setFilter: (filter: RecipeFilter) => void;
  /** The pages loaded so far; undefined before the first. */
  recipes: RecipeSummary[] | undefined;
  loadNextPage: () => void;
}

/** Holds a filter and the recipes that match it. The result of an older filter never replaces a newer one. */
export function useRecipeSearch(sortOrder: RecipeSortOrder): RecipeSearch {
  const { repositories } = useAppContext();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const allTags = useTags(EMPTY_FILTER);
  // A selected tag can be deleted or merged on another screen.
  const tagIds = filter.tagIds.filter((tagId) => allTags?.some((tag) => tag.id === tagId));
  const query = { searchText: filter.searchText, tagIds, sortOrder };

  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['recipeSummaries', query],
    queryFn: ({ pageParam: offset }) =>
      repositories.recipes.listSummaries(query, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { query, setFilter, recipes: data?.pages.flat(), loadNextPage };
}
