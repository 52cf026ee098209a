import { StyleSheet } from 'react-native';
import { TABLE_NAMES, type ByTable } from '../../domain/backup/tables';
import { getDeviceDate } from '../../domain/localTime';
import { useLocale } from '../../hooks/useLocale';
import type { RestorePreview } from '../../services/backup/restoreBackup';
import { SPACING } from '../../theme/tokens';
import type { ModalProps } from '../common/AppModal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import type { IconName } from '../common/Icon';
import { ListCard, ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';

const TABLE_ICONS: ByTable<IconName> = {
  catch: 'fish',
  spot: 'map-marker-outline',
  card_progress: 'cards-outline',
  exam_attempt: 'timer-outline',
  imported_catalog: 'file-document-outline',
};

interface RestoreSheetProps extends ModalProps {
  preview: RestorePreview;
  shouldRestoreSettings: boolean;
  onConfirm(): void;
}

export function RestoreSheet({
  preview: { backup, plan },
  shouldRestoreSettings,
  onConfirm,
  ...modalProps
}: RestoreSheetProps) {
  const { t, formatDate } = useLocale();
  const date = formatDate(getDeviceDate(new Date(backup.manifest.createdAt)), 'numeric');
  const changes = [
    ...TABLE_NAMES.map(tableName => ({
      title: t(`backup.tables.${tableName}`),
      icon: TABLE_ICONS[tableName],
      addedCount: plan.merges[tableName].added.length,
      updatedCount: plan.merges[tableName].updated.length,
    })),
    {
      title: t('backup.photos'),
      icon: 'image-outline' as const,
      addedCount: plan.photoCount,
      updatedCount: 0,
    },
  ].filter(change => change.addedCount + change.updatedCount > 0);
  const hasChanges = changes.length > 0 || plan.fileNames.length > 0 || shouldRestoreSettings;

  return (
    <Sheet title={t('backup.restore.previewTitle', { date })} {...modalProps}>
      <ScrollContent>
        {hasChanges ? (
          <>
            <ListCard>
              {changes.map(({ addedCount, updatedCount, ...rowProps }) => (
                <ListRow
                  key={rowProps.title}
                  {...rowProps}
                  value={t('backup.restore.added', { count: addedCount })}
                  subtitle={
                    updatedCount > 0
                      ? t('backup.restore.updated', { count: updatedCount })
                      : undefined
                  }
                />
              ))}
              {shouldRestoreSettings && <ListRow icon="cog-outline" title={t('settings.title')} />}
            </ListCard>
            <AppText variant="secondary">{t('backup.restore.mergeRule')}</AppText>
          </>
        ) : (
          <Callout
            tone="success"
            title={t('backup.restore.nothingNew')}
            message={t('backup.restore.nothingNewMessage')}
          />
        )}
      </ScrollContent>
      <Column style={styles.footer}>
        <Button
          variant="primary"
          label={t(hasChanges ? 'backup.restore.confirm' : 'common.done')}
          onPress={hasChanges ? onConfirm : modalProps.onClose}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
