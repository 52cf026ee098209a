import { upsertAttempts } from '../../src/db/attemptRepository';
import { upsertCardProgress } from '../../src/db/cardProgressRepository';
import { gradePaper, listPaperQuestions, type ExamAttempt } from '../../src/domain/exam/attempt';
import type { CardProgress } from '../../src/domain/exam/cardProgress';
import type { QuestionRef } from '../../src/domain/exam/question';
import { createSeededRandom } from '../../src/domain/exam/random';
import { DAY_MS, MINUTE_MS } from '../../src/domain/localTime';
import type { StateCode } from '../../src/domain/region';
import type { ExamDatabases } from '../../src/services/exam/questionPool';
import { createAttempt, planSimulation } from '../../src/services/exam/simulation';

/** Newest first. Null is an abandoned attempt. */
const WRONG_ANSWER_SHARES = [0.21, 0.3, null, 0.42];

function createProgress(refs: QuestionRef[], seenShare: number, now: Date): CardProgress[] {
  const random = createSeededRandom('progress');
  return refs
    .filter(() => random() < seenShare)
    .map(({ id, areaKey }) => {
      const learnedShare = 0.5 + 0.45 * createSeededRandom(areaKey)();
      const box = Math.floor(random() * 3) + (random() < learnedShare ? 3 : 0);
      return {
        questionId: id,
        box,
        lastSeen: new Date(now.getTime() - random() * (box + 1) * 0.5 * DAY_MS).toISOString(),
        correctCount: box,
        wrongCount: Number(box === 0),
      };
    });
}

function endAttempt(attempt: ExamAttempt, wrongShare: number | null): ExamAttempt {
  if (wrongShare === null) {
    return { ...attempt, status: 'abandoned' };
  }
  const answers = Object.fromEntries(
    listPaperQuestions(attempt.paper).map(({ id, number, correctIndex, options }) => {
      const isWrong = Math.ceil(number * wrongShare) > Math.ceil((number - 1) * wrongShare);
      return [id, (correctIndex + Number(isWrong)) % options.length];
    }),
  );
  const { score, isPassed } = gradePaper(attempt.paper, answers);
  const finishedAt = new Date(Date.parse(attempt.startedAt) + 34.3 * MINUTE_MS).toISOString();
  const result = { answers, score, isPassed, finishedAt, updatedAt: finishedAt };
  return { ...attempt, ...result, status: 'finished' };
}

export async function seedExam(
  databases: ExamDatabases,
  options: { stateCode: StateCode; seenShare: number; attemptCount: number; now: Date },
): Promise<void> {
  const { stateCode, seenShare, attemptCount, now } = options;
  const plan = await planSimulation(databases, { stateCode, prefersPractice: false });
  await upsertCardProgress(databases.userDatabase, createProgress(plan.pool.refs, seenShare, now));
  for (let index = 0; index < attemptCount; index++) {
    const attempt = await createAttempt(plan, new Date(now.getTime() - (1 + 3 * index) * DAY_MS));
    const wrongShare = WRONG_ANSWER_SHARES[index % WRONG_ANSWER_SHARES.length] ?? null;
    await upsertAttempts(databases.userDatabase, [endAttempt(attempt, wrongShare)]);
  }
}
