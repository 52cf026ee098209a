import {
  abandonRunningAttempts,
  getAttempt,
  updateAttemptAnswers,
  upsertAttempts,
} from '../../db/attemptRepository';
import { getProgressById, upsertCardProgress } from '../../db/cardProgressRepository';
import { getExamFormat } from '../../db/questionRepository';
import {
  gradePaper,
  listMistakes,
  type ExamAnswers,
  type ExamAttempt,
} from '../../domain/exam/attempt';
import { applyCardAnswer } from '../../domain/exam/cardProgress';
import { drawQuestionIds, listUnfilledAreas } from '../../domain/exam/drawQuestions';
import type { ExamFormat } from '../../domain/exam/examFormat';
import type { ExamSelection } from '../../domain/exam/question';
import { MINUTE_MS } from '../../domain/localTime';
import type { AppRuntime } from '../appRuntime';
import { createId } from '../createId';
import { recordUsage } from '../recordUsage';
import {
  loadBundledPool,
  loadQuestionPool,
  type ExamDatabases,
  type QuestionPool,
} from './questionPool';

export interface SimulationPlan {
  format: ExamFormat;
  pool: QuestionPool;
  /** The areas that the state's catalog cannot fill. If there are any, `pool` is the practice one. */
  unfilledAreas: string[];
}

export async function planSimulation(
  databases: ExamDatabases,
  selection: ExamSelection,
): Promise<SimulationPlan> {
  const format = await getExamFormat(databases.contentDatabase, selection.stateCode);
  const preferredPool = await loadQuestionPool(databases, selection);
  const unfilledAreas = listUnfilledAreas(format, preferredPool);
  const pool =
    unfilledAreas.length === 0
      ? preferredPool
      : await loadBundledPool(databases, selection.stateCode, 'practice');
  return { format, pool, unfilledAreas };
}

export async function createAttempt(
  { format, pool }: SimulationPlan,
  now: Date,
): Promise<ExamAttempt> {
  const idsByArea = drawQuestionIds(format, pool, Math.random);
  const questions = await pool.loadQuestions(idsByArea.flat());
  const areas = format.areas.map(({ name, minCorrect }, index) => ({
    name,
    minCorrect,
    questions: questions.filter(question => idsByArea[index]?.includes(question.id)),
  }));
  return {
    id: createId(),
    stateCode: format.stateCode,
    source: pool.source,
    status: 'running',
    startedAt: now.toISOString(),
    deadlineAt: new Date(now.getTime() + format.minutes * MINUTE_MS).toISOString(),
    finishedAt: null,
    updatedAt: now.toISOString(),
    questionCount: questions.length,
    score: 0,
    isPassed: false,
    paper: { minCorrectTotal: format.minCorrectTotal, areas },
    answers: {},
  };
}

export async function startSimulation(
  { userDatabase, clock }: AppRuntime,
  plan: SimulationPlan,
): Promise<ExamAttempt> {
  const attempt = await createAttempt(plan, clock.now());
  await upsertAttempts(userDatabase, [attempt]);
  return attempt;
}

export function saveAnswers(
  { userDatabase, clock }: AppRuntime,
  id: string,
  answers: ExamAnswers,
): Promise<void> {
  return updateAttemptAnswers(userDatabase, { id, answers, now: clock.now() });
}

/** Grades the attempt and sends its wrong answers back to box 0. A second call changes nothing. */
export async function finishSimulation(
  runtime: AppRuntime,
  { id, answers }: { id: string; answers: ExamAnswers },
): Promise<void> {
  const now = runtime.clock.now();
  const wasRunning = await runtime.userDatabase.runTransaction(async transaction => {
    const attempt = await getAttempt(transaction, id);
    if (attempt.status !== 'running') {
      return false;
    }
    const { score, isPassed } = gradePaper(attempt.paper, answers);
    const updatedAt = now.toISOString();
    // An app that was suspended submits late, but the attempt ended at its deadline.
    const finishedAt = updatedAt < attempt.deadlineAt ? updatedAt : attempt.deadlineAt;
    await upsertAttempts(transaction, [
      { ...attempt, status: 'finished', answers, score, isPassed, finishedAt, updatedAt },
    ]);
    const progressById = await getProgressById(transaction);
    const resetCards = listMistakes(attempt.paper, answers)
      .filter(question => answers[question.id] !== undefined)
      .map(({ id: questionId }) =>
        applyCardAnswer(progressById.get(questionId) ?? null, { questionId, isKnown: false, now }),
      );
    await upsertCardProgress(transaction, resetCards);
    return true;
  });
  if (wasRunning) {
    await recordUsage(runtime, 'simulationFinished');
  }
}

export function abandonSimulation({ userDatabase, clock }: AppRuntime): Promise<void> {
  return abandonRunningAttempts(userDatabase, clock.now());
}
