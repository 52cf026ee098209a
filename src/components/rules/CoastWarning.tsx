import { hasCoastalWaters, type StateCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { Callout } from '../common/Callout';

/** Depends on the state, not the position: the outlines cannot separate a shore from inland. */
export function CoastWarning({ stateCode }: { stateCode: StateCode | null }) {
  const { t } = useLocale();
  return hasCoastalWaters(stateCode) ? (
    <Callout
      tone="warning"
      icon="help-circle-outline"
      title={t('rules.coast.title')}
      message={t('rules.coast.message')}
    />
  ) : null;
}
