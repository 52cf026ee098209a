import { rmSync, writeFileSync } from 'node:fs';

import { readInput } from '../readInput';
import { createDirectories, readDrawingData, writeSpecies } from './fixtures';

const { rootDirectory, contentDirectory } = createDirectories();
const eel = readDrawingData('eel');

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test.each([
  ['sheen', { sheen: 2 }],
  ['outline', { outline: [...eel.outline].reverse() }],
  ['eyes[0].iris', { eyes: [{ ...eel.eyes[0], iris: 'red' }] }],
  ['fins.dorsal.base', { fins: { ...eel.fins, dorsal: { ...eel.fins.dorsal, base: [60, 40] } } }],
])('names the file and the invalid field %s', (field, overrides) => {
  writeSpecies(contentDirectory, { ...eel, ...overrides }, ['eye']);
  expect(() => readInput(contentDirectory, 'eel')).toThrow(`illustrations/eel.yaml: ${field}: `);
});

test('rejects a misspelled key', () => {
  writeSpecies(contentDirectory, { ...eel, barbles: [] }, ['eye']);
  expect(() => readInput(contentDirectory, 'eel')).toThrow(/eel\.yaml: .*"barbles"/);
});

test('names the species file for an unknown anchor', () => {
  writeSpecies(contentDirectory, eel, ['eye', 'nose']);
  expect(() => readInput(contentDirectory, 'eel')).toThrow('species/eel.yaml: features[1].anchor');
});

test('names the file and the line of a YAML syntax error', () => {
  writeSpecies(contentDirectory, eel, ['eye']);
  writeFileSync(`${contentDirectory}/illustrations/eel.yaml`, 'sheen: 1\nsheen: 0');
  expect(() => readInput(contentDirectory, 'eel')).toThrow(/eel\.yaml: .*line 2/);
});
