import { useState } from 'react';
import { FilteredLog } from '../../components/catches/FilteredLog';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SpeciesMedallion } from '../../components/species/SpeciesPicture';
import type { LogFilter } from '../../domain/catch';
import { useCatchSummary } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

/** Follows `params`, which other screens set. The chips use state, which renders no navigator. */
function useLogFilter(params: LogFilter | undefined, isLogEmpty: boolean) {
  const [selection, setSelection] = useState({ params, filter: params });
  const filter = selection.params === params ? selection.filter : params;
  // An empty log shows no chips, so a remaining filter would hide the next catch unexpectedly.
  if (isLogEmpty && filter) {
    setSelection({ params, filter: undefined });
  }
  return [
    filter ?? {},
    (selected: LogFilter) => setSelection({ params, filter: selected }),
  ] as const;
}

export function CatchListScreen({ navigation, route }: ScreenProps<'CatchList'>) {
  const { t } = useLocale();
  const isLogEmpty = useCatchSummary({}).data?.catchCount === 0;
  const [logFilter, setFilter] = useLogFilter(route.params, isLogEmpty);

  const openEditor = () => navigation.navigate('CatchEditor');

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
      ) : (
        <FilteredLog filter={logFilter} onChangeFilter={setFilter} onAddCatch={openEditor} />
      )}
    </Screen>
  );
}
