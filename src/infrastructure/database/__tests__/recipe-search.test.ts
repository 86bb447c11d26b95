import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { listRecipeTitles, seedRecipe, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

async function createSearchContext() {
  const { context } = await createTestContext();
  const recipes = await seedRecipes(context, [
    { title: 'Rösti', ingredients: ['1 kg potatoes', '2 tbsp butter'], tagNames: ['Swiss', 'quick'] },
    { title: 'Борщ', ingredients: ['3 beets', '2 potatoes'], tagNames: ['soup'] },
    { title: '麻婆豆腐', ingredients: ['400 g tofu'], tagNames: ['quick'] },
    { title: 'Pancakes', ingredients: ['1 cup 2% milk', '25 g butter'], steps: ['Flip.'], notes: 'Sundays' },
    { title: 'Whipped Butter', ingredients: ['1 cup crème_fraîche'] },
  ]);
  return { context, recipes };
}

describe('recipe search', () => {
  it.each([
    ['ignores accents', 'rosti', ['Rösti']],
    ['ignores case outside ASCII', 'борщ', ['Борщ']],
    ['matches inside unspaced text', '豆腐', ['麻婆豆腐']],
    ['treats % as a literal', '2%', ['Pancakes']],
    ['treats _ as a literal', '_', ['Whipped Butter']],
    ['treats a backslash as a literal', '\\', []],
    ['treats SQL as text', "'; DROP TABLE recipes; --", []],
    ['matches a tag', 'swiss', ['Rösti']],
    ['needs every word, in any order and field', 'quick  potatoes ROS', ['Rösti']],
    ['puts title matches first', 'butter', ['Whipped Butter', 'Pancakes', 'Rösti']],
    ['does not cover steps or notes', 'flip', []],
  ])('%s', async (_description, searchText, expectedTitles) => {
    const { context } = await createSearchContext();

    expect(await listRecipeTitles(context, { searchText })).toEqual(expectedTitles);
  });

  it('needs every selected tag', async () => {
    const { context, recipes } = await createSearchContext();
    const tagIds = recipes[0].tags.map((tag) => tag.id);

    expect(await listRecipeTitles(context, { tagIds })).toEqual(['Rösti']);
  });

  it('counts the matches', async () => {
    const { context } = await createSearchContext();

    expect(await context.repositories.recipes.countRecipes({ searchText: 'potato', tagIds: [] })).toBe(2);
  });

  it('forgets the old text of an edited recipe', async () => {
    const { context, recipes } = await createSearchContext();

    await seedRecipe(context, { id: recipes[2].id, title: 'Plain Rice' });

    expect(await listRecipeTitles(context, { searchText: 'tofu' })).toEqual([]);
  });

  it.each([
    ['createdAt', ['Éclair', 'fudge', 'Dal']],
    ['updatedAt', ['Dal', 'fudge', 'Éclair']],
    ['title', ['Dal', 'Éclair', 'fudge']],
  ])('sorts by %s', async (sortOrder, expectedTitles) => {
    const { context } = await createTestContext();
    await seedRecipes(context, [
      { title: 'fudge', createdAt: '2026-02-01T00:00:00.000Z', updatedAt: '2026-05-01T00:00:00.000Z' },
      { title: 'Éclair', createdAt: '2026-03-01T00:00:00.000Z', updatedAt: '2026-04-01T00:00:00.000Z' },
      { title: 'Dal', createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-06-01T00:00:00.000Z' },
    ]);

    expect(await listRecipeTitles(context, { sortOrder })).toEqual(expectedTitles);
  });

  it('pages through recipes with equal sort keys without repeating one', async () => {
    const { context } = await createTestContext();
    await seedRecipes(context, Array(6).fill({ title: 'Toast' }));
    const query = { ...EMPTY_FILTER, sortOrder: 'title' };

    const pages = await Promise.all(
      [0, 2, 4].map((offset) => context.repositories.recipes.listSummaries(query, { offset, limit: 2 })),
    );

    expect(new Set(pages.flat().map((summary) => summary.id)).size).toBe(6);
  });
});
