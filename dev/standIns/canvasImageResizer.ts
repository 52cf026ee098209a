import type { ImageResizer } from '../../src/platform/media';
import type { MemoryFileStore } from './memoryFileStore';

/** Bilinear filtering is several times faster than mipmaps, but aliases below this scale. */
const MIN_BILINEAR_SCALE = 1 / 3;

export async function encodeJpeg(
  image: CanvasImageSource,
  { width, height, quality }: { width: number; height: number; quality: number },
): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context) {
    const isBilinear = image instanceof ImageBitmap && width / image.width >= MIN_BILINEAR_SCALE;
    context.imageSmoothingQuality = isBilinear ? 'low' : 'high';
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Decoding applies the EXIF rotation, and encoding drops all metadata. */
export function createCanvasImageResizer(files: MemoryFileStore): ImageResizer {
  return {
    async resize(sourcePath, { sizePx, mode, quality }) {
      const bitmap = await createImageBitmap(new Blob([files.readBytes(sourcePath)]));
      const scale =
        mode === 'cover'
          ? sizePx / Math.min(bitmap.width, bitmap.height)
          : Math.min(1, sizePx / Math.max(bitmap.width, bitmap.height));
      const scaleSide = (side: number) =>
        mode === 'stretch' ? sizePx : Math.max(1, Math.round(side * scale));
      const bytes = await encodeJpeg(bitmap, {
        width: scaleSide(bitmap.width),
        height: scaleSide(bitmap.height),
        quality,
      });
      bitmap.close();
      return files.writeTemporaryFile('jpg', bytes);
    },
  };
}
