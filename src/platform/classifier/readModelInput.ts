import { toByteArray } from 'base64-js';
import { decode as decodeJpeg } from 'jpeg-js';
import type { AppServices } from '../appServices';
import type { ResizeOptions } from '../media';

type ImageServices = Pick<AppServices, 'files' | 'imageResizer'>;

/** The model takes uint8 RGB pixels of shape [1, 192, 192, 3]. */
const INPUT_SIZE_PX = 192;
const ROW_BYTE_COUNT = INPUT_SIZE_PX * 3;
/** The size of a copy that is decoded only for its aspect ratio. */
const PROBE_SIZE_PX = 32;
/** A narrower image shows an upright fish, which a crop would cut. */
const MAX_CROPPED_ASPECT_RATIO = 2.5;

/** Returns null for an unreadable image. */
async function decodeResized(
  { files, imageResizer }: ImageServices,
  imagePath: string,
  options: Omit<ResizeOptions, 'quality'>,
) {
  const resizedPath = await imageResizer
    .resize(imagePath, { ...options, quality: 95 })
    .catch(() => null);
  if (resizedPath === null) {
    return null;
  }
  try {
    const jpegBytes = toByteArray(await files.readBase64(resizedPath));
    return decodeJpeg(jpegBytes, { useTArray: true, formatAsRGBA: false });
  } finally {
    await files.remove(resizedPath);
  }
}

/**
 * Stretches a landscape image to a square. Of a portrait image it takes the central square, because
 * stretching would flatten the fish in the framing guide. Returns null for an unreadable image.
 */
export async function readModelInput(
  services: ImageServices,
  imagePath: string,
  thumbnailPath: string,
): Promise<Uint8Array | null> {
  const probe = await decodeResized(services, thumbnailPath, {
    sizePx: PROBE_SIZE_PX,
    mode: 'contain',
  });
  if (probe === null) {
    return null;
  }
  const aspectRatio = probe.height / probe.width;
  const mode = aspectRatio > 1 && aspectRatio <= MAX_CROPPED_ASPECT_RATIO ? 'cover' : 'stretch';
  const image = await decodeResized(services, imagePath, { sizePx: INPUT_SIZE_PX, mode });
  if (image === null) {
    return null;
  }
  const topRow = Math.floor((image.height - INPUT_SIZE_PX) / 2);
  return image.data.slice(topRow * ROW_BYTE_COUNT, (topRow + INPUT_SIZE_PX) * ROW_BYTE_COUNT);
}
