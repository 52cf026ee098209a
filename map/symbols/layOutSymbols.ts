import type { MapPinKind } from '../../src/domain/mapMessages';
import type { TownRow } from '../tileFormat';
import { CollisionGrid, type Box } from './CollisionGrid';
import {
  estimateLabelSize,
  getBoxPosition,
  getClusterBox,
  getLabelBox,
  getPinBox,
  getTownBox,
} from './symbolBoxes';
import type {
  Cluster,
  ClusterSymbol,
  LabelSide,
  MapSymbol,
  Pin,
  PinSymbol,
  TownSymbol,
} from './types';

const MIN_LABEL_ZOOM: Record<MapPinKind, number> = { spot: 0, water: 8, shop: 10 };
const PIN_LABEL_SIDES: LabelSide[] = ['right', 'left', 'below', 'above'];
const SPOT_LABEL_SIDES: LabelSide[] = ['right', 'left', 'above'];
const TOWN_LABEL_SIDES: LabelSide[] = ['above', 'below', 'right', 'left'];
/** Towns that appear at or below this zoom are labelled first, and clusters move aside for them. */
const MAX_CITY_ZOOM = 5;
/** A town is emphasised once the map is this many levels above the town's minimum zoom. */
const MAJOR_TOWN_ZOOM_OFFSET = 2;
const MAX_MAJOR_TOWN_ZOOM = 8;

/** A cluster has no exact position, so it may move by one of these offsets to avoid an overlap. */
const CLUSTER_OFFSETS_PX = [
  { x: 0, y: 0 },
  ...[10, 20, 30, 40].flatMap(radius =>
    [0, 1, 2, 3, 4, 5, 6, 7].map(step => ({
      x: radius * Math.sin((step * Math.PI) / 4),
      y: radius * Math.cos((step * Math.PI) / 4),
    })),
  ),
];

function layOutPin(grid: CollisionGrid, zoom: number, pin: Pin, isSelected: boolean): PinSymbol {
  const anchor = getPinBox(pin, zoom);
  const size = estimateLabelSize(pin.name, Boolean(pin.rating));
  const sides = pin.kind === 'spot' ? SPOT_LABEL_SIDES : PIN_LABEL_SIDES;
  const hasLabel = isSelected || zoom >= MIN_LABEL_ZOOM[pin.kind];
  const freeSide = grid.occupyFirstFree(hasLabel ? sides : [], side =>
    getLabelBox(anchor, size, side),
  );
  return {
    ...pin,
    type: 'pin',
    isSelected,
    labelSide: freeSide ?? (isSelected ? 'right' : undefined),
  };
}

function layOutCluster(grid: CollisionGrid, zoom: number, cluster: Cluster): ClusterSymbol {
  const box = getClusterBox(cluster, zoom);
  const moveBox = ({ x, y }: Pick<Box, 'x' | 'y'>) => ({ ...box, x: box.x + x, y: box.y + y });
  const offset = grid.occupyFirstFree(CLUSTER_OFFSETS_PX, moveBox);
  if (!offset) grid.occupy(box);
  return { ...cluster, ...getBoxPosition(offset ? moveBox(offset) : box, zoom), type: 'cluster' };
}

function layOutTown(grid: CollisionGrid, zoom: number, town: TownRow): TownSymbol[] {
  const [name, lat, lon, minZoom] = town;
  const dot = getTownBox({ lat, lon }, zoom);
  const size = estimateLabelSize(name);
  const labelSide = grid.occupyFirstFree(TOWN_LABEL_SIDES, side => getLabelBox(dot, size, side));
  if (!labelSide) return [];
  grid.occupy(dot);
  const isMajor =
    minZoom <=
    Math.max(MAX_CITY_ZOOM, Math.min(zoom - MAJOR_TOWN_ZOOM_OFFSET, MAX_MAJOR_TOWN_ZOOM));
  return [{ type: 'town', name, lat, lon, isMajor, labelSide }];
}

interface LayoutInput {
  zoom: number;
  /** Sorted by label priority. Includes `selectedPin`. */
  items: (Pin | Cluster)[];
  selectedPin: Pin | undefined;
  towns: TownRow[];
}

/** Chooses the labels of one zoom level so that none overlaps a pin or another label. */
export function layOutSymbols({ zoom, items, selectedPin, towns }: LayoutInput): MapSymbol[] {
  const pins = items.filter(item => 'id' in item);
  const isPrimary = (pin: Pin) => pin === selectedPin || pin.kind === 'spot';
  const layOutPins = (grid: CollisionGrid, list: Pin[]) =>
    list.map(pin => layOutPin(grid, zoom, pin, pin === selectedPin));
  const layOutTowns = (grid: CollisionGrid, isIncluded: (minZoom: number) => boolean) =>
    towns
      .filter(([, , , minZoom]) => isIncluded(minZoom))
      .flatMap(town => layOutTown(grid, zoom, town));
  const layOutPrimaryLabels = (grid: CollisionGrid) => [
    ...layOutPins(grid, pins.filter(isPrimary)),
    ...layOutTowns(grid, minZoom => minZoom <= MAX_CITY_ZOOM),
  ];
  const pinBoxes = pins.map(pin => getPinBox(pin, zoom));

  // A first pass moves the clusters away from the primary labels where there is room.
  const clusterGrid = new CollisionGrid(pinBoxes);
  layOutPrimaryLabels(clusterGrid);
  const clusters = items
    .filter(item => 'count' in item)
    .map(cluster => layOutCluster(clusterGrid, zoom, cluster));

  const grid = new CollisionGrid([
    ...pinBoxes,
    ...clusters.map(cluster => getClusterBox(cluster, zoom)),
  ]);
  return [
    ...clusters,
    ...layOutPrimaryLabels(grid),
    ...layOutPins(
      grid,
      pins.filter(pin => !isPrimary(pin)),
    ),
    ...layOutTowns(grid, minZoom => minZoom > MAX_CITY_ZOOM),
  ];
}
