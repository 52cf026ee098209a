import { scoreScans } from '../scanScores';

function buildPikeScan(verdict, speciesIds) {
  const candidates = speciesIds.map(speciesId => ({ speciesId }));
  return { expectedId: 'pike', result: { verdict, candidates } };
}

test('precision is over the shown results, and the other scores are over all fish photos', () => {
  const scans = [
    buildPikeScan('identified', ['pike', 'zander', 'perch']),
    buildPikeScan('identified', ['zander', 'perch', 'pike']),
    buildPikeScan('uncertain', ['pike', 'zander', 'perch']),
    buildPikeScan('uncertain', ['carp', 'pike', 'perch']),
    buildPikeScan('noFish', []),
  ];

  expect(scoreScans(scans)).toEqual({ top1: 0.4, top3: 0.8, shownRate: 0.4, shownPrecision: 0.5 });
});

test('precision is null when no result is shown', () => {
  expect(scoreScans([buildPikeScan('uncertain', ['pike'])]).shownPrecision).toBeNull();
});
