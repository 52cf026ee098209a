import { usePreventRemove } from '@react-navigation/native';
import { showSnackbar } from '../stores/snackbarStore';
import { useLocale } from './useLocale';

/** Keeps the user on the screen, so that no edit overlaps an operation on all data or hides its error. */
export function useBusyGuard(isBusy: boolean): void {
  const { t } = useLocale();
  usePreventRemove(isBusy, () => showSnackbar(t('backup.busy')));
}
