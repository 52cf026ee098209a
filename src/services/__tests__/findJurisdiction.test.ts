import { createTestRuntime } from '../../../test/support/testRuntime';
import { findJurisdiction } from '../findJurisdiction';

test.each([
  ['Munich', 48.137, 11.575, 'BY'],
  ['Berlin, which lies inside Brandenburg', 52.52, 13.405, 'BE'],
  ['Brandenburg an der Havel', 52.41, 12.55, 'BB'],
  ['the Baltic Sea off Warnemünde', 54.24, 12.05, 'MV'],
  ['the Jade Bight', 53.45, 8.2, 'NI'],
  ['the North Sea off Sylt', 54.9, 8.24, 'SH'],
  ['Rødbyhavn in Denmark, 19 km from Fehmarn', 54.654, 11.35, 'ABROAD'],
  ['Eemshaven in the Netherlands', 53.45, 6.83, 'ABROAD'],
  ['the old town of Passau', 48.574, 13.465, 'BY'],
  ['Konstanz', 47.6633, 9.176, 'BW'],
  ['Büsingen, an exclave in Switzerland', 47.697, 8.69, 'BW'],
  ['Heligoland', 54.182, 7.885, 'SH'],
  ['Słubice in Poland', 52.351, 14.565, 'ABROAD'],
  ['Vienna', 48.208, 16.373, 'ABROAD'],
  ['Roermond in the Netherlands', 51.19, 5.96, 'ABROAD'],
])('suggests the rules for %s', async (_name, lat, lon, expectedJurisdiction) => {
  expect(await findJurisdiction(await createTestRuntime(), { lat, lon })).toBe(
    expectedJurisdiction,
  );
});

test.each([
  ['Mainz, across the Rhine from Hesse', 50.0, 8.25, 'HE', 'HE'],
  ['Frankfurt (Oder), across the river from Poland', 52.345, 14.55, 'ABROAD', 'ABROAD'],
  ['Frankfurt am Main, 20 km from Bavaria', 50.11, 8.68, 'BY', 'HE'],
])('continues a trip in %s', async (_name, lat, lon, tripJurisdiction, expectedJurisdiction) => {
  expect(await findJurisdiction(await createTestRuntime(), { lat, lon }, tripJurisdiction)).toBe(
    expectedJurisdiction,
  );
});
