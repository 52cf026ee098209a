import { point, type LatLng, type Map as LeafletMap, type Point } from 'leaflet';
import { clamp } from '../src/domain/clamp';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapPosition } from '../src/domain/mapMessages';
import type { AppMessageOf } from './bridge';

type Insets = AppMessageOf<'setAppearance'>['insets'];

/** Space between a revealed position and the insets; fits a selected pin. */
const REVEAL_MARGIN_PX = 56;

export function convertToPosition(latLng: LatLng): MapPosition {
  const { lat, lng } = latLng.wrap();
  return { lat, lon: lng };
}

/** The part of the map that native controls do not cover. */
export class Viewport {
  insets: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
  private isZoomAnimating = false;

  constructor(private readonly map: LeafletMap) {
    map.on('zoomanim', () => (this.isZoomAnimating = true));
    map.on('zoomend', () => (this.isZoomAnimating = false));
  }

  getCenter(): MapPosition {
    const centerPoint = this.map.getSize().divideBy(2).add(this.getCenterOffset());
    return convertToPosition(this.map.containerPointToLatLng(centerPoint));
  }

  /** Not animated, so that the next message already finds the new view. */
  setView(center: MapPosition, zoom?: number): void {
    this.runAfterZoom(() => this.changeView(center, zoom ?? this.map.getZoom(), false));
  }

  zoomTo(center: MapPosition, zoom: number): void {
    this.changeView(center, zoom, true);
  }

  zoomBy(delta: number): void {
    this.runAfterZoom(() => this.zoomTo(this.getCenter(), this.map.getZoom() + delta));
  }

  /** Pans as little as needed to uncover `position`. */
  reveal({ lat, lon }: MapPosition): void {
    const { top, right, bottom, left } = this.insets;
    // A hidden page has no size, so there is no area to pan into.
    if (this.map.getSize().y <= top + bottom) return;
    this.map.panInside([lat, lon], {
      paddingTopLeft: [left + REVEAL_MARGIN_PX, top + REVEAL_MARGIN_PX],
      paddingBottomRight: [right + REVEAL_MARGIN_PX, bottom + REVEAL_MARGIN_PX],
    });
  }

  /** Leaflet drops a view change that arrives during a zoom animation. */
  private runAfterZoom(action: () => void): void {
    if (this.isZoomAnimating) this.map.once('moveend', action);
    else action();
  }

  private changeView({ lat, lon }: MapPosition, requestedZoom: number, animate: boolean): void {
    const zoom = clamp(Math.round(requestedZoom), MIN_MAP_ZOOM, MAX_MAP_ZOOM);
    const centerPoint = this.map.project([lat, lon], zoom).subtract(this.getCenterOffset());
    this.map.setView(this.map.unproject(centerPoint, zoom), zoom, { animate });
  }

  private getCenterOffset(): Point {
    const { top, right, bottom, left } = this.insets;
    return point(left - right, top - bottom).divideBy(2);
  }
}
