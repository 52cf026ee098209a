import { useStore } from 'zustand';
import { toStateCode, type StateCode } from '../domain/region';
import type { Settings } from '../domain/settings';
import { showSnackbar } from '../stores/snackbarStore';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings, state => state.values[key]);
}

/** Null when home is Austria or Switzerland. */
export function useGermanHomeState(): StateCode | null {
  return toStateCode(useSetting('homeState'));
}

/** The returned function reports a failed write in the snackbar. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime();
  const { t } = useLocale();
  return changes => {
    settings
      .getState()
      .update(changes)
      .catch(() => showSnackbar(t('common.actionFailed')));
  };
}
