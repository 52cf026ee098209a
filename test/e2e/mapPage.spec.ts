import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { mapColors } from '../../src/theme/mapColors';
import { NO_INSETS, openMapPage } from './mapPageDriver';

const CHIEMSEE = { lat: 47.885, lon: 12.47 };
const LISBON = { lat: 38.7, lon: -9.1 };
const SCREEN_CENTER = { x: 195, y: 422 };
const APPEARANCE = {
  type: 'setAppearance',
  theme: 'dark',
  language: 'en',
  insets: NO_INSETS,
} as const;
const SPOT = { ...CHIEMSEE, id: 'spot-1', name: 'Steg', rating: 4 };
const WATER = { ...CHIEMSEE, id: 'water-1', name: 'Chiemsee' };
const NEARBY_WATER = { lat: 47.93, lon: 12.38, id: 'water-2', name: 'Hartsee' };

async function openMapAt(page: Page, center = CHIEMSEE, zoom = 11) {
  const map = await openMapPage(page);
  await map.sendMessage(APPEARANCE);
  await map.sendMessage({ type: 'setView', center, zoom });
  return map;
}

/** Returns the colours on a horizontal line of 40 px at the centre of the screen. */
async function readCenterColors(page: Page) {
  const png = await page.screenshot({ clip: { ...SCREEN_CENTER, width: 40, height: 1 } });
  const hex = (await sharp(png).removeAlpha().raw().toBuffer()).toString('hex').toUpperCase();
  return [...new Set(hex.match(/.{6}/g))].map(color => `#${color}`);
}

for (const theme of ['dark', 'light'] as const) {
  test(`draws a lake in the ${theme} theme`, async ({ page }) => {
    const map = await openMapAt(page);
    await map.sendMessage({ ...APPEARANCE, theme });
    await expect.poll(() => readCenterColors(page)).toEqual([mapColors[theme].lake]);
  });
}

