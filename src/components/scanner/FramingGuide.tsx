import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, useColors } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const CORNERS_PATH =
  'M3 31V13Q3 3 13 3H31M289 3H307Q317 3 317 13V31M317 149V167Q317 177 307 177H289M31 177H13Q3 177 3 167V149';
const FISH_PATH =
  'M20 93C24 74 70 52 116 51C122 30 160 24 182 38L184 60C208 68 228 78 250 79C262 66 286 56 298 60C302 72 292 83 288 91C292 99 302 110 298 122C286 126 262 116 250 103C240 103 232 106 222 110C226 130 200 136 190 121C172 127 156 130 140 131C144 150 116 150 110 131C68 128 26 110 20 93Z';

/** Lies over the viewfinder and lets its taps through. */
export function FramingGuide() {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View style={styles.guide}>
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 320 180" fill="none" strokeLinecap="round">
          <Path d={CORNERS_PATH} stroke={colors.primary} strokeWidth={4} />
          <Path d={FISH_PATH} stroke={colors.overlay} strokeWidth={5} strokeOpacity={0.4} />
          <Path d={FISH_PATH} stroke={colors.onOverlay} strokeWidth={2} strokeDasharray="7 7" />
          <Circle cx={50} cy={86} r={5} stroke={colors.onOverlay} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="label" color="onOverlay" isCentered>
          {t('scanner.framingHint')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  guide: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  frame: { width: '100%', aspectRatio: 320 / 180 },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.overlay,
  },
}));
