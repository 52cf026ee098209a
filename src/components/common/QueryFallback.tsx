import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useColors } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingState() {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primaryText}
      style={styles.indicator}
    />
  );
}

/** Stands in for a query that has no data: its loading state, or its error with a retry. */
export function QueryFallback({ query }: { query: { isError: boolean; refetch(): unknown } }) {
  const { t } = useLocale();
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xxl } });
