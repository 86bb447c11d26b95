import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SHADOWS, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type CardProps = ViewProps & {
  isPadded?: boolean;
  /** Outlines the card in the primary color. */
  isHighlighted?: boolean;
};

export function Card({ isPadded = false, isHighlighted = false, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, isHighlighted && styles.highlighted, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  highlighted: { borderColor: colors.primary, boxShadow: `0 0 0 0.5px ${colors.primary}` },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
