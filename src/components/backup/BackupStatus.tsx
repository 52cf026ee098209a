import { ARCHIVE_LIMITS, MEGABYTE } from '../../domain/backup/archiveLayout';
import { BackupError } from '../../domain/backup/backupError';
import { useLocale } from '../../hooks/useLocale';
import { Callout } from '../common/Callout';
import { ProgressBar } from '../common/ProgressBar';

interface BackupStatusProps {
  operation: 'create' | 'restore';
  status: { isPending: boolean; progress: number | null; error: Error | null };
}

/** The progress of a running backup or restore, or why the last one failed. */
export function BackupStatus({ operation, status }: BackupStatusProps) {
  const { t } = useLocale();
  const { isPending, progress, error } = status;
  if (isPending && progress !== null) {
    return <ProgressBar fraction={progress} label={t(`backup.${operation}.progress`)} />;
  }
  if (!error) {
    return null;
  }
  const message =
    error instanceof BackupError
      ? t(`backup.errors.${error.code}`, {
          missingMegabytes: Math.ceil(error.missingBytes / MEGABYTE),
          fileCount: ARCHIVE_LIMITS.fileCount,
          totalGigabytes: ARCHIVE_LIMITS.totalBytes / MEGABYTE / 1000,
          recordMegabytes: ARCHIVE_LIMITS.jsonBytes / MEGABYTE,
          photoMegabytes: ARCHIVE_LIMITS.photoBytes / MEGABYTE,
        })
      : t('common.actionFailed');
  return <Callout tone="error" title={t(`backup.${operation}.failed`)} message={message} />;
}
