import sharp from 'sharp';

import type { Fish } from './geometry/fish';
import { IMAGE_HEIGHT, IMAGE_WIDTH, type Viewport } from './geometry/viewport';
import { drawAdiposeFin } from './parts/adiposeFin';
import { drawAppendages, drawFreeSpine, drawScutes } from './parts/appendages';
import { drawEyes } from './parts/eyes';
import { drawGills } from './parts/gills';
import { drawLateralLine } from './parts/lateralLine';
import { drawMouth, traceGape } from './parts/mouth';
import { drawFinShadow, drawRayedFin } from './parts/rayedFin';
import { clipTo, createDocument, createElement, INK, strokeLine, toPathData } from './parts/svg';
import { renderSkin } from './skin/renderSkin';

const UNBOUNDED_AREA = 'M-99 -99H199V99H-99Z';

function drawBody(fish: Fish, skin: string): string {
  const { topEdge, bottomEdge } = fish.body;
  const contour = [...topEdge.slice(0, -2).reverse(), ...bottomEdge.slice(0, -2)];
  const finShadows = fish.fins.filter(fin => fin.name === 'pectoral').map(drawFinShadow);
  const gape = traceGape(fish);
  return clipTo(
    'gape',
    UNBOUNDED_AREA + (gape.length > 0 ? toPathData(gape) : ''),
    skin,
    clipTo(
      'body',
      toPathData(contour),
      drawLateralLine(fish),
      drawGills(fish),
      drawEyes(fish),
      ...finShadows,
    ),
    strokeLine(contour, INK, 0.16, 0.72),
  );
}

function drawFarPelvicFin({ drawing, fins, seed }: Fish): string {
  const fin = fins.find(({ name }) => name === 'pelvic');
  if (!fin || !drawing.fins.pelvic?.isFarSideVisible) return '';
  return createElement('g', { transform: 'translate(-6 -1.2)' }, drawRayedFin(fin, seed));
}

/** Returns the RGBA pixels of the detail image. */
export async function renderFish(fish: Fish, viewport: Viewport): Promise<Buffer> {
  const { scale, offsetX, offsetY } = viewport;
  const pairedFins = fish.fins.filter(({ name }) => name === 'pectoral' || name === 'pelvic');
  const medianFins = fish.fins.filter(fin => !pairedFins.includes(fin));
  const scene = createElement(
    'g',
    { transform: `translate(${offsetX} ${offsetY}) scale(${scale})` },
    drawAppendages(fish, 'far'),
    drawFarPelvicFin(fish),
    drawAdiposeFin(fish),
    ...medianFins.map((fin, index) => drawRayedFin(fin, fish.seed + index)),
    drawBody(fish, await renderSkin(fish, scale)),
    drawScutes(fish),
    ...pairedFins.map((fin, index) => drawRayedFin(fin, fish.seed + index)),
    ...fish.spines.map(drawFreeSpine),
    drawMouth(fish),
    drawAppendages(fish, 'near'),
  );
  return sharp(Buffer.from(createDocument(IMAGE_WIDTH, IMAGE_HEIGHT, scene)))
    .raw()
    .toBuffer();
}
