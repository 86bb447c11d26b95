import { useColors } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../media/icon';
import { AppText } from '../text/app-text';
import { TONES, type Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that help. */
  children?: ReactNode;
}

/** Centers itself in the free space of a screen that has no content, or only an outcome, to show. */
export function EmptyState({ icon, title, message, tone = 'primary', children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={44} color={foreground} />
      </View>
      <AppText role="heading" variant="stateTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="callout" color="textSecondary" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xl,
  },
  disc: {
    width: 104,
    height: 104,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
