import { constrainZoom, FITTED_ZOOM, MAX_ZOOM_SCALE, scaleZoom } from '../imageZoom';

const IMAGE = { width: 1400, height: 700 };
const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 0, y: 0 };

test('scaling keeps the focused point in place', () => {
  expect(scaleZoom(FITTED_ZOOM, 3, { x: 100, y: -20 })).toEqual({ scale: 3, x: -200, y: 40 });
});

test('the scale stays between the fitted size and the maximum', () => {
  expect(scaleZoom(FITTED_ZOOM, 0.5, CENTER).scale).toBe(1);
  expect(scaleZoom(FITTED_ZOOM, 100, CENTER).scale).toBe(MAX_ZOOM_SCALE);
});

test('panning stops at the edge of the image', () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, IMAGE, VIEWPORT).x).toBeCloseTo(200);
});

test('the image stays centred along an axis on which it fits', () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 150 }, IMAGE, VIEWPORT).y).toBe(0);
});
