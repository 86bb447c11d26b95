import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, type AppDriver } from './support/app-fixture';

const PASSPHRASE = 'tomato-42';
const KEY_DERIVATION_TIMEOUT = { timeout: 60_000 };
const BACKUP_FILE = {
  name: 'Backup-2027-01-09.keepspoon',
  mimeType: 'application/octet-stream',
  buffer: readFileSync(join(__dirname, '../tests/fixtures/version-1/backup.keepspoon')),
};

async function openExportScreen(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton('Export & Backup');
}

async function submitPassphrases(app: AppDriver, repetition = PASSPHRASE) {
  await app.fillField('Passphrase', PASSPHRASE);
  await app.fillField('Repeat passphrase', repetition);
  await app.pressButton('Create backup');
}

async function openBackup(app: AppDriver, passphrase = PASSPHRASE) {
  await app.fillField('Passphrase', passphrase);
  await app.pressButton('Open backup');
}

async function mergeBackup(app: AppDriver) {
  await app.pressButton('Restore backup');
  await app.pickFiles('Choose backup file', BACKUP_FILE);
  await openBackup(app);
  await expect(app.getControl('radio', 'Merge')).toBeChecked(KEY_DERIVATION_TIMEOUT);
  await app.pressButton('Merge into my library');
}

test('a backup brings everything back after all data is deleted', async ({ app, page }) => {
  test.slow();
  await app.runDevAction('Load 12 sample recipes');
  await openExportScreen(app);
  await app.checkState('backup-idle');
  await app.runDevAction('Pause after 10 file writes');
  await app.pressButton('Create encrypted backup');
  await app.checkState('backup-passphrase');
  await app.pressButton('Show passphrase');
  await submitPassphrases(app, 'tomato-24');
  await app.checkState('backup-passphrase-mismatch');
  await submitPassphrases(app);
  await expect(page.getByText(/^Photo 5 of \d+$/)).toBeVisible(KEY_DERIVATION_TIMEOUT);
  await app.checkState('backup-progress');
  await app.pressButton('Back');
  await app.checkState('backup-stop-confirmation');
  await app.pressButton('Stay here');
  await app.runDevAction('Clear all faults');
  await expect(page.getByText('Your backup is ready to save')).toBeVisible(KEY_DERIVATION_TIMEOUT);
  await app.checkState('backup-ready');
  await app.pressButton('Back');
  await app.checkState('backup-discard-confirmation');
  await app.pressButton('Stay here');
  await app.receiveFile('Share');
  await app.checkState('backup-shared');
  await app.runDevAction('Fill the disk');
  await app.pressButton('Save to…');
  await expect(page.getByText(/couldn’t be saved there/)).toBeVisible();
  await app.checkState('backup-not-saved');
  await app.runDevAction('Clear all faults');
  const backupFile = await app.receiveFile('Save to…');
  await app.checkState('backup-saved');

  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.checkState('backup-delete-all-data');
  await app.pressButton('Delete everything');
  await app.openTab('Library');
  await app.pressButton('Restore a backup or import a collection');
  await app.pressButton('Restore backup');
  await app.pickFiles('Choose backup file', {
    ...backupFile,
    buffer: backupFile.buffer.subarray(0, 300_000),
  });
  await openBackup(app);
  await expect(page.getByText(/damaged or cut off/)).toBeVisible(KEY_DERIVATION_TIMEOUT);
  await app.checkState('restore-damaged');
  await app.pickFiles('Choose another file', backupFile);
  await expect(page.getByText(/^[\d.]+ MB$/)).toBeVisible();
  await openBackup(app);
  await expect(app.getControl('button', 'Restore everything')).toBeVisible(KEY_DERIVATION_TIMEOUT);
  await app.checkState('restore-summary-empty-library');
  await app.runDevAction('Pause after 10 file writes');
  await app.pressButton('Restore everything');
  await app.checkState('restore-progress');
  await app.pressButton('Back');
  await app.checkState('restore-stop-confirmation');
  await app.pressButton('Stay here');
  await app.runDevAction('Clear all faults');
  await expect(page.getByText('12 recipes added')).toBeVisible();
  await app.checkState('restore-done');
  await app.pressButton('Go to Library');

  await expect(page.getByText('12 recipes', { exact: true })).toBeVisible();
});

