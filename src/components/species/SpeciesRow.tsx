import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { LocalDate } from '../../domain/localTime';
import type { StateCode } from '../../domain/region';
import type { Species } from '../../domain/species';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { joinParts } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { describeRuleSummary, RuleSummary } from '../rules/RuleSummary';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesRowProps {
  species: Species;
  stateCode: StateCode | null;
  today: LocalDate;
  onOpen(speciesId: string): void;
  style?: StyleProp<ViewStyle>;
}

export const SpeciesRow = memo(function SpeciesRow(props: SpeciesRowProps) {
  const { species, stateCode, today } = props;
  const locale = useLocale();
  const { catalog } = useRuntime();
  const name = species.name[locale.language];
  const summary = stateCode && { rule: catalog.findRule(species.id, stateCode), today };
  // Permits and regulations use the German name.
  const germanName = species.name.de !== name && species.name.de;
  return (
    <Touchable
      aria-label={summary ? `${name}, ${describeRuleSummary(locale, summary)}` : name}
      onPress={() => props.onOpen(species.id)}
      style={[styles.row, props.style]}
    >
      <SpeciesPicture speciesId={species.id} style={styles.picture} />
      <Column isFlexible gap="xs">
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" style={styles.otherNames}>
          {joinParts([species.latin, germanName])}
        </AppText>
        {summary && <RuleSummary isAbridged {...summary} />}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  otherNames: { marginTop: -SPACING.xs },
  picture: { width: '27%', height: 64 },
});
