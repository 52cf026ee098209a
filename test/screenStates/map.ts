import { getMapFrame, getPin, waitForTiles } from '../support/mapPreview';
import { getControl, openTab, tap } from '../support/preview';

const AT_LAKE_STARNBERG = { location: '47.94,11.28' };
const DENIED = { location: 'denied' };

async function openMap(page, t) {
  await openTab(page, t('common.tabs.map'));
  await waitForTiles(page);
}

const tapping = key => (page, t) => tap(page, t(key));
const tappingPin = name => page => getPin(page, name).click();
const waitingFor = key => (page, t) => page.getByText(t(key), { exact: true }).waitFor();
const openList = tapping('map.list.title');
const openEditor = tapping('map.addHere');

function openingSpot(name) {
  return async (page, t) => {
    await openList(page, t);
    await page.getByRole('button', { name }).click();
    await getControl(page, t('map.spot.edit')).waitFor();
  };
}

function createState(name, parameters, ...steps) {
  return {
    name: `map-${name}`,
    parameters,
    async open(page, t) {
      for (const step of [openMap, ...steps]) {
        await step(page, t);
      }
    },
  };
}

async function placePin(page, t) {
  await tap(page, t('map.editor.placePin'));
  await waitForTiles(page.getByRole('dialog'));
  await getMapFrame(page.getByRole('dialog'))
    .getByRole('region')
    .click({ position: { x: 90, y: 110 } });
}

export const MAP_STATES = [
  createState('home-state', {}),
  createState('nearby', AT_LAKE_STARNBERG, page => getPin(page, 'Alter Steg').waitFor()),
  createState('simplified', AT_LAKE_STARNBERG, tapping('map.zoomIn'), waitingFor('map.simplified')),
  createState('about', {}, tapping('map.about.title')),
  createState('tiles-offline', { location: '59.33,18.07' }, waitingFor('map.tilesOffline')),
  createState('location-denied', DENIED, tapping('common.permission.location.title')),
  createState('no-gps', { location: 'timeout' }, tapping('map.locate')),
  createState(
    'shops-offline',
    { ...AT_LAKE_STARNBERG, network: 'offline' },
    waitingFor('map.shop.noData'),
  ),
  createState('shops-unconfigured', { network: 'unconfigured' }, (page, t) =>
    tap(page, t('map.layers.shop'), 'checkbox'),
  ),
  createState('water-sheet', { location: '47.87,12.43' }, tappingPin(/^Chiemsee,/)),
  createState('shop-sheet', AT_LAKE_STARNBERG, tappingPin('Angelzentrum am Fluss')),
  createState('spot-sheet', AT_LAKE_STARNBERG, openingSpot('Schilfkante')),
  createState('spot-sheet-no-catches', { catchCount: 0 }, openingSpot('Kiesgrube')),
  createState('spot-list', {}, openList, waitingFor('map.editor.newSpot')),
  createState('spot-list-empty', { scenario: 'empty' }, openList),
  createState('editor-new', AT_LAKE_STARNBERG, openEditor, waitingFor('map.editor.placePin')),
  createState(
    'editor-at-sea',
    { location: '54.24,12.05' },
    openEditor,
    waitingFor('map.editor.inlandRulesOf'),
  ),
  createState(
    'editor-errors',
    DENIED,
    openList,
    tapping('map.editor.newSpot'),
    tapping('common.save'),
  ),
  createState('editor-pin', AT_LAKE_STARNBERG, openEditor, placePin),
  createState('editor-waters', AT_LAKE_STARNBERG, openEditor, (page, t) =>
    page.getByText(t('map.editor.noWater')).click(),
  ),
  createState(
    'editor-existing',
    {},
    openingSpot('Schilfkante'),
    tapping('map.spot.edit'),
    waitingFor('map.deletion.action'),
  ),
  createState(
    'editor-delete',
    {},
    openingSpot('Schilfkante'),
    tapping('map.spot.edit'),
    tapping('map.deletion.action'),
  ),
];
