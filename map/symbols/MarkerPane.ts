import type { LatLngTuple, Map as LeafletMap, Point, ZoomAnimEvent } from 'leaflet';
import type { MapPosition } from '../../src/domain/mapMessages';

function setTranslation(element: HTMLElement, point: Point): void {
  const { x, y } = point.round();
  element.style.transform = `translate(${x}px, ${y}px)`;
}

/**
 * Keeps elements at their map positions. Leaflet's markers use 3D transforms, which give each one a
 * compositor layer and make every frame of a pan slow; these elements share one layer.
 */
export class MarkerPane {
  private readonly pane: HTMLElement;
  private readonly positions = new Map<HTMLElement, LatLngTuple>();

  constructor(private readonly map: LeafletMap) {
    this.pane = map.getPanes().markerPane;
    map.on('zoom viewreset', () => this.moveMarkers(position => map.latLngToLayerPoint(position)));
    map.on('zoomanim', event => this.animateZoom(event));
  }

  /** Moves `element` if it was added before. */
  addMarker(element: HTMLElement, { lat, lon }: MapPosition): void {
    this.positions.set(element, [lat, lon]);
    element.classList.add('leaflet-zoom-animated');
    setTranslation(element, this.map.latLngToLayerPoint([lat, lon]));
    this.pane.append(element);
  }

  removeMarker(element: HTMLElement): void {
    this.positions.delete(element);
    element.remove();
  }

  private animateZoom({ center, zoom }: ZoomAnimEvent): void {
    const { map } = this;
    const topLeft = map.project(center, zoom).subtract(map.getSize().divideBy(2));
    this.moveMarkers(position =>
      map.containerPointToLayerPoint(map.project(position, zoom).subtract(topLeft)),
    );
  }

  private moveMarkers(getLayerPoint: (position: LatLngTuple) => Point): void {
    for (const [element, position] of this.positions) {
      setTranslation(element, getLayerPoint(position));
    }
  }
}
