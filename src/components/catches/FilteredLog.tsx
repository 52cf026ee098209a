import { toCatchFilter, type LogFilter } from '../../domain/catch';
import { useCatchPages } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import { BackupReminder } from '../backup/BackupReminder';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { QueryFallback } from '../common/QueryFallback';
import { Column } from '../common/Stack';
import { CatchFilterChips } from './CatchFilterChips';
import { CatchList } from './CatchList';
import { CatchSummaryCard } from './CatchSummaryCard';

interface FilteredLogProps {
  filter: LogFilter;
  onChangeFilter(filter: LogFilter): void;
  onAddCatch(): void;
}

/** The summary, filter chips and rows of a log that has catches. */
export function FilteredLog({ filter, onChangeFilter, onAddCatch }: FilteredLogProps) {
  const { t } = useLocale();
  const catchFilter = toCatchFilter(filter);
  const query = useCatchPages(catchFilter);
  const { data, hasNextPage, fetchNextPage } = query;
  if (!data) {
    return <QueryFallback query={query} />;
  }
  const hasRows = data.pages.some(page => page.length > 0);

  function loadNextPage() {
    if (hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <>
      <CatchList
        pages={data.pages}
        onEndReached={loadNextPage}
        header={
          <Column gap="sm">
            <CatchSummaryCard filter={catchFilter} />
            <BackupReminder />
            <CatchFilterChips filter={filter} onChange={onChangeFilter} />
          </Column>
        }
        emptyState={
          <EmptyState
            icon="filter-outline"
            title={t('catches.noMatch.title')}
            message={t('catches.noMatch.message')}
          >
            <Button label={t('catches.noMatch.action')} onPress={() => onChangeFilter({})} />
          </EmptyState>
        }
      />
      {hasRows && <FloatingButton icon="plus" label={t('catches.newCatch')} onPress={onAddCatch} />}
    </>
  );
}
