import { chooseFile, createPhotoFile, drawFishPhoto, getControl, tap } from '../support/preview';

const MODEL_URL = '**/scanner/model.tflite';

async function openScanner(page, t) {
  await tap(page, t('common.scan'));
  await getControl(page, t('common.camera.gallery')).waitFor();
}

async function startScan(page, t, file) {
  await openScanner(page, t);
  await chooseFile(page, t('common.camera.gallery'), file);
  await getControl(page, t('scanner.scanAgain')).waitFor();
}

async function scanFile(page, t, file) {
  await startScan(page, t, file);
  await page.getByText(t('scanner.scanning')).waitFor({ state: 'hidden' });
}

function createResultState(name, drawPhoto, parameters = {}) {
  return {
    name: `scanner-${name}`,
    parameters,
    open: async (page, t) => scanFile(page, t, await createPhotoFile(drawPhoto())),
  };
}

export const SCANNER_STATES = [
  { name: 'scanner-camera', open: openScanner },
  { name: 'scanner-camera-denied', parameters: { camera: 'denied' }, open: openScanner },
  {
    name: 'scanner-no-camera',
    parameters: { camera: 'unavailable' },
    async open(page, t) {
      await tap(page, t('common.scan'));
      await page.getByText(t('common.camera.unavailableTitle')).waitFor();
    },
  },
  {
    name: 'scanner-scanning',
    async open(page, t) {
      await page.route(MODEL_URL, () => {});
      await startScan(page, t, await createPhotoFile(drawFishPhoto('perch')));
    },
  },
  createResultState('result', () => drawFishPhoto('perch')),
  createResultState('closed-season', () => drawFishPhoto('pike'), {
    currentTime: '2027-03-10T09:41:00+01:00',
  }),
  createResultState('coastal', () => drawFishPhoto('pike'), { location: '54.24,12.05' }),
  createResultState('no-state', () => drawFishPhoto('perch'), { state: 'AT' }),
  createResultState('blurred-photo', () => drawFishPhoto('dace').blur(60)),
  {
    name: 'scanner-unreadable',
    open: (page, t) =>
      scanFile(page, t, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }),
  },
  {
    name: 'scanner-model-failure',
    async open(page, t) {
      await page.route(MODEL_URL, route => route.abort());
      await scanFile(page, t, await createPhotoFile(drawFishPhoto('perch')));
    },
  },
];
