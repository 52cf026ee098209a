import { useDeferredValue } from 'react';
import { useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { useCatchBreakdown, type Period } from '../../hooks/useStatistics';
import { QueryFallback } from '../common/QueryFallback';
import { BarChart } from './BarChart';
import { HourChart } from './TimeCharts';

/** These charts lie below the fold, so they follow another year after the rest of the screen. */
export function BreakdownCharts(period: Period) {
  const { t } = useLocale();
  const { openLog } = useTabLinks();
  const getSpeciesName = useSpeciesNames();
  const query = useCatchBreakdown(useDeferredValue(period.year));
  const breakdown = useDeferredValue(query.data);
  if (!breakdown) {
    return <QueryFallback query={query} />;
  }
  const { year } = breakdown;
  return (
    <>
      <HourChart counts={breakdown.countsByHour} />
      <BarChart
        title={t('statistics.bySpecies')}
        bars={breakdown.speciesTotals.map(({ speciesId, catchCount }) => ({
          id: speciesId,
          label: getSpeciesName(speciesId),
          catchCount,
        }))}
        onSelect={speciesId => openLog({ speciesId, year })}
      />
      <BarChart
        title={t('statistics.byBait')}
        bars={breakdown.baitTotals.map(({ bait, catchCount }) => ({
          id: bait,
          label: bait,
          catchCount,
        }))}
      />
      <BarChart
        title={t('statistics.bySpot')}
        bars={breakdown.spotTotals.map(({ spotId, spotName, catchCount }) => ({
          id: spotId,
          label: spotName ?? t('catches.fields.spot'),
          catchCount,
        }))}
        onSelect={spotId => openLog({ spotId, year })}
      />
    </>
  );
}
