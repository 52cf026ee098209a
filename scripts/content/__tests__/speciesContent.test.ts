import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getSpeciesPicturePath, SPECIES_PICTURE_VARIANTS } from '../../../src/domain/species';
import { CITED_SOURCE_KINDS } from '../../../src/domain/speciesRule';
import { BUNDLED_DIRECTORY, CONTENT_DIRECTORY } from '../../paths';
import { readRuleContent } from '../ruleContent';
import { readSpeciesContent } from '../speciesContent';
import { readWaterTables } from '../waterContent';

const allSpecies = readSpeciesContent(CONTENT_DIRECTORY);
const speciesIds = allSpecies.map(species => species.id);

describe('the bundled content', () => {
  test('has 56 native and 6 introduced species', () => {
    expect(allSpecies.filter(species => species.isNative)).toHaveLength(56);
    expect(allSpecies.filter(species => !species.isNative)).toHaveLength(6);
  });

  test('links look-alikes in both directions', () => {
    const links = allSpecies.flatMap(({ id, lookalikeIds }) => lookalikeIds.map(to => [id, to]));

    expect(links.map(([from, to]) => [to, from]).sort()).toEqual(links.sort());
  });

  test('has every picture, in at most 8 MB', () => {
    const sizes = speciesIds
      .flatMap(id => SPECIES_PICTURE_VARIANTS.map(variant => getSpeciesPicturePath(id, variant)))
      .map(picturePath => statSync(path.join(BUNDLED_DIRECTORY, picturePath)).size);

    expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(8_000_000);
  });

  test('cites a current source for every rule', () => {
    const { rules, sources } = readRuleContent(CONTENT_DIRECTORY, speciesIds);
    const citedIds = sources
      .filter(({ kind }) => CITED_SOURCE_KINDS.includes(kind))
      .map(({ id }) => id);

    expect(rules.filter(rule => !rule.sourceIds.some(id => citedIds.includes(id)))).toEqual([]);
  });
});

describe('the content build names the file and the field of', () => {
  let contentDirectory;

  beforeEach(() => {
    contentDirectory = mkdtempSync(path.join(tmpdir(), 'content-'));
    for (const name of ['species', 'illustrations', 'rules', 'waters']) {
      cpSync(path.join(CONTENT_DIRECTORY, name), path.join(contentDirectory, name), {
        recursive: true,
      });
    }
  });

  afterEach(() => rmSync(contentDirectory, { recursive: true }));

  function replaceText(fileName, pattern, replacement) {
    const filePath = path.join(contentDirectory, fileName);
    writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(pattern, replacement));
  }

  test.each([
    ['a missing text', 'pike.yaml', /(diet:\n.*\n).*\n/, '$1', /pike\.yaml: diet\.en/],
    [
      'an unknown family',
      'species.csv',
      'esocidae',
      'unknown',
      /species\.csv: familyId: "unknown"/,
    ],
    [
      'a link to no species',
      'lookalikes.yaml',
      '  rudd:',
      '  shark:',
      /lookalikes\.yaml: \[0\].*shark/,
    ],
    [
      'a species without a link',
      'lookalikes.yaml',
      /^[- ] pike:/gm,
      key => key.replace('pike', 'flounder'),
      /lookalikes\.yaml: no pair contains "pike"/,
    ],
  ])('%s', (_fault, fileName, pattern, replacement, expectedMessage) => {
    replaceText(`species/${fileName}`, pattern, replacement);

    expect(() => readSpeciesContent(contentDirectory)).toThrow(expectedMessage);
  });

  test.each(['species', 'illustrations'])('a missing file in %s', directoryName => {
    rmSync(path.join(contentDirectory, directoryName, 'eel.yaml'));

    expect(() => readSpeciesContent(contentDirectory)).toThrow(
      new RegExp(`species\\.csv: id: "eel" has no file .*${directoryName}.eel\\.yaml`),
    );
  });

  test.each([
    ['an unknown species', 'BY,shark,protected,,,,,,statute,by-avbayfig,', 'speciesId'],
    ['an impossible day', 'BY,pike,regulated,02-30,04-30,,,,statute,by-avbayfig,', 'closedFrom'],
    ['a season without an end', 'BY,pike,regulated,02-15,,,,,statute,by-avbayfig,', 'closedTo'],
    [
      'limits on an unrestricted species',
      'BY,pike,unrestricted,,,50,,,statute,by-avbayfig,',
      'status',
    ],
    ['swapped sizes', 'BY,pike,regulated,,,90,50,,statute,by-avbayfig,', 'maxSizeCm'],
    ['an untranslated note', 'BY,pike,protected,,,,,Neu.,statute,by-avbayfig,', 'note'],
    ['an unknown source', 'BY,pike,protected,,,,,,statute,unknown,', 'sourceIds'],
  ])('%s in a rule', (_fault, row, expectedField) => {
    replaceText('rules/rules.csv', /\r?\n/, `$&${row}$&`);

    expect(() => readRuleContent(contentDirectory, speciesIds)).toThrow(
      `rules.csv, row 1: ${expectedField}`,
    );
  });

  test('a German water outside the states', () => {
    replaceText('waters/waters.csv', ',DE,BY,', ',DE,Bayern,');
    expect(() => readWaterTables(contentDirectory)).toThrow(/waters\.csv, row \d+: region/);
  });
});
