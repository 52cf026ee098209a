import { MONTH_STARTS } from '../../domain/localTime';
import { useLocale } from '../../hooks/useLocale';
import { ColumnChart } from './ColumnChart';

const AXIS_HOURS = [0, 6, 12, 18];

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function MonthChart({ counts }: { counts: number[] }) {
  const { t, formatDate } = useLocale();
  const monthNames = MONTH_STARTS.map(date => formatDate(date, 'month'));
  return (
    <ColumnChart
      title={t('statistics.byMonth')}
      counts={counts}
      axisLabels={monthNames.map(name => name.charAt(0))}
      axisAlignment="center"
      getColumnName={index => monthNames[index] ?? ''}
    />
  );
}

export function HourChart({ counts }: { counts: number[] }) {
  const { t } = useLocale();
  return (
    <ColumnChart
      title={t('statistics.byHour')}
      counts={counts}
      axisLabels={AXIS_HOURS.map(formatHour)}
      axisAlignment="start"
      getColumnName={hour => t('statistics.hourRange', { from: hour, to: hour + 1 })}
    />
  );
}
