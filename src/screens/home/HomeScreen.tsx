import { RefreshControl } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { ClosedSeasons } from '../../components/home/ClosedSeasons';
import { ConditionsCard } from '../../components/home/ConditionsCard';
import { HomeActions } from '../../components/home/HomeActions';
import { LatestCatches } from '../../components/home/LatestCatches';
import { LocationSheet } from '../../components/home/LocationSheet';
import { SkyCard } from '../../components/home/SkyCard';
import { TipCard } from '../../components/home/TipCard';
import { selectCurrentConditions } from '../../domain/conditions';
import { getDeviceDate } from '../../domain/localTime';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useStoredConditions, useTips } from '../../hooks/useConditions';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useWeatherRefresh } from '../../hooks/useWeatherRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { useColors } from '../../theme/themeContext';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t, formatDate } = useLocale();
  const colors = useColors();
  const nowMs = useCurrentMinuteMs();
  const today = getDeviceDate(new Date(nowMs));
  const weatherRefresh = useWeatherRefresh(nowMs);
  const stored = useStoredConditions();
  const tips = useTips(today, weatherRefresh.status === 'pending');
  const locationSheet = useModal();
  const current = stored.data ? selectCurrentConditions(stored.data, nowMs) : null;

  const header = (
    <TabHeader
      overline={formatDate(today, 'weekday')}
      title={formatDate(today, 'dayMonthLong')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
  const refreshControl =
    weatherRefresh.status === 'unconfigured' ? undefined : (
      <RefreshControl
        refreshing={weatherRefresh.isRefreshing}
        onRefresh={weatherRefresh.refresh}
        tintColor={colors.primaryText}
      />
    );

  return (
    <Screen header={header} footer={<HomeActions />}>
      <ScrollContent refreshControl={refreshControl}>
        <SkyCard
          nowMs={nowMs}
          location={weatherRefresh.location}
          onPressLocation={locationSheet.open}
        />
        {stored.data ? (
          <ConditionsCard current={current} weatherRefresh={weatherRefresh} nowMs={nowMs} />
        ) : (
          <QueryFallback query={stored} />
        )}
        {tips.data && <TipCard tips={tips.data} hasEntry={current?.source === 'entry'} />}
        <LatestCatches today={today} />
        <ClosedSeasons today={today} />
      </ScrollContent>
      <LocationSheet weatherRefresh={weatherRefresh} {...locationSheet.modalProps} />
    </Screen>
  );
}
