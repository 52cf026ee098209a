import { memo, useDeferredValue } from 'react';
import type { CatchStatistics } from '../../domain/statistics';
import { useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { BarChart } from './BarChart';

interface RankingChartsProps {
  statistics: CatchStatistics;
  /** Null for all time. */
  year: number | null;
}

const RankingCharts = memo(function RankingCharts({ statistics, year }: RankingChartsProps) {
  const { t } = useLocale();
  const { openLog } = useTabLinks();
  const getSpeciesName = useSpeciesNames();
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
export function DeferredRankingCharts({ statistics, year }: RankingChartsProps) {
  const deferredStatistics = useDeferredValue<CatchStatistics | null>(statistics, null);
  return deferredStatistics && <RankingCharts statistics={deferredStatistics} year={year} />;
}
