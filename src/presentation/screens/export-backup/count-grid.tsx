import type { CollectionCounts } from '@domain/backup/collection';
import { Icon, type IconName } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { COUNT_NAMES } from '@presentation/strings/backup';
import { formatCount } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const CELL_MIN_WIDTH = 110;

export const COUNT_ICONS: Record<keyof CollectionCounts, IconName> = {
  recipeCount: 'restaurant-outline',
  photoCount: 'image-outline',
  cookbookCount: 'book-outline',
  mealPlanEntryCount: 'calendar-outline',
};

/** What a backup holds. */
export function CountGrid({ counts }: { counts: CollectionCounts }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const shownNames = COUNT_NAMES.filter(([key]) => key === 'recipeCount' || counts[key] > 0);
  return (
    <View style={styles.grid}>
      {shownNames.map(([key, name]) => (
        <View key={key} style={[styles.cell, { flexBasis: CELL_MIN_WIDTH * fontScale }]}>
          <Icon name={COUNT_ICONS[key]} size={18} color="primary" />
          <AppText variant="captionStrong" style={styles.label}>
            {formatCount(counts[key], name)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  // The minimum width allows at most two columns.
  cell: {
    minWidth: '40%',
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
