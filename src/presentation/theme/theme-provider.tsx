import type { Appearance as AppearanceSetting } from '@domain/settings/settings';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { COLORS_BY_THEME, ThemeNameContext } from './theme';

interface ThemeProviderProps {
  appearance: AppearanceSetting;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;

  // The keyboard, pickers and share sheet follow the native color scheme.
  useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance), [appearance]);

  // The root view shows behind screen transitions and during rotation.
  useEffect(() => void setBackgroundColorAsync(COLORS_BY_THEME[themeName].background), [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeNameContext>
  );
}
