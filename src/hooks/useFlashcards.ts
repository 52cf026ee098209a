import { useState } from 'react';
import type { CardFilter } from '../domain/exam/cardProgress';
import type { ExamSelection } from '../domain/exam/question';
import {
  answerCard,
  countDueCards,
  loadRound,
  undoCardAnswer,
  type CardAnswer,
} from '../services/exam/flashcards';
import { useDataAction, useDataQuery } from './useData';

export function useFlashcards({
  stateCode,
  prefersPractice,
  ...filter
}: ExamSelection & CardFilter) {
  const selection = { stateCode, prefersPractice };
  const [round, setRound] = useState({ number: 1, filter });
  const [answers, setAnswers] = useState<CardAnswer[]>([]);
  // Outside the exam scope, because a reload after each answer would select other cards.
  const roundQuery = useDataQuery(['content', 'flashcardRound', selection, round], runtime =>
    loadRound(runtime, selection, round.filter),
  );
  const answerAction = useDataAction(['exam'], answerCard);
  const undoAction = useDataAction(['exam'], undoCardAnswer);
  const card = roundQuery.data?.cards[answers.length];
  const lastAnswer = answers[answers.length - 1];
  const dueCountQuery = useDataQuery(
    ['exam', 'dueCount', selection, filter, round.number],
    runtime => countDueCards(runtime, selection, filter),
    { isEnabled: lastAnswer !== undefined && card === undefined },
  );

  return {
    roundQuery,
    answers,
    /** Undefined once every card of the round is answered. */
    card,
    /** The due cards that match `filter`. Loaded once the round is complete. */
    dueCount: dueCountQuery.data,
    hasWriteError: Boolean(answerAction.error ?? undoAction.error),
    markCard(isKnown: boolean) {
      if (card && !undoAction.isPending) {
        answerAction.run(
          { card, isKnown },
          { onSuccess: answer => setAnswers([...answers, answer]) },
        );
      }
    },
    undoAnswer() {
      if (lastAnswer && !answerAction.isPending) {
        undoAction.run(lastAnswer, { onSuccess: () => setAnswers(answers.slice(0, -1)) });
      }
    },
    /** With `questionIds` the round repeats those cards. */
    startRound(questionIds?: string[]) {
      setAnswers([]);
      setRound({ number: round.number + 1, filter: questionIds ? { questionIds } : filter });
    },
  };
}
