import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../theme/tokens';

export function useTabBarStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(() => ({ height: SIZES.tabBar + bottom, paddingTop: 2, elevation: 0 }), [bottom]);
}
