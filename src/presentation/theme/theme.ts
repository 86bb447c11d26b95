import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ThemeName = 'light' | 'dark';

export const COLORS_BY_THEME: Record<ThemeName, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Colors {
  return COLORS_BY_THEME[useThemeName()];
}

/** Builds the styles once per theme, and returns a hook that gives those of the current theme. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = { light: createStyles(LIGHT_COLORS), dark: createStyles(DARK_COLORS) };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
