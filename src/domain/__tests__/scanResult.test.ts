import { interpretPredictions } from '../scanResult';

const ALL_SPECIES = ['pike', 'zander', 'perch', 'carp'].map(id => ({ id, modelLabel: id }));

function interpret(confidences) {
  const predictions = Object.entries(confidences).map(([label, confidence]) => ({
    label,
    confidence,
  }));
  return interpretPredictions(predictions, ALL_SPECIES);
}

test.each([
  [{ pike: 0.4, zander: 0.3 }, 'identified'],
  [{ pike: 0.399, zander: 0.3 }, 'uncertain'],
  [{ _other: 0.35, pike: 0.3 }, 'uncertain'],
  [{ _other: 0.5, pike: 0.45 }, 'noFish'],
  [{}, 'unreadable'],
])('%j is %s', (confidences, expectedVerdict) => {
  expect(interpret(confidences).verdict).toBe(expectedVerdict);
});

test('the candidates are the top 3 species with their unchanged confidences', () => {
  const result = interpret({ pike: 0.5, _other: 0.2, zander: 0.15, perch: 0.1, carp: 0.05 });

  expect(result.candidates).toEqual([
    { speciesId: 'pike', confidence: 0.5 },
    { speciesId: 'zander', confidence: 0.15 },
    { speciesId: 'perch', confidence: 0.1 },
  ]);
});

test('a non-fish has no candidates', () => {
  expect(interpret({ _other: 0.9, pike: 0.1 }).candidates).toEqual([]);
});
