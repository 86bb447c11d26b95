import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { runStartupMaintenance } from '../run-startup-maintenance';
import { createTemporaryDirectoryUri } from '../storage/temporary-files';

describe('runStartupMaintenance', () => {
  it('deletes the photo files that no row references', async () => {
    const { device, context } = await createTestContext();
    await seedRecipe(context, { photos: [await seedPhoto(context)] });
    const expectedFiles = device.listDocumentFiles();
    await seedPhoto(context);

    await runStartupMaintenance(context);

    expect(device.listDocumentFiles()).toEqual(expectedFiles);
  });

  it('spares the photo files of the persisted draft', async () => {
    const { device, context } = await createTestContext();
    await context.repositories.drafts.saveDraft({ isDirty: true, photos: [await seedPhoto(context)] });

    await runStartupMaintenance(await device.openContext());

    expect(device.listDocumentFiles()).toHaveLength(2);
  });

  it('deletes the temporary files of the previous run', async () => {
    const { device, context } = await createTestContext();
    await context.fileSystem.writeText(`${createTemporaryDirectoryUri(context)}collection.json`, '{}');
    await context.printer.createPdf('<p>Toast</p>');

    await runStartupMaintenance(context);

    expect(device.listCacheFiles()).toEqual([]);
  });

  it('excludes the data from the cloud backup', async () => {
    const { context } = await createTestContext();
    const excludeDataFromCloudBackup = jest.fn();

    await runStartupMaintenance({ ...context, excludeDataFromCloudBackup });

    expect(excludeDataFromCloudBackup).toHaveBeenCalledTimes(1);
  });
});
