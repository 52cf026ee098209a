import { createTestRuntime } from '../../../../test/support/testRuntime';
import { findCardProgress } from '../../../db/cardProgressRepository';
import { answerCard, undoCardAnswer } from '../flashcards';

const questionId = 'diseases-01';

test('undo returns the box and the counters of a box-4 card that was marked unknown', async () => {
  const runtime = await createTestRuntime();
  for (let index = 0; index < 4; index++) {
    await answerCard(runtime, { questionId, isKnown: true });
  }

  await undoCardAnswer(runtime, await answerCard(runtime, { questionId, isKnown: false }));

  expect(await findCardProgress(runtime.userDatabase, questionId)).toMatchObject({
    box: 4,
    correctCount: 4,
    wrongCount: 0,
  });
});

test('undoing the first answer makes the card new again', async () => {
  const runtime = await createTestRuntime();

  await undoCardAnswer(runtime, await answerCard(runtime, { questionId, isKnown: true }));

  expect(await findCardProgress(runtime.userDatabase, questionId)).toBeNull();
});
