import { expect, test } from '@playwright/test';
import { tapOption } from '../support/home';
import { getControl, openPreview, tap } from '../support/preview';

const RELEASE = { scenario: 'sample', network: 'unconfigured' };

test('an entry can be changed and removed', async ({ page }) => {
  await openPreview(page, RELEASE);
  await tap(page, 'Enter conditions');
  for (const label of ['Steady', 'Light', 'Cloudy']) {
    await tapOption(page, label);
  }
  await tap(page, 'Show bite activity');
  await expect(getControl(page, 'Bite activity: 90 of 100', 'img')).toBeVisible();

  await tap(page, 'Change conditions');
  await tapOption(page, 'Stormy');
  await tap(page, 'Show bite activity');
  await expect(getControl(page, 'Bite activity: 70 of 100', 'img')).toBeVisible();

  await tap(page, 'Change conditions');
  await tap(page, 'Remove entry');
  await expect(page.getByText('No weather offline')).toBeVisible();
});

test('the main actions are visible on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openPreview(page, { ...RELEASE, lang: 'de', fontScale: 1.3 });

  await expect(getControl(page, 'Neuer Fang')).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'Scannen')).toBeInViewport({ ratio: 1 });
});
