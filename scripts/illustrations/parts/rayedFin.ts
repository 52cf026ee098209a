import { type Fin, traceFinEdge, traceFinOutline } from '../geometry/fins';
import { mixColors } from '../math/color';
import { lerp, sampleEvenly } from '../math/interpolation';
import { createRandom } from '../math/noise';
import { getDistance, translatePoint } from '../math/point';
import {
  blur,
  clipTo,
  createElement,
  defineLinearGradient,
  fillCircle,
  fillPolygon,
  type GradientStop,
  INK,
  strokeLine,
  toPathData,
  traceRibbon,
  WHITE,
} from './svg';

/** One strip per ray, so that the gradient follows the fan from the base to the margin. */
function drawMembrane({ name, style, getPoint }: Fin): string {
  const [baseColor, tipColor] = style.colors;
  const stops: GradientStop[] = [
    [0, mixColors(baseColor, INK, name === 'pectoral' ? 0 : 0.16), 1],
    [0.2, baseColor, 1],
    [0.68, tipColor, 1],
    [0.84, mixColors(tipColor, WHITE, 0.08), 1],
    [0.97, style.margin ?? mixColors(tipColor, WHITE, 0.16), 1],
  ];
  const step = 1 / (style.rays - 1);
  return sampleEvenly(style.rays, (position, index) => {
    const id = `${name}-strip-${index}`;
    const start = Math.max(0, position - step / 2);
    const end = Math.min(1, position + step);
    const strip = [
      ...sampleEvenly(8, reach => getPoint(start, reach * 1.2)),
      ...sampleEvenly(8, reach => getPoint(end, (1 - reach) * 1.2)),
    ];
    return (
      defineLinearGradient(id, getPoint(position, 0), getPoint(position, 1), stops) +
      fillPolygon(strip, `url(#${id})`)
    );
  }).join('');
}

function drawSoftRay({ style, getPoint }: Fin, position: number, shadeOpacity: number): string {
  const step = 1 / (style.rays - 1);
  const rayColor = mixColors(style.colors[1], INK, 0.66);
  const spacing = getDistance(getPoint(0.5, 0.7), getPoint(0.5 + step, 0.7));
  const width = Math.min(0.2, spacing * 0.2);
  const traceRay = (offset: number, startReach: number, spread = 0) =>
    sampleEvenly(7, fraction =>
      getPoint(position + (offset + spread * fraction) * step, lerp(startReach, 1, fraction)),
    );
  const stem = sampleEvenly(5, fraction => getPoint(position, fraction * 0.5));
  return [
    strokeLine(traceRay(0, 0), rayColor, spacing * 0.5, shadeOpacity),
    strokeLine(traceRay(0.45, 0.12), WHITE, width * 1.3, 0.2),
    strokeLine(stem, rayColor, width, 0.5),
    strokeLine(traceRay(0, 0.5, -0.2), rayColor, width * 0.55, 0.5),
    strokeLine(traceRay(0, 0.5, 0.2), rayColor, width * 0.55, 0.5),
  ].join('');
}

function drawSpine({ style, getPoint }: Fin, position: number): string {
  const outline = traceRibbon(
    reach => getPoint(position, reach * (style.spines > 3 ? 1.05 : 1)),
    reach => lerp(0.55, 0.07, reach ** 1.5),
    8,
  );
  const highlight = sampleEvenly(6, reach => getPoint(position, reach * 0.8));
  return (
    fillPolygon(outline, mixColors(style.colors[0], INK, 0.6), 0.95) +
    strokeLine(highlight, WHITE, 0.12, 0.42)
  );
}

function drawPattern({ name, style, getPoint }: Fin, random: () => number): string {
  const { spots, blotch, leadingEdge, rays } = style;
  const shapes: string[] = [];
  if (spots) {
    const step = 1 / (rays - 1);
    const cells = sampleEvenly(spots.rows, (_, row) =>
      sampleEvenly(rays - 1, (__, ray) => ({ row, ray })),
    )
      .flat()
      .filter(({ ray }) => ray * step >= spots.start && ray * step <= spots.end);
    for (const { row, ray } of cells.filter(() => random() < spots.density)) {
      const position = (ray + 0.3 + random() * 0.4) * step;
      const reach = (row + 0.55 + random() * 0.6) / (spots.rows + 0.4);
      const dash = [getPoint(position, reach - 0.025), getPoint(position, reach + 0.025)];
      const width = spots.radius * lerp(1.1, 2.1, random());
      shapes.push(strokeLine(dash, spots.color, width, lerp(0.55, 0.9, random())));
    }
  }
  if (blotch) shapes.push(fillCircle(getPoint(blotch.position, 0.5), blotch.radius, blotch.color));
  const edge = sampleEvenly(10, reach => getPoint(0, reach));
  shapes.push(
    ...leadingEdge.map((color, index) => strokeLine(edge, color, 1.5 + index * 1.1)).reverse(),
  );
  return shapes.length > 0 ? blur(`${name}-pattern`, 0.14, ...shapes) : '';
}

export function drawFinShadow(fin: Fin): string {
  const shadow = traceFinOutline(fin).map(point => translatePoint(point, 0.3, 0.8));
  return blur(`${fin.name}-shadow`, 0.45, fillPolygon(shadow, INK, 0.22));
}

export function drawRayedFin(fin: Fin, seed: number): string {
  const { name, style, getPoint } = fin;
  const random = createRandom(seed);
  const outline = traceFinOutline(fin);
  const positions = sampleEvenly(style.rays, position => position);
  const edgeColor = mixColors(style.colors[1], INK, 0.7);
  const drawOuterRay = (position: number) =>
    fillPolygon(
      traceRibbon(
        reach => getPoint(position, reach),
        reach => lerp(0.34, 0.08, reach),
      ),
      edgeColor,
      0.6,
    );
  return [
    createElement(
      'g',
      { opacity: name === 'pectoral' ? 0.86 : 0.92 },
      clipTo(
        `${name}-outline`,
        toPathData(outline),
        drawMembrane(fin),
        ...positions
          .slice(style.spines)
          .map(position => drawSoftRay(fin, position, random() * 0.2)),
        drawPattern(fin, random),
      ),
    ),
    strokeLine(traceFinEdge(fin), edgeColor, 0.11, 0.6),
    style.leadingEdge.length === 0 ? drawOuterRay(0) : '',
    name === 'caudal' ? drawOuterRay(1) : '',
    ...positions.slice(0, style.spines).map(position => drawSpine(fin, position)),
  ].join('');
}
