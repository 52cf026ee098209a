import { expect, test } from '@playwright/test';
import { getControl, openPreview, openTab, tap } from '../support/preview';

const VIEWPORT_WIDTH = 390;
const CENTER = { x: 195, y: 400 };

test.use({ hasTouch: true, reducedMotion: 'reduce' });

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Species');
  await page.getByRole('button', { name: /^Asp,/ }).click();
  await tap(page, 'Enlarge picture: Asp');
  await expectScale(page, 1);
});

const getImageBox = page => getControl(page, 'Asp', 'img').boundingBox();

function expectScale(page, scale) {
  return expect
    .poll(async () => (await getImageBox(page)).width / VIEWPORT_WIDTH)
    .toBeCloseTo(scale);
}

test('the buttons zoom in and out', async ({ page }) => {
  await tap(page, 'Zoom in');
  await expectScale(page, 2);

  await tap(page, 'Zoom out');
  await expectScale(page, 1);
});

test('a double tap zooms in, and another resets', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectScale(page, 3);

  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectScale(page, 1);
});

test('dragging pans as far as the edge of the image', async ({ page }) => {
  await tap(page, 'Zoom in');
  await expectScale(page, 2);

  await page.mouse.move(20, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(370, CENTER.y, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await getImageBox(page)).x).toBeCloseTo(0);
});

test('a pinch zooms in', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, distances) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: distances.map((distance, id) => ({ id, x: CENTER.x + distance, y: CENTER.y })),
    });

  await sendTouches('touchStart', [-20, 20]);
  for (let distance = 30; distance <= 150; distance += 10) {
    await sendTouches('touchMove', [-distance, distance]);
  }
  await sendTouches('touchEnd', []);

  await expect
    .poll(async () => (await getImageBox(page)).width)
    .toBeGreaterThan(2 * VIEWPORT_WIDTH);
  await expect(getControl(page, 'Zoom out')).toBeEnabled();
});
