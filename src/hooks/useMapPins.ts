import { useMemo, useState } from 'react';
import type { MapPinKind, MapPinReference } from '../domain/mapMessages';
import type { Water } from '../domain/water';
import { useRuntime } from './useRuntime';
import { useShops } from './useShops';
import { useSpots } from './useSpots';
import type { UserPosition } from './useUserPosition';

/** The map's layers, their pins and the selected one. */
export function useMapPins(waters: Water[], userPosition: UserPosition) {
  const hasShopSource = useRuntime().shopSource !== null;
  const [visibility, setVisibility] = useState({ water: true, spot: true, shop: hasShopSource });
  const [pressedPin, setPressedPin] = useState<MapPinReference | null>(null);
  const spots = useSpots().data;
  const { shops, noShopsReason } = useShops(userPosition, visibility.shop);
  const shopPins = useMemo(() => shops.map(shop => ({ ...shop, id: shop.placeId })), [shops]);

  function findPressed<Pin extends { id: string }>(kind: MapPinKind, pins: Pin[] = []) {
    const isSelectable = pressedPin?.kind === kind && visibility[kind];
    return isSelectable ? pins.find(pin => pin.id === pressedPin.id) : undefined;
  }

  // A deleted spot or a hidden shop is no longer found, which closes its sheet.
  const selection = {
    water: findPressed('water', waters),
    spot: findPressed('spot', spots),
    shop: findPressed('shop', shopPins),
  };

  return {
    content: {
      waters,
      spots,
      shops: shopPins,
      visibility,
      selectedPin: pressedPin && selection[pressedPin.kind] ? pressedPin : null,
    },
    selection,
    noShopsReason,
    selectPin: setPressedPin,
    setLayerVisibility(kind: MapPinKind, isVisible: boolean) {
      setVisibility(current => ({ ...current, [kind]: isVisible }));
      setPressedPin(current => (current?.kind === kind && !isVisible ? null : current));
    },
  };
}

export type MapPins = ReturnType<typeof useMapPins>;
