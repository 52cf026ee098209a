import { createTestRuntime, startRuntime } from '../../../../test/support/testRuntime';
import { getAttempt } from '../../../db/attemptRepository';
import { getProgressById } from '../../../db/cardProgressRepository';
import { gradePaper, listPaperQuestions } from '../../../domain/exam/attempt';
import { STATE_CODES } from '../../../domain/region';
import { finishSimulation, planSimulation, saveAnswers, startSimulation } from '../simulation';

/** Questions, minutes, minimum in total, minimum per area, and questions per study area. */
const EXPECTED_FORMATS = {
  BW: [60, 120, 45, 6, [12, 12, 12, 4, 10, 10]],
  BY: [60, 60, 45, 6, [6, 6, 21, 7, 10, 10]],
  BE: [60, 120, 45, 6, [6, 4, 14, 12, 12, 12]],
  BB: [60, 120, 45, 6, [6, 4, 14, 12, 12, 12]],
  HB: [60, 60, 45, 6, [12, 12, 12, 4, 10, 10]],
  HH: [60, 90, 45, 6, [10, 10, 10, 10, 10, 10]],
  HE: [60, 120, 45, 9, [12, 12, 12, 4, 10, 10]],
  MV: [60, 90, 45, 6, [12, 12, 12, 4, 10, 10]],
  NI: [60, 60, 45, 6, [10, 10, 10, 10, 10, 10]],
  NW: [60, 60, 45, 6, [10, 10, 10, 10, 10, 10]],
  RP: [50, 120, 35, 7, [10, 10, 10, 4, 8, 8]],
  SL: [60, 120, 45, 0, [12, 12, 12, 4, 10, 10]],
  SN: [60, 90, 45, 8, [12, 12, 12, 4, 10, 10]],
  ST: [60, 120, 45, 0, [8, 7, 15, 4, 13, 13]],
  SH: [60, 90, 45, 6, [10, 10, 12, 5, 8, 15]],
  TH: [60, 90, 45, 6, [10, 10, 10, 10, 10, 10]],
};

async function startAttempt(stateCode = 'BY') {
  const runtime = await createTestRuntime();
  const plan = await planSimulation(runtime, { stateCode, prefersPractice: false });
  return { runtime, attempt: await startSimulation(runtime, plan) };
}

/** Answers the first `scores[index]` questions of each area correctly and the others wrongly. */
function createAnswers({ areas }, scores) {
  return Object.fromEntries(
    areas.flatMap(({ questions }, areaIndex) =>
      questions.map(({ id, correctIndex }, index) => [
        id,
        index < scores[areaIndex] ? correctIndex : (correctIndex + 1) % 3,
      ]),
    ),
  );
}

describe.each(STATE_CODES)('%s', stateCode => {
  const [questionCount, minutes, minTotal, minPerArea, areaCounts] = EXPECTED_FORMATS[stateCode];
  let attempt;
  beforeAll(async () => {
    ({ attempt } = await startAttempt(stateCode));
  });

  const gradeScores = scores => gradePaper(attempt.paper, createAnswers(attempt.paper, scores));
  const gradeTotal = total =>
    gradeScores(
      attempt.paper.areas.map((_, index, all) => Math.floor((total + index) / all.length)),
    );

  test('draws the count of each area without repeats', () => {
    const questions = listPaperQuestions(attempt.paper);
    const countArea = index => questions.filter(({ areaKey }) => areaKey === `${index + 1}`).length;

    expect(new Set(questions.map(question => question.id)).size).toBe(questionCount);
    expect(areaCounts.map((_, index) => countArea(index))).toEqual(areaCounts);
  });

  test('sets the deadline by the time limit', () => {
    expect(Date.parse(attempt.deadlineAt) - Date.parse(attempt.startedAt)).toBe(minutes * 60_000);
  });

  test('passes with exactly the minimum total', () => {
    expect(gradeTotal(minTotal)).toMatchObject({ score: minTotal, isPassed: true });
  });

  test('fails one short of the minimum total', () => {
    expect(gradeTotal(minTotal - 1)).toMatchObject({ isTotalReached: false, isPassed: false });
  });

  test('each official area passes at its minimum and fails one short of it', () => {
    const { areas } = attempt.paper;
    for (const weakArea of areas) {
      const gradeArea = score => gradeScores(areas.map(area => (area === weakArea ? score : 99)));

      expect(gradeArea(minPerArea).isPassed).toBe(true);
      // Without a minimum per area, even a score of 0 in one area passes.
      expect(gradeArea(minPerArea - 1)).toMatchObject({
        isTotalReached: true,
        isPassed: minPerArea === 0,
      });
    }
  });
});

test('wrong answers go to box 0 once, and unanswered questions stay untouched', async () => {
  const { runtime, attempt } = await startAttempt();
  const [right, wrong] = listPaperQuestions(attempt.paper);
  const answers = { [right.id]: right.correctIndex, [wrong.id]: (wrong.correctIndex + 1) % 3 };

  await finishSimulation(runtime, { id: attempt.id, answers });
  await finishSimulation(runtime, { id: attempt.id, answers });

  expect([...(await getProgressById(runtime.userDatabase)).values()]).toEqual([
    expect.objectContaining({ questionId: wrong.id, box: 0, wrongCount: 1 }),
  ]);
});

test('a late submission ends the attempt at its deadline', async () => {
  const { runtime, attempt } = await startAttempt();
  runtime.device.time = new Date('2026-09-13T00:00:00Z');

  await finishSimulation(runtime, { id: attempt.id, answers: {} });

  expect((await getAttempt(runtime.userDatabase, attempt.id)).finishedAt).toBe(attempt.deadlineAt);
});

test('the next launch marks a running attempt abandoned and keeps its answers', async () => {
  const { runtime, attempt } = await startAttempt();
  const answers = { [listPaperQuestions(attempt.paper)[0].id]: 2 };
  await saveAnswers(runtime, attempt.id, answers);

  const { userDatabase } = await startRuntime(runtime);

  expect(await getAttempt(userDatabase, attempt.id)).toMatchObject({
    status: 'abandoned',
    answers,
  });
});
