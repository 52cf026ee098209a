import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { OptionList } from '../../components/exam/OptionList';
import { QuestionPage } from '../../components/exam/QuestionPage';
import { QuizFeedback } from '../../components/exam/QuizFeedback';
import { QuizSummary } from '../../components/exam/QuizSummary';
import { RoundHeader } from '../../components/exam/RoundHeader';
import { createQuizRound } from '../../domain/exam/fishQuiz';
import { getSpeciesPicturePath } from '../../domain/species';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeciesNames } from '../../hooks/useSpecies';

export function FishQuizScreen() {
  const { t } = useLocale();
  const { allSpecies } = useRuntime().catalog;
  const getName = useSpeciesNames();
  const createQuiz = () => ({
    round: createQuizRound(allSpecies, Math.random),
    index: 0,
    chosenIds: [] as string[],
  });
  const [quiz, setQuiz] = useState(createQuiz);
  const { round, index, chosenIds } = quiz;
  const question = round[index];

  if (!question) {
    return (
      <Screen
        header={<RoundHeader title={t('exam.quiz.title')} fraction={1} />}
        footer={
          <Button
            variant="primary"
            label={t('exam.nextRound')}
            onPress={() => setQuiz(createQuiz())}
          />
        }
      >
        <QuizSummary round={round} chosenIds={chosenIds} />
      </Screen>
    );
  }

  const { speciesId, optionIds } = question;
  const chosenId = chosenIds[index];
  return (
    <Screen
      header={
        <RoundHeader
          title={t('exam.quiz.position', { number: index + 1, total: round.length })}
          fraction={chosenIds.length / round.length}
        />
      }
      footer={
        chosenId && (
          <Button
            variant="primary"
            label={t('exam.next')}
            onPress={() => setQuiz({ ...quiz, index: index + 1 })}
          />
        )
      }
    >
      <QuestionPage
        key={speciesId}
        question={{
          text: t('exam.quiz.question'),
          imageRef: getSpeciesPicturePath(speciesId, 'detail'),
        }}
        isRevealed={chosenId !== undefined}
      >
        <OptionList
          options={optionIds.map(getName)}
          chosenIndex={chosenId ? optionIds.indexOf(chosenId) : undefined}
          correctIndex={chosenId ? optionIds.indexOf(speciesId) : undefined}
          onChoose={optionIndex =>
            setQuiz({ ...quiz, chosenIds: chosenIds.concat(optionIds[optionIndex] ?? []) })
          }
        />
        {chosenId && <QuizFeedback question={question} chosenId={chosenId} />}
      </QuestionPage>
    </Screen>
  );
}
