import { recipeDetailStrings } from '@presentation/strings/recipe-detail';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../media/icon';
import { AppText } from '../text/app-text';

/** Marks an ingredient line that has no readable amount. */
export function FlagMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="help-circle-outline" size={15} color="warning" />
      <AppText variant="small" color="warning" style={styles.text}>
        {recipeDetailStrings.notUnderstood}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningContainer,
  },
  text: { flexShrink: 1 },
}));
