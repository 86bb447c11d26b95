import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import { seedPhoto, seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

async function seedCoverPhotoRecipe() {
  const { device, context } = await createTestContext();
  const photo = await seedPhoto(context);
  const recipe = await seedRecipe(context, { photos: [photo] });
  device.sqlDatabase.run("INSERT INTO cookbooks VALUES ('c', 'Rice', 'rice', ?, '')", [photo.fileUri]);
  const getCoverUri = () => device.selectRows('SELECT cover_photo_uri FROM cookbooks')[0].cover_photo_uri;
  return { context, photo, recipe, getCoverUri };
}

describe('saveRecipes', () => {
  it('stores every field exactly', async () => {
    const { context } = await createTestContext();
    const content = {
      title: '“Grandma’s” 🍋 <b>rice</b>',
      servings: 1 / 3,
      ingredients: ['For the rice:', '1/3 cup rice', '2-3 lemons', '[1]'],
      steps: ['Boil.\nThen "rest".', '{"a":1}'],
      notes: 'null',
      sourceUrl: 'https://example.com/rice',
      sourceKind: 'url',
      tagNames: ['zesty', 'basic'],
      photos: [await seedPhoto(context, { isSource: true }), await seedPhoto(context)],
    };
    const { tagNames, ...expectedFields } = createRecipeRecord(content, context.random);

    await context.repositories.recipes.saveRecipes([{ ...expectedFields, tagNames }]);

    expect(await context.repositories.recipes.getRecipe(expectedFields.id)).toEqual({
      ...expectedFields,
      tags: tagNames.map((name) => ({ id: expect.any(String), name })),
    });
  });

  it('reuses the tag that differs only in case', async () => {
    const { context } = await createTestContext();
    const firstRecipe = await seedRecipe(context, { tagNames: ['Éclair'] });

    const secondRecipe = await seedRecipe(context, { tagNames: ['éclair'] });

    expect(secondRecipe.tags).toEqual(firstRecipe.tags);
  });

  it('deletes a tag that its last recipe has lost', async () => {
    const { device, context } = await createTestContext();
    const { id } = await seedRecipe(context, { tagNames: ['quikc'] });

    await seedRecipe(context, { id, tagNames: ['quick'] });

    expect(device.selectRows('SELECT name FROM tags')).toEqual([{ name: 'quick' }]);
  });

  it('keeps a cookbook cover whose photo only moved', async () => {
    const { context, photo, recipe, getCoverUri } = await seedCoverPhotoRecipe();

    await seedRecipe(context, { id: recipe.id, photos: [await seedPhoto(context), photo] });

    expect(getCoverUri()).toBe(photo.fileUri);
  });

  it('clears a cookbook cover whose photo was removed', async () => {
    const { context, recipe, getCoverUri } = await seedCoverPhotoRecipe();

    await seedRecipe(context, { id: recipe.id, photos: [] });

    expect(getCoverUri()).toBeNull();
  });
});

describe('findByTitle', () => {
  it('ignores case, accents and spacing', async () => {
    const { context } = await createTestContext();
    const { id } = await seedRecipe(context, { title: 'Crème Brûlée' });

    expect(await context.repositories.recipes.findByTitle(' creme  brulee', 'other')).toMatchObject({ id });
  });

  it('skips the excluded recipe', async () => {
    const { context } = await createTestContext();
    const { id, title } = await seedRecipe(context);

    expect(await context.repositories.recipes.findByTitle(title, id)).toBeNull();
  });
});

describe('findBySourceUrl', () => {
  it('ignores tracking parameters', async () => {
    const { context } = await createTestContext();
    const { id } = await seedRecipe(context, { sourceUrl: 'https://example.com/rice?utm_source=mail' });

    expect(
      await context.repositories.recipes.findBySourceUrl('https://example.com/rice?fbclid=1'),
    ).toMatchObject({ id });
  });
});
