import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import type { SpeciesPictureVariant } from '../../src/domain/species';

import { createFish } from './geometry/fish';
import { fitViewport, IMAGE_HEIGHT, IMAGE_WIDTH, toPixel } from './geometry/viewport';
import { locateAnchor } from './markers/anchors';
import { drawMarkers } from './markers/drawMarkers';
import { layoutMarkers } from './markers/layoutMarkers';
import type { Point } from './math/point';
import type { IllustrationInput } from './readInput';
import { renderFish } from './renderFish';

const LIST_WIDTH = 420;
const RAW_FORMAT = { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, channels: 4 } as const;
const WEBP_OPTIONS = { quality: 76, alphaQuality: 70, effort: 2 };

export async function renderImages({
  speciesId,
  drawing,
  anchors,
}: IllustrationInput): Promise<Record<SpeciesPictureVariant, Buffer>> {
  const fish = createFish(drawing, crc32(speciesId));
  const viewport = fitViewport(fish);
  const pixels = await renderFish(fish, viewport);
  const isOnFish = ([x, y]: Point) =>
    Boolean(pixels[(Math.round(y) * IMAGE_WIDTH + Math.round(x)) * RAW_FORMAT.channels + 3]);
  const targets = anchors.map(anchor => toPixel(locateAnchor(fish, anchor), viewport));
  const overlay = Buffer.from(drawMarkers(layoutMarkers(targets, isOnFish)));

  const openImage = () => sharp(pixels, { raw: RAW_FORMAT });
  const [list, detail, features] = await Promise.all([
    openImage()
      .resize(LIST_WIDTH)
      .webp({ ...WEBP_OPTIONS, quality: 86 })
      .toBuffer(),
    openImage().webp(WEBP_OPTIONS).toBuffer(),
    openImage()
      .composite([{ input: overlay }])
      .webp(WEBP_OPTIONS)
      .toBuffer(),
  ]);
  return { list, detail, features };
}
