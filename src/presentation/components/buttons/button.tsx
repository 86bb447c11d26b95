import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles, useColors } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../media/icon';
import { AppText } from '../text/app-text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  neutral: 'textPrimary',
  destructive: 'onError',
  dashed: 'primary',
  text: 'primary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows a spinner and ignores presses until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A pill of the minimum height, for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { isRunning, runAction } = useExclusiveAction(onPress);
  const labelColor = LABEL_COLORS[variant];
  const compactStyle = variant === 'text' ? styles.compactText : styles.compact;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, styles[variant], isCompact && compactStyle, style]}
    >
      {isRunning && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {!isRunning && icon !== undefined && <Icon name={icon} size={20} color={labelColor} />}
      <AppText variant={isCompact ? 'calloutStrong' : 'bodyStrong'} color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.row,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 20, borderRadius: RADII.pill },
  compactText: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  neutral: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  destructive: { backgroundColor: colors.error },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  text: {},
}));
