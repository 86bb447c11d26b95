import type { CookbookMembership, CookbookSummary } from '@domain/cookbooks/cookbook';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';

export function useCookbooks(): CookbookSummary[] | undefined {
  return useCollectionQuery(['cookbooks'], ({ cookbooks }) => cookbooks.listCookbooks());
}

/** The cookbooks that contain any of `recipeIds`. */
export function useCookbookMemberships(recipeIds: readonly string[]): CookbookMembership[] | undefined {
  return useCollectionQuery(['cookbookMemberships', recipeIds], ({ cookbooks }) =>
    cookbooks.listMemberships(recipeIds),
  );
}
