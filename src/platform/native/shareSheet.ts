import Share from 'react-native-share';
import type { ShareSheet } from '../documents';
import { convertPathToUri } from './fileUris';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const result = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return result.success;
  },
};
