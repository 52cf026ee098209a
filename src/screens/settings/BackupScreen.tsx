import { BackupStatus } from '../../components/backup/BackupStatus';
import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import {
  useBackupCreation,
  useCatchCountSince,
  useLastBackupLabel,
  useRestore,
} from '../../hooks/useBackup';
import { useBusyGuard } from '../../hooks/useBusyGuard';
import { useLocale } from '../../hooks/useLocale';
import { useSetting } from '../../hooks/useSettings';

function LastBackupNotice() {
  const { t } = useLocale();
  const lastBackupAt = useSetting('lastBackupAt');
  const changedCatchCount = useCatchCountSince(lastBackupAt);
  const isCurrent = lastBackupAt !== null && changedCatchCount === 0;
  return (
    <Callout
      tone={isCurrent ? 'success' : 'neutral'}
      icon={isCurrent ? 'check-circle-outline' : 'archive-alert-outline'}
      title={useLastBackupLabel()}
      message={
        changedCatchCount ? t('backup.unsavedCatches', { count: changedCatchCount }) : undefined
      }
    />
  );
}

export function BackupScreen() {
  const { t } = useLocale();
  const creation = useBackupCreation();
  const restore = useRestore({ shouldRestoreSettings: false });
  useBusyGuard(creation.isPending || restore.isPending);
  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <ScrollContent>
        <LastBackupNotice />
        <Section title={t('backup.create.title')}>
          <Card>
            <AppText color="onSurfaceVariant">{t('backup.create.message')}</AppText>
            <AppText variant="secondary">{t('backup.create.privacy')}</AppText>
            <BackupStatus operation="create" status={creation} />
            <Button
              variant="primary"
              icon="archive-arrow-up-outline"
              label={t('backup.create.action')}
              isBusy={creation.isPending}
              isDisabled={restore.isPending}
              onPress={creation.start}
            />
          </Card>
        </Section>
        <Section title={t('backup.restore.title')}>
          <Card>
            <AppText color="onSurfaceVariant">{t('backup.restore.message')}</AppText>
            <BackupStatus operation="restore" status={restore} />
            <Button
              icon="backup-restore"
              label={t('backup.restore.action')}
              isBusy={restore.isPending}
              isDisabled={creation.isPending}
              onPress={restore.start}
            />
          </Card>
        </Section>
      </ScrollContent>
      {restore.sheetProps && <RestoreSheet {...restore.sheetProps} />}
    </Screen>
  );
}
