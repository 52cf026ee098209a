import { useCallback, useEffect, useRef, useState } from 'react';
import type { PreparedPhoto } from '../domain/catchForm';
import { interpretPredictions } from '../domain/scanResult';
import { discardFiles, discardPhoto, preparePhoto } from '../services/photoFiles';
import { recordUsage } from '../services/recordUsage';
import { useDataAction, useDataQuery } from './useData';
import { useRuntime } from './useRuntime';

type ScanPhotoState =
  | { status: 'none' | 'preparing' }
  /** `photo` is null for an unreadable image. */
  | { status: 'prepared'; photo: PreparedPhoto | null };

/** Owns the scanned photo's temporary files, also if they appear only after the user has left. */
export function useScanPhoto() {
  const runtime = useRuntime();
  const [state, setState] = useState<ScanPhotoState>({ status: 'none' });
  const preparationRef = useRef<Promise<PreparedPhoto | null>>(null);
  const isMountedRef = useRef(false);

  const discardOwnedPhoto = useCallback(() => {
    void preparationRef.current?.then(photo => photo && discardPhoto(runtime.files, photo));
    preparationRef.current = null;
  }, [runtime]);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      discardOwnedPhoto();
    };
  }, [discardOwnedPhoto]);

  /** Consumes the temporary file at `sourcePath`. */
  async function prepare(sourcePath: string) {
    if (!isMountedRef.current) {
      return discardFiles(runtime.files, [sourcePath]);
    }
    discardOwnedPhoto();
    const preparation = preparePhoto(runtime, sourcePath).catch(() => null);
    preparationRef.current = preparation;
    setState({ status: 'preparing' });
    const photo = await preparation;
    if (preparationRef.current === preparation) {
      setState({ status: 'prepared', photo });
    }
  }

  const galleryPick = useDataAction([], async ({ imagePicker }) => {
    const sourcePath = await imagePicker.pickImage();
    if (sourcePath !== null) {
      void prepare(sourcePath);
    }
  });

  return {
    state,
    prepare,
    galleryPick,
    reset() {
      discardOwnedPhoto();
      setState({ status: 'none' });
    },
    /** Leaves the files to their next owner. */
    releaseOwnership() {
      preparationRef.current = null;
    },
  };
}

/** Fails if the model cannot be loaded or run. */
export function useScanResult(photo: PreparedPhoto | null) {
  return useDataQuery(['device', 'scan', photo?.photoPath], async runtime => {
    const predictions = photo
      ? await runtime.classifier.classify(photo.photoPath, photo.thumbnailPath)
      : [];
    void recordUsage(runtime, 'photoScanned');
    return interpretPredictions(predictions, runtime.catalog.allSpecies);
  });
}
