import { upsertCatches } from '../db/catchRepository';
import type { Catch } from '../domain/catch';
import type { CatchFormOutput } from '../domain/catchForm';
import type { AppRuntime } from './appRuntime';
import { createId } from './createId';
import { discardStoredPhoto, storePhoto } from './photoFiles';
import { recordUsage } from './recordUsage';

/** Writes the photo, commits the row, then deletes a replaced photo: no failure loses anything. */
export async function saveCatch(
  runtime: AppRuntime,
  { photo, location, time, ...values }: CatchFormOutput,
  original: Catch | null,
): Promise<void> {
  const { files, userDatabase, clock } = runtime;
  const newFileName = photo?.kind === 'prepared' ? await storePhoto(runtime, photo) : null;
  const now = clock.now().toISOString();
  const record: Catch = {
    ...values,
    ...location,
    id: original?.id ?? createId(),
    photoFileName: photo?.kind === 'stored' ? photo.fileName : newFileName,
    caughtAt: time.instant,
    utcOffsetMinutes: time.utcOffsetMinutes,
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
  };
  try {
    await upsertCatches(userDatabase, [record]);
  } catch (error) {
    await discardStoredPhoto(files, newFileName);
    throw error;
  }
  if (original && original.photoFileName !== record.photoFileName) {
    await discardStoredPhoto(files, original.photoFileName);
  }
  await recordUsage(runtime, 'catchSaved');
}
