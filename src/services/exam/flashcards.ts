import {
  deleteCardProgress,
  findCardProgress,
  getProgressById,
  upsertCardProgress,
} from '../../db/cardProgressRepository';
import {
  applyCardAnswer,
  selectRoundIds,
  type CardFilter,
  type CardProgress,
} from '../../domain/exam/cardProgress';
import type { ExamSelection, Question, QuestionSource } from '../../domain/exam/question';
import type { AppRuntime } from '../appRuntime';
import { recordUsage } from '../recordUsage';
import { loadQuestionPool } from './questionPool';

interface Flashcard extends Question {
  /** Null for a card that was never answered. */
  box: number | null;
}

interface FlashcardRound {
  source: QuestionSource;
  cards: Flashcard[];
}

export interface RoundRequest extends ExamSelection, CardFilter {
  /** Repeats these cards in place of a new selection. */
  questionIds?: string[];
}

export interface CardAnswer {
  isKnown: boolean;
  previous: CardProgress | null;
  current: CardProgress;
}

export async function loadRound(
  runtime: AppRuntime,
  request: RoundRequest,
): Promise<FlashcardRound> {
  const pool = await loadQuestionPool(runtime, request);
  const progressById = await getProgressById(runtime.userDatabase);
  const ids =
    request.questionIds ??
    selectRoundIds(pool.refs, progressById, {
      filter: request,
      now: runtime.clock.now(),
      random: Math.random,
    });
  const cards = (await pool.loadQuestions(ids)).map(question => ({
    ...question,
    box: progressById.get(question.id)?.box ?? null,
  }));
  return { source: pool.source, cards };
}

export async function answerCard(
  runtime: AppRuntime,
  { questionId, isKnown }: { questionId: string; isKnown: boolean },
): Promise<CardAnswer> {
  const previous = await findCardProgress(runtime.userDatabase, questionId);
  const current = applyCardAnswer(previous, { questionId, isKnown, now: runtime.clock.now() });
  await upsertCardProgress(runtime.userDatabase, [current]);
  await recordUsage(runtime, 'cardAnswered');
  return { isKnown, previous, current };
}

export function undoCardAnswer(
  { userDatabase }: AppRuntime,
  { previous, current }: CardAnswer,
): Promise<void> {
  return previous
    ? upsertCardProgress(userDatabase, [previous])
    : deleteCardProgress(userDatabase, current.questionId);
}
