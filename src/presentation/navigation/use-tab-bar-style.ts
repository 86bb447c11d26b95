import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../theme/tokens';

export function useTabBarStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(() => ({ height: SIZES.tabBar + bottom, paddingTop: SPACING.xs, elevation: 0 }), [bottom]);
}
