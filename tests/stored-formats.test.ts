import type { AppContext } from '@application/app-context';
import { mergeCollection } from '@application/backup/merge-collection';
import { resolveFileUri } from '@application/photos/photo-files';
import { listPhotoPaths } from '@domain/backup/archive-layout';
import { listFileUris } from '@domain/backup/collection';
import { parseCollectionJson } from '@domain/export/collection-json';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreBackupBytes } from './support/backup-helpers';
import { listRecipeTitles } from './support/seed-recipes';
import { createTestContext, createTestDevice } from './support/test-device';
import { unwrapResult } from './support/unwrap-result';

// Version 1 wrote the three fixtures from one collection. Users have such files, so never regenerate them.
function readFixture(fileName: string) {
  return readFileSync(join(__dirname, 'fixtures/version-1', fileName));
}

const PHOTO_FILES_SHA256 = '6102ee5cd8f1210592d8d41c553fe0e32359270ef92565b952f8938dab89ba24';
const exportJson = JSON.parse(readFixture('export.json').toString());

async function openDatabaseFixture() {
  const device = await createTestDevice({ databaseBytes: readFixture('database.sqlite') });
  return device.openContext();
}

async function restoreBackupFixture() {
  const installation = await createTestContext();
  const bytes = readFixture('backup.keepspoon');
  unwrapResult(await restoreBackupBytes(installation, bytes, 'replace', { passphrase: 'tomato-42' }));
  return installation.context;
}

async function mergeExportFixture() {
  const { context } = await createTestContext();
  unwrapResult(await mergeCollection(context, unwrapResult(await parseCollectionJson(exportJson))));
  return context;
}

describe('the files of version 1', () => {
  let contexts: Record<string, AppContext>;

  beforeAll(async () => {
    contexts = {
      database: await openDatabaseFixture(),
      backup: await restoreBackupFixture(),
      export: await mergeExportFixture(),
    };
  });

  describe.each(['database', 'backup', 'export'])('the %s', (name) => {
    it('gives every recipe, cookbook and planned meal', async () => {
      const { recipes, cookbooks, cookbookEntries, mealPlanEntries } = exportJson;

      const collection = await contexts[name].repositories.collection.readCollection();

      expect(collection.recipes.map((recipe) => recipe.title)).toEqual([
        'Lemon Rice',
        'Oma’s Rösti',
        '味噌汁',
        'Toast',
      ]);
      expect(collection).toMatchObject({ recipes, cookbooks, cookbookEntries, mealPlanEntries });
    });

    it('can be searched by title, tag and ingredient', async () => {
      expect(await listRecipeTitles(contexts[name], { searchText: 'rosti swiss potatoes' })).toEqual([
        'Oma’s Rösti',
      ]);
    });
  });

  it('the backup gives the bytes of every photo, cover and thumbnail', async () => {
    const hash = createHash('sha256');

    for (const path of listFileUris(exportJson).flatMap(listPhotoPaths)) {
      hash.update(await contexts.backup.fileSystem.readBytes(resolveFileUri(contexts.backup, path)));
    }

    expect(hash.digest('hex')).toBe(PHOTO_FILES_SHA256);
  });

  it('the database gives the settings', () => {
    expect(contexts.database.stores.settings.getState()).toMatchObject({
      unitSystem: 'metric',
      appearance: 'dark',
      librarySortOrder: 'title',
      libraryLayout: 'grid',
      lastBackupAt: '2027-01-04T10:00:00.000Z',
    });
  });

  it('the database gives the entitlement', () => {
    expect(contexts.database.stores.purchase.getState().entitlement).toMatchObject({
      unlocked: true,
      purchaseToken: expect.any(String),
    });
  });

  it('the database gives the draft', () => {
    expect(contexts.database.stores.draft.getState().draft).toMatchObject({
      title: 'Plum Tart',
      servingsText: '8',
      ingredients: expect.arrayContaining([expect.objectContaining({ text: '12 plums' })]),
    });
  });
});
