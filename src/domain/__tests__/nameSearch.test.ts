import { filterByName } from '../nameSearch';

const SPOTS = ['Donau Ecke', 'Werra-Einlauf', 'Große Mühle'].map(name => ({ name }));

test.each([
  ['ecke', 'Donau Ecke'],
  ['einlauf', 'Werra-Einlauf'],
  ['werra einlauf', 'Werra-Einlauf'],
  ['grosse muehle', 'Große Mühle'],
])('the query "%s" finds only "%s"', (query, name) => {
  expect(filterByName(SPOTS, query)).toEqual([{ name }]);
});
