import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { RegionPicker } from '../../components/common/RegionPicker';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { Column, Row } from '../../components/common/Stack';
import { SearchField } from '../../components/common/TextField';
import { NoStateNotice } from '../../components/rules/NoStateNotice';
import { SpeciesFilterChips } from '../../components/species/SpeciesFilterChips';
import { SpeciesMedallion } from '../../components/species/SpeciesPicture';
import { SpeciesRow } from '../../components/species/SpeciesRow';
import { STATE_CODES } from '../../domain/region';
import type { Species } from '../../domain/species';
import { EMPTY_SPECIES_FILTER, filterSpecies } from '../../domain/speciesFilter';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useGermanHomeState } from '../../hooks/useSettings';
import { useSpeciesSearch } from '../../hooks/useSpecies';
import { joinParts } from '../../i18n/phrases';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

export function SpeciesListScreen({ navigation, route }: ScreenProps<'SpeciesList'>) {
  const styles = useStyles();
  const { t } = useLocale();
  const today = useToday();
  const homeState = useGermanHomeState();
  const stateCode = route.params?.stateCode ?? homeState;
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

  const statePicker = (
    <View style={styles.statePicker}>
      <RegionPicker
        codes={STATE_CODES}
        value={stateCode}
        onChange={selectedCode => navigation.setParams({ stateCode: selectedCode })}
      />
    </View>
  );

  return (
    <Screen
      header={<TabHeader title={t('species.title')} actions={statePicker} />}
      notice={t('rules.authorityNotice')}
    >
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
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  statePicker: { flexShrink: 1, flexDirection: 'row', marginRight: SPACING.sm },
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