test('a restore explains each file that it cannot open', async ({ app, page }) => {
  test.slow();
  await openExportScreen(app);
  await app.checkState('backup-empty-library');
  await app.pressButton('Restore backup');
  await app.checkState('restore-choose-file');
  await app.pickFiles('Choose backup file', {
    ...BACKUP_FILE,
    name: 'list.txt',
    buffer: Buffer.from('eggs'),
  });
  await expect(page.getByText(/isn’t a Keepspoon backup/)).toBeVisible();
  await app.checkState('restore-not-a-backup');

  await app.pickFiles('Choose backup file', BACKUP_FILE);
  await app.checkState('restore-passphrase');
  await openBackup(app, 'tomato-41');
  await expect(page.getByText("Couldn't decrypt — check the passphrase")).toBeVisible(KEY_DERIVATION_TIMEOUT);
  await app.checkState('restore-wrong-passphrase');

  const newerBytes = Buffer.from(BACKUP_FILE.buffer).fill(2, 9, 10);
  await app.pickFiles('Choose another file', { ...BACKUP_FILE, buffer: newerBytes });
  await expect(page.getByText(/made by a newer version/)).toBeVisible();
  await app.checkState('restore-newer-version');
});

test('a backup merges into a library once there is space', async ({ app, page }) => {
  test.slow();
  await app.runDevAction('Load edge-case recipes');
  await openExportScreen(app);
  await app.pressButton('Restore backup');
  await app.pickFiles('Choose backup file', BACKUP_FILE);
  await expect(page.getByText(BACKUP_FILE.name)).toBeVisible();
  await app.runDevAction('Pause file writes');
  await openBackup(app);
  await app.checkState('restore-opening');
  await app.runDevAction('Clear all faults');
  await expect(app.getControl('radio', 'Merge')).toBeChecked(KEY_DERIVATION_TIMEOUT);
  await app.checkState('restore-summary');
  await app.pressControl('radio', 'Replace');
  await app.pressButton('Replace my library…');
  await app.checkState('restore-replace-confirmation');
  await app.pressButton('Cancel');

  await app.pressControl('radio', 'Merge');
  await app.runDevAction('Fill the disk');
  await app.pressButton('Merge into my library');
  await expect(page.getByText('Not enough space; nothing was lost')).toBeVisible();
  await app.checkState('restore-no-space');
  await app.runDevAction('Clear all faults');
  await app.pressButton('Merge into my library');
  await expect(page.getByText('4 recipes added')).toBeVisible();
  await app.checkState('restore-merged');

  await app.pressButton('Back');
  await mergeBackup(app);
  await expect(page.getByText('4 skipped')).toBeVisible();
  await app.checkState('restore-nothing-added');

  for (const name of ['Go to Library', 'Lemon Rice', 'More', 'Delete recipe', 'Delete'])
    await app.pressButton(name);
  await openExportScreen(app);
  await mergeBackup(app);
  await expect(page.getByText('1 recipe added')).toBeVisible();
  await app.checkState('restore-partly-skipped');
});

test('a backup counts the photos whose files are missing', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await openExportScreen(app);
  await app.runDevAction('Delete photo files');
  await app.pressButton('Create encrypted backup');
  await app.fillField('Passphrase', 'tomato');
  await app.pressButton('Create backup');
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await app.checkState('backup-passphrase-too-short');

  await submitPassphrases(app);

  await expect(page.getByText(/leaves out 2 photos/)).toBeVisible(KEY_DERIVATION_TIMEOUT);
  await app.checkState('backup-missing-photos');
});

test('a large export shows its progress until it is cancelled', async ({ app, page }) => {
  await app.runDevAction('Load 1,000 generated recipes');
  await openExportScreen(app);
  await app.runDevAction('Pause after 5 database reads');
  await app.pressButton('Export CSV');
  await expect(page.getByText(/^Recipe \d+ of 1,000$/)).toBeVisible();
  await app.checkState('backup-export-progress');

  await app.pressButton('Cancel');
  await app.runDevAction('Clear all faults');

  await expect(app.getControl('button', 'Export CSV')).toBeEnabled();
});

test('exports reach the share sheet unless the disk is full', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await openExportScreen(app);

  expect((await app.receiveFile('Export CSV')).buffer.toString()).toMatch(/^\uFEFFid,title,/);
  expect(JSON.parse((await app.receiveFile('Export JSON')).buffer.toString()).recipes).toHaveLength(4);

  await app.runDevAction('Fill the disk');
  await app.pressButton('Export CSV');
  await app.pressButton('Create encrypted backup');
  await submitPassphrases(app);
  await expect(page.getByText('Not enough space; nothing was lost')).toHaveCount(2);
  await app.checkState('backup-no-space');
});
