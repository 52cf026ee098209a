import { StyleSheet } from 'react-native';
import type { StateCode } from '../../domain/region';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesProfile } from '../../hooks/useSpecies';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { QueryFallback } from '../common/QueryFallback';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { RuleSummary } from '../rules/RuleSummary';
import { SpeciesPlate } from './SpeciesPlate';

interface ComparisonCardProps {
  speciesId: string;
  otherSpeciesId: string;
  stateCode: StateCode | null;
}

/** One species of a pair, with what separates it from the other. */
export function ComparisonCard({ speciesId, otherSpeciesId, stateCode }: ComparisonCardProps) {
  const navigation = useAppNavigation();
  const { t, language } = useLocale();
  const { catalog } = useRuntime();
  const today = useToday();
  const query = useSpeciesProfile(speciesId);
  const name = catalog.getSpecies(speciesId).name[language];
  const rule = stateCode && catalog.findRule(speciesId, stateCode);
  return (
    <Card style={styles.card}>
      <SpeciesPlate speciesId={speciesId} variant="detail" style={styles.picture} />
      <Column gap="sm" style={styles.text}>
        <Touchable
          aria-label={t('species.compare.openProfile', { species: name })}
          onPress={() =>
            navigation.navigate('SpeciesDetail', { speciesId, stateCode: stateCode ?? undefined })
          }
          style={styles.link}
        >
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-right" size={22} color="onSurfaceMuted" />
        </Touchable>
        {query.data && <AppText>{query.data.differences[otherSpeciesId]?.[language]}</AppText>}
        {query.isError && <QueryFallback query={query} />}
        {stateCode && <RuleSummary rule={rule} today={today} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  picture: { aspectRatio: 2.5, borderRadius: RADIUS.thumbnail },
  text: { paddingHorizontal: SPACING.xs + 2, paddingBottom: SPACING.xs + 2 },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.md,
  },
  name: { flex: 1 },
});
