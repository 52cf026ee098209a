import { StyleSheet } from 'react-native';
import { SCHEMATIC_ZOOM } from '../../domain/mapView';
import { SHOP_RADIUS_KM } from '../../domain/shop';
import { useLocale } from '../../hooks/useLocale';
import type { MapPageController } from '../../hooks/useMapPage';
import type { MapPins } from '../../hooks/useMapPins';
import type { UserPosition } from '../../hooks/useUserPosition';
import { SPACING } from '../../theme/tokens';
import { PermissionButton } from '../common/PermissionNotice';
import { Column } from '../common/Stack';
import { MapNotice } from './MapNotice';

interface MapNoticesProps {
  map: MapPageController;
  pins: MapPins;
  userPosition: UserPosition;
}

/** At most one notice, the reply to the user's own request first. */
function StatusNotice({ map, pins, userPosition }: MapNoticesProps) {
  const { t } = useLocale();
  const { requestStatus, cancelRequest } = userPosition;
  if (requestStatus === 'denied') {
    return (
      <MapNotice
        icon="crosshairs-off"
        title={t('common.permission.location.title')}
        message={t('common.permission.location.message')}
        onDismiss={cancelRequest}
      >
        <PermissionButton kind="location" />
      </MapNotice>
    );
  }
  if (requestStatus !== 'idle') {
    return (
      <MapNotice
        icon="crosshairs-question"
        title={t(`common.position.${requestStatus}`)}
        onDismiss={cancelRequest}
      />
    );
  }
  if (pins.content.selectedPin) {
    return null;
  }
  if (pins.noShopsReason) {
    return (
      <MapNotice
        icon="store-off-outline"
        title={t('map.shop.noData')}
        message={t(`map.shop.reasons.${pins.noShopsReason}`, { radiusKm: SHOP_RADIUS_KM })}
        onDismiss={() => pins.setLayerVisibility('shop', false)}
      />
    );
  }
  return map.zoom >= SCHEMATIC_ZOOM && !map.hasMissingTiles ? (
    <MapNotice icon="map-outline" title={t('map.simplified')} />
  ) : null;
}

export function MapNotices(props: MapNoticesProps) {
  const { t } = useLocale();
  return (
    <Column gap="sm" style={styles.notices}>
      {props.map.hasMissingTiles && <MapNotice icon="grid" title={t('map.tilesOffline')} />}
      <StatusNotice {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { alignItems: 'center', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
});
