import type { YearlyReport } from '../../domain/yearlyReport';
import { useLocale } from '../../hooks/useLocale';
import { Callout } from '../common/Callout';
import { Card, Divider } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { AppText } from '../common/AppText';

export function ReportSummary({ report }: { report: YearlyReport }) {
  const { t, formatNumber } = useLocale();
  const { year, totals } = report;
  if (report.waters.length === 0) {
    return (
      <Callout
        tone="info"
        title={t('exports.report.nil')}
        message={t('exports.report.nilMessage', { year })}
      />
    );
  }
  return (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: t('exports.report.kept'), value: formatNumber(totals.keptCount) },
            { label: t('exports.report.released'), value: formatNumber(totals.releasedCount) },
            { label: t('statistics.days'), value: formatNumber(report.dayCount) },
          ]}
        />
        <Divider />
        <AppText variant="secondary">{t('exports.report.contents')}</AppText>
      </Card>
      {totals.unmarkedCount > 0 && (
        <Callout
          tone="info"
          title={t('exports.report.unmarkedTitle', { count: totals.unmarkedCount })}
          message={t('exports.report.unmarkedMessage')}
        />
      )}
    </>
  );
}
