import { memo, useDeferredValue } from 'react';
import { useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import type { PeriodStatistics } from '../../hooks/useStatistics';
import { BarChart } from './BarChart';

interface RankingChartsProps {
  statistics: PeriodStatistics;
}

const RankingCharts = memo(function RankingCharts({ statistics }: RankingChartsProps) {
  const { t } = useLocale();
  const { openLog } = useTabLinks();
  const getSpeciesName = useSpeciesNames();
  const { year } = statistics;
  return (
    <>
      <BarChart
        title={t('statistics.bySpecies')}
        bars={statistics.speciesTotals.map(({ speciesId, catchCount }) => ({
          id: speciesId,
          label: getSpeciesName(speciesId),
          catchCount,
        }))}
        onSelect={speciesId => openLog({ speciesId, year })}
      />
      <BarChart
        title={t('statistics.byBait')}
        bars={statistics.baitTotals.map(({ bait, catchCount }) => ({
          id: bait,
          label: bait,
          catchCount,
        }))}
      />
      <BarChart
        title={t('statistics.bySpot')}
        bars={statistics.spotTotals.map(({ spotId, spotName, catchCount }) => ({
          id: spotId,
          label: spotName ?? t('catches.fields.spot'),
          catchCount,
        }))}
        onSelect={spotId => openLog({ spotId, year })}
      />
    </>
  );
});

/** The rankings lie below the first screenful, so they render after it. */
export function DeferredRankingCharts({ statistics }: RankingChartsProps) {
  const deferredStatistics = useDeferredValue<PeriodStatistics | null>(statistics, null);
  return deferredStatistics && <RankingCharts statistics={deferredStatistics} />;
}
