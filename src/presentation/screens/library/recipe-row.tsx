import type { RecipeSummary } from '@domain/recipes/recipe';
import { SelectionMark } from '@presentation/components/lists/selection-mark';
import { Icon } from '@presentation/components/media/icon';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { AppText } from '@presentation/components/text/app-text';
import { formatServings } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitTagNames } from './fit-tag-names';

export const ROW_THUMBNAIL_SIZE = 88;

/** The thumbnail and the paddings. */
const NON_TEXT_WIDTH = ROW_THUMBNAIL_SIZE + 44;
const SELECTION_MARK_WIDTH = 40;

interface RecipeRowProps {
  recipe: RecipeSummary;
  isSelected: boolean | undefined;
  width: number;
}

export function RecipeRow({ recipe, isSelected, width }: RecipeRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const textWidth = width - NON_TEXT_WIDTH - (isSelected === undefined ? 0 : SELECTION_MARK_WIDTH);
  const shownTagNames = fitTagNames(recipe.tagNames, textWidth / fontScale);
  const hiddenTagCount = recipe.tagNames.length - shownTagNames.length;

  return (
    <View style={styles.row}>
      <Thumbnail fileUri={recipe.coverFileUri} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {recipe.title}
        </AppText>
        {recipe.servings !== null && (
          <View style={styles.line}>
            <Icon name="people-outline" size={15} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {formatServings(recipe.servings)}
            </AppText>
          </View>
        )}
        {shownTagNames.length > 0 && (
          <View style={[styles.line, styles.tags]}>
            {shownTagNames.map((name) => (
              <View key={name} style={[styles.tag, styles.shrinkable]}>
                <AppText variant="small" numberOfLines={1}>
                  {name}
                </AppText>
              </View>
            ))}
            {hiddenTagCount > 0 && (
              <View style={styles.tag}>
                <AppText variant="small">{`+${hiddenTagCount}`}</AppText>
              </View>
            )}
          </View>
        )}
      </View>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.sm,
    paddingEnd: 14,
  },
  thumbnail: { width: ROW_THUMBNAIL_SIZE, height: ROW_THUMBNAIL_SIZE, borderRadius: RADII.control },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  tags: { marginTop: 5 },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  shrinkable: { flexShrink: 1 },
}));
