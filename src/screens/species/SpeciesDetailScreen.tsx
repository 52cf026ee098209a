import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BelowFold } from '../../components/common/BelowFold';
import { Button } from '../../components/common/Button';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { Column, Row } from '../../components/common/Stack';
import { RuleStatusBadge } from '../../components/rules/RuleBadges';
import { RuleCard } from '../../components/rules/RuleCard';
import { LookalikeWarning } from '../../components/species/LookalikeWarning';
import { ProfileDetails } from '../../components/species/ProfileDetails';
import { SpeciesPlate } from '../../components/species/SpeciesPlate';
import { listOtherNames } from '../../domain/species';
import type { StateCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useRuntime } from '../../hooks/useRuntime';
import { useGermanHomeState } from '../../hooks/useSettings';
import { joinParts } from '../../i18n/phrases';
import { getAuthorityNotice } from '../../i18n/rulePhrases';
import type { ScreenProps } from '../../navigation/routes';

export function SpeciesDetailScreen({ navigation, route }: ScreenProps<'SpeciesDetail'>) {
  const { speciesId } = route.params;
  const { t, language } = useLocale();
  const homeState = useGermanHomeState();
  const stateCode = route.params.stateCode ?? homeState;
  const species = useRuntime().catalog.getSpecies(speciesId);
  const status = useRuleStatuses(stateCode)(speciesId);
  const [isStateChosen, setIsStateChosen] = useState(false);
  const otherNames = listOtherNames(species, language);

  function chooseState(selectedCode: StateCode) {
    setIsStateChosen(true);
    navigation.setParams({ stateCode: selectedCode });
  }

  /** Above a scan, the scanner opens the editor, because it has the photo. */
  function logCatch() {
    // A home state that is only the default yields to the GPS position.
    const stateParams =
      stateCode && (isStateChosen || stateCode !== homeState) ? { stateCode } : {};
    if (navigation.getState().routes.some(({ name }) => name === 'Scanner')) {
      navigation.popTo('Scanner', { chosenSpeciesId: speciesId, ...stateParams }, { merge: true });
    } else {
      navigation.navigate('CatchEditor', { speciesId, ...stateParams });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('species.detail.title')} />}
      notice={getAuthorityNotice(t, stateCode)}
    >
      <ScrollContent key={speciesId}>
        <SpeciesPlate speciesId={speciesId} variant="detail" />
        <Column>
          <Row isWrapping style={styles.titleRow}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.name}>
              {species.name[language]}
            </AppText>
            {status && <RuleStatusBadge status={status} />}
          </Row>
          <AppText variant="secondary">
            {joinParts([
              species.latin,
              species.familyName[language],
              !species.isNative && t('species.detail.introduced'),
            ])}
          </AppText>
          {otherNames.length > 0 && (
            <AppText variant="secondary" color="onSurfaceMuted">
              {t('species.detail.alsoCalled', { names: otherNames.join(', ') })}
            </AppText>
          )}
        </Column>
        <RuleCard speciesId={speciesId} stateCode={stateCode} onChangeState={chooseState} />
        {stateCode && <LookalikeWarning speciesId={speciesId} stateCode={stateCode} />}
        <Button
          variant="primary"
          icon="plus"
          label={t('species.detail.logCatch')}
          onPress={logCatch}
        />
        <BelowFold>
          <ProfileDetails species={species} stateCode={stateCode} />
        </BelowFold>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
