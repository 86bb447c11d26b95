import { updateSettings } from '@application/settings/update-settings';
import { UNIT_SYSTEMS } from '@domain/ingredients/unit-system';
import { SOURCE_KINDS } from '@domain/recipes/recipe';
import { createBackupBytes, restoreBackupBytes, snapshotStorage } from '@tests/support/backup-helpers';
import { insertCookbook, insertMeals } from '@tests/support/seed-collection';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import fc from 'fast-check';
import { resolveFileUri } from '../../photos/photo-files';
import { deleteRecipe } from '../../recipes/delete-recipes';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

const characters = fc.oneof(
  fc.constantFrom(...'"\\\'%,; \n\t'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const texts = fc.string({ unit: characters });
const photoBytes = fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' });
const timestamps = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const recipeIndexes = fc.array(fc.nat(5), { maxLength: 5 });

const recipeModels = fc.record({
  title: fc.oneof(fc.string({ unit: characters, minLength: 1 }), fc.constant('🍋'.repeat(200))),
  servings: fc.option(fc.double({ min: 0.25, max: 999, noNaN: true })),
  ingredients: fc.array(fc.oneof(texts, fc.constantFrom('1/3 cup milk', '2-3 eggs', '0.1 l oil', 'Sauce:'))),
  steps: fc.array(texts),
  notes: texts,
  sourceUrl: fc.option(fc.webUrl()),
  sourceKind: fc.constantFrom(...SOURCE_KINDS),
  tagNames: fc.shuffledSubarray(['quick', 'Pâte', 'pâté', '和食', '🍅'.repeat(40)]),
  photos: fc.array(fc.record({ bytes: photoBytes, isSource: fc.boolean() }), { maxLength: 3 }),
  createdAt: timestamps,
  updatedAt: timestamps,
});

const collectionModels = fc.record({
  recipes: fc.array(recipeModels, { maxLength: 6 }),
  cookbooks: fc.uniqueArray(
    fc.record({
      name: fc.constantFrom('Weeknights', 'Weeknights (2)', 'Fête', '📕'.repeat(80)),
      recipeIndexes,
      cover: fc.oneof(fc.constantFrom('none', 'recipePhoto'), photoBytes),
    }),
    { selector: (cookbook) => cookbook.name },
  ),
  days: fc.array(fc.record({ date: fc.constantFrom('2026-12-31', '2028-02-29'), recipeIndexes }), {
    maxLength: 3,
  }),
  // A deletion leaves gaps in the positions.
  deletedIndex: fc.nat(5),
  unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
});

async function storePhotoBytes(context, { bytes, isSource = false }) {
  const photo = await seedPhoto(context, { isSource });
  await context.fileSystem.writeBytes(resolveFileUri(context, photo.fileUri), bytes);
  return photo;
}

async function storeCover(context, cover, recipes) {
  if (cover === 'none') return undefined;
  return cover === 'recipePhoto' ? recipes[0]?.photos[0] : storePhotoBytes(context, { bytes: cover });
}

async function storeModel(context, model) {
  const recipes = [];
  for (const recipe of model.recipes) {
    const photos = await Promise.all(recipe.photos.map((photo) => storePhotoBytes(context, photo)));
    recipes.push(await seedRecipe(context, { ...recipe, photos }));
  }
  const selectRecipes = (indexes) => indexes.flatMap((index) => recipes[index] ?? []);
  for (const cookbook of model.cookbooks) {
    const members = selectRecipes([...new Set(cookbook.recipeIndexes)]);
    const cover = await storeCover(context, cookbook.cover, members);
    await insertCookbook(context, cookbook.name, members, cover?.fileUri);
  }
  for (const day of model.days) await insertMeals(context, day.date, selectRecipes(day.recipeIndexes));
  for (const recipe of selectRecipes([model.deletedIndex])) await deleteRecipe(context, recipe.id);
  await updateSettings(context, { unitSystem: model.unitSystem });
}

describe('a backup followed by Replace', () => {
  it.each([
    ['on an empty install', () => createTestContext()],
    ['over the same collection', (source) => source],
  ])('returns equal rows and identical photo bytes %s', async (_description, getTarget) => {
    const property = fc.asyncProperty(collectionModels, async (model) => {
      const source = await createTestContext();
      await storeModel(source.context, model);
      const expected = snapshotStorage(source.device);
      const target = await getTarget(source);

      unwrapResult(await restoreBackupBytes(target, await createBackupBytes(source.context), 'replace'));

      expect(snapshotStorage(target.device)).toEqual(expected);
    });

    await fc.assert(property, { seed: 6, numRuns: 30 });
  });
});
