import { useLocale } from '../../hooks/useLocale';
import { Callout } from '../common/Callout';

export function UnfilledAreasNotice({ areaNames }: { areaNames: string[] }) {
  const { t } = useLocale();
  if (areaNames.length === 0) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      title={t('exam.catalog.unfilledTitle')}
      message={t('exam.catalog.unfilledMessage', { areas: areaNames.join('; ') })}
    />
  );
}
