import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColors, useThemeName } from '../theme/theme';

/** Gives the navigators the palette; with their default colors every push would flash. */
export function ThemedNavigationContainer(props: NavigationContainerProps): ReactNode {
  const colors = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.error,
    },
  };
  return <NavigationContainer theme={theme} {...props} />;
}
