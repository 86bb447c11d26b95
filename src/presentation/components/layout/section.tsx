import { formatInteger } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../text/app-text';

interface SectionProps {
  label: string;
  count?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Section({ label, count, style, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.labelRow}>
        <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.rule} />
        {count !== undefined && (
          <AppText variant="captionStrong" color="textSecondary">
            {formatInteger(count)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
