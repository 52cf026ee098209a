import fc from 'fast-check';
import { MemoryFileStore } from '../../../../dev/standIns/memoryFileStore';
import { FIXTURE_ATTEMPT, FIXTURE_CATALOG } from '../../../../test/fixtures/fixtureData';
import {
  createArchive,
  readUserData,
  restoreArchive,
} from '../../../../test/support/backupRuntime';
import { buildCatch, buildSpot } from '../../../../test/support/builders';
import { createTestRuntime } from '../../../../test/support/testRuntime';
import { upsertAttempts } from '../../../db/attemptRepository';
import { replaceRecords } from '../../../db/backupRepository';
import { upsertImportedCatalog } from '../../../db/importedCatalogRepository';
import { JURISDICTIONS, STATE_CODES } from '../../../domain/region';
import { getStoredPhotoPaths } from '../../photoFiles';

const createOptional = arbitrary => fc.option(arbitrary, { freq: 3 });
// JSON has no negative zero.
const createNumber = (min, max) => fc.double({ min, max, noNaN: true }).map(value => value + 0);
const createText = maxLength =>
  fc.string({ unit: 'grapheme' }).filter(text => text.length <= maxLength);
const createList = (arbitrary, keyField) =>
  fc.uniqueArray(arbitrary, { selector: record => record[keyField], maxLength: 6 });

const id = fc.stringMatching(/^[a-z0-9]{20}$/);
const timestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const spot = fc.record({
  id,
  name: createText(60),
  lat: createNumber(-90, 90),
  lon: createNumber(-180, 180),
  rating: createOptional(fc.integer({ min: 1, max: 5 })),
  note: createText(1000),
  waterId: createOptional(id),
  stateCode: fc.constantFrom(...JURISDICTIONS),
  updatedAt: timestamp,
});

const catchRecord = fc.record({
  id,
  speciesId: fc.constantFrom('pike', 'perch', 'brown-trout'),
  weightG: createOptional(fc.integer({ min: 1, max: 100_000 })),
  lengthCm: createOptional(createNumber(1, 300)),
  bait: createOptional(createText(60)),
  spotId: createOptional(id),
  spotName: createOptional(createText(60)),
  spotWaterId: createOptional(fc.constant('at-1-neusiedler-see')),
  lat: createOptional(createNumber(-90, 90)),
  lon: createOptional(createNumber(-180, 180)),
  stateCode: createOptional(fc.constantFrom(...JURISDICTIONS)),
  isKept: createOptional(fc.boolean()),
  caughtAt: timestamp,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  scannerConfidence: createOptional(createNumber(0, 1)),
  updatedAt: timestamp,
  photoBytes: createOptional(fc.uint8Array({ minLength: 1, maxLength: 200 })),
});

const card = fc.record({
  questionId: id,
  box: fc.integer({ min: 0, max: 5 }),
  lastSeen: timestamp,
  correctCount: fc.nat(),
  wrongCount: fc.nat(),
});

const userData = fc.record({
  spots: createList(spot, 'id'),
  catches: createList(catchRecord, 'id'),
  cards: createList(card, 'questionId'),
  attempts: createList(fc.record({ id, isPassed: fc.boolean(), updatedAt: timestamp }), 'id'),
  catalogs: createList(
    fc.record({ stateCode: fc.constantFrom(...STATE_CODES), fileName: createText(255) }),
    'stateCode',
  ),
});

async function createFilledRuntime({ spots, catches, cards, attempts, catalogs }) {
  const runtime = await createTestRuntime({
    spots: spots.map(buildSpot),
    catches: catches.map(({ photoBytes, ...record }) =>
      buildCatch({ ...record, photoFileName: photoBytes && `${record.id}.jpg` }),
    ),
  });
  const { userDatabase, files } = runtime;
  for (const record of catches.filter(candidate => candidate.photoBytes)) {
    files.writeBytes(getStoredPhotoPaths(files, `${record.id}.jpg`).photoPath, record.photoBytes);
  }
  await replaceRecords(userDatabase, 'card_progress', cards);
  await upsertAttempts(
    userDatabase,
    attempts.map(attempt => ({ ...FIXTURE_ATTEMPT, ...attempt })),
  );
  for (const catalog of catalogs) {
    await upsertImportedCatalog(userDatabase, { ...FIXTURE_CATALOG, ...catalog });
  }
  return runtime;
}

test('backup and restore into another directory give equal rows and photo hashes', async () => {
  await fc.assert(
    fc.asyncProperty(userData, async data => {
      const source = await createFilledRuntime(data);
      const target = await createTestRuntime({ files: new MemoryFileStore('/other-phone') });

      await restoreArchive(target, await createArchive(source));

      expect(await readUserData(target)).toEqual(await readUserData(source));
    }),
    { numRuns: 30 },
  );
});
