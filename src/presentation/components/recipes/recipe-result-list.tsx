import type { RecipeSummary } from '@domain/recipes/recipe';
import { EMPTY_FILTER, isFilterActive } from '@domain/recipes/recipe-query';
import type { RecipeSearch } from '@presentation/hooks/use-recipe-search';
import { SPACING } from '@presentation/theme/tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from './no-results';
import { RecipeListSkeleton } from './recipe-list-skeleton';

const CELL_PADDING = 5;

interface RecipeResultListProps {
  search: RecipeSearch;
  renderRecipe: (recipe: RecipeSummary) => ReactNode;
  skeletonThumbnailSize: number;
  columnCount?: number;
  bottomPadding?: number;
}

/** The virtualized results of a search, with their loading and no-results states. */
export function RecipeResultList({
  search,
  renderRecipe,
  skeletonThumbnailSize,
  columnCount = 1,
  bottomPadding = SPACING.sm,
}: RecipeResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);
  const queryKey = JSON.stringify(search.query);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

  // No result without a filter means an empty library, which the caller is about to show.
  const isLoading =
    search.recipes === undefined || (search.recipes.length === 0 && !isFilterActive(search.query));
  if (isLoading) return <RecipeListSkeleton thumbnailSize={skeletonThumbnailSize} />;
  if (search.recipes?.length === 0)
    return <NoResults bottomPadding={bottomPadding} onClearFilter={() => search.setFilter(EMPTY_FILTER)} />;
  return (
    <FlashList
      ref={listRef}
      key={columnCount}
      data={search.recipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderRecipe(item)}</View>}
      numColumns={columnCount}
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={2}
      // Otherwise a recipe that is added at the top would arrive scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter - CELL_PADDING,
        paddingBottom: bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
