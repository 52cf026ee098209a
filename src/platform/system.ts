import type { Coordinates } from '../domain/geography';

export interface Clock {
  now(): Date;
}

export interface BackgroundTimer {
  /** Keeps firing in the background for as long as the system allows. Returns the stop function. */
  startInterval(callback: () => void, intervalMs: number): () => void;
}

export interface DeviceLocale {
  /** Two-letter codes, the preferred language first. */
  getLanguageCodes(): string[];
}

export type PermissionKind = 'camera' | 'location';

/** `requestable` can still show the system prompt; `blocked` needs the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationSource {
  /** Needs the location permission. Rejects when no fix arrives within the adapter's timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}
