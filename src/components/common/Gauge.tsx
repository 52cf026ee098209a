import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { AppText } from './AppText';

interface GaugeProps {
  /** 0 to 1. */
  fraction: number;
  text: string;
  accessibilityLabel: string;
  color?: ColorName;
}

const SIZE = 96;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const ARC_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;
const ARC_LENGTH = 0.75 * CIRCUMFERENCE;

function Arc({ fraction, color }: { fraction: number; color: string }) {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={ARC_RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[fraction * ARC_LENGTH, CIRCUMFERENCE]}
      transform={`rotate(135 ${CENTER} ${CENTER})`}
    />
  );
}

export function Gauge({ fraction, text, accessibilityLabel, color = 'primary' }: GaugeProps) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.gauge}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Arc fraction={1} color={colors.surfaceVariant} />
        {fraction > 0 && <Arc fraction={fraction} color={colors[color]} />}
      </Svg>
      <AppText variant={text.length > 3 ? 'heading' : 'title'} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
