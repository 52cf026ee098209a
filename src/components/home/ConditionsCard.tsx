import { calculateBiteScore } from '../../domain/biteScore';
import type { CurrentConditions } from '../../domain/conditions';
import { getDeviceDate } from '../../domain/localTime';
import { calculateMoonPhase } from '../../domain/moon';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import type { WeatherRefresh } from '../../hooks/useWeatherRefresh';
import { STALE_CARD_COLORS } from '../../theme/homeColors';
import { useThemeName } from '../../theme/themeContext';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { BiteSummary, EmptyBiteSummary } from './BiteSummary';
import { EntryDetails, WeatherDetails } from './ConditionsDetails';
import { ConditionsSheet } from './ConditionsSheet';

interface ConditionsCardProps {
  current: CurrentConditions | null;
  weatherRefresh: WeatherRefresh;
  nowMs: number;
}

export function ConditionsCard({ current, weatherRefresh, nowMs }: ConditionsCardProps) {
  const { t } = useLocale();
  const staleColors = STALE_CARD_COLORS[useThemeName()];
  const sheet = useModal();
  const { status, refresh } = weatherRefresh;
  const entry = current?.source === 'entry' ? current.conditions : null;
  const cached = current?.source === 'weather' ? current : null;
  const isStale = cached?.isStale ?? false;
  const isFresh = status === 'success' && !isStale;
  const canEnter = !current || isStale || (cached !== null && status === 'error');
  return (
    <>
      <Card style={isStale && staleColors}>
        {current ? (
          <BiteSummary
            biteScore={calculateBiteScore(current.conditions, calculateMoonPhase(nowMs).name)}
            isStale={isStale}
          />
        ) : (
          <EmptyBiteSummary isLoading={status === 'pending'} />
        )}
        {current && <Divider />}
        {entry && <EntryDetails entry={entry} onEdit={sheet.open} />}
        {cached && (
          <WeatherDetails
            weather={cached.weather}
            weatherRefresh={weatherRefresh}
            isFresh={isFresh}
            today={getDeviceDate(new Date(nowMs))}
          />
        )}
        {canEnter && (
          <Button icon="tune-variant" label={t('home.entry.open')} onPress={sheet.open} />
        )}
        {!current && status === 'error' && (
          <Button variant="text" label={t('home.weather.refresh')} onPress={refresh} />
        )}
      </Card>
      <ConditionsSheet entry={entry} {...sheet.modalProps} />
    </>
  );
}
