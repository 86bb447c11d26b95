import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useColors } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../media/icon';
import { AppText } from '../text/app-text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A failure or a caution, placed beside its cause and announced when it appears. */
export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="callout" color={foreground}>
          {message}
        </AppText>
        {action !== undefined && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="calloutStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADII.control },
  texts: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: 10,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
