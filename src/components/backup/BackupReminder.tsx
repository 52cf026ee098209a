import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsBackupReminderDue } from '../../hooks/useBackup';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useUpdateSettings } from '../../hooks/useSettings';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

export function BackupReminder() {
  const { t } = useLocale();
  const { clock } = useRuntime();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactLayout();
  if (!useIsBackupReminderDue()) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Backup')} style={styles.link}>
        {!isCompact && <Icon name="archive-arrow-up-outline" size={22} color="onSurfaceMuted" />}
        <AppText variant="secondary" style={styles.text}>
          {t('backup.reminder.message')}{' '}
          <AppText variant="label" color="primaryText">
            {t('backup.reminder.action')}
          </AppText>
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        label={t('backup.reminder.dismiss')}
        onPress={() => updateSettings({ backupReminderDismissedAt: clock.now().toISOString() })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
