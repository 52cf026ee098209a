import { BACKUP_FIXTURE_PATH } from '../support/backupArchive';
import { chooseFile, getControl, tap } from '../support/preview';

const FIRST_LAUNCH = { scenario: 'firstLaunch' };
const TRUNCATED_FILE = { name: 'cut.zip', mimeType: 'application/zip', buffer: Buffer.from('PK') };

async function openBackup(page, t) {
  await tap(page, t('settings.title'));
  await page.getByRole('button', { name: `${t('backup.title')},` }).click();
  await getControl(page, t('backup.create.action')).waitFor();
}

async function showPreview(page, t) {
  await chooseFile(page, t('backup.restore.action'), BACKUP_FIXTURE_PATH);
  await getControl(page, t('backup.restore.confirm')).waitFor();
}

async function showError(page, t) {
  await chooseFile(page, t('backup.restore.action'), TRUNCATED_FILE);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
}

async function createBackup(page, t) {
  const download = page.waitForEvent('download');
  await tap(page, t('backup.create.action'));
  await page.getByText(t('backup.created')).waitFor();
  return (await download).path();
}

async function showPreviewWithoutChanges(page, t) {
  await chooseFile(page, t('backup.restore.action'), await createBackup(page, t));
  await page.getByText(t('backup.restore.nothingNew')).waitFor();
}

function createBackupState(name, continueFlow) {
  return {
    name,
    async open(page, t) {
      await openBackup(page, t);
      await continueFlow(page, t);
    },
  };
}

export const BACKUP_STATES = [
  { name: 'backup-none', open: openBackup },
  createBackupState('backup-created', createBackup),
  createBackupState('backup-preview', showPreview),
  createBackupState('backup-nothing-new', showPreviewWithoutChanges),
  createBackupState('backup-error', showError),
  { name: 'backup-onboarding-preview', parameters: FIRST_LAUNCH, open: showPreview },
  { name: 'backup-onboarding-error', parameters: FIRST_LAUNCH, open: showError },
];
