import { upsertCatches } from '../../src/db/catchRepository';
import { upsertSpots } from '../../src/db/spotRepository';
import { openUserDatabase } from '../../src/db/userDatabase';
import type { Catch } from '../../src/domain/catch';
import { toStateCode } from '../../src/domain/region';
import { getSpeciesPicturePath } from '../../src/domain/species';
import type { SqlExecutor } from '../../src/platform/database';
import { getPhotoDirectory, getStoredPhotoPaths } from '../../src/services/photoFiles';
import { loadSettingsStore } from '../../src/stores/settingsStore';
import type { PreviewServices } from '../createPreviewServices';
import type { PreviewParameters } from '../previewParameters';
import { encodeJpeg } from '../standIns/canvasImageResizer';
import { seedExam } from './sampleExam';
import { createSampleCatches, createSampleSpots } from './sampleLog';

const LOG_SIZES = {
  sample: { catchCount: 47, spotCount: 4, photoCount: 0 },
  large: { catchCount: 10_000, spotCount: 40, photoCount: 500 },
};

const EXAM_SIZES = {
  sample: { seenShare: 0.75, attemptCount: 4 },
  large: { seenShare: 1, attemptCount: 50 },
};

/** Uses the species' drawing as the photo of each catch. */
async function attachPhotos({ files, assets }: PreviewServices, catches: Catch[]): Promise<void> {
  await files.createDirectory(getPhotoDirectory(files));
  for (const speciesId of new Set(catches.map(record => record.speciesId))) {
    const response = await fetch(assets.getImageUri(getSpeciesPicturePath(speciesId, 'list')));
    const bytes = await encodeJpeg(await createImageBitmap(await response.blob()), {
      width: 320,
      height: 160,
      quality: 90,
    });
    for (const record of catches.filter(candidate => candidate.speciesId === speciesId)) {
      record.photoFileName = `${record.id}.jpg`;
      const { photoPath, thumbnailPath } = getStoredPhotoPaths(files, record.photoFileName);
      files.writeBytes(photoPath, bytes);
      files.writeBytes(thumbnailPath, bytes);
    }
  }
}

async function seedLog(
  services: PreviewServices,
  database: SqlExecutor,
  sizes: (typeof LOG_SIZES)['sample'],
): Promise<void> {
  const now = services.clock.now();
  const spots = createSampleSpots(sizes.spotCount, now);
  const catches = createSampleCatches(sizes.catchCount, spots, now);
  await attachPhotos(services, catches.slice(0, sizes.photoCount));
  await upsertSpots(database, spots);
  await upsertCatches(database, catches);
}

export async function applyScenario(
  services: PreviewServices,
  parameters: PreviewParameters,
): Promise<void> {
  const { scenario, state, theme } = parameters;
  const { update } = (await loadSettingsStore(services.settingsStorage)).getState();
  if (scenario && scenario !== 'firstLaunch') {
    await update({ homeState: 'BY', noticesAccepted: true });
  }
  await update({ ...(state && { homeState: state }), ...(theme && { theme }) });
  if (scenario === 'sample' || scenario === 'large') {
    const userDatabase = await openUserDatabase(services.databases);
    await seedLog(services, userDatabase, Object.assign({}, LOG_SIZES[scenario], parameters));
    await seedExam(
      { userDatabase, contentDatabase: await services.databases.openContentDatabase() },
      { ...EXAM_SIZES[scenario], stateCode: toStateCode(state) ?? 'BY', now: services.clock.now() },
    );
    if (parameters.database === 'unknownSpecies') {
      await userDatabase.execute("UPDATE catch SET species_id = 'unknown'");
    }
  }
  if (scenario && parameters.database === 'corrupt') {
    await services.files.writeText(
      services.databases.userDatabasePath,
      'not a database '.repeat(100),
    );
  }
}
