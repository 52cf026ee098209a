import { fireEvent, screen } from '@testing-library/react-native';
import { getProgressById } from '../../src/db/cardProgressRepository';
import { buildCatalogText, offerDocument } from '../support/examCatalog';
import { openTab, pickOption, press, renderApp } from '../support/renderApp';

async function openExam(options) {
  const app = await renderApp(options);
  await openTab('Exam');
  return app;
}

async function startSimulation() {
  await press('Simulation');
  await press('Start simulation');
  await screen.findByText('Question 1 of 60');
}

async function chooseCatalog(app, content) {
  offerDocument(app, content);
  await press('Import question catalog');
  await press('Choose file');
}

async function importCatalog(app, countPerArea) {
  await chooseCatalog(app, buildCatalogText({ countPerArea }));
  await press(`Import ${5 * countPerArea} questions`);
  await screen.findByText('Manage question catalog');
}

test('acceptance 9: when the timer runs out, the result shows the verdict and area scores', async () => {
  const app = await openExam();
  await importCatalog(app, 12);
  await startSimulation();
  await press('Ja', 'radio');

  app.device.time = new Date(app.device.time.getTime() + 60 * 60_000);

  expect(await screen.findByText(/^Time ran out/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Not passed' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+ of 12$/).map(score => score.props.children)).toEqual([
    '1 of 12',
    ...Array(4).fill('0 of 12'),
  ]);
});

test('acceptance 10: a card that is known 3 times raises the progress of its area', async () => {
  await openExam();
  await press(/^Tackle, 0 of \d+ · 0\s%$/);
  await press('Show answer');
  await press('Unknown');
  await screen.findByText('Card 2 of 10');
  await press('Close');

  await press(/^Practise mistakes/);
  for (const nextLabel of ['Repeat these cards', 'Repeat these cards', 'Close']) {
    await press('Show answer');
    await press('Known');
    await screen.findByText('1 of 1 known');
    await press(nextLabel);
  }

  expect(await screen.findByLabelText(/^Tackle, 1 of \d+/)).toBeOnTheScreen();
});

test('a double tap on Known moves one card by one box', async () => {
  const { userDatabase } = await openExam();
  await press('Flashcards');
  await press('Show answer');

  const knownButton = await screen.findByRole('button', { name: 'Known' });
  fireEvent.press(knownButton);
  fireEvent.press(knownButton);

  await screen.findByText('Card 2 of 10');
  expect([...(await getProgressById(userDatabase)).values()].map(card => card.box)).toEqual([1]);
});

test('the summary of a round counts the cards that are still due', async () => {
  await openExam();
  await press('Flashcards');

  for (let cardNumber = 1; cardNumber <= 10; cardNumber++) {
    await screen.findByText(`Card ${cardNumber} of 10`);
    await press('Show answer');
    await press(cardNumber <= 2 ? 'Unknown' : 'Known');
  }

  expect(await screen.findByRole('button', { name: 'Next round · 2 due' })).toBeOnTheScreen();
});

test('until a card is learned, the next step is the least practised area', async () => {
  await openExam();
  await press(/^General fish biology, A good place to start/);
  await press('Show answer');
  await press('Known');
  await screen.findByText('Card 2 of 10');

  await press('Close');

  expect(await screen.findByLabelText('Fish species, Least practised so far')).toBeOnTheScreen();
});

test('submitting with unanswered questions asks first and names their count', async () => {
  await openExam();
  await startSimulation();
  fireEvent.press(screen.getAllByRole('radio')[0]);

  await press('Question overview');
  await press('Submit');

  expect(await screen.findByText(/^59 questions are unanswered/)).toBeOnTheScreen();
});

test('the confirmation before submitting names the flagged questions', async () => {
  await openExam();
  await startSimulation();
  await press('Flag question', 'switch');

  await press('Question overview');
  await press('Submit');

  expect(await screen.findByText(/1 question is still flagged\.$/)).toBeOnTheScreen();
});

test('practising from a result offers its unanswered questions too', async () => {
  const app = await openExam();
  await startSimulation();
  app.device.time = new Date(app.device.time.getTime() + 60 * 60_000);

  await press('Practise mistakes');

  expect(await screen.findByText('Card 1 of 10')).toBeOnTheScreen();
});

test('leaving a simulation after the confirmation lists it as abandoned', async () => {
  await openExam();
  await startSimulation();

  await press('Close');
  await press('Abandon');

  expect(await screen.findByText('Abandoned')).toBeOnTheScreen();
});

test.each([
  ['BW', /two right answers/],
  ['HH', 'Format unconfirmed'],
  ['TH', 'Pass rule unconfirmed'],
  ['ST', /an oral part/],
])('the intro for %s says %s', async (examState, expectedText) => {
  await openExam({ settings: { examState } });

  await press('Simulation');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('with Austria as home, choosing an exam state leaves the home state alone', async () => {
  const { device } = await openExam({ settings: { homeState: 'AT' } });

  await pickOption('Exam state', 'HE');

  expect(await screen.findByText('Subject areas')).toBeOnTheScreen();
  expect(JSON.parse(device.serializedSettings)).toMatchObject({ homeState: 'AT', examState: 'HE' });
});

test('a file that is not UTF-8 gets the advice to save it as CSV UTF-8', async () => {
  const app = await openExam();

  await chooseCatalog(app, new Uint8Array(Buffer.from(buildCatalogText(), 'latin1')));

  expect(await screen.findByText(/^It is not UTF-8 text.*“CSV UTF-8”/)).toBeOnTheScreen();
});

test('removing the catalog returns to the practice questions', async () => {
  await importCatalog(await openExam(), 1);
  await press('Manage question catalog');

  await press('Remove catalog');
  await press('Remove');
  await screen.findByText('Study with the real questions');
  await press('Back');

  expect(await screen.findByText(/^You are studying practice questions/)).toBeOnTheScreen();
});

test('practising the mistakes of a removed catalog says that its questions are missing', async () => {
  const app = await openExam();
  await importCatalog(app, 12);
  await startSimulation();
  app.device.time = new Date(app.device.time.getTime() + 60 * 60_000);
  await screen.findByText(/^Time ran out/);
  await press('Close');
  await press('Manage question catalog');
  await press('Remove catalog');
  await press('Remove');
  await screen.findByText('Study with the real questions');
  await press('Back');
  await screen.findByText(/^You are studying practice questions/);

  await press(/^Not passed/);
  await press('Practise mistakes');

  expect(await screen.findByText('These questions are no longer available')).toBeOnTheScreen();
});
