import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import {
  chooseFile,
  createPhotoFile,
  drawFishPhoto,
  getControl,
  openPreview,
  tap,
} from '../support/preview';

async function scanFromGallery(page, photo) {
  await tap(page, 'Scan');
  await chooseFile(page, 'Gallery', await createPhotoFile(photo));
}

test('acceptance 5: offline, a gallery image of a fish shows the top 3 under the beta banner', async ({
  page,
  baseURL,
}) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await openPreview(page, { scenario: 'empty', network: 'offline' });

  await scanFromGallery(page, drawFishPhoto('perch'));

  await expect(page.getByRole('button', { name: /^Use / })).toHaveCount(3);
  await expect(page.getByText(/^(< )?\d+\s%$/)).toHaveCount(3);
  await expect(page.getByText(/^Beta:/)).toBeVisible();
  expect(requestedUrls.filter(url => /^http/.test(url) && !url.startsWith(baseURL))).toEqual([]);
});

test('"Use" opens the editor with the photo and the focus on the length', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await scanFromGallery(page, drawFishPhoto('perch'));

  await page.getByRole('button', { name: /^Use / }).first().click();

  await expect(getControl(page, 'Length', 'textbox')).toBeFocused();
  await expect(getControl(page, 'Remove photo')).toBeVisible();
});

test('the model does not name a fish in an image of plain grey', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  const create = { width: 800, height: 600, channels: 3, background: 'grey' };

  await scanFromGallery(page, sharp({ create }).jpeg());

  await expect(page.getByText(/No known fish found|No clear match/)).toBeVisible();
  await expect(getControl(page, 'Not sure, pick manually')).toBeVisible();
});

test('neither the model nor its runtime loads before the first scan', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await openPreview(page, { scenario: 'empty' });

  await tap(page, 'Scan');
  await expect(getControl(page, 'Take photo')).toBeEnabled();

  expect(requestedUrls.filter(url => /tflite|litert/.test(url))).toEqual([]);
});
