import { expect, test } from '@playwright/test';
import { chooseFile, getControl, openPreview, openTab, tap } from '../support/preview';

test('an angler backs up from the reminder and restores on a new phone', async ({ page }) => {
  await openPreview(page, { scenario: 'large', catchCount: 30, state: 'HH' });
  await openTab(page, 'Log');
  await page.getByRole('button', { name: 'Back up now' }).click();
  const download = page.waitForEvent('download');
  await tap(page, 'Create backup');
  const archivePath = await (await download).path();

  await openPreview(page, { scenario: 'firstLaunch' });
  await chooseFile(page, 'Restore from backup', archivePath);
  await expect(page.getByText('30 new')).toHaveCount(2);
  await tap(page, 'Restore now');

  await openTab(page, 'Log');
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 320);
  await tap(page, 'Statistics');
  await expect(getControl(page, 'Perch, 6 catches')).toBeVisible();
});
