import { divIcon, marker, type Marker } from 'leaflet';
import type { MapPosition } from '../../src/domain/mapMessages';

/** Stacking order, from bottom to top. */
const MARKER_ROLES = ['town', 'water', 'shop', 'userPosition', 'spot', 'selection'] as const;
/** Exceeds the z-index range that Leaflet derives from a marker's vertical position. */
const Z_INDEX_STEP = 100_000;

export type MarkerRole = (typeof MARKER_ROLES)[number];

/** Centres `element` on `position`. The element handles its own focus and pointer events. */
export function createMarker(
  position: MapPosition,
  element: HTMLElement,
  role: MarkerRole,
): Marker {
  return marker([position.lat, position.lon], {
    icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
    keyboard: false,
    interactive: element instanceof HTMLButtonElement,
    zIndexOffset: MARKER_ROLES.indexOf(role) * Z_INDEX_STEP,
  });
}
