import { createBackupBytes, restoreBackupBytes, snapshotStorage } from '@tests/support/backup-helpers';
import { insertCookbook, insertMeals, seedCollection } from '@tests/support/seed-collection';
import { listRecipeTitles, seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { mapFileUris } from '@domain/backup/collection';
import { deleteRecipe } from '../../recipes/delete-recipes';
import { mergeCollection } from '../merge-collection';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

async function createBackedUpInstallation() {
  const installation = await createTestContext();
  const seeded = await seedCollection(installation.context);
  const bytes = await createBackupBytes(installation.context);
  const mergeBackup = async (target = installation) =>
    unwrapResult(await restoreBackupBytes(target, bytes, 'merge'));
  return { ...installation, ...seeded, repositories: installation.context.repositories, mergeBackup };
}

function listNames(device, tableName: string) {
  return device.selectRows(`SELECT name FROM ${tableName} ORDER BY rowid`).map((row) => row.name);
}

function listPlannedRecipeIds(device) {
  return device
    .selectRows('SELECT recipe_id FROM meal_plan_entries ORDER BY position')
    .map((row) => row.recipe_id);
}

describe('Merge', () => {
  it('keeps the local text and tags of a recipe whose id exists', async () => {
    const { context, repositories, rice, mergeBackup } = await createBackedUpInstallation();
    const edited = await seedRecipe(context, {
      id: rice.id,
      title: 'Lime Rice',
      ingredients: ['1 lime'],
      tagNames: ['zesty'],
      photos: rice.photos,
    });

    await mergeBackup();

    expect(await repositories.recipes.getRecipe(rice.id)).toEqual(edited);
  });

  it('appends the absent photos of a recipe whose id exists', async () => {
    const { device, context, repositories, meatballs, mergeBackup } = await createBackedUpInstallation();
    const [removedPhoto, keptPhoto] = meatballs.photos;
    const newPhoto = await seedPhoto(context);
    await seedRecipe(context, { id: meatballs.id, photos: [newPhoto, keptPhoto] });

    await mergeBackup();

    expect((await repositories.recipes.getRecipe(meatballs.id)).photos).toEqual([
      newPhoto,
      keptPhoto,
      removedPhoto,
    ]);
    expect(device.listDocumentFiles()).toContain(removedPhoto.fileUri);
  });

  it('maps a tag to the local tag of the same name', async () => {
    const { mergeBackup } = await createBackedUpInstallation();
    const target = await createTestContext();
    const { tags } = await seedRecipe(target.context, { title: 'Dal', tagNames: ['DINNER'] });

    await mergeBackup(target);

    expect(listNames(target.device, 'tags')).toEqual(['DINNER', 'swedish', 'quick']);
    expect(await listRecipeTitles(target.context, { tagIds: [tags[0].id] })).toEqual([
      'Dal',
      'Köttbullar',
      'Lemon Rice',
    ]);
  });

  it('gives a restored recipe the new name of a renamed tag', async () => {
    const { context, repositories, rice, mergeBackup } = await createBackedUpInstallation();
    await deleteRecipe(context, rice.id);
    await repositories.tags.renameTag(rice.tags[1].id, 'supper');

    await mergeBackup();

    expect(await listRecipeTitles(context, { searchText: 'supper' })).toEqual(['Köttbullar', 'Lemon Rice']);
  });

  it.each([
    [['weeknights'], 'Weeknights (2)'],
    [['Weeknights', 'Weeknights (2)'], 'Weeknights (3)'],
  ])('beside the cookbooks %j, names a different one %s', async (localNames, expectedName) => {
    const { mergeBackup } = await createBackedUpInstallation();
    const target = await createTestContext();
    for (const name of localNames) await insertCookbook(target.context, name, []);

    await mergeBackup(target);

    expect(listNames(target.device, 'cookbooks')).toEqual([...localNames, expectedName, 'Winter']);
  });

  it('truncates a cookbook name whose suffix would exceed the maximum length', async () => {
    const [source, target] = [await createTestContext(), await createTestContext()];
    for (const { context } of [source, target]) await insertCookbook(context, 'x'.repeat(80), []);

    await mergeCollection(target.context, await source.context.repositories.collection.readCollection());

    expect(listNames(target.device, 'cookbooks')).toContain(`${'x'.repeat(75)}… (2)`);
  });

  it('returns a restored recipe to its cookbook and its planned day', async () => {
    const { device, context, repositories, meatballs, rice, soup, weeknightsId, mergeBackup } =
      await createBackedUpInstallation();
    await deleteRecipe(context, meatballs.id);

    await mergeBackup();

    expect(await repositories.cookbooks.listRecipeIds(weeknightsId)).toEqual([rice.id, meatballs.id]);
    expect(listPlannedRecipeIds(device)).toEqual([soup.id, meatballs.id]);
  });

  it('restores a deleted cookbook with its local recipes in order', async () => {
    const { repositories, meatballs, rice, weeknightsId, mergeBackup } = await createBackedUpInstallation();
    await repositories.cookbooks.deleteCookbook(weeknightsId);

    await mergeBackup();

    expect(await repositories.cookbooks.listRecipeIds(weeknightsId)).toEqual([rice.id, meatballs.id]);
  });

  it('keeps a local recipe out of the local cookbook that it was removed from', async () => {
    const { repositories, meatballs, rice, weeknightsId, mergeBackup } = await createBackedUpInstallation();
    await repositories.cookbooks.removeRecipe(weeknightsId, meatballs.id);

    await mergeBackup();

    expect(await repositories.cookbooks.listRecipeIds(weeknightsId)).toEqual([rice.id]);
  });

  it('does not double a meal that was removed and planned again', async () => {
    const { device, context, meatballs, soup, mergeBackup } = await createBackedUpInstallation();
    device.sqlDatabase.run('DELETE FROM meal_plan_entries');
    await insertMeals(context, '2027-01-11', [soup]);

    await mergeBackup();

    expect(listPlannedRecipeIds(device)).toEqual([soup.id, meatballs.id]);
  });

  it('reports the counts added and skipped', async () => {
    const { context, meatballs, mergeBackup } = await createBackedUpInstallation();
    await deleteRecipe(context, meatballs.id);

    expect(await mergeBackup()).toEqual({
      added: { recipeCount: 1, photoCount: 2, cookbookCount: 0, mealPlanEntryCount: 1 },
      skipped: { recipeCount: 2, photoCount: 1, cookbookCount: 2, mealPlanEntryCount: 1 },
    });
  });

  it('changes nothing the second time', async () => {
    const { mergeBackup } = await createBackedUpInstallation();
    const target = await createTestContext();
    await seedCollection(target.context);
    await mergeBackup(target);
    const expectedState = snapshotStorage(target.device);

    await mergeBackup(target);

    expect(snapshotStorage(target.device)).toEqual(expectedState);
  });

  it('takes a collection whose photos and covers were removed', async () => {
    const { repositories } = await createBackedUpInstallation();
    const { device, context } = await createTestContext();

    const result = await mergeCollection(
      context,
      mapFileUris(await repositories.collection.readCollection(), () => null),
    );

    expect(unwrapResult(result).added).toEqual({
      recipeCount: 3,
      photoCount: 0,
      cookbookCount: 2,
      mealPlanEntryCount: 2,
    });
    expect(device.selectRows('SELECT id FROM cookbooks WHERE cover_photo_uri IS NOT NULL')).toEqual([]);
  });
});
