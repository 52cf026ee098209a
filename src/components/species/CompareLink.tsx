import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import type { Routes } from '../../navigation/routes';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function CompareLink(params: Routes['SpeciesCompare']) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const label = t('species.compare.open', { species: useSpeciesNames()(params.otherSpeciesId) });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('SpeciesCompare', params)}
      style={styles.link}
    >
      <AppText variant="label" color="primaryText" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={18} color="primaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
