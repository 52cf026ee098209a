import { StyleSheet, View } from 'react-native';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../domain/mapMessages';
import { useLocale } from '../../hooks/useLocale';
import type { MapPageController } from '../../hooks/useMapPage';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/themeContext';
import { IconButton } from '../common/IconButton';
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

export function ZoomButtons({ map }: { map: MapPageController }) {
  const { t } = useLocale();
  return (
    <>
      <IconButton
        variant="round"
        icon="plus"
        label={t('map.zoomIn')}
        isDisabled={map.zoom >= MAX_MAP_ZOOM}
        onPress={map.zoomIn}
      />
      <IconButton
        variant="round"
        icon="minus"
        label={t('map.zoomOut')}
        isDisabled={map.zoom <= MIN_MAP_ZOOM}
        onPress={map.zoomOut}
      />
    </>
  );
}

/** The bottom margin that keeps a control clear of the page's attribution, which can take two lines. */
export const ATTRIBUTION_CLEARANCE = 44;

const useStyles = createThemedStyles(colors => ({
  loading: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
