import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../media';
import { convertPathToUri } from './fileUris';
import { moveToCache } from './temporaryFiles';

/** The library applies the EXIF rotation itself. */
const ROTATION_DEGREES = 0;
/** iOS resolves any output directory against the document directory. */
const OUTPUT_DIRECTORY = null;
/** The metadata includes the GPS position. */
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resize(sourcePath, { sizePx, mode, quality }) {
    const { path } = await Resizer.createResizedImage(
      convertPathToUri(sourcePath),
      sizePx,
      sizePx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode, onlyScaleDown: mode === 'contain' },
    );
    return moveToCache(path, 'jpg');
  },
};
