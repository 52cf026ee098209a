import fc from 'fast-check';
import { drawQuestionIds, listUnfilledAreas } from '../drawQuestions';
import { createSeededRandom } from '../random';

const FORMAT = {
  areas: [
    { name: 'first', questionCount: 1 },
    { name: 'second', questionCount: 1 },
  ],
};

test('every draw fills a later area whose only question is also listed in an earlier one', () => {
  const refs = [
    { id: 'own', areaKey: 'first' },
    { id: 'shared', areaKey: 'first' },
    { id: 'shared', areaKey: 'second' },
  ];
  const pool = { source: 'imported', refs };

  expect(listUnfilledAreas(FORMAT, pool)).toEqual([]);
  fc.assert(
    fc.property(fc.string(), seed => {
      expect(drawQuestionIds(FORMAT, pool, createSeededRandom(seed))).toEqual([
        ['own'],
        ['shared'],
      ]);
    }),
  );
});
