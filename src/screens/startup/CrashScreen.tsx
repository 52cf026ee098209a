import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        icon="hook-off"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button variant="primary" label={t('common.crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
