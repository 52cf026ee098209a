import type { MapPinKind, MapPinReference } from '../../src/domain/mapMessages';
import type { TownRow } from '../tileFormat';
import { layOutSymbols } from './layOutSymbols';
import { PinIndex } from './PinIndex';
import type { MapSymbol, Pin } from './types';

const KINDS_BY_PRIORITY: MapPinKind[] = ['spot', 'shop', 'water'];

/** Holds what the app has sent, and derives the symbols of each zoom level from it on demand. */
export class SymbolModel {
  private readonly pins: Record<MapPinKind, Pin[]> = { water: [], spot: [], shop: [] };
  private visibility: Record<MapPinKind, boolean> = { water: true, spot: true, shop: true };
  private selection: MapPinReference | null = null;
  private towns: TownRow[] = [];
  private indexes: PinIndex[] | undefined;
  private readonly symbolsByZoom = new Map<number, MapSymbol[]>();

  constructor(private readonly handleChange: () => void) {}

  setPins(kind: MapPinKind, pins: Omit<Pin, 'kind'>[]): void {
    this.pins[kind] = pins.map(pin => ({ ...pin, kind }));
    this.invalidate();
  }

  setVisibility(visibility: Record<MapPinKind, boolean>): void {
    this.visibility = visibility;
    this.invalidate();
  }

  setSelection(selection: MapPinReference | null): void {
    this.selection = selection;
    this.invalidate();
  }

  setTowns(towns: TownRow[]): void {
    this.towns = towns;
    this.invalidate();
  }

  findSelectedPin(): Pin | undefined {
    const { selection } = this;
    if (!selection || !this.visibility[selection.kind]) return undefined;
    return this.pins[selection.kind].find(pin => pin.id === selection.id);
  }

  listSymbols(zoom: number): MapSymbol[] {
    const symbols = this.symbolsByZoom.get(zoom) ?? this.createSymbols(zoom);
    this.symbolsByZoom.set(zoom, symbols);
    return symbols;
  }

  private createSymbols(zoom: number): MapSymbol[] {
    const selectedPin = this.findSelectedPin();
    this.indexes ??= KINDS_BY_PRIORITY.filter(kind => this.visibility[kind]).map(kind => {
      const unselectedPins = this.pins[kind].filter(pin => pin !== selectedPin);
      return new PinIndex(kind, unselectedPins);
    });
    const items = this.indexes.flatMap(index => index.listItems(zoom));
    if (selectedPin) items.unshift(selectedPin);
    return layOutSymbols({ zoom, items, selectedPin, towns: this.towns });
  }

  private invalidate(): void {
    this.indexes = undefined;
    this.symbolsByZoom.clear();
    this.handleChange();
  }
}
