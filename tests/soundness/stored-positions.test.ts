import type { AppContext } from '@application/app-context';
import { mergeCollection } from '@application/backup/merge-collection';
import { parseCollectionJson, serializeCollectionJson } from '@domain/export/collection-json';
import { insertCookbook, insertMeals } from '@tests/support/seed-collection';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { unwrapResult } from '@tests/support/unwrap-result';

async function exportJson({ repositories }: AppContext) {
  return JSON.parse(serializeCollectionJson(await repositories.collection.readCollection()));
}

async function mergeJson(context: AppContext, json: unknown) {
  unwrapResult(await mergeCollection(context, unwrapResult(await parseCollectionJson(json))));
}

test('two devices can add to one cookbook and merge into each other 100 times', async () => {
  const contexts = [(await createTestContext()).context, (await createTestContext()).context];
  const cookbookId = await insertCookbook(contexts[0], 'Weeknights', []);
  const recipeIds = [];

  for (let mergeIndex = 0; mergeIndex < 100; mergeIndex++) {
    const [source, target] = contexts;
    const { id } = await seedRecipe(source);
    recipeIds.push(id);
    await source.repositories.cookbooks.addRecipes(cookbookId, [id]);
    await mergeJson(target, await exportJson(source));
    contexts.reverse();
  }

  expect(await contexts[0].repositories.cookbooks.listRecipeIds(cookbookId)).toEqual(recipeIds);
});

test('an export stays valid after a meal is appended to one imported at the largest position', async () => {
  const { context } = await createTestContext();
  const recipe = await seedRecipe(context);
  const meal = { id: 'meal', date: '2027-01-11', recipeId: recipe.id, position: Number.MAX_SAFE_INTEGER };
  await mergeJson(context, { ...(await exportJson(context)), mealPlanEntries: [meal] });

  await insertMeals(context, meal.date, [recipe]);

  expect(unwrapResult(await parseCollectionJson(await exportJson(context))).mealPlanEntries).toHaveLength(2);
});
