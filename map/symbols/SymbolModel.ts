import type { LatLngBounds } from 'leaflet';
import type { MapPinKind, MapPinReference, MapPosition } from '../../src/domain/mapMessages';
import type { TownRow } from '../tileFormat';
import { layOutSymbols } from './layOutSymbols';
import { PinIndex } from './PinIndex';
import type { MapSymbol, Pin } from './types';

const KINDS_BY_PRIORITY: MapPinKind[] = ['spot', 'shop', 'water'];
/** A layout exceeds the requested bounds by this share on each side, so that a pan can reuse it. */
const LAYOUT_PADDING_RATIO = 0.5;
/** Symbols this close to a layout's edge may lack a neighbour, so they are never shown. */
const EDGE_PADDING_RATIO = 0.15;

interface Layout {
  zoom: number;
  bounds: LatLngBounds;
  symbols: MapSymbol[];
}

/** `LatLngBounds.contains` allocates objects, which is too slow for all towns. */
function createBoundsFilter(bounds: LatLngBounds) {
  const [southWest, northEast] = [bounds.getSouthWest(), bounds.getNorthEast()];
  return ({ lat, lon }: MapPosition) =>
    lat >= southWest.lat && lat <= northEast.lat && lon >= southWest.lng && lon <= northEast.lng;
}

/** Holds what the app has sent, and derives the symbols around the view from it on demand. */
export class SymbolModel {
  private readonly pins: Record<MapPinKind, Pin[]> = { water: [], spot: [], shop: [] };
  private visibility: Record<MapPinKind, boolean> = { water: true, spot: true, shop: true };
  private selection: MapPinReference | null = null;
  private towns: TownRow[] = [];
  private readonly indexes = new Map<MapPinKind, PinIndex>();
  private layout: Layout | undefined;

  constructor(private readonly handleChange: () => void) {}

  setPins(kind: MapPinKind, pins: Omit<Pin, 'kind'>[]): void {
    this.pins[kind] = pins.map(pin => ({ ...pin, kind }));
    this.indexes.delete(kind);
    this.invalidateLayout();
  }

  setVisibility(visibility: Record<MapPinKind, boolean>): void {
    this.visibility = visibility;
    this.invalidateLayout();
  }

  setSelection(selection: MapPinReference | null): void {
    for (const pin of [this.selection, selection]) {
      if (pin) this.indexes.delete(pin.kind);
    }
    this.selection = selection;
    this.invalidateLayout();
  }

  /** Earlier towns have priority over later ones. */
  addTowns(towns: TownRow[]): void {
    this.towns = this.towns.concat(towns);
    this.invalidateLayout();
  }

  findSelectedPin(): Pin | undefined {
    const { selection } = this;
    if (!selection || !this.visibility[selection.kind]) return undefined;
    return this.pins[selection.kind].find(pin => pin.id === selection.id);
  }

  listSymbols(zoom: number, bounds: LatLngBounds): MapSymbol[] {
    if (
      this.layout?.zoom !== zoom ||
      !this.layout.bounds.contains(bounds.pad(EDGE_PADDING_RATIO))
    ) {
      this.layout = this.createLayout(zoom, bounds.pad(LAYOUT_PADDING_RATIO));
    }
    return this.layout.symbols.filter(createBoundsFilter(bounds));
  }

  private createLayout(zoom: number, bounds: LatLngBounds): Layout {
    const selectedPin = this.findSelectedPin();
    const items = KINDS_BY_PRIORITY.filter(kind => this.visibility[kind]).flatMap(kind =>
      this.getIndex(kind, selectedPin).listItems(zoom, bounds),
    );
    if (selectedPin) items.unshift(selectedPin);
    const isInBounds = createBoundsFilter(bounds);
    const towns = this.towns.filter(
      ([, lat, lon, minZoom]) => minZoom <= zoom && isInBounds({ lat, lon }),
    );
    return { zoom, bounds, symbols: layOutSymbols({ zoom, items, selectedPin, towns }) };
  }

  private getIndex(kind: MapPinKind, selectedPin: Pin | undefined): PinIndex {
    const index =
      this.indexes.get(kind) ??
      new PinIndex(
        kind,
        this.pins[kind].filter(pin => pin !== selectedPin),
      );
    this.indexes.set(kind, index);
    return index;
  }

  private invalidateLayout(): void {
    this.layout = undefined;
    this.handleChange();
  }
}
