import { DomUtil, type Map as LeafletMap, type Marker } from 'leaflet';
import type { MapPosition } from '../../src/domain/mapMessages';
import { createMarker, type MarkerRole } from './createMarker';

/** Marks one optional position that cannot be pressed. */
export class PositionMarker {
  private readonly element: HTMLElement;
  private marker: Marker | undefined;

  constructor(
    private readonly map: LeafletMap,
    className: string,
    private readonly role: MarkerRole,
  ) {
    this.element = DomUtil.create('span', `symbol ${className}`);
    this.element.setAttribute('role', 'img');
    DomUtil.create('span', 'glyph', DomUtil.create('span', 'head', this.element));
  }

  setAccessibleName(name: string): void {
    this.element.setAttribute('aria-label', name);
  }

  setPosition(position: MapPosition | null): void {
    this.marker?.remove();
    this.marker = position
      ? createMarker(position, this.element, this.role).addTo(this.map)
      : undefined;
  }
}
