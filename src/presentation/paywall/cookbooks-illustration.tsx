import { Icon, type IconName } from '@presentation/components/media/icon';
import { Logo } from '@presentation/components/media/logo';
import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme';
import { RADII, SHADOWS, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface BookCoverProps {
  background: ColorName;
  foreground: ColorName;
  /** Defaults to the logo. */
  icon?: IconName;
  style: StyleProp<ViewStyle>;
}

function BookCover({ background, foreground, icon, style }: BookCoverProps): ReactNode {
  const colors = useColors();
  const foregroundFill = { backgroundColor: colors[foreground] };
  return (
    <View style={[styles.cover, { backgroundColor: colors[background], borderColor: colors.divider }, style]}>
      <View style={[styles.spine, foregroundFill]} />
      {icon === undefined ? (
        <Logo size={58} color={foreground} />
      ) : (
        <Icon name={icon} size={34} color={foreground} />
      )}
      <View style={[styles.titleLine, foregroundFill]} />
      <View style={[styles.captionLine, foregroundFill]} />
    </View>
  );
}

export function CookbooksIllustration(): ReactNode {
  return (
    <>
      <BookCover
        background="warningContainer"
        foreground="warning"
        icon="pizza-outline"
        style={styles.left}
      />
      <BookCover background="surface" foreground="primary" icon="cafe-outline" style={styles.right} />
      <BookCover background="primary" foreground="onPrimary" style={styles.front} />
    </>
  );
}

const SPINE_WIDTH = 10;

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 92,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    overflow: 'hidden',
    paddingLeft: SPINE_WIDTH,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  left: { transform: [{ translateX: -84 }, { translateY: 12 }, { rotate: '-11deg' }] },
  right: { transform: [{ translateX: 84 }, { translateY: 12 }, { rotate: '11deg' }] },
  front: { width: 112, height: 150, borderWidth: 0, boxShadow: SHADOWS.floating },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPINE_WIDTH, opacity: 0.2 },
  titleLine: { width: '50%', height: 6, marginTop: SPACING.xs, opacity: 0.85, borderRadius: RADII.pill },
  captionLine: { width: '30%', height: 4, opacity: 0.4, borderRadius: RADII.pill },
});