test('labels towns and credits the data', async ({ page }) => {
  await openMapAt(page, CHIEMSEE, 6);
  await expect(page.getByText('München')).toBeVisible();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test('requests only local files', async ({ page }) => {
  const protocols = new Set<string>();
  page.on('request', request => protocols.add(new URL(request.url()).protocol));
  await openMapAt(page);
  await expect(page.getByText('Chieming')).toBeVisible();
  protocols.delete('data:');
  expect([...protocols]).toEqual(['file:']);
});

test('a long press reports its position and is not also a press', async ({ page }) => {
  const map = await openMapAt(page);
  await page.mouse.move(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await page.mouse.down();
  await expect
    .poll(() => map.findLastMessage('longPressed')?.position)
    .toEqual({ lat: expect.closeTo(CHIEMSEE.lat), lon: expect.closeTo(CHIEMSEE.lon) });
  await page.mouse.up();
  await map.sendMessage({ type: 'zoomIn' });
  await expect.poll(() => map.findLastMessage('viewChanged')?.zoom).toBe(12);
  expect(map.findLastMessage('mapPressed')).toBeUndefined();
});

test('a drag is not a long press', async ({ page }) => {
  await page.clock.install();
  const map = await openMapAt(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.move(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await page.mouse.down();
  await page.mouse.move(SCREEN_CENTER.x + 60, SCREEN_CENTER.y);
  await page.clock.runFor(1000);
  expect(map.findLastMessage('longPressed')).toBeUndefined();
});

test('a press on the map reports its position', async ({ page }) => {
  const map = await openMapAt(page);
  await page.mouse.click(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await expect
    .poll(() => map.findLastMessage('mapPressed')?.position.lat)
    .toBeCloseTo(CHIEMSEE.lat);
});

test('a spot and a water at the same position can both be pressed', async ({ page }) => {
  const map = await openMapAt(page);
  await map.sendMessage({ type: 'setWaters', waters: [WATER] });
  await map.sendMessage({ type: 'setSpots', spots: [SPOT] });
  const getPressedPin = () => map.findLastMessage('pinPressed')?.pin;
  await page.getByRole('button', { name: 'Steg, 4 stars' }).click();
  await expect.poll(getPressedPin).toEqual({ kind: 'spot', id: SPOT.id });
  await page.getByRole('button', { name: 'Chiemsee, water' }).click();
  await expect.poll(getPressedPin).toEqual({ kind: 'water', id: WATER.id });
});

test('pressing a cluster zooms in until its pins separate', async ({ page }) => {
  const map = await openMapAt(page, CHIEMSEE, 6);
  await map.sendMessage({ type: 'setWaters', waters: [WATER, NEARBY_WATER] });
  await page.getByRole('button', { name: '2 waters, zoom in' }).click();
  await expect(page.getByRole('button')).toHaveText(['Chiemsee', 'Hartsee']);
});

test('the selected pin leaves its cluster', async ({ page }) => {
  const map = await openMapAt(page, CHIEMSEE, 6);
  await map.sendMessage({ type: 'setWaters', waters: [WATER, NEARBY_WATER] });
  await map.sendMessage({ type: 'setSelectedPin', pin: { kind: 'water', id: WATER.id } });
  await expect(page.getByRole('button', { name: 'Chiemsee' })).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('the map pans when an inset covers the selected pin', async ({ page }) => {
  const map = await openMapAt(page);
  await map.sendMessage({ type: 'setSpots', spots: [SPOT] });
  await map.sendMessage({ type: 'setSelectedPin', pin: { kind: 'spot', id: SPOT.id } });
  await map.sendMessage({ ...APPEARANCE, insets: { ...NO_INSETS, bottom: 544 } });
  const pin = page.getByRole('button', { name: 'Steg' });
  await expect.poll(async () => (await pin.boundingBox())?.y).toBeLessThan(256);
});

test('reports the new centre when the insets change', async ({ page }) => {
  const map = await openMapAt(page);
  await map.sendMessage({ ...APPEARANCE, insets: { ...NO_INSETS, bottom: 400 } });
  await map.sendMessage({ type: 'setView', center: CHIEMSEE });
  await map.sendMessage(APPEARANCE);
  await page.mouse.click(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await expect.poll(() => map.findLastMessage('mapPressed')).toBeDefined();
  expect(map.findLastMessage('viewChanged')?.center).toEqual(
    map.findLastMessage('mapPressed')?.position,
  );
});

test('a drag that starts on a pin does not press it, but the keyboard then does', async ({
  page,
}) => {
  const map = await openMapAt(page);
  await map.sendMessage({ type: 'setWaters', waters: [WATER, NEARBY_WATER] });
  await page.getByRole('button', { name: 'Chiemsee' }).hover();
  await page.mouse.down();
  await page.mouse.move(SCREEN_CENTER.x + 20, SCREEN_CENTER.y, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Hartsee' }).press('Enter');
  await expect
    .poll(() => map.listMessages('pinPressed').map(({ pin }) => pin.id))
    .toEqual([NEARBY_WATER.id]);
});

test('a pin stays at its position through a zoom', async ({ page }) => {
  const map = await openMapAt(page, CHIEMSEE, 9);
  await map.sendMessage({ type: 'setUserPosition', position: NEARBY_WATER });
  const marker = page.getByRole('img', { name: 'Your position' });
  const getOffsetPx = async () => {
    const box = await marker.boundingBox();
    return box.x + box.width / 2 - SCREEN_CENTER.x;
  };
  const initialOffsetPx = await getOffsetPx();
  await map.sendMessage({ type: 'zoomIn' });
  await expect.poll(getOffsetPx).toBeCloseTo(2 * initialOffsetPx, -0.7);
});

test('shows the pins of a view far from the previous one', async ({ page }) => {
  const map = await openMapAt(page);
  const distantWater = { ...LISBON, id: 'water-3', name: 'Tejo' };
  await map.sendMessage({ type: 'setWaters', waters: [WATER, distantWater] });
  await expect(page.getByRole('button')).toHaveText(['Chiemsee']);
  await map.sendMessage({ type: 'setView', center: LISBON });
  await expect(page.getByRole('button')).toHaveText(['Tejo']);
});

test('a hidden layer has no pins', async ({ page }) => {
  const map = await openMapAt(page);
  await map.sendMessage({ type: 'setSpots', spots: [SPOT] });
  await map.sendMessage({ type: 'setShops', shops: [{ ...NEARBY_WATER, name: 'Köderkiste' }] });
  await expect(page.getByRole('button')).toHaveCount(2);
  await map.sendMessage({
    type: 'setLayerVisibility',
    visibility: { water: true, spot: true, shop: false },
  });
  await expect(page.getByRole('button')).toHaveText(['Steg']);
});

test('shows markup in a spot name literally', async ({ page }) => {
  const name = '</script><b>"Süd"';
  const map = await openMapAt(page);
  await map.sendMessage({ type: 'setSpots', spots: [{ ...SPOT, name }] });
  await expect(page.getByRole('button', { name: `${name}, 4 stars` })).toHaveText(name);
});

test('accepts messages on the document, as Android sends them', async ({ page }) => {
  const map = await openMapAt(page);
  await map.sendData(JSON.stringify({ type: 'setUserPosition', position: CHIEMSEE }), 'document');
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
});

test('ignores malformed messages', async ({ page }) => {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  const map = await openMapAt(page);
  await map.sendMessage({ type: 'setSpots', spots: [SPOT] });
  for (const data of ['{', 'null', 7, '{"type":"reload"}', '{"type":"setSpots","spots":[{}]}']) {
    await map.sendData(data);
  }
  await expect(page.getByRole('button', { name: 'Steg, 4 stars' })).toBeVisible();
  expect(errors).toEqual([]);
});

test('draws a grid with usable pins where tiles are missing', async ({ page }) => {
  const map = await openMapAt(page, LISBON);
  await expect.poll(() => readCenterColors(page)).toContain(mapColors.dark.grid);
  await map.sendMessage({ type: 'setSpots', spots: [{ ...SPOT, ...LISBON }] });
  await page.getByRole('button', { name: 'Steg' }).click();
  await expect.poll(() => map.findLastMessage('pinPressed')?.pin.id).toBe(SPOT.id);
});

test('reports missing tiles only while they are in view', async ({ page }) => {
  const map = await openMapAt(page, LISBON);
  const hasMissingTiles = () => map.findLastMessage('tileStatusChanged')?.hasMissingTiles;
  await expect.poll(hasMissingTiles).toBe(true);
  await map.sendMessage({ type: 'setView', center: CHIEMSEE });
  await expect.poll(hasMissingTiles).toBe(false);
});
