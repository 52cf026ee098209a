import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinates } from '../../domain/geography';
import type { MapPinKind } from '../../domain/mapMessages';
import { isSameView, LOCAL_ZOOM } from '../../domain/mapView';
import type { Spot } from '../../domain/spot';
import type { Water } from '../../domain/water';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMapPage } from '../../hooks/useMapPage';
import { useMapPins } from '../../hooks/useMapPins';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpot } from '../../hooks/useSpots';
import { useUserPosition } from '../../hooks/useUserPosition';
import { useHomeView } from '../../hooks/useWaters';
import { LAYER_CHIPS_HEIGHT, LayerChips } from './LayerChips';
import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import { MapPage } from './MapPage';
import { ShopSheet } from './ShopSheet';
import { SpotSheet } from './SpotSheet';
import { WaterSheet } from './WaterSheet';

interface WaterMapProps {
  waters: Water[];
  /** A spot that another screen wants to show. */
  requestedSpotId: string | undefined;
}

export function WaterMap({ waters, requestedSpotId }: WaterMapProps) {
  const navigation = useAppNavigation();
  const { shopSource } = useRuntime();
  const safeAreaTop = useSafeAreaInsets().top;
  const isCompact = useIsCompactLayout();
  const homeView = useHomeView(waters);
  const userPosition = useUserPosition();
  const { position } = userPosition;
  const pins = useMapPins(waters, userPosition);
  const { selectedPin, visibility } = pins.content;
  const [sheetHeight, setSheetHeight] = useState(0);
  const closeSheet = () => pins.selectPin(null);
  const map = useMapPage({
    ...pins.content,
    initialView: homeView,
    topInset: safeAreaTop + LAYER_CHIPS_HEIGHT,
    bottomInset: selectedPin ? sheetHeight : 0,
    userPosition: position,
    onPinPress: pins.selectPin,
    onPress: closeSheet,
    onLongPress: pressedPosition => navigation.navigate('SpotEditor', pressedPosition),
  });

  function centerOn(center: Coordinates) {
    map.setView({ center, zoom: Math.max(LOCAL_ZOOM, map.getView().zoom) });
  }

  async function centerOnUser() {
    const locatedPosition = await userPosition.locateUser();
    if (locatedPosition) {
      centerOn(locatedPosition);
    }
  }

  // A first fix can take half a minute, and must not take away a view that the user has chosen.
  const onPositionFound = useEffectEvent((foundPosition: Coordinates) => {
    if (!selectedPin && isSameView(map.getView(), homeView)) {
      centerOn(foundPosition);
    }
  });
  useEffect(() => {
    if (position) {
      onPositionFound(position);
    }
  }, [position]);

  // While the query reloads after an edit, its data still has the old position.
  const spotQuery = useSpot(requestedSpotId);
  const requestedSpot = spotQuery.isFetching ? null : spotQuery.data;
  const onSpotRequested = useEffectEvent((spot: Spot) => {
    pins.setLayerVisibility('spot', true);
    pins.selectPin({ kind: 'spot', id: spot.id });
    centerOn(spot);
    navigation.setParams({ spotId: undefined });
  });
  useEffect(() => {
    if (requestedSpot) {
      onSpotRequested(requestedSpot);
    }
  }, [requestedSpot]);

  const isShopPermissionMissing = shopSource !== null && !userPosition.isGranted;
  function changeLayer(kind: MapPinKind, isVisible: boolean) {
    pins.setLayerVisibility(kind, isVisible);
    if (kind === 'shop' && isShopPermissionMissing) {
      void centerOnUser();
    }
  }

  const isNoticeCoveringControls = isCompact && userPosition.requestStatus === 'denied';
  const { water, spot, shop } = pins.selection;
  const sheetProps = {
    userPosition: position,
    onClose: closeSheet,
    onHeightChange: setSheetHeight,
  };
  return (
    <View style={styles.screen}>
      <MapPage map={map} />
      <View style={[styles.overlay, { marginTop: safeAreaTop }]}>
        <LayerChips
          visibility={{ ...visibility, shop: visibility.shop && !isShopPermissionMissing }}
          onChange={changeLayer}
        />
        <View style={styles.overlay}>
          {!selectedPin && !isNoticeCoveringControls && (
            <MapControls
              map={map}
              isLocationBlocked={userPosition.isBlocked}
              onLocate={centerOnUser}
            />
          )}
          <MapNotices map={map} pins={pins} userPosition={userPosition} />
        </View>
      </View>
      {water && <WaterSheet water={water} {...sheetProps} />}
      {spot && (
        <SpotSheet
          spot={spot}
          water={waters.find(({ id }) => id === spot.waterId)}
          {...sheetProps}
        />
      )}
      {shop && <ShopSheet shop={shop} {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, pointerEvents: 'box-none' },
});
