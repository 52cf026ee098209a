import type { StateCode } from '../../domain/region';
import type { ScanCandidate } from '../../domain/scanResult';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesNames } from '../../hooks/useSpecies';
import type { Locale } from '../../i18n/locale';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { RuleSummary } from '../rules/RuleSummary';
import { SpeciesPicture } from '../species/SpeciesPicture';
import { CandidateWarning } from './CandidateWarning';

/** Never 0 % or 100 %, which would claim certainty. */
function formatConfidence({ formatPercent }: Locale, confidence: number): string {
  return confidence < 0.01 ? `< ${formatPercent(0.01)}` : formatPercent(Math.min(confidence, 0.99));
}

interface CandidateCardProps {
  candidate: ScanCandidate;
  candidateIds: string[];
  stateCode: StateCode | null;
  emphasis: 'best' | 'normal' | 'subdued';
  onUse(): void;
}

export function CandidateCard({
  candidate,
  candidateIds,
  stateCode,
  emphasis,
  onUse,
}: CandidateCardProps) {
  const { speciesId, confidence } = candidate;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { t } = locale;
  const { catalog } = useRuntime();
  const today = useToday();
  const name = useSpeciesNames()(speciesId);
  const isBest = emphasis === 'best';
  const textColor = emphasis === 'subdued' ? 'onSurfaceMuted' : 'onSurface';
  return (
    <Card style={[styles.card, styles[emphasis]]}>
      <Row gap="md">
        <SpeciesPicture
          speciesId={speciesId}
          style={[styles.picture, emphasis === 'subdued' && styles.subduedPicture]}
        />
        <Column isFlexible gap="sm">
          <Row isWrapping style={styles.nameRow}>
            <AppText
              variant={isBest ? 'heading' : 'bodyStrong'}
              color={textColor}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText variant="figure" color={isBest ? 'primaryText' : textColor}>
              {formatConfidence(locale, confidence)}
            </AppText>
          </Row>
          <ProgressBar
            fraction={confidence}
            label={t('scanner.confidence', { species: name })}
            color={isBest ? 'primary' : 'onSurfaceMuted'}
          />
        </Column>
      </Row>
      {stateCode && (
        <>
          <Column gap="xs">
            <RuleSummary rule={catalog.findRule(speciesId, stateCode)} today={today} />
          </Column>
          <CandidateWarning
            speciesId={speciesId}
            candidateIds={candidateIds}
            stateCode={stateCode}
          />
        </>
      )}
      <Row isWrapping>
        <Button
          isFlexible
          label={t('scanner.details')}
          accessibilityLabel={t('scanner.speciesDetails', { species: name })}
          onPress={() =>
            navigation.navigate('SpeciesDetail', { speciesId, stateCode: stateCode ?? undefined })
          }
          style={styles.button}
        />
        <Button
          isFlexible
          variant={isBest ? 'primary' : 'secondary'}
          label={t('scanner.use')}
          accessibilityLabel={t('scanner.useSpecies', { species: name })}
          onPress={onUse}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: SPACING.md },
  best: { borderColor: colors.primaryText },
  normal: {},
  subdued: { backgroundColor: colors.background },
  picture: { width: '29%', height: 64 },
  subduedPicture: { opacity: 0.7 },
  nameRow: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
  button: { minWidth: '35%', minHeight: TOUCH_TARGET },
}));
