import { findCatch, listCatchHistory } from '../db/catchRepository';
import { findSpot } from '../db/spotRepository';
import type { CatchHistoryEntry } from '../domain/catch';
import {
  createEmptyCatchForm,
  createFormFromCatch,
  createSpotLocation,
  findTripJurisdiction,
  type CatchFormInput,
} from '../domain/catchForm';
import type { Jurisdiction } from '../domain/region';
import type { Spot } from '../domain/spot';
import type { CatchEditorParams } from '../navigation/routes';
import type { AppRuntime } from '../services/appRuntime';
import { useDataQuery } from './useData';
import { useLocale } from './useLocale';
import { useGermanHomeState } from './useSettings';

const RECENT_SPOT_COUNT = 3;

/** Newest first, without deleted spots. */
async function listRecentSpots(
  { userDatabase }: AppRuntime,
  history: CatchHistoryEntry[],
): Promise<Spot[]> {
  const spotIds = [...new Set(history.flatMap(entry => entry.spotId ?? []))];
  const spots = await Promise.all(
    spotIds.slice(0, RECENT_SPOT_COUNT).map(spotId => findSpot(userDatabase, spotId)),
  );
  return spots.filter(spot => spot !== null);
}

async function createPrefilledForm(
  { userDatabase, clock }: AppRuntime,
  { speciesId, spotId, photo, scannerConfidence }: CatchEditorParams,
  stateCode: Jurisdiction | null,
): Promise<CatchFormInput> {
  const emptyForm = createEmptyCatchForm(clock.now(), stateCode);
  const spot = spotId ? await findSpot(userDatabase, spotId) : null;
  return {
    ...emptyForm,
    speciesId: speciesId ?? '',
    photo: photo ? { kind: 'prepared', ...photo } : null,
    location: spot ? createSpotLocation(spot) : emptyForm.location,
    scannerConfidence: scannerConfidence ?? null,
  };
}

/**
 * What the editor starts with. A preloaded editor reads it again when it opens, for its `params`,
 * the current time and the history. After that, no write reloads it.
 */
export function useCatchEditorData(editorKey: string, params: CatchEditorParams, isOpen: boolean) {
  const { language } = useLocale();
  const homeState = useGermanHomeState();

  async function loadEditorData(runtime: AppRuntime) {
    const original = params.catchId ? await findCatch(runtime.userDatabase, params.catchId) : null;
    const history = await listCatchHistory(runtime.userDatabase);
    const tripJurisdiction = findTripJurisdiction(history[0], runtime.clock.now());
    const defaultValues = original
      ? createFormFromCatch(original, language)
      : await createPrefilledForm(
          runtime,
          params,
          params.stateCode ?? tripJurisdiction ?? homeState,
        );
    return {
      original,
      defaultValues,
      isStateAssumed: isOpen && !original && !params.stateCode && !params.spotId,
      tripJurisdiction,
      history,
      recentSpots: await listRecentSpots(runtime, history),
    };
  }

  return useDataQuery(['device', 'catchEditor', editorKey, isOpen], loadEditorData, {
    shouldKeepPrevious: true,
  });
}
