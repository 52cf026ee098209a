import { buildRule } from '../../../test/support/builders';
import { createSeasonOutlook } from '../seasonOutlook';
import { createSpeciesCatalog } from '../speciesCatalog';

const WINTER_RULE = buildRule({ closedSeason: { from: '12-15', to: '02-28' } });

function createOutlook(today, rule = WINTER_RULE) {
  return createSeasonOutlook(createSpeciesCatalog([], [rule]), 'BY', today);
}

test.each([
  ['2026-11-30', []],
  ['2026-12-01', [{ kind: 'starts', date: '2026-12-15' }]],
  ['2026-12-15', []],
  ['2027-02-14', []],
  ['2027-02-15', [{ kind: 'ends', date: '2027-02-28' }]],
  ['2027-02-28', [{ kind: 'ends', date: '2027-02-28' }]],
  ['2027-03-01', []],
])('on %s the changes of the next 14 days are %j', (today, expectedChanges) => {
  expect(createOutlook(today).changes).toMatchObject(expectedChanges);
});

test.each([
  ['2026-12-14', []],
  ['2026-12-15', [{ lastDay: '2027-02-28' }]],
  ['2027-12-15', [{ lastDay: '2028-02-29' }]],
])('on %s the closures are %j', (today, expectedClosures) => {
  expect(createOutlook(today).closures).toMatchObject(expectedClosures);
});

test('a protected species is closed without a last day', () => {
  const rule = buildRule({ status: 'protected' });

  expect(createOutlook('2026-09-12', rule).closures).toEqual([{ rule, lastDay: null }]);
});

test('a species without a rule is reported as unknown', () => {
  const { unknownSpeciesIds } = createOutlook('2026-09-12');

  expect(unknownSpeciesIds).toContain('perch');
  expect(unknownSpeciesIds).not.toContain('pike');
});
