import { memo } from 'react';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import type { PeriodStatistics } from '../../hooks/useStatistics';
import { CatchRow } from '../catches/CatchRow';
import { Callout } from '../common/Callout';
import { ExpandableSection } from './ExpandableSection';
import { DeferredRankingCharts } from './RankingCharts';
import { TimeCharts } from './TimeCharts';
import { TotalsCard } from './TotalsCard';

const INITIAL_BEST_CATCH_COUNT = 3;

export const StatisticsSections = memo(function StatisticsSections({
  statistics,
}: {
  statistics: PeriodStatistics;
}) {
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
      <TimeCharts statistics={statistics} />
      <DeferredRankingCharts statistics={statistics} />
    </>
  );
});
