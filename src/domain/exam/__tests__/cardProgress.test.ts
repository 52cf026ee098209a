import fc from 'fast-check';
import {
  applyCardAnswer,
  findWeakestArea,
  selectRoundIds,
  summarizeProgress,
} from '../cardProgress';
import { createSeededRandom } from '../random';

const NOW = new Date('2026-09-12T09:41:00+02:00');

function buildProgress(questionId, box, overrides = {}) {
  const lastSeen = NOW.toISOString();
  return { questionId, box, lastSeen, correctCount: box, wrongCount: 0, ...overrides };
}

const toRefs = ids => ids.map(id => ({ id, areaKey: id[0] }));
const toMap = cards => new Map(cards.map(card => [card.questionId, card]));

function selectIds(ids, cards, filter = {}) {
  const random = createSeededRandom('round');
  return selectRoundIds(toRefs(ids), toMap(cards), { filter, now: NOW, random });
}

test('the box counts the known answers since the last unknown one, up to 5', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 20 }), answers => {
      const progress = answers.reduce(
        (previous, isKnown) => applyCardAnswer(previous, { questionId: 'a', isKnown, now: NOW }),
        null,
      );
      const streak = answers.length - 1 - answers.lastIndexOf(false);
      expect(progress.box).toBe(Math.min(streak, 5));
      expect(progress.correctCount).toBe(answers.filter(Boolean).length);
      expect(progress.correctCount + progress.wrongCount).toBe(answers.length);
    }),
  );
});

test.each([
  [0, 0],
  [1, 1],
  [2, 3],
  [3, 7],
  [4, 14],
  [5, 30],
])('box %i falls due at local midnight after %i days', (box, dayCount) => {
  const cards = toMap([buildProgress('a', box)]);
  const dueTime = new Date(2026, 8, 12 + dayCount);
  const countDue = time => summarizeProgress(toRefs(['a']), cards, time).dueCount;

  expect(countDue(new Date(dueTime.getTime() - 1))).toBe(0);
  expect(countDue(dueTime)).toBe(1);
});

test('progress is the share of cards in box 3 or higher', () => {
  const cards = toMap([buildProgress('a', 2), buildProgress('b', 3), buildProgress('other', 5)]);

  expect(summarizeProgress(toRefs(['a', 'b', 'c', 'd']), cards, NOW)).toMatchObject({
    seenCount: 2,
    learnedCount: 1,
    learnedFraction: 0.25,
  });
});

test('a round orders due cards by box, then new cards, then cards that are not due', () => {
  const lastSeen = '2026-01-01T00:00:00.000Z';
  const cards = [
    buildProgress('fresh5', 5),
    buildProgress('fresh1', 1),
    buildProgress('due4', 4, { lastSeen }),
    buildProgress('due0', 0),
  ];

  expect(selectIds(['fresh5', 'fresh1', 'new', 'due4', 'due0'], cards)).toEqual([
    'due0',
    'due4',
    'new',
    'fresh1',
    'fresh5',
  ]);
});

test('a round for one area holds only its cards', () => {
  expect(selectIds(['1a', '2a', '1b'], [], { areaKey: '2' })).toEqual(['2a']);
});

test('a round for given questions holds only those that the pool has', () => {
  expect(selectIds(['1a', '2a', '1b'], [], { questionIds: ['1b', 'removed'] })).toEqual(['1b']);
});

test('a round of mistakes leaves out cards that have been learned since', () => {
  const cards = [
    buildProgress('open', 2, { wrongCount: 1 }),
    buildProgress('learned', 3, { wrongCount: 1 }),
    buildProgress('neverWrong', 1),
  ];
  const ids = ['open', 'learned', 'neverWrong', 'new'];

  expect(selectIds(ids, cards, { isMistakesOnly: true })).toEqual(['open']);
});

test('the weakest area has the lowest learned share, then the lowest seen share', () => {
  const areas = [
    { learnedFraction: 0.5, seenCount: 5, cardCount: 10 },
    { learnedFraction: 0, seenCount: 9, cardCount: 10 },
    { learnedFraction: 0, seenCount: 2, cardCount: 10 },
  ];

  expect(findWeakestArea(areas)).toBe(areas[2]);
});
