import { Icon, type IconName } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A larger label would hide the photo beneath it. */
const LABEL_MAX_FONT_SCALE = 1.3;

export function PhotoLabel({ text, trailingIcon }: { text: string; trailingIcon?: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <AppText variant="smallStrong" color="onPhoto" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
        {text}
      </AppText>
      {trailingIcon !== undefined && <Icon name={trailingIcon} size={14} color="onPhoto" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.photoOverlay,
  },
}));
