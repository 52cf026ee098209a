import { addHours } from 'date-fns';
import { buildCatalogText, createCatalogFile } from '../support/examCatalog';
import { chooseFile, getControl, openTab, tap } from '../support/preview';

const CATALOG_TEXT = buildCatalogText({
  extraRows: [
    'Fischkunde,Welcher Fisch ist abgebildet?,Hecht,Zander,Wels,A,hecht.jpg',
    'Fischkunde,Welche Fische haben Barteln?,Barbe,Wels,Hecht,"A,B",',
  ],
});

/** `steps` run in order on the Exam tab. */
function createExamState(name, steps, parameters = {}) {
  return {
    name: `exam-${name}`,
    parameters,
    async open(page, t) {
      await openTab(page, t('common.tabs.exam'));
      for (const step of steps) {
        await step(page, t);
      }
    },
  };
}

const tapKey = (key, role) => (page, t) => tap(page, t(key), role);
const waitForKey = key => (page, t) => page.getByText(t(key)).last().waitFor();
const scrollToKey = key => (page, t) =>
  page
    .getByRole('heading', { name: t(key), exact: true })
    .evaluate(heading => heading.scrollIntoView());
const tapOption = page => page.getByRole('radio').first().click();
const repeatSteps = (count, steps) => Array.from({ length: count }, () => steps).flat();

const openFlashcards = (page, t) =>
  page.getByRole('button', { name: t('exam.flashcards.title') }).click();
const markCard = key => [tapKey('exam.flashcards.reveal'), tapKey(`exam.flashcards.${key}`)];
const openIntro = [tapKey('exam.simulation.title'), waitForKey('exam.intro.conditions')];
const startSimulation = [...openIntro, tapKey('exam.intro.start'), tapOption];
const openOverview = [
  ...startSimulation,
  ...repeatSteps(3, [tapKey('exam.next'), tapOption]),
  tapKey('exam.simulation.flag', 'switch'),
  tapKey('exam.next'),
  tapKey('exam.simulation.overview'),
];
const submitSimulation = [...openOverview, tapKey('exam.simulation.submit')];
const openPassedAttempt = [
  (page, t) =>
    page.getByRole('button', { name: new RegExp(`^${t('exam.outcomes.passed')}`) }).click(),
  waitForKey('exam.result.needed'),
];
const timeOutSimulation = [
  ...startSimulation,
  page => page.clock.setSystemTime(addHours(new Date(), 3)),
  waitForKey('exam.result.timedOut'),
];
const pickCatalog = encoding => [
  tapKey('exam.catalog.import'),
  (page, t) =>
    chooseFile(page, t('exam.catalog.choose'), createCatalogFile(CATALOG_TEXT, encoding)),
];
const importCatalog = [
  ...pickCatalog('utf8'),
  (page, t) => tap(page, t('exam.catalog.confirm', { count: 60, number: 60 })),
  (page, t) => getControl(page, t('exam.home.manageCatalog')).waitFor(),
];

export const EXAM_STATES = [
  createExamState('home', [waitForKey('exam.home.areas')]),
  createExamState('home-attempts', [scrollToKey('exam.home.attempts')]),
  createExamState('home-new', [waitForKey('exam.home.areas')], { scenario: 'empty', state: 'MV' }),
  createExamState('home-abroad', [waitForKey('exam.chooseState.title')], { state: 'AT' }),
  createExamState('home-catalog', importCatalog),
  createExamState('card', [openFlashcards, waitForKey('exam.flashcards.reveal')]),
  createExamState('card-revealed', [openFlashcards, tapOption]),
  createExamState('card-summary', [
    openFlashcards,
    ...repeatSteps(2, markCard('unknown')),
    ...repeatSteps(8, markCard('known')),
    waitForKey('exam.flashcards.summary'),
  ]),
  createExamState(
    'card-no-mistakes',
    [
      openFlashcards,
      ...markCard('unknown'),
      tapKey('common.close'),
      (page, t) => page.getByRole('button', { name: t('exam.home.mistakes') }).click(),
      ...repeatSteps(3, [...markCard('known'), tapKey('exam.nextRound')]),
      waitForKey('exam.flashcards.noMistakes.title'),
    ],
    { scenario: 'empty' },
  ),
  createExamState('quiz', [tapKey('exam.quiz.title'), waitForKey('exam.quiz.question')]),
  createExamState('quiz-answered', [tapKey('exam.quiz.title'), tapOption]),
  createExamState('quiz-summary', [
    tapKey('exam.quiz.title'),
    ...repeatSteps(10, [tapOption, tapKey('exam.next')]),
  ]),
  createExamState('intro', openIntro),
  createExamState('intro-unconfirmed', openIntro, { state: 'HH' }),
  createExamState('simulation', startSimulation),
  createExamState('simulation-overview', openOverview),
  createExamState('simulation-submit', [
    ...submitSimulation,
    waitForKey('exam.simulation.submitTitle'),
  ]),
  createExamState('simulation-leave', [...startSimulation, tapKey('common.close')]),
  createExamState('result-failed', [
    ...submitSimulation,
    tapKey('exam.simulation.submitConfirm'),
    waitForKey('exam.result.needed'),
  ]),
  createExamState('result-timed-out', timeOutSimulation),
  createExamState('result-passed', openPassedAttempt),
  createExamState('result-review', [...openPassedAttempt, scrollToKey('exam.result.review')]),
  createExamState('catalog', [tapKey('exam.catalog.import'), waitForKey('exam.catalog.format')]),
  createExamState('catalog-preview', [...pickCatalog('utf8'), waitForKey('exam.catalog.usable')]),
  createExamState('catalog-error', [
    ...pickCatalog('latin1'),
    waitForKey('exam.catalog.errorTitle'),
  ]),
  createExamState('catalog-imported', [
    ...importCatalog,
    tapKey('exam.home.manageCatalog'),
    waitForKey('exam.catalog.remove'),
  ]),
  createExamState('catalog-remove', [
    ...importCatalog,
    tapKey('exam.home.manageCatalog'),
    tapKey('exam.catalog.remove'),
    waitForKey('exam.catalog.removeTitle'),
  ]),
  createExamState('card-missing-questions', [
    ...importCatalog,
    ...timeOutSimulation,
    tapKey('common.close'),
    tapKey('exam.home.manageCatalog'),
    tapKey('exam.catalog.remove'),
    tapKey('exam.catalog.removeConfirm'),
    (page, t) => getControl(page, t('exam.catalog.choose')).waitFor(),
    tapKey('common.back'),
    (page, t) =>
      page
        .getByRole('button', { name: new RegExp(`^${t('exam.outcomes.failed')}`) })
        .first()
        .click(),
    tapKey('exam.home.mistakes'),
    waitForKey('exam.flashcards.missingQuestions.title'),
  ]),
];
