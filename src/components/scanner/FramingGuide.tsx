import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, useColors } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const CORNERS_PATH =
  'M3 31V13Q3 3 13 3H31M289 3H307Q317 3 317 13V31M317 149V167Q317 177 307 177H289M31 177H13Q3 177 3 167V149';
const FISH_PATH =
  'M20 92C40 66 78 55 118 54C128 38 148 31 172 34L176 59C204 65 228 77 250 80C266 68 282 59 300 56C294 70 288 80 288 91C288 102 294 112 300 126C282 123 266 113 250 102C240 103 230 106 220 109L216 130C204 129 194 124 188 117C170 122 154 125 138 126L138 144C126 141 116 134 111 126C74 124 40 114 20 92Z';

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
