import { listPastAttempts } from '../../db/attemptRepository';
import { getProgressById } from '../../db/cardProgressRepository';
import { getExamFormat } from '../../db/questionRepository';
import type { AttemptSummary } from '../../domain/exam/attempt';
import { summarizeProgress, type ProgressSummary } from '../../domain/exam/cardProgress';
import {
  deduplicateRefs,
  listAreaKeys,
  STUDY_AREAS,
  type ExamSelection,
  type QuestionSource,
} from '../../domain/exam/question';
import type { AppRuntime } from '../appRuntime';
import { findCatalogPool, loadBundledPool } from './questionPool';

interface AreaProgress extends ProgressSummary {
  areaKey: string;
}

export interface ExamOverview {
  source: QuestionSource;
  /** The catalog that the state has, whether or not it is in use. */
  catalogSource: QuestionSource | null;
  total: ProgressSummary;
  areas: AreaProgress[];
  attempts: AttemptSummary[];
}

export async function loadExamOverview(
  runtime: AppRuntime,
  { stateCode, prefersPractice }: ExamSelection,
): Promise<ExamOverview> {
  const [catalogPool, format, progressById, attempts] = await Promise.all([
    findCatalogPool(runtime, stateCode),
    getExamFormat(runtime.contentDatabase, stateCode),
    getProgressById(runtime.userDatabase),
    listPastAttempts(runtime.userDatabase, stateCode),
  ]);
  const { source, refs } =
    catalogPool && !prefersPractice
      ? catalogPool
      : await loadBundledPool(runtime, stateCode, 'practice');
  const now = runtime.clock.now();
  const knownKeys = source === 'practice' ? STUDY_AREAS : format.areas.map(area => area.name);
  const areas = [...new Set([...knownKeys, ...listAreaKeys(refs)])]
    .map(areaKey => {
      const areaRefs = refs.filter(ref => ref.areaKey === areaKey);
      return { areaKey, ...summarizeProgress(areaRefs, progressById, now) };
    })
    .filter(area => area.cardCount > 0);
  return {
    source,
    catalogSource: catalogPool?.source ?? null,
    total: summarizeProgress(deduplicateRefs(refs), progressById, now),
    areas,
    attempts,
  };
}
