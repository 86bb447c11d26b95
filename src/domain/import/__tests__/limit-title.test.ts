import { limitTitleLength } from '../limit-title';

const RECIPE = { servings: null, ingredients: [], steps: [], notes: 'Freezes well.', sourceUrl: null };

describe('limitTitleLength', () => {
  it('keeps a title of 200 characters, counting an emoji once', () => {
    const recipe = { ...RECIPE, title: '🍋'.repeat(200) };
    expect(limitTitleLength(recipe)).toEqual(recipe);
  });

  it('shortens a longer title and puts its full text before the notes', () => {
    const title = 'a'.repeat(201);
    expect(limitTitleLength({ ...RECIPE, title })).toMatchObject({
      title: `${'a'.repeat(199)}…`,
      notes: `${title}\n\nFreezes well.`,
    });
  });
});
