import type { MapPinKind, MapPosition } from '../../src/domain/mapMessages';

export interface Pin extends MapPosition {
  kind: MapPinKind;
  id: string;
  name: string;
  rating?: number | null;
}

export interface Cluster extends MapPosition {
  kind: MapPinKind;
  count: number;
  getExpansionZoom(): number;
}

export type LabelSide = 'right' | 'left' | 'above' | 'below';

export interface PinSymbol extends Pin {
  type: 'pin';
  isSelected: boolean;
  /** Undefined if the label is hidden. */
  labelSide: LabelSide | undefined;
}

export interface ClusterSymbol extends Cluster {
  type: 'cluster';
}

export interface TownSymbol extends MapPosition {
  type: 'town';
  name: string;
  isMajor: boolean;
  labelSide: LabelSide;
}

export type MapSymbol = PinSymbol | ClusterSymbol | TownSymbol;
