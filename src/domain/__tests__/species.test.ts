import fc from 'fast-check';
import { readSpeciesContent } from '../../../scripts/content/speciesContent';
import { CONTENT_DIRECTORY } from '../../../scripts/paths';
import { createSpeciesSearch } from '../species';

const allSpecies = readSpeciesContent(CONTENT_DIRECTORY);
const search = createSpeciesSearch(allSpecies, 'de');
const searchIds = query => search(query).map(species => species.id);

test.each([
  ['äsche', 'grayling'],
  ['aesche', 'grayling'],
  ['ÄSCHE', 'grayling'],
  ['a\u0308sche', 'grayling'],
  ['Blei', 'bream'],
  ['Brasse', 'bream'],
  ['Aitel', 'chub'],
  ['Waller', 'wels'],
  ['Rutte', 'burbot'],
  ['Schill', 'zander'],
  [' esox  lucius ', 'pike'],
  ['Pike', 'pike'],
])('the first match for "%s" is %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['Hechte', 'pike'],
  ['Schleien', 'tench'],
  ['Rotaugen', 'roach'],
  ['Barsche', 'perch'],
  ['eels', 'eel'],
])('the plural "%s" finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('every prefix of every name finds its species', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...allSpecies),
      fc.nat(),
      fc.nat(),
      (species, nameIndex, length) => {
        const names = [species.name.de, species.name.en, species.latin, ...species.regionalNames];
        const name = names[nameIndex % names.length];
        expect(searchIds(name.slice(0, 1 + (length % name.length)))).toContain(species.id);
      },
    ),
  );
});

test('an empty query lists every species, with Äsche under A', () => {
  const names = search('').map(species => species.name.de);

  expect(names).toHaveLength(62);
  expect(names.indexOf('Äsche')).toBeLessThan(names.indexOf('Bachforelle'));
});

test.each(['щука', '🐟'])('"%s" matches no species, although it has no Latin letter', query => {
  expect(searchIds(query)).toEqual([]);
});
