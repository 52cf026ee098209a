import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { NoStateNotice } from '../../components/rules/NoStateNotice';
import { RestrictionWarning } from '../../components/rules/RestrictionWarning';
import { StateHeading } from '../../components/rules/StateHeading';
import { ComparisonCard } from '../../components/species/ComparisonCard';
import { useLocale } from '../../hooks/useLocale';
import { useGermanHomeState } from '../../hooks/useSettings';
import { getAuthorityNotice } from '../../i18n/rulePhrases';
import type { ScreenProps } from '../../navigation/routes';

export function SpeciesCompareScreen({ navigation, route }: ScreenProps<'SpeciesCompare'>) {
  const { speciesId, otherSpeciesId } = route.params;
  const { t } = useLocale();
  const homeState = useGermanHomeState();
  const stateCode = route.params.stateCode ?? homeState;
  return (
    <Screen
      header={<StackHeader title={t('species.compare.title')} />}
      notice={getAuthorityNotice(t, stateCode)}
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
        <StateHeading
          title={t('species.rule.title')}
          stateCode={stateCode}
          onChangeState={selectedCode => navigation.setParams({ stateCode: selectedCode })}
        />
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
