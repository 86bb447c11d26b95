import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { listRecipeTitles, seedRecipes } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';
import { deleteTag, mergeTags, renameTag } from '../manage-tags';

const INITIAL_COUNTS = { fast: 2, quick: 2 };

let device;
let context;
let fastTag;
let quickTag;

async function getCountsByName() {
  const tags = await context.repositories.tags.listTags(EMPTY_FILTER);
  return Object.fromEntries(tags.map((tag) => [tag.name, tag.recipeCount]));
}

beforeEach(async () => {
  ({ device, context } = await createTestContext());
  await seedRecipes(context, [
    { title: 'Dal', tagNames: ['fast'] },
    { title: 'Pho', tagNames: ['fast', 'quick'] },
    { title: 'Stew', tagNames: ['quick'] },
  ]);
  [fastTag, quickTag] = await context.repositories.tags.listTags(EMPTY_FILTER);
});

describe('renameTag', () => {
  it.each([
    ['  week   night ', 'week night'],
    ['FAST', 'FAST'],
    ['quíck', 'quíck'],
  ])('stores %j as %j', async (nameText, expectedName) => {
    await renameTag(context, fastTag.id, nameText);

    expect(await getCountsByName()).toEqual({ [expectedName]: 2, quick: 2 });
  });

  it.each([
    [' ', 'tagNameEmpty'],
    ['hot, sour', 'tagNameHasSeparator'],
    ['x'.repeat(41), 'tagNameTooLong'],
  ])('rejects %j with %s', async (nameText, kind) => {
    expect(await renameTag(context, fastTag.id, nameText)).toEqual({ status: 'failed', failure: { kind } });
  });

  it('reports the tag that already has the name', async () => {
    const result = await renameTag(context, fastTag.id, ' QUICK');

    expect(result.value).toEqual({ kind: 'nameInUse', existingTag: quickTag });
  });

  it('merges nothing when another tag has the name', async () => {
    await renameTag(context, fastTag.id, ' QUICK');

    expect(await getCountsByName()).toEqual(INITIAL_COUNTS);
  });

  it('changes nothing when the disk is full', async () => {
    device.faults.isDatabaseFull = true;

    expect((await renameTag(context, fastTag.id, 'rapid')).failure).toEqual({ kind: 'storageFull' });
    expect(await getCountsByName()).toEqual(INITIAL_COUNTS);
  });
});

describe('mergeTags', () => {
  it('counts a recipe that had both tags once', async () => {
    await mergeTags(context, fastTag, quickTag);

    expect(await getCountsByName()).toEqual({ quick: 3 });
  });
});

describe('deleteTag', () => {
  it('keeps the recipes', async () => {
    await deleteTag(context, fastTag.id);

    expect(await getCountsByName()).toEqual({ quick: 2 });
    expect(await listRecipeTitles(context)).toEqual(['Dal', 'Pho', 'Stew']);
  });
});
