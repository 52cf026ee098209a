import { buildCatch } from '../../../test/support/builders';
import { createCatchFormSchema, createEmptyCatchForm, createFormFromCatch } from '../catchForm';
import { toZonedTime } from '../localTime';

const NOW = new Date('2026-09-12T09:41:00+02:00');
const schema = createCatchFormSchema(() => NOW);

function listErrors(changes) {
  const result = schema.safeParse({
    ...createEmptyCatchForm(NOW, 'BY'),
    speciesId: 'pike',
    ...changes,
  });
  return result.error?.issues.map(issue => issue.message) ?? [];
}

test('the species alone is valid', () => {
  expect(listErrors({})).toEqual([]);
});

test('a missing species is rejected', () => {
  expect(listErrors({ speciesId: '' })).toEqual(['speciesMissing']);
});

test('a time one minute in the future is rejected', () => {
  expect(listErrors({ time: toZonedTime(new Date(NOW.getTime() + 60_000)) })).toEqual([
    'timeInFuture',
  ]);
});

test('a bait of 61 characters is rejected', () => {
  expect(listErrors({ bait: 'x'.repeat(61) })).toEqual(['baitTooLong']);
});

test('a stored length is shown with a decimal comma in German', () => {
  expect(createFormFromCatch(buildCatch({ lengthCm: 45.5 }), 'de').lengthCm).toBe('45,5');
});
