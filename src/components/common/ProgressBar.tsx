import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useColors } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, color = 'primary', style }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, style]}
    >
      {fraction > 0 && (
        <View
          style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
        />
      )}
    </View>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createThemedStyles(colors => ({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
}));
