import type { CatchStatistics } from '../../domain/statistics';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import type { Period } from '../../hooks/useStatistics';
import { CatchRow } from '../catches/CatchRow';
import { BelowFold } from '../common/BelowFold';
import { Callout } from '../common/Callout';
import { BreakdownCharts } from './BreakdownCharts';
import { ExpandableSection } from './ExpandableSection';
import { MonthChart } from './TimeCharts';
import { TotalsCard } from './TotalsCard';

const INITIAL_BEST_CATCH_COUNT = 3;

export function StatisticsSections({ statistics }: { statistics: CatchStatistics & Period }) {
  const { t } = useLocale();
  const today = useToday();
  return (
    <>
      <TotalsCard statistics={statistics} />
      <ExpandableSection
        title={
          statistics.year === null
            ? t('statistics.bests')
            : t('statistics.bestsOfYear', { year: statistics.year })
        }
        items={statistics.bestCatches}
        initialCount={INITIAL_BEST_CATCH_COUNT}
        renderItems={records =>
          records.map(record => <CatchRow key={record.id} record={record} today={today} />)
        }
      />
      {statistics.bestCatches.length === 0 && (
        <Callout
          tone="neutral"
          icon="trophy-outline"
          title={t('statistics.noBests.title')}
          message={t('statistics.noBests.message')}
        />
      )}
      <MonthChart counts={statistics.countsByMonth} />
      <BelowFold>
        <BreakdownCharts year={statistics.year} />
      </BelowFold>
    </>
  );
}
