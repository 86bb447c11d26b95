import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../text/app-text';

const DIAMETER = 28;

/** The largest at which a digit fits the disc. */
const NUMBER_MAX_FONT_SCALE = 1.3;

export function StepNumber({ value }: { value: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <AppText variant="calloutStrong" color="onPrimary" maxFontSizeMultiplier={NUMBER_MAX_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
