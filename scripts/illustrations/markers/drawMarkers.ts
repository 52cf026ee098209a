import { IMAGE_HEIGHT, IMAGE_WIDTH } from '../geometry/viewport';
import { createDocument, createElement, fillCircle, strokeLine, WHITE } from '../parts/svg';
import { type Marker, MARKER_RADIUS } from './layoutMarkers';

const DISC_COLOR = '#1b211a';
const DIGIT_COLOR = '#f2c230';

/** Center lines of the digits 1 to 5, so that the build needs no font. */
const DIGIT_PATHS = [
  'M-9 -13L3 -20V20',
  'M-12 -10C-11 -24 12 -24 12 -9C12 0 -2 8 -12 20H13',
  'M-12 -12C-8 -24 11 -23 11 -10C11 -4 5 -1 -1 -1C7 -1 12 3 12 9C12 24 -9 24 -13 12',
  'M-1 -20L-14 10H15M7 -4V20',
  'M11 -20H-9L-11 0C-2 -8 12 -4 12 8C12 24 -8 24 -12 13',
];

export const MAXIMUM_MARKER_COUNT = DIGIT_PATHS.length;

function drawMarker({ target, center }: Marker, digitPath: string): string {
  return [
    strokeLine([target, center], WHITE, 8, 0.6),
    fillCircle(target, 7.5, WHITE, 0.9),
    strokeLine([target, center], DISC_COLOR, 3.5),
    fillCircle(target, 5, DISC_COLOR),
    fillCircle(center, MARKER_RADIUS, DISC_COLOR),
    createElement('path', {
      d: digitPath,
      transform: `translate(${center.join(' ')})`,
      fill: 'none',
      stroke: DIGIT_COLOR,
      'stroke-width': 8,
    }),
  ].join('');
}

export function drawMarkers(markers: readonly Marker[]): string {
  const elements = DIGIT_PATHS.flatMap((digitPath, index) => {
    const marker = markers[index];
    return marker ? drawMarker(marker, digitPath) : [];
  });
  return createDocument(IMAGE_WIDTH, IMAGE_HEIGHT, ...elements);
}
