import { useCallback, useEffect, useRef, useState } from 'react';
import type { PreparedPhoto } from '../domain/catchForm';
import { interpretPredictions } from '../domain/scanResult';
import { discardPhoto, preparePhoto } from '../services/photoFiles';
import { recordUsage } from '../services/recordUsage';
import { useDataQuery } from './useData';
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

  const discardOwnedPhoto = useCallback(() => {
    void preparationRef.current?.then(photo => photo && discardPhoto(runtime.files, photo));
    preparationRef.current = null;
  }, [runtime]);
  useEffect(() => discardOwnedPhoto, [discardOwnedPhoto]);

  return {
    state,
    /** Consumes the temporary file at `sourcePath`. */
    async prepare(sourcePath: string) {
      discardOwnedPhoto();
      const preparation = preparePhoto(runtime, sourcePath).catch(() => null);
      preparationRef.current = preparation;
      setState({ status: 'preparing' });
      const photo = await preparation;
      if (preparationRef.current === preparation) {
        setState({ status: 'prepared', photo });
      }
    },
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
    const predictions = photo ? await runtime.classifier.classify(photo.photoPath) : [];
    void recordUsage(runtime, 'photoScanned');
    return interpretPredictions(predictions, runtime.catalog.allSpecies);
  });
}
