import { useState } from 'react';
import { countCatchesChangedAfter } from '../db/backupRepository';
import { getDeviceDate } from '../domain/localTime';
import { createBackup } from '../services/backup/createBackup';
import { closeBackup } from '../services/backup/openBackup';
import {
  previewRestore,
  restoreBackup,
  type RestorePreview,
} from '../services/backup/restoreBackup';
import { showSnackbar } from '../stores/snackbarStore';
import { USER_DATA_SCOPES, useDataAction, useDataQuery } from './useData';
import { useLocale } from './useLocale';
import { useModal } from './useModal';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

const REMINDER_CATCH_COUNT = 25;

export function useCatchCountSince(instant: string | null): number | undefined {
  return useDataQuery(['catches', 'changedAfter', instant], ({ userDatabase }) =>
    countCatchesChangedAfter(userDatabase, instant),
  ).data;
}

/** Due after 25 new or edited catches since the last backup, or since the reminder was dismissed. */
export function useIsBackupReminderDue(): boolean {
  const lastBackupAt = useSetting('lastBackupAt');
  const dismissedAt = useSetting('backupReminderDismissedAt');
  const isBackupLater = (lastBackupAt ?? '') > (dismissedAt ?? '');
  const laterInstant = isBackupLater ? lastBackupAt : dismissedAt;
  return (useCatchCountSince(laterInstant) ?? 0) >= REMINDER_CATCH_COUNT;
}

export function useBackupCreation() {
  const { t } = useLocale();
  const [progress, setProgress] = useState(0);
  const { run, isPending, error } = useDataAction(['device'], runtime => {
    setProgress(0);
    return createBackup(runtime, setProgress);
  });
  const start = () =>
    run(undefined, { onSuccess: isShared => isShared && showSnackbar(t('backup.created')) });
  return { start, isPending, progress, error };
}

interface RestoreOptions {
  shouldRestoreSettings: boolean;
  onRestored?(): void;
}

/** Leads from picking a file over its preview sheet to the restore. */
export function useRestore({ shouldRestoreSettings, onRestored }: RestoreOptions) {
  const runtime = useRuntime();
  const { t } = useLocale();
  const sheet = useModal();
  const [progress, setProgress] = useState<number | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [error, setError] = useState<Error | null>(null);

  const inspection = useDataAction([], async ({ documentPicker }) => {
    setError(null);
    setProgress(null);
    const document = await documentPicker.pickDocument('zip');
    return document && previewRestore(runtime, document.path, setProgress);
  });
  const restoration = useDataAction(USER_DATA_SCOPES, restoreBackup);

  function showPreview(result: RestorePreview | null) {
    setPreview(result);
    if (result) {
      sheet.open();
    }
  }

  function restore({ backup }: RestorePreview) {
    setProgress(0);
    restoration.run(
      { backup, shouldRestoreSettings, onProgress: setProgress },
      {
        onSuccess() {
          showSnackbar(t('backup.restore.done'));
          onRestored?.();
        },
        onError: setError,
      },
    );
  }

  /** The first choice stands: the second tap of a double tap can land on the backdrop. */
  function closeSheet(nextAction: () => void) {
    if (sheet.modalProps.isVisible) {
      sheet.close(nextAction);
    }
  }

  function start() {
    if (!restoration.isPending) {
      inspection.run(undefined, { onSuccess: showPreview, onError: setError });
    }
  }

  return {
    start,
    isPending: inspection.isPending || restoration.isPending,
    progress,
    error,
    /** Spread these into a `RestoreSheet`. Null until a file has passed the checks. */
    sheetProps: preview && {
      ...sheet.modalProps,
      preview,
      shouldRestoreSettings,
      onConfirm: () => closeSheet(() => restore(preview)),
      onClose: () => closeSheet(() => void closeBackup(runtime, preview.backup)),
    },
  };
}

/** "Last backup: 12 Sept 2026", or that there is none. */
export function useLastBackupLabel(): string {
  const { t, formatDate } = useLocale();
  const lastBackupAt = useSetting('lastBackupAt');
  return lastBackupAt === null
    ? t('backup.never')
    : t('backup.last', { date: formatDate(getDeviceDate(new Date(lastBackupAt)), 'medium') });
}
