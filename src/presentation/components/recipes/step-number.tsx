import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { STEP_NUMBER_MAX_FONT_SCALE } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../text/app-text';

const DIAMETER = 28;

export function StepNumber({ value }: { value: number }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="step-number" style={styles.disc}>
      <AppText variant="calloutStrong" color="onPrimary" maxFontSizeMultiplier={STEP_NUMBER_MAX_FONT_SCALE}>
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
