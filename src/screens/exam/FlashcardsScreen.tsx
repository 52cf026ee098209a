import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SaveErrorNotice } from '../../components/common/SaveErrorNotice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { FlashcardView } from '../../components/exam/FlashcardView';
import { RoundHeader } from '../../components/exam/RoundHeader';
import { RoundSummary } from '../../components/exam/RoundSummary';
import { MAX_BOX } from '../../domain/exam/cardProgress';
import { useFlashcards } from '../../hooks/useFlashcards';
import { useLocale } from '../../hooks/useLocale';
import { formatAreaName } from '../../i18n/examPhrases';
import type { ScreenProps } from '../../navigation/routes';

export function FlashcardsScreen({ navigation, route }: ScreenProps<'Flashcards'>) {
  const locale = useLocale();
  const { t } = locale;
  const { roundQuery, answers, card, dueCount, hasWriteError, markCard, undoAnswer, startRound } =
    useFlashcards(route.params);
  const round = roundQuery.data;

  if (!round || round.cards.length === 0) {
    const emptyCause = route.params.questionIds ? 'missingQuestions' : 'noMistakes';
    return (
      <Screen header={<StackHeader exit="close" title={t('exam.flashcards.title')} />}>
        {round ? (
          <EmptyState
            icon={emptyCause === 'noMistakes' ? 'check-all' : 'information-outline'}
            title={t(`exam.flashcards.${emptyCause}.title`)}
            message={t(`exam.flashcards.${emptyCause}.message`)}
          >
            <Button variant="primary" label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <QueryFallback query={roundQuery} />
        )}
      </Screen>
    );
  }

  const { cards, source } = round;
  const undoButton = (
    <IconButton
      icon="undo-variant"
      label={t('exam.flashcards.undo')}
      isDisabled={answers.length === 0}
      onPress={undoAnswer}
    />
  );

  if (!card) {
    const footer = (
      <>
        <Button
          label={t('exam.flashcards.repeat')}
          onPress={() => startRound(cards.map(({ id }) => id))}
        />
        <Button
          variant="primary"
          label={
            dueCount ? t('exam.flashcards.nextRoundDue', { count: dueCount }) : t('exam.nextRound')
          }
          onPress={startRound}
        />
      </>
    );
    return (
      <Screen
        header={
          <RoundHeader title={t('exam.flashcards.title')} fraction={1} actions={undoButton} />
        }
        footer={footer}
      >
        <ScrollContent>
          {hasWriteError && <SaveErrorNotice />}
          <RoundSummary cards={cards} answers={answers} />
        </ScrollContent>
      </Screen>
    );
  }

  const boxLabel =
    card.progress === null
      ? t('exam.flashcards.newCard')
      : t('exam.flashcards.box', { box: card.progress.box, total: MAX_BOX });
  return (
    <FlashcardView
      card={card}
      hasWriteError={hasWriteError}
      onMark={markCard}
      header={
        <RoundHeader
          title={t('exam.flashcards.position', { number: answers.length + 1, total: cards.length })}
          fraction={answers.length / cards.length}
          overline={formatAreaName(locale, card.areaKey, source)}
          status={<Badge label={boxLabel} tone={card.progress ? 'neutral' : 'info'} />}
          actions={undoButton}
        />
      }
    />
  );
}
