import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps) {
  return <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

/** Centres its children vertically. */
export function Row({
  gap = 'sm',
  isFlexible,
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }) {
  const rowStyle = [styles.row, gapStyles[gap], isFlexible && styles.flexible];
  return <View style={[rowStyle, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create({
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
  xxl: { gap: SPACING.xxl },
});
