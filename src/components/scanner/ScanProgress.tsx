import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useColors } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function ScanProgress() {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <Column gap="lg" style={styles.progress}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primaryText} />
      <AppText aria-live="polite" color="onSurfaceVariant" isCentered>
        {t('scanner.scanning')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { padding: SPACING.xxl } });
