import { useLocale } from '../../hooks/useLocale';
import { Callout } from '../common/Callout';

/** For users whose home is Austria or Switzerland, until they choose a German state. */
export function NoStateNotice() {
  const { t } = useLocale();
  return (
    <Callout
      tone="info"
      title={t('species.noState.title')}
      message={t('species.noState.message')}
    />
  );
}
