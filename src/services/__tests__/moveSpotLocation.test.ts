import { createTestRuntime } from '../../../test/support/testRuntime';
import { REGION_CAPITALS } from '../../domain/region';
import { moveSpotLocation } from '../moveSpotLocation';

const CORRECTED_LOCATION = { ...REGION_CAPITALS.BY, stateCode: 'BW' };

test.each([
  ['a first position gets its state', null, REGION_CAPITALS.SN, 'SN'],
  ['a short move keeps a corrected state', CORRECTED_LOCATION, { lat: 48.14, lon: 11.58 }, 'BW'],
  ['a move across a border replaces it', CORRECTED_LOCATION, REGION_CAPITALS.AT, 'ABROAD'],
])('%s', async (_name, previous, position, stateCode) => {
  const location = await moveSpotLocation(await createTestRuntime(), previous, position);

  expect(location).toEqual({ ...position, stateCode });
});
