import { DomEvent, latLngBounds, Util, type LatLngBounds, type Map as LeafletMap } from 'leaflet';
import type { MapTexts } from '../texts';
import { createSymbolElement } from './createSymbolElement';
import type { MarkerPane } from './MarkerPane';
import { SymbolModel } from './SymbolModel';
import type { ClusterSymbol, MapSymbol, PinSymbol } from './types';

/** Markers exist this far outside the view: a spot's head reaches into it from there. */
const INITIAL_MARGIN_PX = 44;
/** The margin from the first drag on, so that markers exist before a pan reveals them. */
const PAN_MARGIN_PX = 90;
const PAN_RENDER_INTERVAL_MS = 150;

/** Keeps one marker for each symbol of `model` in or near the view. */
export class SymbolLayer {
  readonly model = new SymbolModel(() => this.scheduleRender());
  private markers = new Map<string, HTMLElement>();
  private frameId = 0;
  private hasDragged = false;
  private marginPx = INITIAL_MARGIN_PX;

  constructor(
    private readonly map: LeafletMap,
    private readonly pane: MarkerPane,
    private texts: MapTexts,
    private readonly handlePress: (symbol: PinSymbol | ClusterSymbol) => void,
  ) {
    map.on(
      'move',
      Util.throttle(() => this.scheduleRender(), PAN_RENDER_INTERVAL_MS, undefined),
    );
    map.on('moveend', () => this.scheduleRender());
    map.once('dragstart', () => (this.marginPx = PAN_MARGIN_PX));
    map.on('dragstart', () => (this.hasDragged = true));
    map.getContainer().addEventListener('pointerdown', () => (this.hasDragged = false));
  }

  setTexts(texts: MapTexts): void {
    if (texts === this.texts) return;
    this.texts = texts;
    for (const marker of this.markers.values()) this.pane.removeMarker(marker);
    this.markers.clear();
    this.scheduleRender();
  }

  private scheduleRender(): void {
    cancelAnimationFrame(this.frameId);
    this.frameId = requestAnimationFrame(() => this.render());
  }

  private render(): void {
    // The zoom is fractional during a pinch; `moveend` follows it.
    if (!Number.isInteger(this.map.getZoom())) return;
    const markers = new Map<string, HTMLElement>();
    for (const symbol of this.model.listSymbols(this.map.getZoom(), this.getMarkerBounds())) {
      const key = JSON.stringify(symbol);
      markers.set(key, markers.get(key) ?? this.markers.get(key) ?? this.addMarker(symbol));
    }
    for (const [key, marker] of this.markers) {
      if (!markers.has(key)) this.pane.removeMarker(marker);
    }
    this.markers = markers;
  }

  private getMarkerBounds(): LatLngBounds {
    const { marginPx } = this;
    const { x: width, y: height } = this.map.getSize();
    return latLngBounds(
      this.map.containerPointToLatLng([-marginPx, -marginPx]),
      this.map.containerPointToLatLng([width + marginPx, height + marginPx]),
    );
  }

  private addMarker(symbol: MapSymbol): HTMLElement {
    const element = createSymbolElement(symbol, this.texts);
    if (symbol.type !== 'town') {
      element.addEventListener('click', event => this.handleClick(event, symbol));
      element.addEventListener('dblclick', DomEvent.stopPropagation);
    }
    this.pane.addMarker(element, symbol);
    return element;
  }

  private handleClick(event: MouseEvent, symbol: PinSymbol | ClusterSymbol): void {
    event.stopPropagation();
    // A drag that starts on a marker ends with a click on it. A click by keyboard has `detail` 0.
    if (event.detail === 0 || !this.hasDragged) this.handlePress(symbol);
  }
}
