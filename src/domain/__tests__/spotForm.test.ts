import { EMPTY_SPOT_FORM, spotFormSchema } from '../spotForm';

const VALID_FORM = {
  ...EMPTY_SPOT_FORM,
  name: 'Old jetty',
  location: { lat: 48, lon: 11, stateCode: 'BY' },
};

test('a pasted name loses its line breaks and outer spaces', () => {
  expect(spotFormSchema.parse({ ...VALID_FORM, name: ' Old\n\u00a0jetty\t' }).name).toBe(
    'Old jetty',
  );
});

test('a name of 60 characters is accepted', () => {
  expect(spotFormSchema.safeParse({ ...VALID_FORM, name: 'a'.repeat(60) }).success).toBe(true);
});

test.each([
  ['nameMissing', { name: ' \n' }],
  ['nameTooLong', { name: 'a'.repeat(61) }],
  ['noteTooLong', { note: 'a'.repeat(2001) }],
  ['positionMissing', { location: null }],
])('reports %s', (expectedMessage, changes) => {
  const { error } = spotFormSchema.safeParse({ ...VALID_FORM, ...changes });

  expect(error.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
