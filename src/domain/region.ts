import type { Coordinates } from './geography';

// prettier-ignore
export const STATE_CODES = [
  'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH',
] as const;
export type StateCode = (typeof STATE_CODES)[number];

/** A German state, or Austria or Switzerland, which have a map but no rules. */
export const REGION_CODES = [...STATE_CODES, 'AT', 'CH'] as const;
export type RegionCode = (typeof REGION_CODES)[number];

/** Whose rules apply at a catch or a spot. */
export const JURISDICTIONS = [...STATE_CODES, 'ABROAD'] as const;
export type Jurisdiction = (typeof JURISDICTIONS)[number];

export function toStateCode(code: string | null | undefined): StateCode | null {
  return STATE_CODES.find(stateCode => stateCode === code) ?? null;
}

const COASTAL_STATE_CODES: readonly StateCode[] = ['HB', 'MV', 'NI', 'SH'];

/** The bundled rules cover inland waters only; coastal waters and estuaries have their own. */
export function hasCoastalWaters(stateCode: StateCode | null): boolean {
  return stateCode !== null && COASTAL_STATE_CODES.includes(stateCode);
}

export const REGION_CAPITALS: Record<RegionCode, Coordinates> = {
  BW: { lat: 48.776, lon: 9.183 },
  BY: { lat: 48.137, lon: 11.575 },
  BE: { lat: 52.52, lon: 13.405 },
  BB: { lat: 52.396, lon: 13.059 },
  HB: { lat: 53.076, lon: 8.807 },
  HH: { lat: 53.551, lon: 9.994 },
  HE: { lat: 50.082, lon: 8.24 },
  MV: { lat: 53.629, lon: 11.413 },
  NI: { lat: 52.375, lon: 9.739 },
  NW: { lat: 51.226, lon: 6.777 },
  RP: { lat: 49.999, lon: 8.273 },
  SL: { lat: 49.235, lon: 6.997 },
  SN: { lat: 51.05, lon: 13.738 },
  ST: { lat: 52.131, lon: 11.64 },
  SH: { lat: 54.323, lon: 10.136 },
  TH: { lat: 50.978, lon: 11.029 },
  AT: { lat: 48.208, lon: 16.373 },
  CH: { lat: 46.948, lon: 7.447 },
};
