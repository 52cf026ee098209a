import { useLocale } from '../../hooks/useLocale';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useUsageCounters } from '../../hooks/useUserData';
import { ListCard, ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

export function UsageCard() {
  const { t, formatNumber } = useLocale();
  const updateSettings = useUpdateSettings();
  const counters = useUsageCounters().data ?? [];
  return (
    <ListCard>
      <SwitchRow
        icon="counter"
        title={t('settings.usage.title')}
        subtitle={t('settings.usage.message')}
        isOn={useSetting('usageStatsOn')}
        onChange={usageStatsOn => updateSettings({ usageStatsOn })}
      />
      {counters.map(({ event, count }) => (
        <ListRow
          key={event}
          title={t(`settings.usage.events.${event}`)}
          value={formatNumber(count)}
        />
      ))}
    </ListCard>
  );
}
