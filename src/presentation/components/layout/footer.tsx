import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FooterProps {
  /** For when the content above scrolls under the footer. */
  hasDivider: boolean;
  bottomInset?: number;
  children: ReactNode;
}

export function Footer({ hasDivider, bottomInset = 0, children }: FooterProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.footer, hasDivider && styles.divided, { paddingBottom: bottomInset + SPACING.lg }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  divided: { borderTopColor: colors.divider },
}));
