import { Util, type Map as LeafletMap, type Marker } from 'leaflet';
import type { MapTexts } from '../texts';
import { createMarker, type MarkerRole } from './createMarker';
import { createSymbolElement } from './createSymbolElement';
import { SymbolModel } from './SymbolModel';
import type { ClusterSymbol, MapSymbol, PinSymbol } from './types';

/** Markers exist this far outside the view, so that their labels can reach into it. */
const VIEW_MARGIN_PX = 140;
const PAN_RENDER_INTERVAL_MS = 150;

function getMarkerRole(symbol: MapSymbol): MarkerRole {
  if (symbol.type === 'town') return 'town';
  return symbol.type === 'pin' && symbol.isSelected ? 'selection' : symbol.kind;
}

/** Keeps one marker for each symbol of `model` in or near the view. */
export class SymbolLayer {
  readonly model = new SymbolModel(() => this.scheduleRender());
  private markers = new Map<string, Marker>();
  private frameId = 0;

  constructor(
    private readonly map: LeafletMap,
    private texts: MapTexts,
    private readonly handlePress: (symbol: PinSymbol | ClusterSymbol) => void,
  ) {
    map.on(
      'move',
      Util.throttle(() => this.scheduleRender(), PAN_RENDER_INTERVAL_MS, undefined),
    );
    map.on('moveend', () => this.scheduleRender());
  }

  setTexts(texts: MapTexts): void {
    if (texts === this.texts) return;
    this.texts = texts;
    for (const marker of this.markers.values()) marker.remove();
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
    const markers = new Map<string, Marker>();
    for (const symbol of this.listSymbolsInView()) {
      const key = JSON.stringify(symbol);
      markers.set(key, markers.get(key) ?? this.markers.get(key) ?? this.addMarker(symbol));
    }
    for (const [key, marker] of this.markers) {
      if (!markers.has(key)) marker.remove();
    }
    this.markers = markers;
  }

  private listSymbolsInView(): MapSymbol[] {
    const { x: width, y: height } = this.map.getSize();
    const northWest = this.map.containerPointToLatLng([-VIEW_MARGIN_PX, -VIEW_MARGIN_PX]);
    const southEast = this.map.containerPointToLatLng([
      width + VIEW_MARGIN_PX,
      height + VIEW_MARGIN_PX,
    ]);
    return this.model
      .listSymbols(this.map.getZoom())
      .filter(({ lat }) => lat <= northWest.lat && lat >= southEast.lat)
      .filter(({ lon }) => lon >= northWest.lng && lon <= southEast.lng);
  }

  private addMarker(symbol: MapSymbol): Marker {
    const element = createSymbolElement(symbol, this.texts);
    const marker = createMarker(symbol, element, getMarkerRole(symbol));
    if (symbol.type !== 'town') marker.on('click', () => this.handlePress(symbol));
    return marker.addTo(this.map);
  }
}
