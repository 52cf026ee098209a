import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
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
  const textColor = useColors()[color ?? DEFAULT_COLORS[variant] ?? 'onSurface'];
  return (
    <Text
      maxFontSizeMultiplier={2}
      // The native Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[styles[variant], isCentered && styles.centered, { color: textColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
