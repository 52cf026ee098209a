import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { THEME_COLORS, type ThemeName } from './colors';
import { FONTS } from './tokens';

export function createPaperTheme(themeName: ThemeName): MD3Theme {
  const base = themeName === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = THEME_COLORS[themeName];
  const fonts = configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } });
  return {
    ...base,
    // The calendar sets its days in `bodySmall`, whose 12 points are too small outdoors.
    fonts: { ...fonts, bodySmall: fonts.bodyLarge },
    colors: {
      ...base.colors,
      ...colors,
      // Paper also uses `primary` for text, where gold on a light surface is unreadable.
      primary: colors.primaryText,
      onPrimary: colors.background,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondaryContainer: colors.surfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      outlineVariant: colors.outline,
      backdrop: colors.overlay,
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

export function createNavigationTheme(themeName: ThemeName): Theme {
  const colors = THEME_COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.error,
    },
  };
}
