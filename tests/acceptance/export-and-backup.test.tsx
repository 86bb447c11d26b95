import { screen } from '@testing-library/react-native';
import { createBackupBytes, PASSPHRASE, snapshotStorage } from '@tests/support/backup-helpers';
import {
  advanceTime,
  fillField,
  getControl,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { seedCollection } from '@tests/support/seed-collection';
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

/** Returns the function that resumes them. */
function pauseFileWrites(device) {
  let resumeWrites;
  const resumed = new Promise((resolve) => (resumeWrites = resolve));
  device.faults.beforeOperation = (operation) => (operation === 'fileWrite' ? resumed : undefined);
  return () => {
    resumeWrites();
    return advanceTime();
  };
}

async function createBackupFile(context) {
  await seedCollection(context);
  const [bytes] = await Promise.all([createBackupBytes(context), jest.advanceTimersByTimeAsync(500)]);
  return { name: 'mine.keepspoon', bytes };
}

/** The phone has the backup's three recipes and one more. */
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

  it('shows the progress of a large export, which can be cancelled', async () => {
    const { device, context } = await createTestContext();
    await seedRecipes(context, Array(500).fill({}));
    await openExportScreen(device);
    const resumeFileWrites = pauseFileWrites(device);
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
    const device = await renderExportScreen();
    await submitPassphrases();

    await pressButton('Save to…');
    await pressButton('Back');

    expect(screen.getByText(/^Last backup /)).toBeOnTheScreen();
    expect([device.dialogs.savedFiles.length, device.listCacheFiles()]).toEqual([1, []]);
  });

  it('does not count a shared backup', async () => {
    const device = await renderExportScreen();
    await submitPassphrases();

    await pressButton('Share');
    await pressButton('Back');

    expect(getControl('button', 'Export & Backup')).toHaveTextContent(/No backup yet/);
    expect(device.dialogs.sharedFiles).toHaveLength(1);
  });

  it('asks before it drops a backup that was neither saved nor shared', async () => {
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
    const resumeFileWrites = pauseFileWrites(device);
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

  it('fills the library from the first-run screen', async () => {
    const backupFile = await createBackupFile((await createTestContext()).context);
    const device = await renderApp();
    device.dialogs.documentAnswer = backupFile;

    await pressButton('Restore a backup or import a collection');
    await pressButton('Restore backup');
    await pressButton('Choose backup file');
    await openBackup();
    await pressButton('Restore everything');
    await pressButton('Go to library');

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
