import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { Catch } from '../domain/catch';
import {
  createCatchFormSchema,
  type CatchFormInput,
  type CatchFormOutput,
} from '../domain/catchForm';
import { discardPhoto } from '../services/photoFiles';
import { saveCatch } from '../services/saveCatch';
import { useDataAction } from './useData';
import { useRuntime } from './useRuntime';

export type CatchFormControl = Control<CatchFormInput, unknown, CatchFormOutput>;

/** Deletes a prepared photo's temporary files when it is replaced or the form closes. */
function usePreparedPhotoCleanup(control: CatchFormControl) {
  const { files } = useRuntime();
  const photo = useWatch({ control, name: 'photo' });
  const { photoPath, thumbnailPath } = photo?.kind === 'prepared' ? photo : {};
  useEffect(
    () => () => {
      if (photoPath && thumbnailPath) {
        void discardPhoto(files, { photoPath, thumbnailPath });
      }
    },
    [files, photoPath, thumbnailPath],
  );
}

export function useCatchForm(defaultValues: CatchFormInput, original: Catch | null) {
  const { clock } = useRuntime();
  const schema = createCatchFormSchema(() => clock.now());
  const form = useForm({ defaultValues, resolver: zodResolver(schema), mode: 'onTouched' });
  // A preloaded editor gets new defaults when it opens.
  const appliedDefaultsRef = useRef(defaultValues);
  useLayoutEffect(() => {
    if (defaultValues !== appliedDefaultsRef.current) {
      appliedDefaultsRef.current = defaultValues;
      form.reset(defaultValues, { keepDirtyValues: true });
    }
  }, [form, defaultValues]);
  const saving = useDataAction(['catches'], (runtime, values: CatchFormOutput) =>
    saveCatch(runtime, values, original),
  );
  usePreparedPhotoCleanup(form.control);
  return { form, saving };
}
