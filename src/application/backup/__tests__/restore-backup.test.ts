import {
  createAbortingOptions,
  createBackupBytes,
  createOptions,
  failWriteAt,
  PASSPHRASE,
  restoreBackupBytes,
  snapshotStorage,
} from '@tests/support/backup-helpers';
import { seedCollection } from '@tests/support/seed-collection';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext, createTestDevice } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { resolveFileUri } from '../../photos/photo-files';
import { deleteRecipe } from '../../recipes/delete-recipes';
import { runStartupMaintenance } from '../../run-startup-maintenance';
import { updateSettings } from '../../settings/update-settings';
import { pickBackup } from '../pick-backup';
import { restoreBackup } from '../restore-backup';
import { stageBackup } from '../stage-backup';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

/** Makes a backup, and then changes the collection so that each has photos that the other lacks. */
async function createDivergedInstallation() {
  const { device, context } = await createTestContext();
  const { meatballs, rice } = await seedCollection(context);
  const backupState = snapshotStorage(device);
  const bytes = await createBackupBytes(context);
  await deleteRecipe(context, meatballs.id);
  await seedRecipe(context, { title: 'Dal', tagNames: ['new'], photos: [await seedPhoto(context)] });
  await updateSettings(context, { unitSystem: 'metric' });
  return { device, context, bytes, rice, backupState, oldState: snapshotStorage(device) };
}

async function cloneInstallation(source) {
  const device = await createTestDevice({ databaseBytes: source.device.sqlDatabase.export() });
  source.device.files.forEach((bytes, uri) => device.files.set(uri, bytes));
  return { device, context: await device.openContext() };
}

/** Resolves at the write or file deletion with index `killedIndex`, which never returns. */
function killAppAt({ device, context }, killedIndex: number) {
  return new Promise((resolve) => {
    let stepCount = 0;
    async function countStep() {
      if (stepCount++ !== killedIndex) return;
      resolve({ status: 'killed' });
      await new Promise(() => undefined);
    }
    const { deleteFile } = context.fileSystem;
    context.fileSystem = {
      ...context.fileSystem,
      deleteFile: (uri) => countStep().then(() => deleteFile(uri)),
    };
    device.faults.beforeOperation = (operation) => (operation === 'databaseRead' ? undefined : countStep());
  });
}

async function restartKilledApp(device) {
  // SQLite rolls back an open transaction when it opens the file again.
  const connection = await device.services.openSqlConnection();
  await connection.execAsync('ROLLBACK').catch(() => undefined);
  await runStartupMaintenance(await device.openContext());
}

describe.each(['merge', 'replace'])('a restore in %s mode', (mode) => {
  it('leaves the old collection whole whichever write fails', async () => {
    const installation = await createDivergedInstallation();
    let writeIndex = 0;

    for (; ; writeIndex++) {
      const hasFailed = failWriteAt(installation.device, writeIndex);
      const result = await restoreBackupBytes(installation, installation.bytes, mode);
      if (!hasFailed()) break;
      expect(result.status).toBe('failed');
      expect(snapshotStorage(installation.device)).toEqual(installation.oldState);
    }

    expect(writeIndex).toBeGreaterThan(25);
  });

  it('leaves the old or the new collection wherever the app is killed', async () => {
    const source = await createDivergedInstallation();
    const states = [];

    for (let stepIndex = 0, status = 'killed'; status === 'killed'; stepIndex++) {
      const clone = await cloneInstallation(source);
      ({ status } = await Promise.race([
        killAppAt(clone, stepIndex),
        restoreBackupBytes(clone, source.bytes, mode),
      ]));
      await restartKilledApp(clone.device);
      states.push(snapshotStorage(clone.device));
    }

    const newState = states.pop();
    expect(newState).not.toEqual(source.oldState);
    expect(states.length).toBeGreaterThan(25);
    states.forEach((state) => expect([source.oldState, newState]).toContainEqual(state));
  });

  it.each([
    'derivingDecryptionKey',
    'decrypting',
    'extracting',
    'validating',
    'installingPhotos',
    'writingRecipes',
  ])('changes nothing when it is cancelled while %s', async (phase) => {
    const installation = await createDivergedInstallation();

    const result = await restoreBackupBytes(installation, installation.bytes, mode, {
      options: createAbortingOptions(phase),
    });

    expect(result.status).toBe('cancelled');
    expect(snapshotStorage(installation.device)).toEqual(installation.oldState);
  });

  it('keeps the cookbooks and plans of an unlocked device, but not its entitlement', async () => {
    const source = await createTestContext({ isUnlocked: true });
    await seedCollection(source.context);
    const target = await createTestContext();

    await restoreBackupBytes(target, await createBackupBytes(source.context), mode);

    expect(snapshotStorage(target.device)).toEqual(snapshotStorage(source.device));
    expect(await target.context.repositories.entitlement.getEntitlement()).toMatchObject({
      unlocked: false,
      purchaseToken: null,
    });
  });

  it('brings back the lost file of a local photo', async () => {
    const installation = await createDivergedInstallation();
    const { context, rice } = installation;
    const uri = resolveFileUri(context, rice.photos[0].fileUri);
    const expectedBytes = await context.fileSystem.readBytes(uri);
    await context.fileSystem.deleteFile(uri);

    await restoreBackupBytes(installation, installation.bytes, mode);

    expect(await context.fileSystem.readBytes(uri)).toEqual(expectedBytes);
  });
});

