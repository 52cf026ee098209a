import {
  BAVARIAN_AREAS,
  buildCatalogText,
  CATALOG_HEADER,
  offerDocument,
} from '../../../../test/support/examCatalog';
import { createTestRuntime } from '../../../../test/support/testRuntime';
import { getAttempt } from '../../../db/attemptRepository';
import { deleteImportedCatalog } from '../../../db/importedCatalogRepository';
import { listPaperQuestions } from '../../../domain/exam/attempt';
import { importCatalog, previewCatalog } from '../catalogImport';
import { loadExamOverview, loadStudyHistory } from '../examOverview';
import { answerCard, loadRound } from '../flashcards';
import { planSimulation, startSimulation } from '../simulation';

const SELECTION = { stateCode: 'BY', prefersPractice: false };

async function importText(runtime, text) {
  offerDocument(runtime, text);
  const preview = await previewCatalog(runtime, 'BY');
  await importCatalog(runtime, preview);
  return preview;
}

async function createRuntimeWithCatalog(options) {
  const runtime = await createTestRuntime();
  const { questions } = await importText(runtime, buildCatalogText(options));
  return { runtime, questions };
}

async function loadOverview(runtime, selection) {
  return loadExamOverview(runtime, selection, await loadStudyHistory(runtime, selection.stateCode));
}

test('an imported catalog is the default, with progress by its official areas', async () => {
  const { runtime } = await createRuntimeWithCatalog();

  const { source, areas } = await loadOverview(runtime, SELECTION);

  expect(source).toBe('imported');
  expect(areas.map(area => area.areaKey)).toEqual(BAVARIAN_AREAS);
});

test.each([
  ['another state', { stateCode: 'HE' }],
  ['a user who prefers them', { prefersPractice: true }],
])('%s keeps the practice questions', async (_name, changes) => {
  const { runtime } = await createRuntimeWithCatalog();

  expect((await loadOverview(runtime, { ...SELECTION, ...changes })).source).toBe('practice');
});

test('unchanged questions keep their progress when the catalog is replaced', async () => {
  const { runtime, questions } = await createRuntimeWithCatalog();
  for (const question of questions.slice(0, 2)) {
    await answerCard(runtime, { card: { ...question, progress: null }, isKnown: true });
  }

  await importText(runtime, buildCatalogText({ countPerArea: 13 }).replace('1.1?', '1.1 noch?'));

  const { total } = await loadOverview(runtime, SELECTION);
  expect(total).toMatchObject({ cardCount: 65, seenCount: 1 });
});

test('a question that is listed in two areas counts once in the total', async () => {
  const runtime = await createTestRuntime();
  const rows = ['Fischkunde', 'Gewässerkunde'].map(area => `${area},Wer?,Aal,Wels,Hecht,A,`);
  await importText(runtime, [CATALOG_HEADER, ...rows].join('\n'));
  const { cards } = await loadRound(runtime, SELECTION, {});

  await answerCard(runtime, { card: cards[0], isKnown: false });

  const { total } = await loadOverview(runtime, SELECTION);
  expect(total).toMatchObject({ cardCount: 1, dueCount: 1, mistakeCount: 1 });
});

test.each([
  'A und B',
  'Richtig sind a) und b).',
  'Antworten 1 und 2',
  'Keine der oben genannten',
  'Beide vorherigen Antworten',
  'All of the above',
])('the option "%s" keeps the order of the options', async option => {
  const runtime = await createTestRuntime();
  await importText(runtime, buildCatalogText().replaceAll('Selten', option));

  const { cards } = await loadRound(runtime, SELECTION, {});

  expect(cards.map(card => card.options)).toEqual(Array(10).fill(['Ja', 'Nein', option]));
});

test('a simulation shuffles the options and keeps the right answer', async () => {
  const { runtime } = await createRuntimeWithCatalog();

  const { paper } = await startSimulation(runtime, await planSimulation(runtime, SELECTION));

  const questions = listPaperQuestions(paper);
  expect(new Set(questions.map(question => question.correctIndex)).size).toBeGreaterThan(1);
  expect(questions.map(({ options, correctIndex }) => options[correctIndex])).toEqual(
    Array(60).fill('Ja'),
  );
});

test('an attempt keeps its questions after its catalog is removed', async () => {
  const { runtime } = await createRuntimeWithCatalog();
  const attempt = await startSimulation(runtime, await planSimulation(runtime, SELECTION));

  await deleteImportedCatalog(runtime.userDatabase, 'BY');

  expect((await getAttempt(runtime.userDatabase, attempt.id)).paper).toEqual(attempt.paper);
});

test('a catalog that cannot fill the simulation falls back to practice questions', async () => {
  const { runtime } = await createRuntimeWithCatalog({ countPerArea: 11 });

  expect(await planSimulation(runtime, SELECTION)).toMatchObject({
    pool: { source: 'practice' },
    unfilledAreas: BAVARIAN_AREAS,
  });
});

test('a file over 10 MB is refused without being read', async () => {
  const runtime = await createTestRuntime();
  const readText = jest.spyOn(runtime.files, 'readText');
  offerDocument(runtime, new Uint8Array(10 * 1024 * 1024 + 1));

  await expect(previewCatalog(runtime, 'BY')).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});
