import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { InfoCard } from '../../components/settings/InfoCard';
import { useLocale } from '../../hooks/useLocale';

const SUBJECTS = [
  { key: 'map', icon: 'map-outline' },
  { key: 'waters', icon: 'waves' },
  { key: 'rules', icon: 'scale-balance' },
  { key: 'content', icon: 'fish' },
  { key: 'model', icon: 'line-scan' },
  { key: 'fonts', icon: 'format-font' },
  { key: 'software', icon: 'code-tags' },
] as const;

export function LicencesScreen() {
  const { t } = useLocale();
  return (
    <Screen header={<StackHeader title={t('settings.licences.title')} />}>
      <ScrollContent>
        {SUBJECTS.map(({ key, icon }) => (
          <InfoCard
            key={key}
            icon={icon}
            title={t(`settings.licences.subjects.${key}`)}
            message={t(`settings.licences.credits.${key}`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
