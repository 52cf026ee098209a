import { StyleSheet } from 'react-native';
import type { QuizQuestion } from '../../domain/exam/fishQuiz';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { formatProgress, formatShare } from '../../i18n/examPhrases';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { SpeciesPicture } from '../species/SpeciesPicture';
import { ScoreCard } from './ScoreCard';

/** `chosenIds` follows the order of `round`. */
export function QuizSummary({ round, chosenIds }: { round: QuizQuestion[]; chosenIds: string[] }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const getName = useSpeciesNames();
  const isCompact = useIsCompactLayout();
  const mistakes = round
    .map(({ speciesId }, index) => ({ speciesId, chosenId: chosenIds[index] ?? speciesId }))
    .filter(({ speciesId, chosenId }) => chosenId !== speciesId);
  const score = round.length - mistakes.length;
  const title = t('exam.quiz.recognizedCount', { score: formatShare(locale, score, round.length) });
  return (
    <ScrollContent>
      <ScoreCard
        gauge={{
          fraction: score / round.length,
          text: formatProgress(locale, score, round.length),
          accessibilityLabel: title,
        }}
        overline={t('exam.flashcards.summary')}
        title={title}
      />
      {mistakes.length > 0 && (
        <Section title={t('exam.flashcards.toReview')}>
          <Row isWrapping style={styles.grid}>
            {mistakes.map(({ speciesId, chosenId }) => (
              <Touchable
                key={speciesId}
                onPress={() => navigation.navigate('SpeciesDetail', { speciesId })}
                style={[styles.tile, isCompact && styles.fullWidth]}
              >
                <SpeciesPicture speciesId={speciesId} variant="detail" style={styles.picture} />
                <AppText variant="bodyStrong">{getName(speciesId)}</AppText>
                <AppText variant="secondary">
                  {t('exam.quiz.mistakenFor', { name: getName(chosenId) })}
                </AppText>
              </Touchable>
            ))}
          </Row>
        </Section>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', justifyContent: 'space-between', rowGap: SPACING.lg },
  tile: { width: '48%' },
  fullWidth: { width: '100%' },
  picture: { marginBottom: SPACING.xs },
});
