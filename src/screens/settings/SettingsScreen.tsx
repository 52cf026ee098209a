import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { ListCard, ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { PreferenceSections } from '../../components/settings/PreferenceSections';
import { UsageCard } from '../../components/settings/UsageCard';
import { useLastBackupLabel } from '../../hooks/useBackup';
import { useBusyGuard } from '../../hooks/useBusyGuard';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useDeleteAllData } from '../../hooks/useUserData';
import type { ScreenProps } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useLocale();
  const deletion = useDeleteAllData();
  const deleteDialog = useModal();
  const lastBackupLabel = useLastBackupLabel();
  useBusyGuard(deletion.isPending);

  function deleteAllData() {
    deletion.run(undefined, {
      onSuccess: () => showSnackbar(t('settings.deleteAll.done')),
      onError: () => showSnackbar(t('common.actionFailed')),
    });
  }

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollContent>
        <PreferenceSections />
        <Section title={t('settings.data')}>
          <ListCard>
            <ListRow
              icon="archive-arrow-up-outline"
              title={t('backup.title')}
              subtitle={lastBackupLabel}
              onPress={() => navigation.navigate('Backup')}
            />
          </ListCard>
          <UsageCard />
        </Section>
        <Section title={t('settings.about')}>
          <ListCard>
            <ListRow
              icon="alert-outline"
              title={t('settings.notices.title')}
              onPress={() => navigation.navigate('Notices')}
            />
            <ListRow
              icon="shield-lock-outline"
              title={t('settings.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon="license"
              title={t('settings.licences.title')}
              onPress={() => navigation.navigate('Licences')}
            />
          </ListCard>
        </Section>
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('settings.deleteAll.action')}
          isBusy={deletion.isPending}
          onPress={deleteDialog.open}
        />
      </ScrollContent>
      <ConfirmDialog
        {...deleteDialog.modalProps}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        onConfirm={deleteAllData}
      />
    </Screen>
  );
}
