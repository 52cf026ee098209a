import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { RegionPicker } from '../../components/common/RegionPicker';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { Row } from '../../components/common/Stack';
import { NoStateNotice } from '../../components/rules/NoStateNotice';
import { RestrictionWarning } from '../../components/rules/RestrictionWarning';
import { ComparisonCard } from '../../components/species/ComparisonCard';
import { STATE_CODES } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useGermanHomeState } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

export function SpeciesCompareScreen({ navigation, route }: ScreenProps<'SpeciesCompare'>) {
  const { speciesId, otherSpeciesId } = route.params;
  const { t } = useLocale();
  const homeState = useGermanHomeState();
  const stateCode = route.params.stateCode ?? homeState;
  return (
    <Screen
      header={<StackHeader title={t('species.compare.title')} />}
      notice={t('rules.authorityNotice')}
    >
      <ScrollContent>
        {stateCode ? (
          <RestrictionWarning
            title={t('species.warning.releaseTitle')}
            speciesIds={[speciesId, otherSpeciesId]}
            stateCode={stateCode}
          />
        ) : (
          <NoStateNotice />
        )}
        <Row style={styles.stateRow}>
          <AppText variant="overline">{t('species.rule.title')}</AppText>
          <RegionPicker
            codes={STATE_CODES}
            value={stateCode}
            onChange={selectedCode => navigation.setParams({ stateCode: selectedCode })}
          />
        </Row>
        <ComparisonCard
          speciesId={speciesId}
          otherSpeciesId={otherSpeciesId}
          stateCode={stateCode}
        />
        <ComparisonCard
          speciesId={otherSpeciesId}
          otherSpeciesId={speciesId}
          stateCode={stateCode}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stateRow: { justifyContent: 'space-between', marginVertical: -SPACING.xs },
});
