import type { RecipeSummary } from '@domain/recipes/recipe';
import { TileCaption } from '@presentation/components/layout/tile-caption';
import { PhotoSelectionMark } from '@presentation/components/media/photo-selection-mark';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { formatRecipeCaption } from '@presentation/components/recipes/recipe-caption';
import { GRID_TILE } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface RecipeTileProps {
  recipe: RecipeSummary;
  isSelected: boolean | undefined;
}

export function RecipeTile({ recipe, isSelected }: RecipeTileProps): ReactNode {
  return (
    <>
      <Thumbnail fileUri={recipe.coverFileUri} logoSize={52} style={styles.thumbnail} />
      <TileCaption title={recipe.title} caption={formatRecipeCaption(recipe)} />
      {isSelected !== undefined && <PhotoSelectionMark isSelected={isSelected} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: GRID_TILE.imageAspectRatio },
});
