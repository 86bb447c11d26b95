import type { RecipeSummary } from '@domain/recipes/recipe';
import { RecipeResultList } from '@presentation/components/recipes/recipe-result-list';
import { useColumnLayout } from '@presentation/hooks/use-column-layout';
import type { RecipeSearch } from '@presentation/hooks/use-recipe-search';
import { useSettings } from '@presentation/hooks/use-settings';
import { GRID_TILE } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RecipeCard } from './recipe-card';
import { RecipeRow, ROW_THUMBNAIL_SIZE } from './recipe-row';
import { RecipeTile } from './recipe-tile';
import type { LibrarySelection } from './use-library-selection';

const ROW_TARGET_WIDTH = 480;
const ADD_BUTTON_CLEARANCE = 88;

interface LibraryResultsProps {
  search: RecipeSearch;
  selection: LibrarySelection;
}

export function LibraryResults({ search, selection }: LibraryResultsProps): ReactNode {
  const navigation = useNavigation();
  const isGrid = useSettings().libraryLayout === 'grid';
  const { columnCount, columnWidth } = useColumnLayout(isGrid ? GRID_TILE.targetWidth : ROW_TARGET_WIDTH);
  const { isSelecting, selectedIds, toggleRecipe, startSelection } = selection;

  function openRecipe(recipeId: string): void {
    navigation.navigate('RecipeDetail', { recipeId });
  }

  function renderRecipe(recipe: RecipeSummary): ReactNode {
    const isSelected = isSelecting ? selectedIds.has(recipe.id) : undefined;
    return (
      <RecipeCard
        recipe={recipe}
        isSelected={isSelected}
        onPress={isSelecting ? toggleRecipe : openRecipe}
        onLongPress={isSelecting ? toggleRecipe : startSelection}
      >
        {isGrid ? (
          <RecipeTile recipe={recipe} isSelected={isSelected} />
        ) : (
          <RecipeRow recipe={recipe} isSelected={isSelected} width={columnWidth} />
        )}
      </RecipeCard>
    );
  }

  return (
    <RecipeResultList
      search={search}
      renderRecipe={renderRecipe}
      skeletonThumbnailSize={ROW_THUMBNAIL_SIZE}
      columnCount={columnCount}
      bottomPadding={ADD_BUTTON_CLEARANCE}
    />
  );
}
