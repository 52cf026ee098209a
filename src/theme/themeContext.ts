import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEME_COLORS, type Colors, type ThemeName } from './colors';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return THEME_COLORS[useThemeName()];
}

/** Builds the style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(THEME_COLORS.dark)),
    light: StyleSheet.create(defineStyles(THEME_COLORS.light)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
