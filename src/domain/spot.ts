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
