import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/themeContext';
import { TYPOGRAPHY, type TextVariant } from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'onSurfaceVariant',
  caption: 'onSurfaceMuted',
  overline: 'onSurfaceMuted',
};

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps) {
  const colorStyle = useColorStyles()[color ?? DEFAULT_COLORS[variant] ?? 'onSurface'];
  return (
    <Text
      maxFontSizeMultiplier={2}
      // The native Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[styles[variant], isCentered && styles.centered, colorStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
