import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../media/icon';
import { Touchable } from './touchable';

const ICON_COLORS = {
  surface: 'textPrimary',
  tonal: 'primary',
  plain: 'textSecondary',
  overlay: 'onPhoto',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on a photo. */
  variant?: keyof typeof ICON_COLORS;
  /** The visible disc. The touch target is never smaller than SIZES.touchTarget. */
  diameter?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  diameter = SIZES.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.disc, styles[variant], { width: diameter, height: diameter }]}>
        <Icon name={icon} size={Math.min(22, Math.round(diameter * 0.6))} color={ICON_COLORS[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  overlay: { backgroundColor: colors.photoOverlay },
}));
