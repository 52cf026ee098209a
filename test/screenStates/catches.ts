import {
  chooseFile,
  createPhotoFile,
  drawFishPhoto,
  getControl,
  openTab,
  tap,
} from '../support/preview';

const PIKE = { de: 'Hecht', en: 'Pike' };

const openLog = (page, t) => openTab(page, t('common.tabs.log'));
const openEditor = (page, t) => tap(page, t('catches.newCatch'));

async function enterPike(page, t, language, length) {
  await openEditor(page, t);
  await tap(page, PIKE[language], 'radio');
  await getControl(page, t('catches.fields.length'), 'textbox').fill(length);
}

async function openDetail(page, t, language) {
  await openLog(page, t);
  await page
    .getByRole('button', { name: `${PIKE[language]},` })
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
  { name: 'catch-detail', open: openDetail },
  {
    name: 'catch-delete',
    async open(page, t, language) {
      await openDetail(page, t, language);
      await tap(page, t('catches.detail.delete'));
    },
  },
  { name: 'editor-new', parameters: { scenario: 'empty' }, open: openEditor },
  { name: 'editor-undersized', open: (page, t, language) => enterPike(page, t, language, '45') },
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
  createEditorState('editor-location-denied', t => t('common.position.current'), {
    location: 'denied',
  }),
];
