import type { RecipeSummary } from '@domain/recipes/recipe';
import { TileCaption } from '@presentation/components/layout/tile-caption';
import { SelectionMark } from '@presentation/components/lists/selection-mark';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { formatRecipeCaption } from '@presentation/components/recipes/recipe-caption';
import { createThemedStyles } from '@presentation/theme/theme';
import { GRID_TILE, RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface RecipeTileProps {
  recipe: RecipeSummary;
  isSelected: boolean | undefined;
}

export function RecipeTile({ recipe, isSelected }: RecipeTileProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Thumbnail fileUri={recipe.coverFileUri} logoSize={52} style={styles.thumbnail} />
      <TileCaption title={recipe.title} caption={formatRecipeCaption(recipe)} />
      {isSelected !== undefined && (
        <View style={styles.mark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: '100%', aspectRatio: GRID_TILE.imageAspectRatio },
  mark: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
