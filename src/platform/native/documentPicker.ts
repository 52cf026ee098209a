import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../documents';
import { fileStore } from './fileStore';
import { convertUriToPath, getParentDirectory } from './fileUris';
import { moveToCache } from './temporaryFiles';

async function selectDocument(kind: 'csv' | 'zip') {
  // Android's providers disagree on the MIME types of CSV and ZIP, so a filter disables valid files.
  const type = Platform.OS === 'android' ? '*/*' : types[kind];
  try {
    const [document] = await pick({ type: [type].flat() });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const document = await selectDocument(kind);
    if (!document) return null;

    const fileName = `document.${kind}`;
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`Copying the document failed: ${copy.copyError}`);

    const copyPath = convertUriToPath(copy.localUri);
    const path = await moveToCache(copyPath, kind);
    // The library creates one directory per copy.
    await fileStore.remove(getParentDirectory(copyPath));
    return { name: document.name ?? fileName, path };
  },
};
