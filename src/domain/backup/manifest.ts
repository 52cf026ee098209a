import { z } from 'zod';
import { settingsSchema } from '../settings';
import { BackupError } from './backupError';

export const BACKUP_FORMAT = 'uferbuch-backup';

/** Raise it whenever an older app would lose something that a new backup holds. */
export const BACKUP_VERSION = 2;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const manifestSchema = headerSchema.extend({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
  /** Every file of the backup except the manifest. */
  files: z.array(z.object({ path: z.string(), sizeBytes: z.int().min(0) })),
});

export type Manifest = z.output<typeof manifestSchema>;

/** Returns undefined for invalid JSON, which every schema of the backup rejects. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new BackupError('foreign', `the manifest's format is not "${BACKUP_FORMAT}"`);
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${header.version} is newer than the supported version ${BACKUP_VERSION}`,
    );
  }
  const { data, error } = manifestSchema.safeParse(json);
  if (error) {
    throw new BackupError('damaged', `invalid manifest: ${z.prettifyError(error)}`);
  }
  return data;
}
