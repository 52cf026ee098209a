import type { QuizQuestion } from '../../domain/exam/fishQuiz';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { formatProgress, formatShare } from '../../i18n/examPhrases';
import { ListCard, ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';
import { SpeciesPicture } from '../species/SpeciesPicture';
import { ScoreCard } from './ScoreCard';

/** `chosenIds` follows the order of `round`. */
export function QuizSummary({ round, chosenIds }: { round: QuizQuestion[]; chosenIds: string[] }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const getName = useSpeciesNames();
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
          <ListCard>
            {mistakes.map(({ speciesId, chosenId }) => (
              <ListRow
                key={speciesId}
                leading={<SpeciesPicture speciesId={speciesId} />}
                title={getName(speciesId)}
                subtitle={t('exam.quiz.mistakenFor', { name: getName(chosenId) })}
                onPress={() => navigation.navigate('SpeciesDetail', { speciesId })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </ScrollContent>
  );
}
