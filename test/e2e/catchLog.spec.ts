import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import {
  chooseFile,
  createPhotoFile,
  drawFishPhoto,
  getControl,
  openPreview,
  openTab,
  tap,
} from '../support/preview';

async function readShownPhoto(page) {
  const image = page.locator('img[alt="Photo of the catch"]');
  await expect(image).toHaveAttribute('src', /^blob:/);
  const bytes = await image.evaluate(async ({ src }) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return sharp(Buffer.from(bytes)).metadata();
}

test('an angler onboards, logs an undersized pike, finds it after a restart and exports it', async ({
  page,
}) => {
  await openPreview(page);
  await tap(page, 'Bavaria');
  await tap(page, 'Got it, let’s go');

  await tap(page, 'New catch');
  await chooseFile(page, 'Gallery', await createPhotoFile(drawFishPhoto('pike')));
  await tap(page, 'Pike', 'radio');
  await getControl(page, 'Length', 'textbox').fill('45');
  await expect(page.getByText('5 cm below the minimum size')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByText('Catch saved')).toBeVisible();

  await page.reload();
  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: /^Pike, 45.cm/ })).toBeVisible();

  await tap(page, 'Export');
  await tap(page, 'Share PDF');
  const pdf = page.frameLocator('#print-frame');
  await expect(pdf.locator('tbody tr')).toHaveText(/Pike\s+45.cm/);
  await expect(pdf.locator('tbody img')).toHaveJSProperty('naturalWidth', 280);
});

test('offline in another state, an angler logs two fish and corrects the first', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'empty', network: 'offline', location: '53.56,10.0' });
  const lengthInput = getControl(page, 'Length', 'textbox');

  await tap(page, 'New catch');
  await tap(page, 'Pike', 'radio');
  await lengthInput.fill('28');
  await tap(page, 'Current position');
  await expect(page.getByText('Where you caught it: Hamburg')).toBeVisible();
  await tap(page, 'Save');

  await tap(page, 'New catch');
  await tap(page, 'Perch', 'radio');
  await expect(page.getByText('Where you caught it: Hamburg')).toBeVisible();
  await tap(page, 'Save');

  await page.getByRole('button', { name: /^Pike, 28.cm, Today, 09:4\d/ }).click();
  await tap(page, 'Edit');
  await lengthInput.fill('0,82');
  await tap(page, 'Save');
  await expect(page.getByText(/Enter the length in centimetres/)).toBeVisible();
  await lengthInput.fill('82');
  await tap(page, 'Save');

  await expect(lengthInput).toBeHidden();
  await expect(page.getByText('7 cm above the maximum size')).toBeVisible();
});

test('species and length take 3 taps from Home', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });

  await tap(page, 'New catch');
  await tap(page, 'Pike', 'radio');
  await expect(getControl(page, 'Length', 'textbox')).toBeFocused();
  await page.keyboard.type('72');
  await tap(page, 'Save');

  await expect(page.getByRole('button', { name: /^Pike, 72.cm/ })).toBeVisible();
});

test('a rotated photo with GPS data becomes upright, 1600 px and free of metadata', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'empty' });
  const rotatedPhoto = drawFishPhoto('perch')
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' } })
    .withMetadata({ orientation: 6 });

  await tap(page, 'New catch');
  await chooseFile(page, 'Gallery', await createPhotoFile(rotatedPhoto));

  const { width, height, exif } = await readShownPhoto(page);
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a time later than now gets a message at the field', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await tap(page, 'New catch');

  await page.getByRole('button', { name: /^Time,/ }).click();
  await tap(page, 'Hour 11', 'radio');
  await tap(page, 'Minute 30', 'radio');

  await expect(page.getByText('This time is in the future.')).toBeVisible();
});

test('a catch logged at 23:30 in Berlin shows the same date and time in Helsinki', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'empty', currentTime: '2026-09-12T23:30:00+02:00' });
  await tap(page, 'New catch');
  await tap(page, 'Pike', 'radio');
  await tap(page, 'Save');
  await expect(page.getByText('Catch saved')).toBeVisible();
  const storageState = await page.context().storageState({ indexedDB: true });

  const helsinki = await page
    .context()
    .browser()
    .newPage({ storageState, timezoneId: 'Europe/Helsinki' });
  await openPreview(helsinki, { currentTime: '2026-09-20T12:00:00+03:00' });
  await helsinki.getByRole('button', { name: /^Pike, 12 Sept/ }).click();

  await expect(helsinki.getByText(/12 September 2026/)).toBeVisible();
  await expect(helsinki.getByText('23:30')).toBeVisible();
  await helsinki.close();
});

test('scrolling loads catches beyond the first page', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await openTab(page, 'Log');
  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: 'July 2025' })).toBeVisible({ timeout: 500 });
  }).toPass();
});
