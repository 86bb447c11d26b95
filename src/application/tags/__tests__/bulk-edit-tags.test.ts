import { listRecipeTitles, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { bulkAddTags, bulkRemoveTags } from '../bulk-edit-tags';

async function seedTaggedRecipes(recipeCount, isUnlocked = true) {
  const { context } = await createTestContext({ isUnlocked });
  const recipes = await seedRecipes(
    context,
    Array(recipeCount).fill({ ingredients: [], tagNames: ['dinner'] }),
  );
  return { context, recipeIds: recipes.map((recipe) => recipe.id), tagId: recipes[0].tags[0].id };
}

describe('bulkAddTags', () => {
  it('appends the new tags without repeating one', async () => {
    const { context, recipeIds } = await seedTaggedRecipes(1);

    await bulkAddTags(context, recipeIds, 'quick; Dinner, easy');

    const { tags } = await context.repositories.recipes.getRecipe(recipeIds[0]);
    expect(tags.map((tag) => tag.name)).toEqual(['dinner', 'quick', 'easy']);
  });

  it('tags 10,000 recipes', async () => {
    const { context, recipeIds } = await seedTaggedRecipes(10_000);

    await bulkAddTags(context, recipeIds, 'quick');

    expect(await listRecipeTitles(context, { searchText: 'quick' })).toHaveLength(10_000);
  });

  it.each([
    [' , ', 'tagNameEmpty'],
    ['a'.repeat(41), 'tagNameTooLong'],
  ])('refuses %j as %s', async (tagText, kind) => {
    const { context, recipeIds } = await seedTaggedRecipes(1);

    expect(await bulkAddTags(context, recipeIds, tagText)).toMatchObject({ failure: { kind } });
  });

  it('needs the entitlement', async () => {
    const { context, recipeIds } = await seedTaggedRecipes(1, false);

    expect(await bulkAddTags(context, recipeIds, 'quick')).toMatchObject({
      failure: { kind: 'entitlementRequired' },
    });
  });
});

describe('bulkRemoveTags', () => {
  it('leaves the tag on the recipes that are not selected', async () => {
    const { context, recipeIds, tagId } = await seedTaggedRecipes(3);

    await bulkRemoveTags(context, recipeIds.slice(0, 2), [tagId]);

    expect(await listRecipeTitles(context, { searchText: 'dinner' })).toHaveLength(1);
  });

  it('needs the entitlement', async () => {
    const { context, recipeIds, tagId } = await seedTaggedRecipes(1, false);

    expect(await bulkRemoveTags(context, recipeIds, [tagId])).toMatchObject({
      failure: { kind: 'entitlementRequired' },
    });
  });
});
