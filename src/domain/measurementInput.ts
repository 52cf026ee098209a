export const LENGTH_LIMITS_CM = { min: 1, max: 300 };
export const WEIGHT_LIMITS_G = { min: 1, max: 100_000 };

export type MeasurementError =
  | 'lengthInvalid'
  | 'lengthInMetres'
  | 'lengthRange'
  | 'weightInvalid'
  | 'weightInGrams'
  | 'weightRange';

/** `value` is null for an empty or invalid input. */
export interface ParsedMeasurement {
  value: number | null;
  error?: MeasurementError;
}

function checkRange(
  value: number,
  { min, max }: { min: number; max: number },
  error: MeasurementError,
): ParsedMeasurement {
  return value >= min && value <= max ? { value } : { value: null, error };
}

/** Accepts "45", "45,5", "45.5", "45," and "45 cm". */
export function parseLengthInput(input: string): ParsedMeasurement {
  const text = input
    .trim()
    .replace(/\s*cm$/i, '')
    .replace(',', '.');
  if (text === '') {
    return { value: null };
  }
  // "1,2" or "1,20" is a fish of 120 cm far more often than one of 1.2 cm.
  if (/^[0-2]?\.\d+$|\d\s*m$/.test(text)) {
    return { value: null, error: 'lengthInMetres' };
  }
  if (!/^\d+(\.\d{0,2})?$/.test(text)) {
    return { value: null, error: 'lengthInvalid' };
  }
  return checkRange(Number(text), LENGTH_LIMITS_CM, 'lengthRange');
}

/** Accepts "1250", "1.250", "1,250", "1 250" and "1250 g". A fraction suggests kilograms. */
export function parseWeightInput(input: string): ParsedMeasurement {
  const text = input.trim().replace(/(\d)\s*g$/i, '$1');
  if (text === '') {
    return { value: null };
  }
  if (/^\d+$|^[1-9]\d{0,2}([.,'’\s]\d{3})+$/.test(text)) {
    return checkRange(Number(text.replace(/\D/g, '')), WEIGHT_LIMITS_G, 'weightRange');
  }
  return { value: null, error: /^\d*[.,]\d*$|kg$/i.test(text) ? 'weightInGrams' : 'weightInvalid' };
}
