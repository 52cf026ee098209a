import { expect, test } from '@playwright/test';
import { getPin, waitForTiles } from '../support/mapPreview';
import { getControl, openPreview, openTab, tap } from '../support/preview';

async function openMap(page, scenario) {
  await openPreview(page, { scenario, location: '47.94,11.28' });
  await openTab(page, 'Map');
  await waitForTiles(page);
  await getPin(page, 'Köderkiste').waitFor();
}

async function createSpotByLongPress(page, name) {
  await page.mouse.move(120, 560);
  await page.mouse.down();
  await getControl(page, 'Name', 'textbox').waitFor();
  await page.mouse.up();
  await getControl(page, 'Name', 'textbox').fill(name);
  await tap(page, '4 stars', 'radio');
  await tap(page, 'Save');
}

test('acceptance 7: a long press on the real map saves a spot with 4 stars, which can be deleted', async ({
  page,
}) => {
  await openMap(page, 'empty');

  await createSpotByLongPress(page, 'Reed edge');

  const pin = getPin(page, 'Reed edge, 4 stars');
  await expect(pin).toBeInViewport();
  await expect(pin.locator('.star.filled')).toHaveCount(4);

  await tap(page, 'Edit spot');
  await tap(page, 'Delete spot');
  await tap(page, 'Delete');

  await expect(getControl(page, 'Add here')).toBeVisible();
  await expect(pin).toHaveCount(0);
});

test('a name with markup shows literally on the pin, the sheet and the list', async ({ page }) => {
  const name = '</script><b>"Süd"';
  await openMap(page, 'empty');

  await createSpotByLongPress(page, name);

  await expect(getPin(page, name)).toHaveText(name);
  await expect(getControl(page, name, 'heading')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'My spots');
  await expect(page.getByRole('button', { name })).toContainText(name);
});

test('a pin stays above its sheet, and another pin can be pressed meanwhile', async ({ page }) => {
  await openMap(page, 'sample');
  const pin = getPin(page, 'Starnberger See');

  await pin.click();

  const sheet = getControl(page, 'Starnberger See', 'dialog');
  await expect(sheet).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await sheet.boundingBox()).y - (await pin.boundingBox()).y)
    .toBeGreaterThan(48);
  await getPin(page, 'Alter Steg').click();
  await expect(getControl(page, 'Alter Steg', 'heading')).toBeVisible();
});

test('"Add here" takes the position under the crosshair', async ({ page }) => {
  await openMap(page, 'empty');

  await tap(page, 'Add here');

  await expect(page.getByText(/^47\.9(39|40)\d, 11\.2(79|80)\d$/)).toBeVisible();
});
