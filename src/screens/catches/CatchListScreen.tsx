import { useCallback } from 'react';
import { BackupReminder } from '../../components/backup/BackupReminder';
import { CatchFilterChips } from '../../components/catches/CatchFilterChips';
import { CatchList } from '../../components/catches/CatchList';
import { CatchSummaryCard } from '../../components/catches/CatchSummaryCard';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { SpeciesMedallion } from '../../components/species/SpeciesPicture';
import { toCatchFilter, type LogFilter } from '../../domain/catch';
import { useCatchPages, useCatchSummary } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

const NO_FILTER: LogFilter = {};

export function CatchListScreen({ navigation, route }: ScreenProps<'CatchList'>) {
  const { t } = useLocale();
  const logFilter = route.params ?? NO_FILTER;
  const filter = toCatchFilter(logFilter);
  const pagesQuery = useCatchPages(filter);
  const summaryQuery = useCatchSummary(filter);
  const summary = summaryQuery.data;
  const isLogEmpty = useCatchSummary({}).data?.catchCount === 0;

  const openEditor = () => navigation.navigate('CatchEditor');
  const setFilter = useCallback(
    ({ speciesId, spotId, year }: LogFilter) => navigation.setParams({ speciesId, spotId, year }),
    [navigation],
  );

  function loadNextPage() {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) {
      void pagesQuery.fetchNextPage();
    }
  }

  const actions = (
    <>
      <IconButton
        icon="chart-bar"
        label={t('catches.openStatistics')}
        onPress={() => navigation.navigate('Statistics')}
      />
      <IconButton
        icon="export-variant"
        label={t('catches.openExport')}
        onPress={() =>
          navigation.navigate('Export', { speciesId: logFilter.speciesId, year: logFilter.year })
        }
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('catches.title')} actions={actions} />}>
      {isLogEmpty ? (
        <EmptyState
          picture={<SpeciesMedallion speciesId="perch" />}
          title={t('catches.empty.title')}
          message={t('catches.empty.message')}
        >
          <Button
            variant="primary"
            icon="plus"
            label={t('catches.empty.action')}
            onPress={openEditor}
          />
        </EmptyState>
      ) : pagesQuery.data && summary ? (
        <>
          <CatchList
            pages={pagesQuery.data.pages}
            onEndReached={loadNextPage}
            header={
              <Column gap="sm">
                <CatchSummaryCard summary={summary} />
                <BackupReminder />
                <CatchFilterChips filter={logFilter} onChange={setFilter} />
              </Column>
            }
            emptyState={
              <EmptyState
                icon="filter-outline"
                title={t('catches.noMatch.title')}
                message={t('catches.noMatch.message')}
              >
                <Button label={t('catches.noMatch.action')} onPress={() => setFilter({})} />
              </EmptyState>
            }
          />
          {summary.catchCount > 0 && (
            <FloatingButton icon="plus" label={t('catches.newCatch')} onPress={openEditor} />
          )}
        </>
      ) : (
        <QueryFallback query={pagesQuery.data ? summaryQuery : pagesQuery} />
      )}
    </Screen>
  );
}
