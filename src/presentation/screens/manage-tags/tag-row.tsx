import type { CountedTag } from '@domain/tags/tag';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { AppText } from '@presentation/components/text/app-text';
import { formatCount } from '@presentation/strings/common';
import { manageTagsStrings } from '@presentation/strings/manage-tags';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface TagRowProps {
  tag: CountedTag;
  isFirst: boolean;
  isLast: boolean;
  onRename: (tag: CountedTag) => void;
  onDelete: (tag: CountedTag) => void;
}

/** Draws its own part of the card, because a RowGroup cannot wrap the rows of a virtualized list. */
export function TagRow({ tag, isFirst, isLast, onRename, onDelete }: TagRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="tag-row" style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">{tag.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCount(tag.recipeCount, 'recipe')}
        </AppText>
      </View>
      <IconButton
        icon="create-outline"
        variant="tonal"
        diameter={34}
        label={manageTagsStrings.formatRenameLabel(tag.name)}
        onPress={() => onRename(tag)}
      />
      <IconButton
        icon="trash-outline"
        variant="plain"
        diameter={34}
        label={manageTagsStrings.formatDeleteLabel(tag.name)}
        onPress={() => onDelete(tag)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  texts: { flex: 1, gap: 1 },
}));