describe('Replace', () => {
  it('removes the rows and files that the backup lacks', async () => {
    const installation = await createDivergedInstallation();

    await restoreBackupBytes(installation, installation.bytes, 'replace');

    expect(snapshotStorage(installation.device)).toEqual(installation.backupState);
  });

  it('applies the unit system of the backup at once', async () => {
    const installation = await createDivergedInstallation();

    await restoreBackupBytes(installation, installation.bytes, 'replace');

    expect(installation.context.stores.settings.getState().unitSystem).toBe('original');
  });

  it('spares a photo of a removed recipe that the draft references', async () => {
    const installation = await createDivergedInstallation();
    const { device, context } = installation;
    const { photos } = await seedRecipe(context, { photos: [await seedPhoto(context)] });
    context.stores.draft.setState({ draft: { photos } });

    await restoreBackupBytes(installation, installation.bytes, 'replace');

    expect(device.listDocumentFiles()).toContain(photos[0].fileUri);
  });

  it('repairs a truncated local photo', async () => {
    const installation = await createDivergedInstallation();
    const { context, rice } = installation;
    const uri = resolveFileUri(context, rice.photos[0].fileUri);
    const expectedBytes = await context.fileSystem.readBytes(uri);
    await context.fileSystem.writeBytes(uri, expectedBytes.slice(0, 5));

    await restoreBackupBytes(installation, installation.bytes, 'replace');

    const { photos } = await context.repositories.recipes.getRecipe(rice.id);
    expect(await context.fileSystem.readBytes(resolveFileUri(context, photos[0].fileUri))).toEqual(
      expectedBytes,
    );
  });
});

describe('a second attempt', () => {
  async function pickDivergedBackup() {
    const installation = await createDivergedInstallation();
    installation.device.dialogs.documentAnswer = { name: 'a.keepspoon', bytes: installation.bytes };
    return { ...installation, picked: unwrapResult(await pickBackup(installation.context)) };
  }

  it('opens the picked file after a late cancellation', async () => {
    const { context, picked } = await pickDivergedBackup();
    await stageBackup(context, picked, PASSPHRASE, createAbortingOptions('extracting'));

    expect((await stageBackup(context, picked, PASSPHRASE, createOptions())).status).toBe('ok');
  });

  it('restores the staged photos after the database was full', async () => {
    const { device, context, picked, backupState } = await pickDivergedBackup();
    const staged = unwrapResult(await stageBackup(context, picked, PASSPHRASE, createOptions()));
    device.faults.isDatabaseFull = true;
    expect((await restoreBackup(context, staged, 'replace', createOptions())).failure).toEqual({
      kind: 'storageFull',
    });
    device.faults.isDatabaseFull = false;

    await restoreBackup(context, staged, 'replace', createOptions());

    expect(snapshotStorage(device)).toMatchObject(backupState);
  });
});
