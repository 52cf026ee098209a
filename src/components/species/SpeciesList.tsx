import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { StateCode } from '../../domain/region';
import type { Species } from '../../domain/species';
import {
  EMPTY_SPECIES_FILTER,
  filterSpecies,
  listOmittedStatuses,
} from '../../domain/speciesFilter';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useSpeciesSearch } from '../../hooks/useSpecies';
import { joinParts } from '../../i18n/phrases';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Stack';
import { VirtualList } from '../common/VirtualList';
import { NoStateNotice } from '../rules/NoStateNotice';
import { SpeciesFilterChips } from './SpeciesFilterChips';
import { SpeciesMedallion } from './SpeciesPicture';
import { SpeciesRow } from './SpeciesRow';
import { SpeciesSearchBar } from './SpeciesSearchBar';

/** The guide's search field, filters and rows. */
export function SpeciesList({ stateCode }: { stateCode: StateCode | null }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { t } = useLocale();
  const today = useToday();
  const isCompactLayout = useIsCompactLayout();
  const getStatus = useRuleStatuses(stateCode);
  const [query, setQuery] = useState('');
  const [selectedFilter, setFilter] = useState(EMPTY_SPECIES_FILTER);
  const filter = stateCode ? selectedFilter : { ...selectedFilter, statuses: [] };
  const searchSpecies = useSpeciesSearch();
  const matches = searchSpecies(query);
  const listedSpecies = filterSpecies(matches, filter, getStatus);
  // A status filter must not suggest that every species that it omits is open.
  const omittedCounts = listOmittedStatuses(filter).map(status => {
    const total = filterSpecies(matches, { ...filter, statuses: [status] }, getStatus).length;
    return total > 0 && t(`species.omittedCount.${status}`, { total });
  });
  const emptyCause = matches.length === 0 ? 'noMatch' : 'filteredOut';

  const listRef = useRef<FlashListRef<Species>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openSpecies = useCallback(
    (speciesId: string) =>
      navigation.navigate('SpeciesDetail', { speciesId, stateCode: stateCode ?? undefined }),
    [navigation, stateCode],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Species>) => (
      <SpeciesRow
        species={item}
        stateCode={stateCode}
        today={today}
        onOpen={openSpecies}
        style={styles.row}
      />
    ),
    [stateCode, today, openSpecies, styles],
  );

  function widenSelection() {
    setFilter(EMPTY_SPECIES_FILTER);
    if (emptyCause === 'noMatch') {
      setQuery('');
    }
  }

  return (
    <>
      <SpeciesSearchBar query={query} onChangeQuery={setQuery} />
      <VirtualList
        ref={listRef}
        testID="speciesList"
        data={listedSpecies}
        keyExtractor={species => species.id}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column gap="sm" style={styles.listHeader}>
            <SpeciesFilterChips
              filter={filter}
              hasState={stateCode !== null}
              onChange={setFilter}
            />
            {stateCode === null && <NoStateNotice />}
            <AppText variant="overline" aria-live="polite">
              {joinParts([
                t(`species.count.${listedSpecies.length === 1 ? 'single' : 'multiple'}`, {
                  total: listedSpecies.length,
                }),
                ...omittedCounts,
              ])}
            </AppText>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            picture={!isCompactLayout && <SpeciesMedallion speciesId="tench" />}
            title={t(`species.${emptyCause}.title`)}
            message={emptyCause === 'noMatch' ? t('species.noMatch.message') : undefined}
          >
            <Button label={t(`species.${emptyCause}.action`)} onPress={widenSelection} />
          </EmptyState>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  listHeader: { paddingBottom: SPACING.sm },
  row: {
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
