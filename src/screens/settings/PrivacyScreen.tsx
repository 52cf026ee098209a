import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { InfoCard } from '../../components/settings/InfoCard';
import { useLocale } from '../../hooks/useLocale';

const TOPICS = [
  { key: 'device', icon: 'cellphone-lock' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'photos', icon: 'image-outline' },
  { key: 'sharing', icon: 'export-variant' },
] as const;

export function PrivacyScreen() {
  const { t } = useLocale();
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <ScrollContent>
        {TOPICS.map(({ key, icon }) => (
          <InfoCard
            key={key}
            icon={icon}
            title={t(`settings.privacy.${key}.title`)}
            message={t(`settings.privacy.${key}.message`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
