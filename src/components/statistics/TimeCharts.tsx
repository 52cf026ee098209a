import { memo } from 'react';
import { MONTH_STARTS } from '../../domain/localTime';
import type { CatchStatistics } from '../../domain/statistics';
import { useLocale } from '../../hooks/useLocale';
import { ColumnChart } from './ColumnChart';

const AXIS_HOURS = [0, 6, 12, 18];

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export const TimeCharts = memo(function TimeCharts({
  statistics,
}: {
  statistics: CatchStatistics;
}) {
  const { t, formatDate } = useLocale();
  const monthNames = MONTH_STARTS.map(date => formatDate(date, 'month'));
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
    </>
  );
});
