import { useLocale } from '../../hooks/useLocale';
import { Callout } from './Callout';

export function SaveErrorNotice() {
  const { t } = useLocale();
  return (
    <Callout
      tone="error"
      title={t('common.saveFailed.title')}
      message={t('common.saveFailed.message')}
    />
  );
}
