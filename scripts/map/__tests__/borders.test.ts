import { extractAllBorders, extractSharedBorders } from '../tiles/borders';

// prettier-ignore
const [WEST_SQUARE, EAST_SQUARE] = [
  [[0, 0], [1, 0], [1, 1], [0, 1], [0, 0]],
  [[1, 0], [2, 0], [2, 1], [1, 1], [1, 0]],
];

test('extractAllBorders leaves the common edge out of the second ring', () => {
  expect(extractAllBorders([WEST_SQUARE, EAST_SQUARE])).toEqual([
    WEST_SQUARE,
    EAST_SQUARE.slice(0, -1),
  ]);
});

test('extractSharedBorders returns only the common edge', () => {
  expect(extractSharedBorders([WEST_SQUARE, EAST_SQUARE])).toEqual([EAST_SQUARE.slice(-2)]);
});
