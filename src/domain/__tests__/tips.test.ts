import fc from 'fast-check';
import { createTestRuntime } from '../../../test/support/testRuntime';
import { de, en } from '../../i18n/strings/tips';
import { conditionsSchema } from '../conditions';
import { addDays } from '../localTime';
import { STATE_CODES } from '../region';
import { getRuleStatus } from '../speciesRule';
import { TIP_IDS, TIP_RULES } from '../tipRules';
import { selectTip } from '../tips';

const { pressure, wind, cloud } = conditionsSchema.shape;
const CONTEXT_ARBITRARY = fc.record({
  date: fc.nat(1460).map(offset => addDays('2026-01-01', offset)),
  moonPhase: fc.constantFrom('new', 'full', 'firstQuarter'),
  conditions: fc.option(
    fc.record({
      pressure: fc.constantFrom(...pressure.options),
      wind: fc.constantFrom(...wind.options),
      cloud: fc.constantFrom(...cloud.options),
    }),
    { freq: 2 },
  ),
  tempC: fc.option(fc.integer({ min: -15, max: 35 }), { freq: 2 }),
});

let catalog;
beforeAll(async () => {
  ({ catalog } = await createTestRuntime());
});

function selectRule(overrides) {
  const context = { date: '2026-09-12', moonPhase: 'firstQuarter', conditions: null, tempC: null };
  return TIP_RULES[selectTip({ ...context, findRule: () => null, ...overrides })];
}

test.each([
  ['de', de],
  ['en', en],
])('there are at least 40 different tips in %s', (_language, texts) => {
  expect(new Set(Object.values(texts)).size).toBeGreaterThanOrEqual(40);
});

test('a tip whose text names a species declares that species', () => {
  for (const tipId of TIP_IDS) {
    const namedIds = catalog.allSpecies
      .filter(({ name }) => new RegExp(`\\b${name.en}s?\\b`, 'i').test(en[tipId]))
      .map(species => species.id);
    expect([tipId, namedIds]).toEqual([tipId, [TIP_RULES[tipId].speciesId ?? []].flat()]);
  }
});

test('never selects a species that is closed, protected or unknown in the home state', () => {
  fc.assert(
    fc.property(CONTEXT_ARBITRARY, fc.constantFrom(...STATE_CODES), (context, stateCode) => {
      const findRule = speciesId => catalog.findRule(speciesId, stateCode);
      const { speciesId } = TIP_RULES[selectTip({ ...context, findRule })];
      const status = speciesId && getRuleStatus(findRule(speciesId), context.date);
      expect(['closed', 'protected', 'unknown']).not.toContain(status);
    }),
    { numRuns: 1000 },
  );
});

test('every tip is selected under some conditions', () => {
  const findRule = () => ({ status: 'unrestricted' });
  const contexts = fc.sample(CONTEXT_ARBITRARY, 5000);

  const selectedIds = new Set(contexts.map(context => selectTip({ ...context, findRule })));

  expect(TIP_IDS.filter(id => !selectedIds.has(id))).toEqual([]);
});

test('never selects excludedTipId', () => {
  fc.assert(
    fc.property(CONTEXT_ARBITRARY, partialContext => {
      const context = { ...partialContext, findRule: () => null };
      const tipId = selectTip(context);
      expect(selectTip(context, tipId)).not.toBe(tipId);
    }),
  );
});

test('falling pressure takes priority over wind, cloud and moon', () => {
  const conditions = { pressure: 'falling', wind: 'light', cloud: 'clear' };

  expect(selectRule({ conditions, moonPhase: 'full' }).pressure).toContain('falling');
});

test('a storm takes priority over falling pressure', () => {
  const conditions = { pressure: 'fallingFast', wind: 'storm', cloud: 'overcast' };

  expect(selectRule({ conditions }).wind).toEqual(['storm']);
});

test('without conditions, a full moon selects a moon tip', () => {
  expect(selectRule({ moonPhase: 'full' })).toEqual({ moon: 'full' });
});
