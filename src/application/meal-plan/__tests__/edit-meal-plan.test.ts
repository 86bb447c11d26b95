import { LOCKED_ENTITLEMENT } from '@domain/purchases/entitlement';
import { failWith } from '@domain/result';
import { seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { deleteRecipe } from '../../recipes/delete-recipes';
import { planRecipes, removePlannedMeal } from '../edit-meal-plan';

const MONDAY = '2026-12-28';
const SUNDAY = '2027-01-03';

async function seedLibrary() {
  const { context } = await createTestContext({ isUnlocked: true });
  const [dal, soup] = await seedRecipes(context, [{ title: 'Dal' }, { title: 'Soup' }]);
  const listMeals = () => context.repositories.mealPlan.listMeals(MONDAY, SUNDAY);
  const listTitles = async () => (await listMeals()).map((meal) => meal.recipe.title);
  return { context, dal, soup, listMeals, listTitles };
}

describe('the meal plan', () => {
  it('appends to a day in order, repeats included', async () => {
    const { context, dal, soup, listTitles } = await seedLibrary();

    await planRecipes(context, MONDAY, [soup.id, dal.id]);
    await planRecipes(context, MONDAY, [soup.id]);

    expect(await listTitles()).toEqual(['Soup', 'Dal', 'Soup']);
  });

  it('lists Monday to Sunday across New Year, and no other day', async () => {
    const { context, dal, listMeals } = await seedLibrary();

    for (const date of ['2027-01-04', SUNDAY, MONDAY, '2026-12-27'])
      await planRecipes(context, date, [dal.id]);

    expect((await listMeals()).map((meal) => meal.date)).toEqual([MONDAY, SUNDAY]);
  });

  it('removes one entry of a repeated recipe', async () => {
    const { context, dal, soup, listMeals, listTitles } = await seedLibrary();
    await planRecipes(context, MONDAY, [dal.id, soup.id, dal.id]);
    const [firstMeal] = await listMeals();

    await removePlannedMeal(context, firstMeal.entryId);

    expect(await listTitles()).toEqual(['Soup', 'Dal']);
  });

  it('loses the entries of a deleted recipe', async () => {
    const { context, dal, soup, listTitles } = await seedLibrary();
    await planRecipes(context, MONDAY, [dal.id, soup.id]);

    await deleteRecipe(context, dal.id);

    expect(await listTitles()).toEqual(['Soup']);
  });

  it('skips a recipe that no longer exists', async () => {
    const { context, dal, soup, listTitles } = await seedLibrary();
    await deleteRecipe(context, dal.id);

    await planRecipes(context, SUNDAY, [dal.id, soup.id]);

    expect(await listTitles()).toEqual(['Soup']);
  });

  it.each([
    [MONDAY, MONDAY],
    ['2026-12-29', SUNDAY],
    ['2027-01-04', null],
  ])('finds the next date of a recipe from %s', async (startDate, expectedDate) => {
    const { context, dal } = await seedLibrary();
    for (const date of [MONDAY, SUNDAY]) await planRecipes(context, date, [dal.id]);

    expect(await context.repositories.mealPlan.findNextDate(dal.id, startDate)).toBe(expectedDate);
  });

  it('refuses every change without the entitlement', async () => {
    const { context, dal, soup, listMeals, listTitles } = await seedLibrary();
    await planRecipes(context, MONDAY, [dal.id]);
    const [meal] = await listMeals();
    context.stores.purchase.setState({ entitlement: LOCKED_ENTITLEMENT });
    const expectedResult = failWith({ kind: 'entitlementRequired' });

    expect(await planRecipes(context, MONDAY, [soup.id])).toEqual(expectedResult);
    expect(await removePlannedMeal(context, meal.entryId)).toEqual(expectedResult);
    expect(await listTitles()).toEqual(['Dal']);
  });
});
