import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { SearchField } from '../common/TextField';
import { NoStateNotice } from '../rules/NoStateNotice';
import { SpeciesFilterChips } from './SpeciesFilterChips';
import { SpeciesMedallion } from './SpeciesPicture';
import { SpeciesRow } from './SpeciesRow';
import type { StateCode } from '../../domain/region';
import type { Species } from '../../domain/species';
import { EMPTY_SPECIES_FILTER, filterSpecies } from '../../domain/speciesFilter';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useSpeciesSearch } from '../../hooks/useSpecies';
import { joinParts } from '../../i18n/phrases';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

/** About one row: every keystroke renders the rows within this distance of the viewport anew. */
const DRAW_DISTANCE = 100;

/** The guide's search field, filters and rows. */
export function SpeciesList({ stateCode }: { stateCode: StateCode | null }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { t } = useLocale();
  const today = useToday();
  const getStatus = useRuleStatuses(stateCode);
  const [query, setQuery] = useState('');
  const [selectedFilter, setFilter] = useState(EMPTY_SPECIES_FILTER);
  const filter = stateCode ? selectedFilter : { ...selectedFilter, statuses: [] };
  const matches = useSpeciesSearch(query);
  const listedSpecies = filterSpecies(matches, filter, getStatus);
  // "Closed now" alone must not suggest that every species that it leaves out is open.
  const hiddenProtectedCount =
    filter.statuses.includes('closed') && !filter.statuses.includes('protected')
      ? filterSpecies(matches, { ...filter, statuses: ['protected'] }, getStatus).length
      : 0;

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

  function showAllSpecies() {
    setQuery('');
    setFilter(EMPTY_SPECIES_FILTER);
  }

  return (
    <>
      <Row style={styles.searchRow}>
        <Column isFlexible>
          <SearchField label={t('species.search')} value={query} onChangeText={setQuery} />
        </Column>
        <IconButton
          variant="square"
          icon="line-scan"
          label={t('common.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
      </Row>
      <FlashList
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
                hiddenProtectedCount > 0 &&
                  t('species.protectedCount', { total: hiddenProtectedCount }),
              ])}
            </AppText>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            picture={<SpeciesMedallion speciesId="tench" />}
            title={t('species.noMatch.title')}
            message={query === '' ? undefined : t('species.noMatch.message')}
          >
            <Button label={t('species.noMatch.action')} onPress={showAllSpecies} />
          </EmptyState>
        }
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  searchRow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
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
