import { deduplicateRefs, type QuestionRef } from './question';
import { shuffle, type RandomSource } from './random';

export interface CardProgress {
  questionId: string;
  box: number;
  lastSeen: string;
  correctCount: number;
  wrongCount: number;
}

/** A card that was never answered has no entry. */
export type ProgressById = ReadonlyMap<string, CardProgress>;

/** By box: the calendar days after which a card falls due. */
const DUE_AFTER_DAYS = [0, 1, 3, 7, 14, 30];
export const MAX_BOX = DUE_AFTER_DAYS.length - 1;
export const LEARNED_BOX = 3;
const ROUND_SIZE = 10;

export function applyCardAnswer(
  previous: CardProgress | null,
  { questionId, isKnown, now }: { questionId: string; isKnown: boolean; now: Date },
): CardProgress {
  return {
    questionId,
    box: isKnown ? Math.min((previous?.box ?? 0) + 1, MAX_BOX) : 0,
    lastSeen: now.toISOString(),
    correctCount: (previous?.correctCount ?? 0) + Number(isKnown),
    wrongCount: (previous?.wrongCount ?? 0) + Number(!isKnown),
  };
}

function createDueCheck(now: Date): (progress: CardProgress) => boolean {
  const cutoffs = DUE_AFTER_DAYS.map(dayCount =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1 - dayCount).toISOString(),
  );
  return ({ box, lastSeen }) => lastSeen < (cutoffs[box] ?? '');
}

/** A mistake stays open until its card is learned. */
function isOpenMistake(progress: CardProgress | undefined): boolean {
  return progress !== undefined && progress.wrongCount > 0 && progress.box < LEARNED_BOX;
}

export interface ProgressSummary {
  cardCount: number;
  /** Answered at least once. */
  seenCount: number;
  learnedCount: number;
  dueCount: number;
  mistakeCount: number;
  learnedFraction: number;
}

export function summarizeProgress(
  refs: Pick<QuestionRef, 'id'>[],
  progressById: ProgressById,
  now: Date,
): ProgressSummary {
  const seenCards = refs.map(ref => progressById.get(ref.id)).filter(card => card !== undefined);
  const learnedCount = seenCards.filter(card => card.box >= LEARNED_BOX).length;
  return {
    cardCount: refs.length,
    seenCount: seenCards.length,
    learnedCount,
    dueCount: seenCards.filter(createDueCheck(now)).length,
    mistakeCount: seenCards.filter(isOpenMistake).length,
    learnedFraction: learnedCount / Math.max(refs.length, 1),
  };
}

/** The lowest learned share; among equals, the area seen least. Null when all are learned. */
export function findWeakestArea<Area extends ProgressSummary>(areas: Area[]): Area | null {
  const [weakestArea] = areas
    .filter(area => area.learnedFraction < 1)
    .sort(
      (first, second) =>
        first.learnedFraction - second.learnedFraction ||
        first.seenCount / first.cardCount - second.seenCount / second.cardCount,
    );
  return weakestArea ?? null;
}

export interface CardFilter {
  areaKey?: string;
  isMistakesOnly?: boolean;
  questionIds?: string[];
}

export function filterRefs(
  refs: QuestionRef[],
  progressById: ProgressById,
  filter: CardFilter,
): QuestionRef[] {
  return deduplicateRefs(
    refs.filter(
      ({ id, areaKey }) =>
        (filter.areaKey === undefined || areaKey === filter.areaKey) &&
        (!filter.questionIds || filter.questionIds.includes(id)) &&
        (!filter.isMistakesOnly || isOpenMistake(progressById.get(id))),
    ),
  );
}

/** Due cards come first, then new ones, then all others; within each group the low boxes lead. */
export function selectRoundIds(
  refs: QuestionRef[],
  progressById: ProgressById,
  { filter, now, random }: { filter: CardFilter; now: Date; random: RandomSource },
): string[] {
  const isDue = createDueCheck(now);
  const newCardRank = MAX_BOX + 1;

  function getRank(id: string): number {
    const progress = progressById.get(id);
    if (!progress) {
      return newCardRank;
    }
    return isDue(progress) ? progress.box : newCardRank + 1 + progress.box;
  }

  return shuffle(filterRefs(refs, progressById, filter), random)
    .map(({ id }) => ({ id, rank: getRank(id) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, ROUND_SIZE)
    .map(card => card.id);
}
