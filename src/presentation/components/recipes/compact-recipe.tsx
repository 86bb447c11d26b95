import type { RecipeSummary } from '@domain/recipes/recipe';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../media/thumbnail';
import { AppText } from '../text/app-text';
import { formatRecipeCaption } from './recipe-caption';

export const COMPACT_THUMBNAIL_SIZE = 56;

interface CompactRecipeProps {
  recipe: RecipeSummary;
  /** Replaces the servings and tags. */
  caption?: string;
}

/** A small thumbnail, the title and a caption, for a row that has other controls too. */
export function CompactRecipe({ recipe, caption }: CompactRecipeProps): ReactNode {
  const captionText = caption ?? formatRecipeCaption(recipe);
  return (
    <View style={styles.row}>
      <Thumbnail fileUri={recipe.coverFileUri} logoSize={26} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {recipe.title}
        </AppText>
        {captionText !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {captionText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: COMPACT_THUMBNAIL_SIZE, height: COMPACT_THUMBNAIL_SIZE, borderRadius: 10 },
  texts: { flex: 1 },
});
