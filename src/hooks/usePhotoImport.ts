import { preparePhoto } from '../services/photoFiles';
import { useDataAction } from './useData';

/** Prepares the image at the given path or, given null, one that the user picks in the gallery. */
export function usePhotoImport() {
  return useDataAction([], async (runtime, capturedPath: string | null) => {
    const sourcePath = capturedPath ?? (await runtime.imagePicker.pickImage());
    return sourcePath === null ? null : preparePhoto(runtime, sourcePath);
  });
}
