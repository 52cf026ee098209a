import type { Jurisdiction } from './region';

export interface Spot {
  id: string;
  name: string;
  lat: number;
  lon: number;
  /** 1 to 5 stars. */
  rating: number | null;
  note: string;
  waterId: string | null;
  stateCode: Jurisdiction;
  createdAt: string;
  updatedAt: string;
}

export const MAX_SPOT_NAME_LENGTH = 60;
export const MAX_SPOT_NOTE_LENGTH = 2000;
export const SPOT_RATINGS = [1, 2, 3, 4, 5];
