import type { RecipeFilter } from '@domain/recipes/recipe-query';
import type { CountedTag } from '@domain/tags/tag';
import { useCollectionQuery } from './use-collection-query';

/** The tags of the recipes that match `filter`, most used first. */
export function useTags(filter: RecipeFilter): CountedTag[] | undefined {
  return useCollectionQuery(['tags', filter.searchText, filter.tagIds], ({ tags }) => tags.listTags(filter));
}
