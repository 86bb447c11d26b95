import { photoViewerStrings } from '@presentation/strings/recipe-detail';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../text/app-text';

interface PhotoCounterProps {
  index: number;
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the photo's own label gives its position. A single photo has no counter. */
export function PhotoCounter({ index, count, style }: PhotoCounterProps): ReactNode {
  const styles = useStyles();
  if (count < 2) return null;
  return (
    <View aria-hidden style={[styles.pill, style]}>
      <AppText variant="captionStrong" color="onPhoto" style={styles.text}>
        {photoViewerStrings.formatCounter(index, count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
    borderRadius: RADII.pill,
    backgroundColor: colors.photoOverlay,
  },
  text: { fontVariant: ['tabular-nums'] },
}));
