import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HERO_OVERLAP } from './use-recipe-layout';

/** The page below the hero, with a centered column. */
export function ContentPanel({ isWide, children }: { isWide: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, isWide && styles.wideColumn]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    borderTopLeftRadius: HERO_OVERLAP,
    borderTopRightRadius: HERO_OVERLAP,
    backgroundColor: colors.background,
  },
  column: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 20,
  },
  wideColumn: {
    maxWidth: SIZES.gridMaxWidth,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xxl,
  },
}));
