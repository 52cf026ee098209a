import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import type { MapPageController } from '../../hooks/useMapPage';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/themeContext';
import { LoadingState } from '../common/QueryFallback';

/** The Leaflet page. It fills its parent. */
export function MapPage({ map }: { map: MapPageController }) {
  const styles = useStyles();
  const { WebPageView } = useRuntime();
  const { t } = useLocale();
  return (
    <View aria-busy={!map.isReady} style={StyleSheet.absoluteFill}>
      <WebPageView
        key={map.mountCount}
        assetPath="map/index.html"
        accessibilityLabel={t('map.title')}
        {...map.viewProps}
      />
      {!map.isReady && (
        <View style={styles.loading}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

/** The bottom margin that keeps a control clear of the page's attribution, which can take two lines. */
export const ATTRIBUTION_CLEARANCE = 44;

const useStyles = createThemedStyles(colors => ({
  loading: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
