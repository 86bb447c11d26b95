import { listRecipeTitles, seedPhoto, seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { bulkDeleteRecipes, deleteRecipe } from '../delete-recipes';

async function seedLinkedRecipe() {
  const { device, context } = await createTestContext();
  const { id } = await seedRecipe(context, { tagNames: ['quick'], photos: [await seedPhoto(context)] });
  device.sqlDatabase.run("INSERT INTO cookbooks VALUES ('c', 'Rice', 'rice', NULL, '')");
  device.sqlDatabase.run("INSERT INTO cookbook_entries VALUES ('c', ?, 0)", [id]);
  device.sqlDatabase.run("INSERT INTO meal_plan_entries VALUES ('e', '2027-01-04', ?, 0)", [id]);
  return { device, context, recipeId: id };
}

describe('deleteRecipe', () => {
  it.each([
    'ingredient_lines',
    'photos',
    'recipe_tags',
    'tags',
    'recipe_search',
    'cookbook_entries',
    'meal_plan_entries',
  ])('removes its rows from %s', async (tableName) => {
    const { device, context, recipeId } = await seedLinkedRecipe();

    await deleteRecipe(context, recipeId);

    expect(device.selectRows(`SELECT * FROM ${tableName}`)).toEqual([]);
  });

  it('removes its photo files', async () => {
    const { device, context, recipeId } = await seedLinkedRecipe();

    await deleteRecipe(context, recipeId);

    expect(device.listDocumentFiles()).toEqual([]);
  });

  it('keeps the photo files when the transaction fails', async () => {
    const { device, context, recipeId } = await seedLinkedRecipe();
    device.faults.isDatabaseFull = true;

    await deleteRecipe(context, recipeId);

    expect(device.listDocumentFiles()).toHaveLength(2);
  });
});

describe('bulkDeleteRecipes', () => {
  it('needs the entitlement', async () => {
    const { context, recipeId } = await seedLinkedRecipe();

    expect(await bulkDeleteRecipes(context, [recipeId])).toMatchObject({
      failure: { kind: 'entitlementRequired' },
    });
  });

  it('deletes 10,000 recipes and no other', async () => {
    const { context } = await createTestContext({ isUnlocked: true });
    const recipes = await seedRecipes(context, Array(10_000).fill({ ingredients: [] }));
    await seedRecipe(context, { title: 'Toast' });

    await bulkDeleteRecipes(
      context,
      recipes.map((recipe) => recipe.id),
    );

    expect(await listRecipeTitles(context)).toEqual(['Toast']);
  });
});
