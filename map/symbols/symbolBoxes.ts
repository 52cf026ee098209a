// The sizes in this file describe the elements that symbols.css draws.
import { CRS, latLng, point } from 'leaflet';
import type { MapPinKind, MapPosition } from '../../src/domain/mapMessages';
import type { Box } from './CollisionGrid';
import type { LabelSide } from './types';

const PIN_SIZE_PX = { water: 24, spot: 30, shop: 26 };
const CLUSTER_SIZE_PX = 34;
const TOWN_DOT_SIZE_PX = 8;
/** A spot's head is above its position, so that a water at the same position stays reachable. */
const SPOT_HEAD_OFFSET_PX = 26;

// Text widths are estimated, because measuring thousands of names would delay every zoom.
const CHARACTER_WIDTH_PX = 6.6;
const MAX_LABEL_WIDTH_PX = 128;
const LINE_HEIGHT_PX = 14;
const RATING_WIDTH_PX = 62;
const LABEL_PADDING_PX = 6;
const LABEL_GAP_PX = 1;

type Size = Pick<Box, 'width' | 'height'>;

function createSquare({ lat, lon }: MapPosition, zoom: number, sizePx: number): Box {
  const { x, y } = CRS.EPSG3857.latLngToPoint(latLng(lat, lon), zoom);
  return { x, y, width: sizePx, height: sizePx };
}

export function getBoxPosition({ x, y }: Box, zoom: number): MapPosition {
  const { lat, lng } = CRS.EPSG3857.pointToLatLng(point(x, y), zoom);
  return { lat, lon: lng };
}

export function getPinBox(pin: MapPosition & { kind: MapPinKind }, zoom: number): Box {
  const box = createSquare(pin, zoom, PIN_SIZE_PX[pin.kind]);
  return pin.kind === 'spot' ? { ...box, y: box.y - SPOT_HEAD_OFFSET_PX } : box;
}

export function getClusterBox(position: MapPosition, zoom: number): Box {
  return createSquare(position, zoom, CLUSTER_SIZE_PX);
}

export function getTownBox(position: MapPosition, zoom: number): Box {
  return createSquare(position, zoom, TOWN_DOT_SIZE_PX);
}

export function estimateLabelSize(text: string, hasRating = false): Size {
  const textWidth = text.length * CHARACTER_WIDTH_PX;
  const width = Math.max(Math.min(textWidth, MAX_LABEL_WIDTH_PX), hasRating ? RATING_WIDTH_PX : 0);
  const lineCount = (textWidth > MAX_LABEL_WIDTH_PX ? 2 : 1) + (hasRating ? 1 : 0);
  return { width: width + LABEL_PADDING_PX, height: lineCount * LINE_HEIGHT_PX + LABEL_PADDING_PX };
}

export function getLabelBox(anchor: Box, size: Size, side: LabelSide): Box {
  const deltaX = (anchor.width + size.width) / 2 + LABEL_GAP_PX;
  const deltaY = (anchor.height + size.height) / 2 + LABEL_GAP_PX;
  const { x, y } = anchor;
  const centers = {
    right: { x: x + deltaX, y },
    left: { x: x - deltaX, y },
    above: { x, y: y - deltaY },
    below: { x, y: y + deltaY },
  };
  return { ...centers[side], ...size };
}
