import { selectSpeciesTiles } from '../speciesTiles';

const LONG_NAMES = { 'rainbow-trout': 'Regenbogenforelle' };

function selectTiles(options) {
  return selectSpeciesTiles({
    selectedId: '',
    recentSpeciesIds: [],
    columnCount: 3,
    getSpeciesName: speciesId => LONG_NAMES[speciesId] ?? speciesId,
    ...options,
  });
}

test('recent species come before common ones, each once', () => {
  expect(selectTiles({ recentSpeciesIds: ['eel', 'eel'] })).toEqual(['eel', 'pike', 'perch']);
});

test('selecting a tile keeps the order', () => {
  expect(selectTiles({ selectedId: 'perch' })).toEqual(selectTiles({}));
});

test('a species from the picker comes first', () => {
  expect(selectTiles({ selectedId: 'eel' })).toEqual(['eel', 'pike', 'perch']);
});

test('a long name takes two columns', () => {
  expect(selectTiles({ selectedId: 'rainbow-trout' })).toEqual(['rainbow-trout', 'pike']);
});

test('a long name that does not fit leaves its column to the next species', () => {
  const recentSpeciesIds = ['eel', 'rainbow-trout', 'carp'];

  expect(selectTiles({ recentSpeciesIds, columnCount: 2 })).toEqual(['eel', 'carp']);
});
