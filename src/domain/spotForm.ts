import { z } from 'zod';
import { JURISDICTIONS } from './region';
import { MAX_SPOT_NAME_LENGTH, MAX_SPOT_NOTE_LENGTH, SPOT_RATINGS, type Spot } from './spot';

/** Each issue's message is a key of `map.errors`. */
export const spotFormSchema = z.object({
  name: z
    .string()
    .overwrite(name => name.replace(/\s+/g, ' ').trim())
    .min(1, 'nameMissing')
    .max(MAX_SPOT_NAME_LENGTH, 'nameTooLong'),
  rating: z.literal(SPOT_RATINGS).nullable(),
  location: z
    .object({ lat: z.number(), lon: z.number(), stateCode: z.enum(JURISDICTIONS) })
    .nullable()
    .transform((location, context) => {
      if (location === null) {
        context.addIssue('positionMissing');
      }
      return location ?? z.NEVER;
    }),
  waterId: z.string().nullable(),
  note: z.string().trim().max(MAX_SPOT_NOTE_LENGTH, 'noteTooLong'),
});

export type SpotFormInput = z.input<typeof spotFormSchema>;
export type SpotFormOutput = z.output<typeof spotFormSchema>;
export type SpotLocation = SpotFormOutput['location'];

export const EMPTY_SPOT_FORM: SpotFormInput = {
  name: '',
  rating: null,
  location: null,
  waterId: null,
  note: '',
};

export function createFormFromSpot(spot: Spot): SpotFormInput {
  const { name, rating, lat, lon, stateCode, waterId, note } = spot;
  return { name, rating, location: { lat, lon, stateCode }, waterId, note };
}
