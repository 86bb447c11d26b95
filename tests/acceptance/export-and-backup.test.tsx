import { screen } from '@testing-library/react-native';
import { PASSPHRASE } from '@tests/support/backup-helpers';
import { pauseAppStorage } from '@tests/support/pause-app-storage';
import { fillField, getControl, pressButton } from '@tests/support/render-app';
import { openExportScreen, renderExportScreen } from '@tests/support/render-export-screen';
import { seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

async function submitPassphrases(passphrase = PASSPHRASE, repetition = passphrase) {
  await pressButton('Create encrypted backup');
  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', repetition);
  await pressButton('Create backup');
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
