import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { findSpot } from '../db/spotRepository';
import { toStateCode } from '../domain/region';
import type { Spot } from '../domain/spot';
import {
  createFormFromSpot,
  EMPTY_SPOT_FORM,
  spotFormSchema,
  type SpotFormInput,
  type SpotFormOutput,
} from '../domain/spotForm';
import { getWaterRegion, type Water } from '../domain/water';
import type { SpotEditorParams } from '../navigation/routes';
import type { AppRuntime } from '../services/appRuntime';
import { findJurisdiction } from '../services/findJurisdiction';
import { saveSpot } from '../services/saveSpot';
import { useDataAction, useDataQuery } from './useData';
import { useWatersLoader } from './useWaters';

export type SpotFormControl = Control<SpotFormInput, unknown, SpotFormOutput>;

async function createPrefilledForm(
  runtime: AppRuntime,
  params: SpotEditorParams,
  waters: Water[],
): Promise<SpotFormInput> {
  const water = waters.find(({ id }) => id === params.waterId);
  const { lat = water?.lat, lon = water?.lon } = params;
  if (lat === undefined || lon === undefined) {
    return EMPTY_SPOT_FORM;
  }
  // A water's listed state is more reliable than the simplified outlines.
  const stateCode = water
    ? (toStateCode(getWaterRegion(water)) ?? 'ABROAD')
    : await findJurisdiction(runtime, { lat, lon });
  return {
    ...EMPTY_SPOT_FORM,
    name: water?.name ?? '',
    location: { lat, lon, stateCode },
    waterId: water?.id ?? null,
  };
}

/** What the editor starts with. It is read once per `editorKey`, and no write reloads it. */
export function useSpotEditorData(editorKey: string, params: SpotEditorParams) {
  const loadWaters = useWatersLoader();
  return useDataQuery(['device', 'spotEditor', editorKey], async runtime => {
    const waters = await loadWaters();
    const original = params.spotId ? await findSpot(runtime.userDatabase, params.spotId) : null;
    const defaultValues = original
      ? createFormFromSpot(original)
      : await createPrefilledForm(runtime, params, waters);
    return { original, defaultValues, waters };
  });
}

export function useSpotForm(defaultValues: SpotFormInput, original: Spot | null) {
  const form = useForm({ defaultValues, resolver: zodResolver(spotFormSchema) });
  const saving = useDataAction(['spots', 'catches'], (runtime, values: SpotFormOutput) =>
    saveSpot(runtime, values, original),
  );
  return { form, saving };
}
