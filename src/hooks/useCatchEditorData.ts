import { findCatch, listCatchHistory } from '../db/catchRepository';
import { findSpot } from '../db/spotRepository';
import {
  createEmptyCatchForm,
  createFormFromCatch,
  createSpotLocation,
  type CatchFormInput,
} from '../domain/catchForm';
import type { StateCode } from '../domain/region';
import type { CatchEditorParams } from '../navigation/routes';
import type { AppRuntime } from '../services/appRuntime';
import { useDataQuery } from './useData';
import { useLocale } from './useLocale';
import { useGermanHomeState } from './useSettings';

async function createPrefilledForm(
  { userDatabase, clock }: AppRuntime,
  { speciesId, spotId, photo, scannerConfidence }: CatchEditorParams,
  homeState: StateCode | null,
): Promise<CatchFormInput> {
  const emptyForm = createEmptyCatchForm(clock.now(), homeState);
  const spot = spotId ? await findSpot(userDatabase, spotId) : null;
  return {
    ...emptyForm,
    speciesId: speciesId ?? '',
    photo: photo ? { kind: 'prepared', ...photo } : null,
    location: spot ? createSpotLocation(spot) : emptyForm.location,
    scannerConfidence: scannerConfidence ?? null,
  };
}

/** What the editor starts with. It is read once per `editorKey`, and no write reloads it. */
export function useCatchEditorData(editorKey: string, params: CatchEditorParams) {
  const { language } = useLocale();
  const homeState = useGermanHomeState();
  return useDataQuery(['device', 'catchEditor', editorKey], async runtime => {
    const original = params.catchId ? await findCatch(runtime.userDatabase, params.catchId) : null;
    const defaultValues = original
      ? createFormFromCatch(original, language)
      : await createPrefilledForm(runtime, params, homeState);
    return { original, defaultValues, history: await listCatchHistory(runtime.userDatabase) };
  });
}
