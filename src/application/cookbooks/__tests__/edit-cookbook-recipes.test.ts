import { failWith } from '@domain/result';
import { seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import fc from 'fast-check';
import { createCookbook } from '../edit-cookbook';
import {
  addRecipesToCookbook,
  moveRecipesToCookbook,
  removeRecipeFromCookbook,
  reorderCookbookRecipe,
} from '../edit-cookbook-recipes';

async function seedLibrary(recipeCount: number) {
  const { device, context } = await createTestContext({ isUnlocked: true });
  const recipes = await seedRecipes(context, Array(recipeCount).fill({ ingredients: [] }));
  return {
    device,
    context,
    recipeIds: recipes.map((recipe) => recipe.id),
    seedCookbook: async (recipeIds: string[]) =>
      unwrapResult(await createCookbook(context, context.random.createUuid(), recipeIds)),
    listRecipeIds: (cookbookId: string) => context.repositories.cookbooks.listRecipeIds(cookbookId),
  };
}

describe('addRecipesToCookbook', () => {
  it('appends each stored recipe once, in the given order', async () => {
    const { context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(3);
    const [first, second, third] = recipeIds;
    const cookbookId = await seedCookbook([second]);

    await addRecipesToCookbook(context, cookbookId, [third, second, 'deleted', first, third]);

    expect(await listRecipeIds(cookbookId)).toEqual([second, third, first]);
  });

  it('leaves the recipes in their other cookbooks', async () => {
    const { context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(2);
    const otherId = await seedCookbook(recipeIds);

    await addRecipesToCookbook(context, await seedCookbook([]), recipeIds);

    expect(await listRecipeIds(otherId)).toEqual(recipeIds);
  });
});

describe('moveRecipesToCookbook', () => {
  it('removes only the moved recipes from other cookbooks', async () => {
    const { context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(3);
    const [first, second, third] = recipeIds;
    const sourceId = await seedCookbook(recipeIds);
    const targetId = await seedCookbook([second, third]);

    await moveRecipesToCookbook(context, targetId, [first, second]);

    expect(await listRecipeIds(sourceId)).toEqual([third]);
  });

  it('keeps the position of a recipe that is already in the target', async () => {
    const { context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(3);
    const [first, second, third] = recipeIds;
    await seedCookbook(recipeIds);
    const targetId = await seedCookbook([second, third]);

    await moveRecipesToCookbook(context, targetId, [first, second]);

    expect(await listRecipeIds(targetId)).toEqual([second, third, first]);
  });

  it('changes nothing when the disk fills after the first statement', async () => {
    const { device, context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(2);
    const sourceId = await seedCookbook(recipeIds);
    const targetId = await seedCookbook([]);
    let writeCount = 0;
    device.faults.beforeOperation = (operation) => {
      if (operation === 'databaseWrite') writeCount += 1;
      device.faults.isDatabaseFull = writeCount > 1;
    };

    const result = await moveRecipesToCookbook(context, targetId, recipeIds);

    expect(result).toEqual(failWith({ kind: 'storageFull' }));
    expect(await listRecipeIds(sourceId)).toEqual(recipeIds);
    expect(await listRecipeIds(targetId)).toEqual([]);
  });

  it('moves 10,000 recipes in one commit of fewer than 10 statements', async () => {
    const { device, context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(10_000);
    const sourceId = await seedCookbook(recipeIds);
    const targetId = await seedCookbook(recipeIds.slice(0, 100));
    const handleCommit = jest.fn();
    context.onCollectionChanged(handleCommit);
    device.faults.beforeOperation = jest.fn();

    await moveRecipesToCookbook(context, targetId, recipeIds);

    expect(device.faults.beforeOperation.mock.calls.length).toBeLessThan(10);
    expect(handleCommit).toHaveBeenCalledTimes(1);
    expect(await listRecipeIds(sourceId)).toEqual([]);
    expect(await listRecipeIds(targetId)).toEqual(recipeIds);
  });
});

describe('the order of a cookbook', () => {
  it('matches an array after any sequence of additions, removals and reorders', async () => {
    const { context, recipeIds, seedCookbook, listRecipeIds } = await seedLibrary(6);
    const otherId = await seedCookbook(recipeIds);
    const step = fc.tuple(fc.constantFrom('add', 'remove', 'reorder'), fc.nat(5), fc.nat(5));

    const property = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 20 }), async (steps) => {
      const cookbookId = await seedCookbook(recipeIds);
      let expectedIds = recipeIds;
      for (const [action, recipeIndex, targetIndex] of steps) {
        const recipeId = recipeIds[recipeIndex];
        const otherIds = expectedIds.filter((id) => id !== recipeId);
        if (action === 'add') {
          unwrapResult(await addRecipesToCookbook(context, cookbookId, [recipeId]));
          expectedIds = [...new Set([...expectedIds, recipeId])];
        } else if (action === 'remove') {
          unwrapResult(await removeRecipeFromCookbook(context, cookbookId, recipeId));
          expectedIds = otherIds;
        } else {
          unwrapResult(await reorderCookbookRecipe(context, cookbookId, recipeId, targetIndex));
          if (expectedIds.includes(recipeId)) expectedIds = otherIds.toSpliced(targetIndex, 0, recipeId);
        }
        expect(await listRecipeIds(cookbookId)).toEqual(expectedIds);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 40 });

    expect(await listRecipeIds(otherId)).toEqual(recipeIds);
  });
});
