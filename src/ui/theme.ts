import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The user's text size preference; 1 is the system default. */
  textScale: number;
  /** The factor that `Text` must apply itself. It is 1 where the platform scales fonts. */
  manualTextScale: number;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLORS.light,
  textScale: 1,
  manualTextScale: 1,
});

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet for the active color scheme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
) {
  const cache: Partial<Record<ColorScheme, T>> = {};
  function getStyles(scheme: ColorScheme): T {
    cache[scheme] ??= StyleSheet.create(defineStyles(COLORS[scheme]));
    return cache[scheme];
  }
  return function useStyles() {
    return getStyles(useTheme().scheme);
  };
}
