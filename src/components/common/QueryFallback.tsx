import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { t } = useLocale();
  return <ActivityIndicator aria-label={t('common.loading')} size={32} style={styles.indicator} />;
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
