import { createTestRuntime } from '../../../../test/support/testRuntime';
import { getProgressById } from '../../../db/cardProgressRepository';
import { answerCard, loadRound, undoCardAnswer } from '../flashcards';

const QUESTION_ID = 'diseases-01';

async function loadCard(runtime) {
  const selection = { stateCode: 'BY', prefersPractice: false };
  return (await loadRound(runtime, selection, { questionIds: [QUESTION_ID] })).cards[0];
}

async function markCard(runtime, isKnown) {
  return answerCard(runtime, { card: await loadCard(runtime), isKnown });
}

async function findProgress({ userDatabase }) {
  return (await getProgressById(userDatabase)).get(QUESTION_ID);
}

test('undo returns the box and the counters of a box-4 card that was marked unknown', async () => {
  const runtime = await createTestRuntime();
  for (let index = 0; index < 4; index++) {
    await markCard(runtime, true);
  }

  await undoCardAnswer(runtime, await markCard(runtime, false));

  expect(await findProgress(runtime)).toMatchObject({ box: 4, correctCount: 4, wrongCount: 0 });
});

test('undoing the first answer makes the card new again', async () => {
  const runtime = await createTestRuntime();

  await undoCardAnswer(runtime, await markCard(runtime, true));

  expect(await findProgress(runtime)).toBeUndefined();
});

test('a second answer to the card on screen, after the first was saved, moves it by one box', async () => {
  const runtime = await createTestRuntime();
  const card = await loadCard(runtime);

  await answerCard(runtime, { card, isKnown: true });
  await answerCard(runtime, { card, isKnown: true });

  expect(await findProgress(runtime)).toMatchObject({ box: 1, correctCount: 1 });
});
