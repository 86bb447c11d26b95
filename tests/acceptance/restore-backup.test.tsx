import { screen } from '@testing-library/react-native';
import { createBackupBytes, PASSPHRASE, snapshotStorage } from '@tests/support/backup-helpers';
import { fillField, getControl, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { openExportScreen, renderExportScreen } from '@tests/support/render-export-screen';
import { insertCookbook, seedCollection } from '@tests/support/seed-collection';
import { listRecipeTitles, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

async function createBackupFile(context) {
  await seedCollection(context);
  const [bytes] = await Promise.all([createBackupBytes(context), jest.advanceTimersByTimeAsync(500)]);
  return { name: 'mine.keepspoon', bytes };
}

/** The device has the backup's three recipes and one more. */
async function renderPickedBackup() {
  const { device, context } = await createTestContext();
  device.dialogs.documentAnswer = await createBackupFile(context);
  await seedRecipe(context, { title: 'Dal' });
  const initialState = snapshotStorage(device);
  await openExportScreen(device);
  await pressButton('Restore backup');
  await pressButton('Choose backup file');
  return { device, context, initialState };
}

async function openBackup(passphrase = PASSPHRASE) {
  await fillField('Passphrase', passphrase);
  await pressButton('Open backup');
}

describe('restoring a backup', () => {
  it('acceptance 9: "tomato-41" gives the decrypt error and leaves the collection unchanged', async () => {
    const { device, initialState } = await renderPickedBackup();

    await openBackup('tomato-41');

    expect(screen.getByText("Couldn't decrypt — check the passphrase")).toBeOnTheScreen();
    await pressButton('Back');
    expect(snapshotStorage(device)).toEqual(initialState);
  });

  it('offers the collection import for a file that is not a backup', async () => {
    const device = await renderExportScreen();
    device.dialogs.documentAnswer = { name: 'recipes.json', bytes: Buffer.from('{}') };
    await pressButton('Restore backup');
    await pressButton('Choose backup file');

    await pressButton('Import a collection instead');

    expect(getControl('button', 'Choose a file')).toBeVisible();
  });

  it('removes the first file from the screen when a second one is refused', async () => {
    const { device } = await renderPickedBackup();
    expect(screen.getByText('mine.keepspoon')).toBeOnTheScreen();
    device.dialogs.documentAnswer = { name: 'list.txt', bytes: Buffer.from('eggs') };

    await pressButton('Choose another file');

    expect(screen.getByText(/isn’t a Keepspoon backup/)).toBeOnTheScreen();
    expect(screen.queryByText('mine.keepspoon')).not.toBeOnTheScreen();
  });

  it('takes a corrected passphrase without a second pick', async () => {
    await renderPickedBackup();
    await openBackup('tomato-41');

    await openBackup();

    expect(screen.getByText('2 cookbooks')).toBeOnTheScreen();
  });

  it('deletes the plaintext when the user leaves the summary', async () => {
    const { device, initialState } = await renderPickedBackup();
    await openBackup();

    await pressButton('Back');

    expect(snapshotStorage(device)).toEqual(initialState);
  });

  it('merges unless the user chooses Replace', async () => {
    const { context } = await renderPickedBackup();
    await openBackup();

    await pressButton('Merge into my library');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(await listRecipeTitles(context)).toContain('Dal');
  });

  it('replaces after a confirmation that counts the removed recipes', async () => {
    const { context } = await renderPickedBackup();
    await openBackup();
    await pressControl('radio', 'Replace');

    await pressButton('Replace my library…');
    expect(screen.getByText(/^This removes the 4 recipes on this phone/)).toBeOnTheScreen();
    await pressButton('Remove and replace');

    expect(await listRecipeTitles(context)).toEqual(['Köttbullar', 'Lemon Rice', 'Miso Soup']);
  });

  it('counts the cookbooks that Replace removes from a collection without recipes', async () => {
    const { device, context } = await createTestContext();
    device.dialogs.documentAnswer = await createBackupFile((await createTestContext()).context);
    await insertCookbook(context, 'Baking', []);
    await openExportScreen(device);
    await pressButton('Restore backup');
    await pressButton('Choose backup file');
    await openBackup();
    await pressControl('radio', 'Replace');

    await pressButton('Replace my library…');

    expect(screen.getByText('Replace 1 empty cookbook?')).toBeOnTheScreen();
  });

  it('fills the library from the first-run screen', async () => {
    const backupFile = await createBackupFile((await createTestContext()).context);
    const device = await renderApp();
    device.dialogs.documentAnswer = backupFile;

    await pressButton('Restore a backup or import a collection');
    await pressButton('Restore backup');
    await pressButton('Choose backup file');
    await openBackup();
    await pressButton('Restore everything');
    await pressButton('Go to Library');

    expect(screen.getByText('Köttbullar')).toBeOnTheScreen();
    expect(device.listCacheFiles()).toEqual([]);
  });
});
