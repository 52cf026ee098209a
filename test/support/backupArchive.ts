import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');
export const BACKUP_FIXTURE_PATH = path.join(FIXTURE_DIRECTORY, 'backup-v1.zip');

export function readBackupFixture() {
  return new Uint8Array(readFileSync(BACKUP_FIXTURE_PATH));
}

/** `edit` changes an object that holds each entry's bytes by path. */
export function editEntries(archive, edit) {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries);
}

function editJson(entries, entryPath, edit) {
  const json = JSON.parse(strFromU8(entries[entryPath]));
  edit(json);
  entries[entryPath] = strToU8(JSON.stringify(json));
}

export function editManifest(archive, edit) {
  return editEntries(archive, entries => editJson(entries, 'manifest.json', edit));
}

/** Keeps the manifest's file size in step, so that only the records' own checks apply. */
export function editRecords(archive, tableName, edit) {
  const recordPath = `records/${tableName}.json`;
  return editEntries(archive, entries => {
    editJson(entries, recordPath, edit);
    editJson(entries, 'manifest.json', ({ files }) => {
      files.find(file => file.path === recordPath).sizeBytes = entries[recordPath].length;
    });
  });
}
