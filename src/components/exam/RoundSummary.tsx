import { LEARNED_BOX } from '../../domain/exam/cardProgress';
import type { Question } from '../../domain/exam/question';
import { useLocale } from '../../hooks/useLocale';
import { formatProgress, formatShare } from '../../i18n/examPhrases';
import type { CardAnswer } from '../../services/exam/flashcards';
import { ListCard, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { QuestionPicture } from './QuestionPicture';
import { ScoreCard } from './ScoreCard';

/** `answers` follows the order of `cards`. */
export function RoundSummary({ cards, answers }: { cards: Question[]; answers: CardAnswer[] }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const unknownCards = cards.filter((_, index) => !answers[index]?.isKnown);
  const knownCount = cards.length - unknownCards.length;
  const newlyLearnedCount = answers.filter(({ current }) => current.box === LEARNED_BOX).length;
  const title = t('exam.flashcards.knownCount', {
    score: formatShare(locale, knownCount, cards.length),
  });
  return (
    <>
      <ScoreCard
        gauge={{
          fraction: knownCount / cards.length,
          text: formatProgress(locale, knownCount, cards.length),
          accessibilityLabel: title,
        }}
        overline={t('exam.flashcards.summary')}
        title={title}
        figures={[
          { label: t('exam.flashcards.unknown'), value: formatNumber(unknownCards.length) },
          { label: t('exam.flashcards.newlyLearned'), value: formatNumber(newlyLearnedCount) },
        ]}
        message={t('exam.home.learnedRule')}
      />
      {unknownCards.length > 0 && (
        <Section title={t('exam.flashcards.toReview')}>
          <ListCard>
            {unknownCards.map(card => (
              <ListRow
                key={card.id}
                leading={card.imageRef && <QuestionPicture isThumbnail imageRef={card.imageRef} />}
                title={card.text}
                subtitle={card.options[card.correctIndex]}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
