import { createOptions } from '@tests/support/backup-helpers';
import { seedCollection } from '@tests/support/seed-collection';
import { createTestContext } from '@tests/support/test-device';
import { shareCollection } from '../share-collection';

async function createSeededContext() {
  const installation = await createTestContext({ isUnlocked: true });
  await seedCollection(installation.context);
  return installation;
}

async function shareExport(format) {
  const { device, context } = await createSeededContext();
  await shareCollection(context, format, createOptions());
  return Buffer.from(device.dialogs.sharedFiles[0].bytes);
}

describe('shareCollection', () => {
  it('encodes the CSV as UTF-8 with a byte order mark', async () => {
    const file = await shareExport('csv');

    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(file.toString('utf8')).toContain(',Köttbullar,');
  });

  it('puts the whole model into the JSON', async () => {
    expect(JSON.parse((await shareExport('json')).toString())).toEqual({
      schemaVersion: 1,
      exportedAt: expect.any(String),
      recipes: ['Köttbullar', 'Lemon Rice', 'Miso Soup'].map((title) => expect.objectContaining({ title })),
      cookbooks: ['Weeknights', 'Winter'].map((name) => expect.objectContaining({ name })),
      cookbookEntries: [0, 1, 0].map((position) => expect.objectContaining({ position })),
      mealPlanEntries: [0, 1].map((position) => expect.objectContaining({ date: '2027-01-11', position })),
      settings: { unitSystem: 'original', weekStartsOn: 'monday' },
    });
  });

  it('keeps the entitlement and the purchase token out of the JSON', async () => {
    expect((await shareExport('json')).toString()).not.toMatch(/unlocked|entitlement|token/i);
  });

  it('shares nothing when the disk is full', async () => {
    const { device, context } = await createSeededContext();
    device.faults.isFileSystemFull = true;

    const result = await shareCollection(context, 'csv', createOptions());

    expect(result.failure).toEqual({ kind: 'storageFull' });
    expect(device.dialogs.sharedFiles).toEqual([]);
  });

  it('shares nothing and leaves no file after a cancellation', async () => {
    const { device, context } = await createSeededContext();
    const controller = new AbortController();

    const result = await shareCollection(context, 'json', {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result.status).toBe('cancelled');
    expect([...device.dialogs.sharedFiles, ...device.listCacheFiles()]).toEqual([]);
  });
});
