import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RegionPicker } from '../../components/common/RegionPicker';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SpeciesList } from '../../components/species/SpeciesList';
import { SpeciesSearchBar } from '../../components/species/SpeciesSearchBar';
import { STATE_CODES, type StateCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useGermanHomeState } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

/** A component of its own, so that a keystroke does not render the header. */
function SearchableList({ stateCode }: { stateCode: StateCode | null }) {
  const [query, setQuery] = useState('');
  // The typed character appears first, and fast typing skips the lists in between.
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);
  return (
    <>
      <SpeciesSearchBar query={query} onChangeQuery={setQuery} />
      <SpeciesList stateCode={stateCode} query={deferredQuery} onClearQuery={clearQuery} />
    </>
  );
}

export function SpeciesListScreen({ navigation, route }: ScreenProps<'SpeciesList'>) {
  const { t } = useLocale();
  const homeState = useGermanHomeState();
  const stateCode = route.params?.stateCode ?? homeState;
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
      <SearchableList stateCode={stateCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statePicker: { flexShrink: 1, flexDirection: 'row', marginRight: SPACING.sm },
});
