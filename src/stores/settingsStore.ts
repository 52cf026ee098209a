import { createStore, type StoreApi } from 'zustand';
import { settingsSchema, type Settings } from '../domain/settings';
import type { SettingsStorage } from '../platform/storage';

export type SettingsStore = StoreApi<{
  values: Settings;
  /** Applies the changes only after they are stored, and rejects if they cannot be. */
  update(changes: Partial<Settings>): Promise<void>;
}>;

function parseStoredSettings(serializedSettings: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(serializedSettings ?? '{}'));
  } catch {
    // Unreadable preferences must not lock the user out of the log; onboarding asks again.
    return settingsSchema.parse({});
  }
}

export async function loadSettingsStore(storage: SettingsStorage): Promise<SettingsStore> {
  const initialValues = parseStoredSettings(await storage.read());
  let previousUpdate: Promise<unknown> = Promise.resolve();

  return createStore((setState, getState) => ({
    values: initialValues,
    update(changes) {
      // Updates run in sequence, so that a slow write cannot undo a later one.
      const update = previousUpdate.then(async () => {
        const values = { ...getState().values, ...changes };
        await storage.write(JSON.stringify(values));
        setState({ values });
      });
      previousUpdate = Promise.allSettled([update]);
      return update;
    },
  }));
}
