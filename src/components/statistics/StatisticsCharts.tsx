import { memo } from 'react';
import type { CatchStatistics } from '../../domain/statistics';
import { useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { BarChart } from './BarChart';
import { ColumnChart } from './ColumnChart';

const AXIS_HOURS = [0, 6, 12, 18];

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export const StatisticsCharts = memo(function StatisticsCharts({
  statistics,
}: {
  statistics: CatchStatistics;
}) {
  const { t, formatDate } = useLocale();
  const { openLog } = useTabLinks();
  const getSpeciesName = useSpeciesNames();
  const monthNames = statistics.countsByMonth.map((_, index) =>
    formatDate(`2001-${String(index + 1).padStart(2, '0')}-01`, 'month'),
  );
  return (
    <>
      <ColumnChart
        title={t('statistics.byMonth')}
        counts={statistics.countsByMonth}
        axisLabels={monthNames.map(name => name.charAt(0))}
        axisAlignment="center"
        getColumnName={index => monthNames[index] ?? ''}
      />
      <ColumnChart
        title={t('statistics.byHour')}
        counts={statistics.countsByHour}
        axisLabels={AXIS_HOURS.map(formatHour)}
        axisAlignment="start"
        getColumnName={hour => t('statistics.hourRange', { from: hour, to: hour + 1 })}
      />
      <BarChart
        title={t('statistics.bySpecies')}
        bars={statistics.speciesTotals.map(({ speciesId, catchCount }) => ({
          id: speciesId,
          label: getSpeciesName(speciesId),
          catchCount,
        }))}
        onSelect={speciesId => openLog({ speciesId })}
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
        onSelect={spotId => openLog({ spotId })}
      />
    </>
  );
});
