import { expect } from '@playwright/test';
import {
  chooseFile,
  createPhotoFile,
  drawFishPhoto,
  getControl,
  openTab,
  tap,
} from '../support/preview';

const PIKE = { de: 'Hecht', en: 'Pike' };

const RAINBOW_TROUT = { de: 'Regenbogenforelle', en: 'Rainbow trout' };
const LONG_BAIT = 'Gummifisch Kopyto 12 cm, perlweiß mit Glitter';

const openLog = (page, t) => openTab(page, t('common.tabs.log'));
const openEditor = (page, t) => tap(page, t('catches.newCatch'));

async function openSpotFilter(page, t) {
  await openLog(page, t);
  await tap(page, t('catches.fields.spot'));
}

async function enterPike(page, t, language, length) {
  await openEditor(page, t);
  await tap(page, PIKE[language], 'radio');
  await getControl(page, t('catches.fields.length'), 'textbox').fill(length);
}

async function enterLongValues(page, t, language) {
  await openEditor(page, t);
  await tap(page, t('catches.speciesPicker.open'));
  await page.getByRole('searchbox').fill(RAINBOW_TROUT[language]);
  await tap(page, RAINBOW_TROUT[language], 'radio');
  await expect(getControl(page, t('catches.fields.length'), 'textbox')).toBeFocused();
  for (const [name, text] of Object.entries({
    bait: LONG_BAIT,
    length: '102,5',
    weight: '12500',
  })) {
    await getControl(page, t(`catches.fields.${name}`), 'textbox').fill(text);
  }
}

async function saveLongValues(page, t, language) {
  await enterLongValues(page, t, language);
  await chooseFile(
    page,
    t('common.camera.gallery'),
    await createPhotoFile(drawFishPhoto('rainbow-trout')),
  );
  await getControl(page, t('catches.photo.remove')).waitFor();
  await tap(page, t('common.save'));
  await page.getByText(t('catches.saved')).waitFor();
  await page.getByText(t('catches.saved')).waitFor({ state: 'hidden' });
}

async function openDetail(page, t, language, speciesNames = PIKE) {
  await openLog(page, t);
  await page
    .getByRole('button', { name: `${speciesNames[language]},` })
    .first()
    .click();
  await getControl(page, t('common.edit')).waitFor();
}

function createEditorState(name, getButtonName, parameters = {}) {
  return {
    name,
    parameters,
    async open(page, t) {
      await openEditor(page, t);
      await page
        .getByRole('button', { name: getButtonName(t) })
        .first()
        .click();
    },
  };
}

export const CATCH_STATES = [
  { name: 'log-list', open: openLog },
  { name: 'log-empty', parameters: { scenario: 'empty' }, open: openLog },
  {
    name: 'log-species-filter',
    async open(page, t) {
      await openLog(page, t);
      await tap(page, t('catches.fields.species'));
    },
  },
  { name: 'log-spot-filter', open: openSpotFilter },
  {
    name: 'log-no-match',
    parameters: { catchCount: 1 },
    async open(page, t) {
      await openSpotFilter(page, t);
      await tap(page, 'Isarwehr', 'radio');
      await getControl(page, t('catches.noMatch.action')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'log-long-values',
    parameters: { scenario: 'empty' },
    async open(page, t, language) {
      await saveLongValues(page, t, language);
      await openLog(page, t);
    },
  },
  { name: 'catch-detail', open: openDetail },
  {
    name: 'catch-long-values',
    parameters: { scenario: 'empty' },
    async open(page, t, language) {
      await saveLongValues(page, t, language);
      await openDetail(page, t, language, RAINBOW_TROUT);
    },
  },
  {
    name: 'catch-delete',
    async open(page, t, language) {
      await openDetail(page, t, language);
      await tap(page, t('catches.detail.delete'));
    },
  },
  { name: 'editor-new', parameters: { scenario: 'empty' }, open: openEditor },
  { name: 'editor-undersized', open: (page, t, language) => enterPike(page, t, language, '45') },
  { name: 'editor-long-values', open: enterLongValues },
  {
    name: 'editor-existing',
    async open(page, t, language) {
      await openDetail(page, t, language);
      await tap(page, t('common.edit'));
      await page
        .getByRole('button', { name: `${t('catches.fields.time')},` })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-photo',
    async open(page, t, language) {
      await enterPike(page, t, language, '78');
      await chooseFile(
        page,
        t('common.camera.gallery'),
        await createPhotoFile(drawFishPhoto('pike')),
      );
      await getControl(page, t('catches.photo.remove')).waitFor();
    },
  },
  {
    name: 'editor-invalid',
    async open(page, t) {
      await openEditor(page, t);
      await getControl(page, t('catches.fields.length'), 'textbox').fill('450');
      await getControl(page, t('catches.fields.weight'), 'textbox').fill('3,4');
      await tap(page, t('common.save'));
    },
  },
  {
    name: 'editor-other-state',
    parameters: { location: '53.56,10.0' },
    async open(page, t, language) {
      await enterPike(page, t, language, '82');
      await tap(page, t('common.position.current'));
      await page
        .getByText(t('rules.check.homeState', { state: t('regions.names.BY') }))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-discard',
    async open(page, t, language) {
      await enterPike(page, t, language, '60');
      await tap(page, t('common.close'));
    },
  },
  createEditorState('editor-species-picker', t => t('catches.speciesPicker.open')),
  createEditorState('editor-spot-picker', t => t('catches.fields.spot')),
  createEditorState('editor-date', t => t('catches.fields.date')),
  createEditorState('editor-time', t => t('catches.fields.time')),
  createEditorState('editor-camera', t => t('catches.photo.take')),
  createEditorState('editor-camera-denied', t => t('catches.photo.take'), { camera: 'denied' }),
  createEditorState('editor-camera-unavailable', t => t('catches.photo.take'), {
    camera: 'unavailable',
  }),
  createEditorState('editor-location-denied', t => t('common.position.current'), {
    location: 'denied',
  }),
];
