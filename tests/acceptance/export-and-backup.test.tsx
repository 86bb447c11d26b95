import { screen } from '@testing-library/react-native';
import { createBackupBytes, PASSPHRASE, snapshotStorage } from '@tests/support/backup-helpers';
import { pauseAppStorage } from '@tests/support/pause-app-storage';
import {
  fillField,
  getControl,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { insertCookbook, seedCollection } from '@tests/support/seed-collection';
import { listRecipeTitles, seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

async function openExportScreen(device) {
  await renderApp(device);
  await openTab('Settings');
  await pressButton('Export & Backup');
}

async function renderExportScreen() {
  const { device, context } = await createTestContext();
  await seedCollection(context);
  await openExportScreen(device);
  return device;
}

async function submitPassphrases(passphrase = PASSPHRASE, repetition = passphrase) {
  await pressButton('Create encrypted backup');
  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', repetition);
  await pressButton('Create backup');
}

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

describe('export', () => {
  it('acceptance 5: a free user with 3 recipes gets the share sheet with a header and 3 rows', async () => {
    const device = await renderExportScreen();

    await pressButton('Export CSV');

    const [{ name, bytes }] = device.dialogs.sharedFiles;
    expect(name).toMatch(/\.csv$/);
    expect(
      Buffer.from(bytes)
        .toString()
        .match(/.+?\r\n/gs),
    ).toEqual([
      '\uFEFFid,title,servings,tags,ingredients,steps,notes,sourceUrl\r\n',
      expect.stringContaining(',Köttbullar,4,swedish;dinner,'),
      expect.stringContaining(',Lemon Rice,4,quick;dinner,'),
      expect.stringContaining(',Miso Soup,,,'),
    ]);
  });

  it('can be retried in the same format after a full disk', async () => {
    const device = await renderExportScreen();
    device.faults.isFileSystemFull = true;
    await pressButton('Export JSON');
    device.faults.isFileSystemFull = false;

    await pressButton('Try again');

    expect(device.dialogs.sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.json$/) }]);
  });

  it('shows the progress of a large export, which can be cancelled', async () => {
    const { device, context } = await createTestContext();
    await seedRecipes(context, Array(500).fill({}));
    await openExportScreen(device);
    const resumeFileWrites = pauseAppStorage(device, 'fileWrite');
    await pressButton('Export JSON');
    expect(screen.getByText('Recipe 500 of 500')).toBeOnTheScreen();

    await pressButton('Cancel');
    await resumeFileWrites();

    expect(device.dialogs.sharedFiles).toEqual([]);
  });
});

describe('creating a backup', () => {
  it.each([
    ['tomato4', 'tomato4', 'Use at least 8 characters'],
    ['tomato-42', 'tomato-24', 'The two passphrases don’t match'],
  ])('refuses %s repeated as %s', async (passphrase, repetition, expectedMessage) => {
    const device = await renderExportScreen();

    await submitPassphrases(passphrase, repetition);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(device.listCacheFiles()).toEqual([]);
  });

  it('hides the passphrase until the user shows it', async () => {
    await renderExportScreen();
    await pressButton('Create encrypted backup');
    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);

    await pressButton('Show passphrase');

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  });

  it('shows the date in Settings once the backup is saved', async () => {
    await renderExportScreen();
    await submitPassphrases();

    await pressButton('Save to…');
    await pressButton('Back');

    expect(screen.getByText(/^Last backup /)).toBeOnTheScreen();
  });

  it('keeps no temporary copy of a saved backup', async () => {
    const device = await renderExportScreen();
    await submitPassphrases();

    await pressButton('Save to…');

    expect(device.dialogs.savedFiles).toHaveLength(1);
    expect(device.listCacheFiles()).toEqual([]);
  });

  it('does not count a shared backup', async () => {
    const device = await renderExportScreen();
    await submitPassphrases();

    await pressButton('Share');
    await pressButton('Back');

    expect(getControl('button', 'Export & Backup')).toHaveTextContent(/No backup yet/);
    expect(device.dialogs.sharedFiles).toHaveLength(1);
  });

  it('asks before it deletes a backup that was neither saved nor shared', async () => {
    const device = await renderExportScreen();
    await submitPassphrases();

    await pressButton('Back');
    expect(device.listCacheFiles()).toHaveLength(1);
    await pressButton('Discard backup');

    expect(screen.queryByText('Export CSV')).not.toBeOnTheScreen();
    expect(device.listCacheFiles()).toEqual([]);
  });

  it('can be cancelled', async () => {
    const device = await renderExportScreen();
    const resumeFileWrites = pauseAppStorage(device, 'fileWrite');
    await submitPassphrases();

    await pressButton('Cancel');
    await resumeFileWrites();

    expect(getControl('button', 'Create encrypted backup')).toBeEnabled();
    expect(device.listCacheFiles()).toEqual([]);
  });

  it('can be retried after a full disk without typing the passphrase again', async () => {
    const device = await renderExportScreen();
    device.faults.isFileSystemFull = true;
    await submitPassphrases();
    expect(screen.getByText('Not enough space; nothing was lost')).toBeOnTheScreen();
    device.faults.isFileSystemFull = false;

    await pressButton('Try again');

    expect(screen.getByText('Your backup is ready to save')).toBeOnTheScreen();
  });
});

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

describe('deleting all data', () => {
  it.each([
    ['', 3],
    ['DELET', 3],
    ['delete ', 0],
  ])('with the confirmation %j leaves %i recipes', async (confirmation, expectedCount) => {
    const { device, context } = await createTestContext();
    await seedCollection(context);
    await renderApp(device);
    await openTab('Settings');
    await pressButton('Delete all data');

    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete everything');

    expect(await listRecipeTitles(context)).toHaveLength(expectedCount);
  });
});
