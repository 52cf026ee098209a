import { getControl, openTab, tap } from '../support/preview';

const JANUARY = { currentTime: '2027-01-10T09:41:00+01:00' };
const MARCH = { currentTime: '2027-03-10T09:41:00+01:00' };

const openGuide = (page, t) => openTab(page, t('common.tabs.species'));
const tapFirst = (page, name) => page.getByRole('button', { name }).first().click();

async function searchGuide(page, t, query) {
  await openGuide(page, t);
  await getControl(page, t('species.search'), 'searchbox').fill(query);
}

async function openSpecies(page, t, latinName) {
  await searchGuide(page, t, latinName);
  await page.getByText(t('species.count.single'), { exact: true }).waitFor();
  await page.getByTestId('speciesList').getByText(latinName).first().click();
  await getControl(page, t('species.detail.features'), 'heading').waitFor();
}

function scrollToHeading(page, name) {
  return getControl(page, name, 'heading').evaluate(heading => heading.scrollIntoView());
}

function createDetailState(name, latinName, parameters, proceed) {
  return {
    name: `species-${name}`,
    parameters,
    async open(page, t) {
      await openSpecies(page, t, latinName);
      await proceed?.(page, t);
    },
  };
}

export const SPECIES_STATES = [
  { name: 'species-list', parameters: JANUARY, open: openGuide },
  { name: 'species-list-no-state', parameters: { state: 'AT' }, open: openGuide },
  { name: 'species-list-no-match', open: (page, t) => searchGuide(page, t, 'Thunfisch') },
  {
    name: 'species-list-closed',
    parameters: MARCH,
    async open(page, t) {
      await openGuide(page, t);
      await tap(page, t('species.filter.closed'), 'checkbox');
    },
  },
  {
    name: 'species-families',
    async open(page, t) {
      await openGuide(page, t);
      await tap(page, t('species.filter.family'));
    },
  },
  createDetailState('closed', 'Esox lucius', MARCH),
  createDetailState('protected', 'Rhodeus amarus'),
  createDetailState('unrestricted', 'Perca fluviatilis'),
  createDetailState('conflict', 'Esox lucius', { state: 'RP' }),
  createDetailState('regional', 'Anguilla anguilla', { state: 'BW' }),
  createDetailState('coastal', 'Esox lucius', { state: 'MV' }, (page, t) =>
    scrollToHeading(page, t('species.rule.title')),
  ),
  createDetailState('no-state', 'Esox lucius', { state: 'CH' }),
  createDetailState('features', 'Rutilus rutilus', MARCH, (page, t) =>
    scrollToHeading(page, t('species.detail.features')),
  ),
  createDetailState('baits', 'Esox lucius', {}, (page, t) =>
    scrollToHeading(page, t('species.detail.angling')),
  ),
  createDetailState('bycatch', 'Rhodeus amarus', {}, (page, t) =>
    scrollToHeading(page, t('species.detail.bycatch')),
  ),
  createDetailState('all-states', 'Esox lucius', JANUARY, (page, t) =>
    tap(page, t('species.rule.allStates')),
  ),
  createDetailState('sources', 'Esox lucius', { state: 'RP' }, (page, t) =>
    tapFirst(page, t('species.rule.sources')),
  ),
  createDetailState('compare', 'Carassius gibelio', {}, (page, t) =>
    tapFirst(page, new RegExp(t('species.compare.open', { species: '.+' }))),
  ),
  createDetailState('viewer', 'Perca fluviatilis', {}, async (page, t) => {
    await tap(page, t('species.detail.enlargeFeatures'));
    await tap(page, t('species.viewer.zoomIn'));
  }),
];
