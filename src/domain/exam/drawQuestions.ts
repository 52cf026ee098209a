import type { ExamFormat, OfficialArea } from './examFormat';
import { deduplicateRefs, type QuestionRef, type QuestionSource } from './question';
import { shuffle, type RandomSource } from './random';

interface DrawPool {
  source: QuestionSource;
  refs: QuestionRef[];
}

function listQuotas(area: OfficialArea, source: QuestionSource) {
  return source === 'practice'
    ? area.studyAreaCounts
    : [{ areaKey: area.name, count: area.questionCount }];
}

/**
 * Returns the drawn ids of each official area, without repeats across areas. An area comes back
 * short when the pool cannot fill it.
 */
export function drawQuestionIds(
  format: ExamFormat,
  { source, refs }: DrawPool,
  random: RandomSource,
): string[][] {
  // With one area per question, an earlier area cannot take a question that a later one needs.
  const uniqueRefs = deduplicateRefs(refs);
  const drawnIds = new Set<string>();
  return format.areas.map(area => {
    const areaIds = listQuotas(area, source).flatMap(({ areaKey, count }) => {
      const candidates = uniqueRefs.filter(ref => ref.areaKey === areaKey && !drawnIds.has(ref.id));
      const ids = shuffle(candidates, random)
        .slice(0, count)
        .map(ref => ref.id);
      ids.forEach(id => drawnIds.add(id));
      return ids;
    });
    return shuffle(areaIds, random);
  });
}

/** The names of the official areas that the pool cannot fill. */
export function listUnfilledAreas(format: ExamFormat, pool: DrawPool): string[] {
  const idsByArea = drawQuestionIds(format, pool, () => 0);
  return format.areas
    .filter((area, index) => idsByArea[index]?.length !== area.questionCount)
    .map(area => area.name);
}
