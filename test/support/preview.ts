import { expect } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { BUNDLED_DIRECTORY } from '../../scripts/paths';
import { getSpeciesPicturePath } from '../../src/domain/species';

const DEFAULT_PARAMETERS = { lang: 'en', currentTime: '2026-09-12T09:41:00+02:00' };

/** Opens the preview with the URL parameters of docs/development.md and waits for its first screen. */
export async function openPreview(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters })}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function tap(page, name, role = 'button') {
  return getControl(page, name, role).click();
}

export function openTab(page, name) {
  return tap(page, name, 'tab');
}

/** Taps the button and answers its file chooser with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** A camera-sized JPEG of the species' drawing on grass green, as a sharp pipeline. */
export function drawFishPhoto(speciesId) {
  return sharp(path.join(BUNDLED_DIRECTORY, getSpeciesPicturePath(speciesId, 'detail')))
    .resize(4000, 3000, { fit: 'contain', background: '#7d8f62' })
    .flatten({ background: '#7d8f62' })
    .jpeg();
}

export async function createPhotoFile(pipeline) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await pipeline.toBuffer() };
}
