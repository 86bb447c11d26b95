import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { TextVariant } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../buttons/touchable';
import { Icon, type IconName } from '../media/icon';
import { AppText } from '../text/app-text';

const CHIP_TEXT = {
  neutral: { textVariant: 'callout', color: 'textPrimary', captionColor: 'textSecondary' },
  outlined: { textVariant: 'calloutStrong', color: 'textPrimary', captionColor: 'textSecondary' },
  selected: { textVariant: 'calloutStrong', color: 'onPrimary', captionColor: 'onPrimary' },
} satisfies Record<string, { textVariant: TextVariant; color: ColorName; captionColor: ColorName }>;

type ChipProps = TouchableProps & {
  text: string;
  /** A recipe's own tag is always `neutral`, so that it cannot look like a verified badge. */
  variant?: keyof typeof CHIP_TEXT;
  caption?: string;
  trailingIcon?: IconName;
};

/** A pill inside a full-size touch target. Rows of chips need a column gap but no row gap. */
export function Chip({
  text,
  variant = 'neutral',
  caption,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { textVariant, color, captionColor } = CHIP_TEXT[variant];
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.pill, styles[variant]]}>
        <AppText variant={textVariant} color={color} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color={captionColor} style={styles.caption}>
            {caption}
          </AppText>
        )}
        {trailingIcon !== undefined && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
  caption: { flexShrink: 0 },
  neutral: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  outlined: { borderColor: colors.divider, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
