import {
  createAbortingOptions,
  createBackupBytes,
  createOptions,
  failWriteAt,
  PASSPHRASE,
  restoreBackupBytes,
} from '@tests/support/backup-helpers';
import { seedCollection } from '@tests/support/seed-collection';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { resolveFileUri } from '../../photos/photo-files';
import { runStartupMaintenance } from '../../run-startup-maintenance';
import { createBackup } from '../create-backup';
import { saveBackup, shareBackup } from '../save-backup';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

async function createSeededContext() {
  const installation = await createTestContext({ isUnlocked: true });
  return { ...installation, ...(await seedCollection(installation.context)) };
}

const PHASES = ['readingRecipes', 'copyingPhotos', 'zipping', 'derivingEncryptionKey', 'encrypting'];

describe('createBackup', () => {
  it('leaves only the encrypted file', async () => {
    const { device, context } = await createSeededContext();

    const backup = unwrapResult(await createBackup(context, PASSPHRASE, createOptions()));

    expect(device.listCacheFiles()).toEqual([expect.stringMatching(/Backup-[\d-]{10}\.keepspoon$/)]);
    expect(await context.fileSystem.readText(backup.uri)).not.toMatch(
      /Lemon Rice|fake-image|collection\.json/,
    );
  });

  it('uses a new salt and nonce prefix each time', async () => {
    const { context } = await createSeededContext();

    const [first, second] = [await createBackupBytes(context), await createBackupBytes(context)];

    expect(first.slice(10, 26)).not.toEqual(second.slice(10, 26));
    expect(first.slice(26, 33)).not.toEqual(second.slice(26, 33));
  });

  it('reports each phase with a fraction that rises to 1', async () => {
    const { context } = await createSeededContext();
    const reports = [];

    await createBackup(
      context,
      PASSPHRASE,
      createOptions((progress) => reports.push(progress)),
    );

    const fractions = reports.map((report) => report.fraction);
    expect([...new Set(reports.map((report) => report.phase))]).toEqual(PHASES);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('refuses a passphrase of seven characters', async () => {
    const { context } = await createSeededContext();

    expect((await createBackup(context, 'tomato4', createOptions())).failure).toEqual({
      kind: 'passphraseTooShort',
    });
  });

  it('checks the free space before it writes', async () => {
    const { device, context } = await createSeededContext();
    device.faults.isFileSystemFull = true;
    const hasWritten = failWriteAt(device, 0);

    const result = await createBackup(context, PASSPHRASE, createOptions());

    expect(result.failure).toEqual({ kind: 'storageFull' });
    expect(hasWritten()).toBe(false);
  });

  it.each(PHASES)('leaves no file when it is cancelled while %s', async (phase) => {
    const { device, context } = await createSeededContext();

    const result = await createBackup(context, PASSPHRASE, createAbortingOptions(phase));

    expect(result.status).toBe('cancelled');
    expect(device.listCacheFiles()).toEqual([]);
  });

  it('fails and leaves no file whichever write fails', async () => {
    const { device, context } = await createSeededContext();
    let writeIndex = 0;

    for (; ; writeIndex++) {
      const hasFailed = failWriteAt(device, writeIndex);
      const result = await createBackup(context, PASSPHRASE, createOptions());
      if (!hasFailed()) break;
      expect([result.status, device.listCacheFiles()]).toEqual(['failed', []]);
    }

    expect(writeIndex).toBeGreaterThan(10);
  });

  it('has its plaintext deleted at the next start when the app is killed', async () => {
    const { device, context } = await createSeededContext();
    await new Promise((resolve) => {
      function suspendWrite() {
        device.faults.beforeOperation = null;
        resolve(undefined);
        return new Promise(() => undefined);
      }
      const options = createOptions(
        ({ phase }) => phase === 'zipping' && (device.faults.beforeOperation = suspendWrite),
      );
      void createBackup(context, PASSPHRASE, options);
    });
    expect(device.listCacheFiles()).toContainEqual(expect.stringContaining('collection.json'));

    await runStartupMaintenance(await device.openContext());

    expect(device.listCacheFiles()).toEqual([]);
  });

  it('fails when the system purges the cache while the photos are copied', async () => {
    const { context } = await createSeededContext();
    const { fileSystem } = context;
    const options = createOptions(({ phase, completedCount }) => {
      if (phase === 'copyingPhotos' && completedCount === 2)
        void fileSystem.deleteDirectory(fileSystem.cacheDirectoryUri);
    });

    expect((await createBackup(context, PASSPHRASE, options)).status).toBe('failed');
  });

  it('leaves out and counts a photo whose file is lost', async () => {
    const { context, rice } = await createSeededContext();
    await context.fileSystem.deleteFile(resolveFileUri(context, rice.photos[0].fileUri));

    const backup = unwrapResult(await createBackup(context, PASSPHRASE, createOptions()));
    const restored = await restoreBackupBytes(
      await createTestContext(),
      await context.fileSystem.readBytes(backup.uri),
      'replace',
    );

    expect(backup.missingPhotoCount).toBe(1);
    expect(unwrapResult(restored).added).toMatchObject({ recipeCount: 3, photoCount: 2 });
  });

  it('gives a photo whose thumbnail is lost a thumbnail again', async () => {
    const { context, rice } = await createSeededContext();
    const thumbnailFileUri = getThumbnailFileUri(rice.photos[0].fileUri);
    await context.fileSystem.deleteFile(resolveFileUri(context, thumbnailFileUri));
    const target = await createTestContext();

    await restoreBackupBytes(target, await createBackupBytes(context), 'replace');

    expect(target.device.listDocumentFiles()).toContain(thumbnailFileUri);
  });
});

describe('the date of the last backup', () => {
  async function createPendingBackup() {
    const { device, context } = await createSeededContext();
    const backup = unwrapResult(await createBackup(context, PASSPHRASE, createOptions()));
    const readLastBackupAt = async () => (await context.repositories.settings.getSettings()).lastBackupAt;
    return { device, context, backup, readLastBackupAt };
  }

  it('is stored once the backup is saved', async () => {
    const { context, backup, readLastBackupAt } = await createPendingBackup();

    await saveBackup(context, backup);

    expect(await readLastBackupAt()).toBe(backup.createdAt);
  });

  it('is not set by a share', async () => {
    const { device, context, backup, readLastBackupAt } = await createPendingBackup();

    await shareBackup(context, backup);

    expect([device.dialogs.sharedFiles.length, await readLastBackupAt()]).toEqual([1, null]);
  });

  it('is not set when the directory picker is cancelled', async () => {
    const { device, context, backup, readLastBackupAt } = await createPendingBackup();
    device.dialogs.directoryAnswer = 'cancelled';

    const result = await saveBackup(context, backup);

    expect([result.status, await readLastBackupAt()]).toEqual(['cancelled', null]);
  });

  it('is not set when the copy fails', async () => {
    const { context, backup, readLastBackupAt } = await createPendingBackup();
    context.documentPicker.saveToPickedDirectory = () => Promise.reject(new Error('ENOSPC'));

    const result = await saveBackup(context, backup);

    expect([result.failure, await readLastBackupAt()]).toEqual([{ kind: 'backupNotSaved' }, null]);
  });
});
