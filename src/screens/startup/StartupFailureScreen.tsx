import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';
import type { AppServices } from '../../platform/appServices';
import { shareUserDatabase, type StartupResult } from '../../services/startApp';

interface StartupFailureScreenProps {
  services: AppServices;
  failure: Extract<StartupResult, { status: 'failed' }>;
  onRetry(): void;
}

export function StartupFailureScreen({ services, failure, onRetry }: StartupFailureScreenProps) {
  const { t } = useLocale();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        title={t(`common.startup.${failure.cause}.title`)}
        message={t(`common.startup.${failure.cause}.message`)}
      >
        <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
        <Button
          icon="export-variant"
          label={t('common.startup.shareDatabase')}
          onPress={() => shareUserDatabase(services).catch(() => setHasShareFailed(true))}
        />
        {hasShareFailed && <Callout tone="error" title={t('common.startup.shareFailed')} />}
        <AppText variant="caption" isCentered selectable>
          {failure.details}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
