import { readdirSync } from 'node:fs';

import { readInput } from '../readInput';

const drawings = Object.fromEntries(
  readdirSync('content/illustrations')
    .map(fileName => fileName.replace('.yaml', ''))
    .map(speciesId => [speciesId, readInput('content', speciesId).drawing]),
);

function selectSpecies(predicate) {
  return Object.keys(drawings)
    .filter(speciesId => predicate(drawings[speciesId]))
    .sort();
}

/** Positive for a convex margin, negative for a concave one. */
function computeBulge({ lengths }) {
  return lengths[Math.floor(lengths.length / 2)] - (lengths[0] + lengths.at(-1)) / 2;
}

test('no two species share an outline', () => {
  const outlines = Object.values(drawings).map(drawing => JSON.stringify(drawing.outline));
  expect(new Set(outlines).size).toBe(outlines.length);
});

test('each species has its number of barbels', () => {
  const barbelCounts = selectSpecies(drawing => drawing.barbels.length > 0).map(speciesId => [
    speciesId,
    drawings[speciesId].barbels.length,
  ]);
  expect(Object.fromEntries(barbelCounts)).toEqual({
    barbel: 4,
    'brown-bullhead': 8,
    burbot: 1,
    carp: 4,
    gudgeon: 2,
    'spined-loach': 6,
    sterlet: 4,
    'stone-loach': 6,
    sturgeon: 4,
    tench: 2,
    weatherfish: 10,
    wels: 6,
  });
});

test('only salmonids, the smelt and the brown bullhead have an adipose fin', () => {
  expect(selectSpecies(drawing => drawing.fins.adipose)).toEqual([
    'arctic-char',
    'brook-trout',
    'brown-bullhead',
    'brown-trout',
    'grayling',
    'huchen',
    'lake-trout',
    'rainbow-trout',
    'salmon',
    'sea-trout',
    'smelt',
    'vendace',
    'whitefish',
  ]);
});

test('lampreys have seven gill openings and no paired fins', () => {
  expect(
    selectSpecies(({ gills, fins }) => gills.count === 7 && !fins.pectoral && !fins.pelvic),
  ).toEqual(['brook-lamprey', 'river-lamprey', 'sea-lamprey']);
});

test('the dorsal fin starts above the pelvic fin in the roach and behind it in the rudd', () => {
  const getOffset = ({ fins }) => fins.dorsal.base[0] - fins.pelvic.x;
  expect(Math.abs(getOffset(drawings.roach))).toBeLessThan(2);
  expect(getOffset(drawings.rudd)).toBeGreaterThan(8);
});

test.each([
  ['anal', 'chub', 'dace'],
  ['anal', 'chub', 'ide'],
  ['dorsal', 'crucian-carp', 'prussian-carp'],
])('the %s fin is convex in the %s and concave in the %s', (finName, convexId, concaveId) => {
  expect(computeBulge(drawings[convexId].fins[finName])).toBeGreaterThan(0);
  expect(computeBulge(drawings[concaveId].fins[finName])).toBeLessThan(0);
});

test('the upper jaw passes the eye in the sea trout but not in the salmon', () => {
  const getOverhang = ({ mouth, eyes: [eye] }) => mouth.corner[0] - eye.center[0] - eye.radius;
  expect(getOverhang(drawings['sea-trout'])).toBeGreaterThan(0);
  expect(getOverhang(drawings.salmon)).toBeLessThanOrEqual(0);
});
