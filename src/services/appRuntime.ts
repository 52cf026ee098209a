import type { SpeciesCatalog } from '../domain/speciesCatalog';
import type { AppServices } from '../platform/appServices';
import type { Database } from '../platform/database';
import type { SettingsStore } from '../stores/settingsStore';

/** The device's services and everything that start-up has opened with them. */
export interface AppRuntime extends AppServices {
  userDatabase: Database;
  contentDatabase: Database;
  catalog: SpeciesCatalog;
  settings: SettingsStore;
  /** Never rejects. Await it before storing a photo, which looks orphaned until its row exists. */
  orphanRemoval: Promise<void>;
}
