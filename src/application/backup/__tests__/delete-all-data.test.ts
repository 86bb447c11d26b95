import { createOptions, failWriteAt, snapshotStorage } from '@tests/support/backup-helpers';
import { seedCollection } from '@tests/support/seed-collection';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { shareCollection } from '../../export/share-collection';
import { deleteRecipe } from '../../recipes/delete-recipes';
import { updateSettings } from '../../settings/update-settings';
import { deleteAllData } from '../delete-all-data';

async function createUsedInstallation() {
  const { device, context } = await createTestContext({ isUnlocked: true });
  await seedCollection(context);
  const draft = { title: 'Unfinished Tart', photos: [await seedPhoto(context)] };
  await context.repositories.drafts.saveDraft(draft);
  context.stores.draft.setState({ draft });
  await updateSettings(context, { unitSystem: 'us', lastBackupAt: '2027-01-01T00:00:00.000Z' });
  await shareCollection(context, 'csv', createOptions());
  await context.printer.createPdf('<p>Lemon Rice</p>');
  return { device, context };
}

describe('deleteAllData', () => {
  it('leaves the rows and files of a fresh install', async () => {
    const { device, context } = await createUsedInstallation();

    await deleteAllData(context);

    expect(snapshotStorage(device)).toEqual(snapshotStorage((await createTestContext()).device));
  });

  it.each([
    ['the draft', (stores) => stores.draft.getState().draft],
    ['lastBackupAt', (stores) => stores.settings.getState().lastBackupAt],
  ])('clears %s, with or without a restart', async (_description, getValue) => {
    const { device, context } = await createUsedInstallation();

    await deleteAllData(context);

    for (const { stores } of [context, await device.openContext()]) {
      expect(getValue(stores)).toBeNull();
    }
  });

  it('leaves no deleted text in the database file, not even from an earlier deletion', async () => {
    const { device, context } = await createUsedInstallation();
    const recipe = await seedRecipe(context, { notes: 'family secret '.repeat(5000) });
    await deleteRecipe(context, recipe.id);

    await deleteAllData(context);

    const fileText = Buffer.from(device.sqlDatabase.export()).toString('latin1');
    expect(
      fileText.match(/family secret|lingonberries|lemon rice|swedish|weeknights|unfinished tart/i)?.[0],
    ).toBeUndefined();
  });

  it('keeps the entitlement', async () => {
    const { context } = await createUsedInstallation();

    await deleteAllData(context);

    expect(await context.repositories.entitlement.getEntitlement()).toMatchObject({
      unlocked: true,
      purchaseToken: expect.any(String),
    });
  });

  it('deletes no file when the rows cannot be deleted', async () => {
    const { device, context } = await createUsedInstallation();
    const expectedState = snapshotStorage(device);
    failWriteAt(device, 1);

    const result = await deleteAllData(context);

    expect(result.status).toBe('failed');
    expect(snapshotStorage(device)).toEqual(expectedState);
  });

  it('fails with deletionIncomplete when a file cannot be deleted', async () => {
    const { context } = await createUsedInstallation();
    context.fileSystem.deleteDirectory = () => Promise.reject(new Error('EIO'));

    expect((await deleteAllData(context)).failure).toEqual({ kind: 'deletionIncomplete' });
  });
});
