import {
  createArchive,
  readUserData,
  restoreArchive,
} from '../../../../test/support/backupRuntime';
import { buildCatalogText, offerDocument } from '../../../../test/support/examCatalog';
import { createTestRuntime } from '../../../../test/support/testRuntime';
import { upsertCardProgress } from '../../../db/cardProgressRepository';
import { listWaters } from '../../../db/waterRepository';
import { spotSchema } from '../../../domain/backup/recordSchemas';
import {
  BAIT_MAX_LENGTH,
  createCatchFormSchema,
  createEmptyCatchForm,
  createSpotLocation,
} from '../../../domain/catchForm';
import { applyCardAnswer } from '../../../domain/exam/cardProgress';
import { LENGTH_LIMITS_CM, WEIGHT_LIMITS_G } from '../../../domain/measurementInput';
import { STATE_CODES } from '../../../domain/region';
import { MAX_SPOT_NAME_LENGTH, MAX_SPOT_NOTE_LENGTH } from '../../../domain/spot';
import { spotFormSchema } from '../../../domain/spotForm';
import { importCatalog, previewCatalog } from '../../exam/catalogImport';
import { finishSimulation, planSimulation, startSimulation } from '../../exam/simulation';
import { saveCatch } from '../../saveCatch';
import { saveSpot } from '../../saveSpot';

async function expectEqualRestore(source) {
  const target = await createTestRuntime();
  await restoreArchive(target, await createArchive(source));
  expect(await readUserData(target)).toEqual(await readUserData(source));
}

test('a spot and a catch at the limits of their forms restore', async () => {
  const runtime = await createTestRuntime();
  const spotValues = spotFormSchema.parse({
    name: 'ä'.repeat(MAX_SPOT_NAME_LENGTH),
    note: 'ü'.repeat(MAX_SPOT_NOTE_LENGTH),
    rating: 5,
    location: { lat: -90, lon: 180, stateCode: 'ABROAD' },
    waterId: null,
  });
  const spot = await saveSpot(runtime, spotValues, null);
  const catchValues = createCatchFormSchema(runtime.clock.now).parse({
    ...createEmptyCatchForm(new Date('1970-01-01T00:00:00+01:00'), null),
    speciesId: 'pike',
    lengthCm: String(LENGTH_LIMITS_CM.max),
    weightG: String(WEIGHT_LIMITS_G.max),
    bait: 'ö'.repeat(BAIT_MAX_LENGTH),
    location: createSpotLocation(spot),
  });
  await saveCatch(runtime, catchValues, null);

  await expectEqualRestore(runtime);
});

test('a spot can link every bundled water', async () => {
  const waters = await listWaters((await createTestRuntime()).contentDatabase);

  expect(waters.filter(({ id }) => !spotSchema.shape.waterId.safeParse(id).success)).toEqual([]);
});

test('an imported catalog, a simulation in each state and progress on every card restore', async () => {
  const runtime = await createTestRuntime();
  const now = runtime.clock.now();
  offerDocument(runtime, buildCatalogText());
  await importCatalog(runtime, await previewCatalog(runtime, 'BY'));
  for (const stateCode of STATE_CODES) {
    const plan = await planSimulation(runtime, { stateCode, prefersPractice: false });
    const { id, paper } = await startSimulation(runtime, plan);
    await finishSimulation(runtime, { id, answers: { [paper.areas[0].questions[0].id]: 0 } });
    await upsertCardProgress(
      runtime.userDatabase,
      plan.pool.refs.map(ref => applyCardAnswer(null, { questionId: ref.id, isKnown: true, now })),
    );
  }

  await expectEqualRestore(runtime);
});
