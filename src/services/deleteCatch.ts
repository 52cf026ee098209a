import { deleteCatchRow } from '../db/catchRepository';
import type { Catch } from '../domain/catch';
import type { AppRuntime } from './appRuntime';
import { discardStoredPhoto } from './photoFiles';

export async function deleteCatch(
  { userDatabase, files }: AppRuntime,
  record: Catch,
): Promise<void> {
  await deleteCatchRow(userDatabase, record.id);
  await discardStoredPhoto(files, record.photoFileName);
}
