import { LOCKED_ENTITLEMENT } from '@domain/purchases/entitlement';
import { failWith, SUCCEEDED } from '@domain/result';
import { listRecipeTitles, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';
import { createCookbook, deleteCookbook, renameCookbook } from '../edit-cookbook';
import { importCookbookCover, setCookbookCover } from '../edit-cookbook-cover';
import {
  addRecipesToCookbook,
  moveRecipesToCookbook,
  removeRecipeFromCookbook,
  reorderCookbookRecipe,
} from '../edit-cookbook-recipes';

async function seedCookbook(name = 'Crêpes') {
  const { context } = await createTestContext({ isUnlocked: true });
  const { id: recipeId } = await seedRecipe(context);
  const cookbookId = unwrapResult(await createCookbook(context, name, [recipeId]));
  const listNames = async () =>
    (await context.repositories.cookbooks.listCookbooks()).map((cookbook) => cookbook.name);
  return { context, cookbookId, recipeId, listNames };
}

describe('createCookbook', () => {
  it('stores the cookbook with its first recipes', async () => {
    const { context, cookbookId } = await seedCookbook(`Mum's "100%"; --`);

    expect(await context.repositories.cookbooks.listCookbooks()).toEqual([
      { id: cookbookId, name: `Mum's "100%"; --`, recipeCount: 1, coverPhotoUri: null, mosaicFileUris: [] },
    ]);
  });

  it.each(['Crêpes', 'CRÊPES', ' crêpes ', 'Cre\u0302pes'])('refuses the taken name "%s"', async (name) => {
    const { context, listNames } = await seedCookbook();

    expect(await createCookbook(context, name)).toEqual(failWith({ kind: 'cookbookNameTaken' }));
    expect(await listNames()).toEqual(['Crêpes']);
  });

  it('accepts a name that differs only in an accent', async () => {
    const { context, listNames } = await seedCookbook();

    await createCookbook(context, 'Crepes');

    expect(await listNames()).toEqual(['Crêpes', 'Crepes']);
  });
});

describe('renameCookbook', () => {
  it('can change only the case of the name', async () => {
    const { context, cookbookId, listNames } = await seedCookbook();

    expect(await renameCookbook(context, cookbookId, 'CRÊPES')).toEqual(SUCCEEDED);
    expect(await listNames()).toEqual(['CRÊPES']);
  });

  it('refuses the name of another cookbook', async () => {
    const { context, cookbookId } = await seedCookbook();
    await createCookbook(context, 'Soups');

    expect(await renameCookbook(context, cookbookId, 'soups')).toEqual(
      failWith({ kind: 'cookbookNameTaken' }),
    );
  });

  it('releases the previous name', async () => {
    const { context, cookbookId, listNames } = await seedCookbook();

    await renameCookbook(context, cookbookId, 'Pancakes');
    await createCookbook(context, 'Crêpes');

    expect(await listNames()).toEqual(['Pancakes', 'Crêpes']);
  });
});

describe('deleteCookbook', () => {
  it('keeps the recipes', async () => {
    const { context, cookbookId, listNames } = await seedCookbook();

    await deleteCookbook(context, cookbookId);

    expect(await listNames()).toEqual([]);
    expect(await listRecipeTitles(context)).toEqual(['Lemon Rice']);
  });
});

describe('without the entitlement', () => {
  it.each([
    ['create', (context) => createCookbook(context, 'Soups')],
    ['rename', (context, cookbookId) => renameCookbook(context, cookbookId, 'Soups')],
    ['delete', (context, cookbookId) => deleteCookbook(context, cookbookId)],
    ['set a cover', (context, cookbookId) => setCookbookCover(context, cookbookId, null)],
    ['import a cover', (context, cookbookId) => importCookbookCover(context, cookbookId, 'content://a')],
    ['add', (context, cookbookId, recipeId) => addRecipesToCookbook(context, cookbookId, [recipeId])],
    ['move', (context, cookbookId, recipeId) => moveRecipesToCookbook(context, cookbookId, [recipeId])],
    ['remove', (context, cookbookId, recipeId) => removeRecipeFromCookbook(context, cookbookId, recipeId)],
    ['reorder', (context, cookbookId, recipeId) => reorderCookbookRecipe(context, cookbookId, recipeId, 0)],
  ])('refuses to %s', async (_, runOperation) => {
    const { context, cookbookId, recipeId } = await seedCookbook();
    const expectedCookbooks = await context.repositories.cookbooks.listCookbooks();
    context.stores.purchase.setState({ entitlement: LOCKED_ENTITLEMENT });

    const result = await runOperation(context, cookbookId, recipeId);

    expect(result).toEqual(failWith({ kind: 'entitlementRequired' }));
    expect(await context.repositories.cookbooks.listCookbooks()).toEqual(expectedCookbooks);
  });
});
