import {
  deleteCardProgress,
  getProgressById,
  upsertCardProgress,
} from '../../db/cardProgressRepository';
import {
  applyCardAnswer,
  filterRefs,
  selectRoundIds,
  summarizeProgress,
  type CardFilter,
  type CardProgress,
} from '../../domain/exam/cardProgress';
import type { ExamSelection, Question, QuestionSource } from '../../domain/exam/question';
import type { AppRuntime } from '../appRuntime';
import { recordUsage } from '../recordUsage';
import { loadQuestionPool } from './questionPool';

interface Flashcard extends Question {
  /** As it was when the round began. Null for a card that was never answered. */
  progress: CardProgress | null;
}

interface FlashcardRound {
  source: QuestionSource;
  cards: Flashcard[];
}

export interface CardAnswer {
  isKnown: boolean;
  previous: CardProgress | null;
  current: CardProgress;
}

export async function loadRound(
  runtime: AppRuntime,
  selection: ExamSelection,
  filter: CardFilter,
): Promise<FlashcardRound> {
  const pool = await loadQuestionPool(runtime, selection);
  const progressById = await getProgressById(runtime.userDatabase);
  const ids = selectRoundIds(pool.refs, progressById, {
    filter,
    now: runtime.clock.now(),
    random: Math.random,
  });
  const cards = (await pool.loadQuestions(ids)).map(question => ({
    ...question,
    progress: progressById.get(question.id) ?? null,
  }));
  return { source: pool.source, cards };
}

export async function countDueCards(
  runtime: AppRuntime,
  selection: ExamSelection,
  filter: CardFilter,
): Promise<number> {
  const pool = await loadQuestionPool(runtime, selection);
  const progressById = await getProgressById(runtime.userDatabase);
  const refs = filterRefs(pool.refs, progressById, filter);
  return summarizeProgress(refs, progressById, runtime.clock.now()).dueCount;
}

/** Idempotent: it starts from `card.progress`, so a repeated call moves the card by one box. */
export async function answerCard(
  runtime: AppRuntime,
  { card, isKnown }: { card: Flashcard; isKnown: boolean },
): Promise<CardAnswer> {
  const { id: questionId, progress: previous } = card;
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
