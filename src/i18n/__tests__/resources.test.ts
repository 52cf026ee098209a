import { RESOURCES } from '../resources';

function listPlaceholders(strings) {
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [
      key,
      typeof value === 'string' ? (value.match(/{{.*?}}/g) ?? []).sort() : listPlaceholders(value),
    ]),
  );
}

test('each German string has the placeholders of its English string', () => {
  expect(listPlaceholders(RESOURCES.de)).toEqual(listPlaceholders(RESOURCES.en));
});
