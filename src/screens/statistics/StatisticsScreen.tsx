import { useState } from 'react';
import { CatchRow } from '../../components/catches/CatchRow';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SpeciesMedallion } from '../../components/species/SpeciesPicture';
import { ExpandableSection } from '../../components/statistics/ExpandableSection';
import { StatisticsCharts } from '../../components/statistics/StatisticsCharts';
import { TotalsCard } from '../../components/statistics/TotalsCard';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useCatchStatistics, useCatchYears } from '../../hooks/useStatistics';
import type { ScreenProps } from '../../navigation/routes';

const INITIAL_BEST_CATCH_COUNT = 3;

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>) {
  const { t } = useLocale();
  const today = useToday();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const yearsQuery = useCatchYears();
  const years = yearsQuery.data;
  // Deleting a year's last catch removes its chip.
  const year = years?.find(candidate => candidate === selectedYear) ?? null;
  const statisticsQuery = useCatchStatistics(year);
  const statistics = statisticsQuery.data;

  return (
    <Screen header={<StackHeader title={t('statistics.title')} />}>
      {!years || !statistics ? (
        <QueryFallback query={years ? statisticsQuery : yearsQuery} />
      ) : years.length === 0 ? (
        <EmptyState
          picture={<SpeciesMedallion speciesId="zander" />}
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
        >
          <Button
            variant="primary"
            icon="plus"
            label={t('catches.newCatch')}
            onPress={() => navigation.navigate('CatchEditor')}
          />
        </EmptyState>
      ) : (
        <ScrollContent>
          <ChipRow>
            {[null, ...years].map(option => (
              <Chip
                key={String(option)}
                label={option === null ? t('statistics.allTime') : String(option)}
                isSelected={option === year}
                onPress={() => setSelectedYear(option)}
              />
            ))}
          </ChipRow>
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
          <StatisticsCharts statistics={statistics} />
        </ScrollContent>
      )}
    </Screen>
  );
}
