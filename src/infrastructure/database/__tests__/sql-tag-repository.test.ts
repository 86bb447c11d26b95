import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { listRecipeTitles, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

async function createTagContext() {
  const { context } = await createTestContext();
  const [toast] = await seedRecipes(context, [
    { title: 'Toast', tagNames: ['fast'] },
    { title: 'Salad', tagNames: ['fast', 'quick'] },
    { title: 'Omelette', tagNames: ['quick'] },
    { title: 'Soup', tagNames: ['quick'] },
  ]);
  const { tags } = context.repositories;
  async function listTagCounts(filter = EMPTY_FILTER) {
    return (await tags.listTags(filter)).map((tag) => `${tag.name} ${tag.recipeCount}`);
  }
  return { context, tags, fastTagId: toast.tags[0].id, listTagCounts };
}

describe('listTags', () => {
  it('lists the most used tag first', async () => {
    const { listTagCounts } = await createTagContext();

    expect(await listTagCounts()).toEqual(['quick 3', 'fast 2']);
  });

  it('counts only the recipes that match the filter', async () => {
    const { listTagCounts } = await createTagContext();

    expect(await listTagCounts({ searchText: 'soup', tagIds: [] })).toEqual(['quick 1']);
  });
});

describe('renameTag', () => {
  it('makes the recipes searchable by the new name', async () => {
    const { context, tags, fastTagId } = await createTagContext();

    await tags.renameTag(fastTagId, 'Speedy');

    expect(await listRecipeTitles(context, { searchText: 'speedy' })).toEqual(['Salad', 'Toast']);
  });

  it('can change only the case', async () => {
    const { tags, fastTagId, listTagCounts } = await createTagContext();

    await tags.renameTag(fastTagId, 'Fast');

    expect(await listTagCounts()).toEqual(['quick 3', 'Fast 2']);
  });

  it('merges into the tag that has the name, counting a recipe with both once', async () => {
    const { tags, fastTagId, listTagCounts } = await createTagContext();

    await tags.renameTag(fastTagId, 'QUICK');

    expect(await listTagCounts()).toEqual(['quick 4']);
  });
});

describe('deleteTag', () => {
  it('removes the name from search', async () => {
    const { context, tags, fastTagId } = await createTagContext();

    await tags.deleteTag(fastTagId);

    expect(await listRecipeTitles(context, { searchText: 'fast' })).toEqual([]);
  });

  it('keeps the recipes', async () => {
    const { context, tags, fastTagId } = await createTagContext();

    await tags.deleteTag(fastTagId);

    expect(await listRecipeTitles(context)).toHaveLength(4);
  });
});
