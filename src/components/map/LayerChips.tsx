import { ScrollView, View } from 'react-native';
import type { MapPinKind } from '../../domain/mapMessages';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const LAYER_CHIPS_HEIGHT = TOUCH_TARGET + SPACING.sm;

/** The colours resemble those of the pins, so the chips are also the legend. */
const LAYERS = [
  { kind: 'water', icon: 'waves', color: 'info' },
  { kind: 'spot', icon: 'fish', color: 'primaryText' },
  { kind: 'shop', icon: 'shopping', color: 'error' },
] as const;

interface LayerChipsProps {
  visibility: Record<MapPinKind, boolean>;
  onChange(kind: MapPinKind, isVisible: boolean): void;
}

export function LayerChips({ visibility, onChange }: LayerChipsProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {LAYERS.map(({ kind, icon, color }) => {
        const isVisible = visibility[kind];
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-checked={isVisible}
            aria-label={t(`map.layers.${kind}`)}
            onPress={() => onChange(kind, !isVisible)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isVisible && styles.checked]}>
              <Icon
                name={isVisible ? icon : 'eye-off-outline'}
                size={18}
                color={isVisible ? color : 'onSurfaceMuted'}
              />
              <AppText
                variant="label"
                color={isVisible ? 'onSurface' : 'onSurfaceMuted'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`map.layers.${kind}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { height: LAYER_CHIPS_HEIGHT, flexGrow: 0 },
  rowContent: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  touchTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 1,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  checked: { borderColor: `${colors.onSurfaceMuted}99`, backgroundColor: colors.surface },
}));
