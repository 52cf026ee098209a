import { DomUtil } from 'leaflet';
import type { MapPosition } from '../../src/domain/mapMessages';
import type { MarkerPane } from './MarkerPane';

/** Marks one optional position that cannot be pressed. */
export class PositionMarker {
  private readonly element: HTMLElement;

  constructor(
    private readonly pane: MarkerPane,
    className: string,
    glyph = '',
  ) {
    this.element = DomUtil.create('span', `symbol ${className}`);
    this.element.setAttribute('role', 'img');
    DomUtil.create('span', 'glyph', DomUtil.create('span', 'head', this.element)).dataset.glyph =
      glyph;
  }

  setAccessibleName(name: string): void {
    this.element.setAttribute('aria-label', name);
  }

  setPosition(position: MapPosition | null): void {
    if (position) this.pane.addMarker(this.element, position);
    else this.pane.removeMarker(this.element);
  }
}
