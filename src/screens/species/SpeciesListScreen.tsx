import { StyleSheet, View } from 'react-native';
import { RegionPicker } from '../../components/common/RegionPicker';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SpeciesList } from '../../components/species/SpeciesList';
import { STATE_CODES } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useGermanHomeState } from '../../hooks/useSettings';
import { getAuthorityNotice } from '../../i18n/rulePhrases';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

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
      notice={getAuthorityNotice(t, stateCode)}
    >
      <SpeciesList stateCode={stateCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statePicker: { flexShrink: 1, flexDirection: 'row', marginRight: SPACING.sm },
});
