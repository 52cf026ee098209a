import { listPastAttempts } from '../../db/attemptRepository';
import { getProgressById } from '../../db/cardProgressRepository';
import { getExamFormat } from '../../db/questionRepository';
import type { AttemptSummary } from '../../domain/exam/attempt';
import {
  summarizeProgress,
  type ProgressById,
  type ProgressSummary,
} from '../../domain/exam/cardProgress';
import {
  deduplicateRefs,
  groupRefsByArea,
  STUDY_AREAS,
  type ExamSelection,
  type QuestionSource,
} from '../../domain/exam/question';
import type { StateCode } from '../../domain/region';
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

export interface StudyHistory {
  progressById: ProgressById;
  attempts: AttemptSummary[];
}

export async function loadStudyHistory(
  { userDatabase }: AppRuntime,
  stateCode: StateCode,
): Promise<StudyHistory> {
  const [progressById, attempts] = await Promise.all([
    getProgressById(userDatabase),
    listPastAttempts(userDatabase, stateCode),
  ]);
  return { progressById, attempts };
}

/** Has the overview's shape without reading a question, but not its figures: never show it. */
export function createPlaceholderOverview(
  { progressById, attempts }: StudyHistory,
  now: Date,
): ExamOverview {
  const seenRefs = Array.from(progressById.keys(), id => ({ id }));
  const total = summarizeProgress(seenRefs, progressById, now);
  const areas = STUDY_AREAS.map(areaKey => ({ areaKey, ...total }));
  return { source: 'practice', catalogSource: null, total, areas, attempts };
}

async function listAreaKeys(runtime: AppRuntime, stateCode: StateCode, source: QuestionSource) {
  if (source === 'practice') {
    return STUDY_AREAS;
  }
  const format = await getExamFormat(runtime.contentDatabase, stateCode);
  return format.areas.map(area => area.name);
}

export async function loadExamOverview(
  runtime: AppRuntime,
  { stateCode, prefersPractice }: ExamSelection,
  { progressById, attempts }: StudyHistory,
): Promise<ExamOverview> {
  const catalogPool = await findCatalogPool(runtime, stateCode);
  const { source, refs } =
    catalogPool && !prefersPractice
      ? catalogPool
      : await loadBundledPool(runtime, stateCode, 'practice');
  const now = runtime.clock.now();
  const knownKeys = await listAreaKeys(runtime, stateCode, source);
  const refsByArea = groupRefsByArea(refs);
  const areas = [...new Set([...knownKeys, ...refsByArea.keys()])].flatMap(areaKey => {
    const areaRefs = refsByArea.get(areaKey);
    return areaRefs ? { areaKey, ...summarizeProgress(areaRefs, progressById, now) } : [];
  });
  return {
    source,
    catalogSource: catalogPool?.source ?? null,
    total: summarizeProgress(deduplicateRefs(refs), progressById, now),
    areas,
    attempts,
  };
}
