import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { CompareLink } from './CompareLink';
import type { ProfileSectionProps } from './ProfileSections';
import { SpeciesRow } from './SpeciesRow';

export function LookalikeSection({ species, profile, stateCode }: ProfileSectionProps) {
  const navigation = useAppNavigation();
  const { t, language } = useLocale();
  const { catalog } = useRuntime();
  const today = useToday();
  const stateParams = { stateCode: stateCode ?? undefined };
  return (
    <Section title={t('species.detail.lookalikes')}>
      {Object.entries(profile.differences).map(([lookalikeId, difference]) => (
        <Card key={lookalikeId} style={styles.card}>
          <SpeciesRow
            species={catalog.getSpecies(lookalikeId)}
            stateCode={stateCode}
            today={today}
            onOpen={speciesId => navigation.push('SpeciesDetail', { speciesId, ...stateParams })}
            style={styles.row}
          />
          <AppText variant="secondary">
            <AppText variant="label">
              {t('species.detail.contrast', { species: species.name[language] })}
            </AppText>{' '}
            {difference[language]}
          </AppText>
          <CompareLink speciesId={species.id} otherSpeciesId={lookalikeId} {...stateParams} />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  row: { marginBottom: SPACING.sm },
});
