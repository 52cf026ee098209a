import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function ScanProgress() {
  const { t } = useLocale();
  return (
    <Column gap="lg" style={styles.progress}>
      <ActivityIndicator aria-label={t('common.loading')} size={32} />
      <AppText aria-live="polite" color="onSurfaceVariant" isCentered>
        {t('scanner.scanning')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { padding: SPACING.xxl } });
