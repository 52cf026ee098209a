import { StyleSheet, View } from 'react-native';
import {
  classifyWeather,
  CONDITIONS_MAX_AGE_MS,
  conditionsSchema,
  type ConditionsEntry,
} from '../../domain/conditions';
import { getDeviceDate, type LocalDate } from '../../domain/localTime';
import { getCompassPoint, type CachedWeather } from '../../domain/weather';
import { useLocale } from '../../hooks/useLocale';
import type { WeatherRefresh } from '../../hooks/useWeatherRefresh';
import { formatClockTime, formatLocationName } from '../../i18n/homePhrases';
import type { Locale } from '../../i18n/locale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FigureStrip } from '../common/FigureStrip';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { CONDITION_ICONS } from './conditionIcons';

interface SourceRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  action?: { icon: IconName; label: string; isDisabled?: boolean; onPress(): void };
}

function SourceRow({ icon, title, subtitle, action }: SourceRowProps) {
  return (
    <Row>
      <Icon name={icon} size={20} color="onSurfaceMuted" />
      <Column accessible isFlexible>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </Column>
      <View style={styles.action}>{action && <IconButton {...action} />}</View>
    </Row>
  );
}

export function EntryDetails({ entry, onEdit }: { entry: ConditionsEntry; onEdit(): void }) {
  const { t } = useLocale();
  const expiryTime = new Date(Date.parse(entry.enteredAt) + CONDITIONS_MAX_AGE_MS);
  const figures = conditionsSchema.keyof().options.map(name => ({
    label: t(`home.entry.fields.${name}`),
    value: t(`home.entry.options.${entry[name]}.label`),
  }));
  return (
    <>
      <FigureStrip figures={figures} />
      <SourceRow
        icon="account-outline"
        title={t('home.entry.own')}
        subtitle={t('home.entry.validUntil', { time: formatClockTime(expiryTime) })}
        action={{ icon: 'pencil-outline', label: t('home.entry.edit'), onPress: onEdit }}
      />
    </>
  );
}

function formatLastUpdate(locale: Locale, fetchedAt: Date, today: LocalDate): string {
  const date = getDeviceDate(fetchedAt);
  return locale.t(date === today ? 'home.weather.lastUpdated' : 'home.weather.lastUpdatedOn', {
    date: locale.formatDate(date, 'dayMonth'),
    time: formatClockTime(fetchedAt),
  });
}

interface WeatherDetailsProps {
  weather: CachedWeather;
  weatherRefresh: WeatherRefresh;
  isFresh: boolean;
  today: LocalDate;
}

export function WeatherDetails({ weather, weatherRefresh, isFresh, today }: WeatherDetailsProps) {
  const locale = useLocale();
  const { t, formatQuantity, formatPercent } = locale;
  const { location, status, refresh } = weatherRefresh;
  const { pressure } = classifyWeather(weather);
  const windDirection = t(`home.weather.compass.${getCompassPoint(weather.windDir)}`);
  const trendArrow = (
    <View accessible role="img" aria-label={t(`home.entry.options.${pressure}.label`)}>
      <Icon
        name={CONDITION_ICONS[pressure]}
        size={16}
        color={isFresh ? 'info' : 'onSurfaceMuted'}
      />
    </View>
  );
  const figures = [
    // Adding 0 turns -0 into 0.
    {
      label: t('home.weather.temperature'),
      value: formatQuantity(Math.round(weather.tempC) + 0, '°C'),
    },
    {
      label: t('home.entry.fields.pressure'),
      value: String(Math.round(weather.pressureHpa)),
      accessory: trendArrow,
    },
    {
      label: `${t('home.entry.fields.wind')} ${windDirection}`,
      value: formatQuantity(Math.round(weather.windKmh), 'km/h'),
    },
    { label: t('home.entry.fields.cloud'), value: formatPercent(weather.cloudPct / 100) },
  ];
  const refreshAction = {
    icon: 'refresh',
    label: t('home.weather.refresh'),
    isDisabled: status === 'pending',
    onPress: refresh,
  } as const;
  return (
    <>
      <FigureStrip figures={figures} />
      <SourceRow
        icon={isFresh ? 'map-marker-outline' : 'history'}
        title={formatLocationName(locale, weather, location)}
        subtitle={
          isFresh
            ? t('home.weather.current')
            : formatLastUpdate(locale, new Date(weather.fetchedAt), today)
        }
        action={status === 'unconfigured' ? undefined : refreshAction}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { margin: -SPACING.sm, marginLeft: 0 } });
