import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../media';
import { convertUriToPath } from './fileUris';
import { moveToCache } from './temporaryFiles';

export const imagePicker: ImagePicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // Otherwise iOS returns HEIC data under a .jpg name.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) return null;

    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      const cause = response.errorMessage ?? response.errorCode ?? 'no asset';
      throw new Error(`The image picker failed: ${cause}`);
    }
    const path = convertUriToPath(uri);
    return moveToCache(path, path.slice(path.lastIndexOf('.') + 1));
  },
};
