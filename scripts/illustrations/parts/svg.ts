import { type Curve, sampleEvenly } from '../math/interpolation';
import { getAngle, type Path, type Point, projectPoint } from '../math/point';

export const INK = '#1d1a12';
export const WHITE = '#fffdf4';

type Attributes = Record<string, string | number>;

export function createElement(tag: string, attributes: Attributes, ...children: string[]): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => `${name}="${typeof value === 'number' ? value.toFixed(3) : value}"`)
    .join(' ');
  return `<${tag} ${attributeText}>${children.join('')}</${tag}>`;
}

export function createDocument(width: number, height: number, ...children: string[]): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return createElement('svg', attributes, ...children);
}

export function toPathData(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function fillPolygon(points: readonly Point[], fill: string, opacity = 1): string {
  return createElement('path', { d: `${toPathData(points)}Z`, fill, 'fill-opacity': opacity });
}

export function strokeLine(
  points: readonly Point[],
  stroke: string,
  width: number,
  opacity = 1,
): string {
  return createElement('path', {
    d: toPathData(points),
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
  });
}

export function fillEllipse([cx, cy]: Point, [rx, ry]: Point, fill: string, opacity = 1): string {
  return createElement('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });
}

export function fillCircle(center: Point, radius: number, fill: string, opacity = 1): string {
  return fillEllipse(center, [radius, radius], fill, opacity);
}

/** Outline of a stroke of variable width along `path`. */
export function traceRibbon(path: Path, getWidth: Curve, sampleCount = 20): Point[] {
  const traceSide = (degrees: number) =>
    sampleEvenly(sampleCount, fraction => {
      const tangent = getAngle(path(fraction - 0.01), path(fraction + 0.01));
      return projectPoint(path(fraction), tangent + degrees, getWidth(fraction) / 2);
    });
  return [...traceSide(-90), ...traceSide(90).reverse()];
}

/** A line that thins out at both ends, like a pen stroke. */
export function strokeTapered(path: Path, color: string, width: number, opacity: number): string {
  const getWidth: Curve = fraction => width * Math.sin(Math.PI * fraction) ** 0.6;
  return fillPolygon(traceRibbon(path, getWidth), color, opacity);
}

export type GradientStop = readonly [offset: number, color: string, opacity: number];

function createStops(stops: readonly GradientStop[]): string[] {
  return stops.map(([offset, color, opacity]) =>
    createElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );
}

export function defineLinearGradient(
  id: string,
  [x1, y1]: Point,
  [x2, y2]: Point,
  stops: readonly GradientStop[],
): string {
  const attributes = { id, x1, y1, x2, y2, gradientUnits: 'userSpaceOnUse' };
  return createElement('linearGradient', attributes, ...createStops(stops));
}

export function defineRadialGradient(id: string, stops: readonly GradientStop[]): string {
  return createElement('radialGradient', { id }, ...createStops(stops));
}

export function clipTo(id: string, pathData: string, ...children: string[]): string {
  const shape = createElement('path', { d: pathData, 'clip-rule': 'evenodd' });
  return (
    createElement('clipPath', { id }, shape) +
    createElement('g', { 'clip-path': `url(#${id})` }, ...children)
  );
}

export function blur(id: string, radius: number, ...children: string[]): string {
  const region = { id, x: '-40%', y: '-40%', width: '180%', height: '180%' };
  return (
    createElement('filter', region, createElement('feGaussianBlur', { stdDeviation: radius })) +
    createElement('g', { filter: `url(#${id})` }, ...children)
  );
}
