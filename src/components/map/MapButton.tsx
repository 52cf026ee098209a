import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../domain/mapMessages';
import { useLocale } from '../../hooks/useLocale';
import type { MapPageController } from '../../hooks/useMapPage';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

/** A round button with a ring and a shadow, because its own colour is close to the land's. */
export function MapButton(props: Omit<ComponentProps<typeof IconButton>, 'variant'>) {
  return (
    <View style={useStyles().ring}>
      <IconButton variant="round" {...props} />
    </View>
  );
}

export function ZoomButtons({ map }: { map: MapPageController }) {
  const { t } = useLocale();
  return (
    <>
      <MapButton
        icon="plus"
        label={t('map.zoomIn')}
        isDisabled={map.zoom >= MAX_MAP_ZOOM}
        onPress={map.zoomIn}
      />
      <MapButton
        icon="minus"
        label={t('map.zoomOut')}
        isDisabled={map.zoom <= MIN_MAP_ZOOM}
        onPress={map.zoomOut}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.onSurfaceMuted}99, 0 3px 10px ${colors.scrim}55`,
  },
}));
