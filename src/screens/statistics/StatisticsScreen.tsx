import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SpeciesMedallion } from '../../components/species/SpeciesPicture';
import { StatisticsSections } from '../../components/statistics/StatisticsSections';
import { YearChips } from '../../components/statistics/YearChips';
import { useLocale } from '../../hooks/useLocale';
import { useCatchStatistics, useCatchYears } from '../../hooks/useStatistics';
import type { ScreenProps } from '../../navigation/routes';

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>) {
  const { t } = useLocale();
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
          <YearChips years={years} selectedYear={year} onSelect={setSelectedYear} />
          <StatisticsSections statistics={statistics} />
        </ScrollContent>
      )}
    </Screen>
  );
}
