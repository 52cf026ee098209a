import { useLocale } from '../../hooks/useLocale';
import { InfoCard } from './InfoCard';

const NOTICES = [
  { key: 'rules', icon: 'scale-balance' },
  { key: 'scanner', icon: 'line-scan' },
  { key: 'exam', icon: 'school-outline' },
] as const;

export function NoticeCards() {
  const { t } = useLocale();
  return NOTICES.map(({ key, icon }) => (
    <InfoCard
      key={key}
      icon={icon}
      title={t(`settings.notices.${key}.title`)}
      message={t(`settings.notices.${key}.message`)}
    />
  ));
}
