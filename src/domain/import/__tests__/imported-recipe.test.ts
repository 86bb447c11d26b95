import { replaceSourceUrl } from '../imported-recipe';

const PAGE_URL = 'https://example.com/lemon-rice';
const RECIPE = { title: 'Lemon Rice', servings: 4, ingredients: [], steps: [], notes: 'Good cold.' };

describe('replaceSourceUrl', () => {
  it.each([null, `${PAGE_URL}/?utm_source=mail`])(
    'keeps the notes when the previous source is %s',
    (sourceUrl) => {
      expect(replaceSourceUrl({ ...RECIPE, sourceUrl }, PAGE_URL)).toEqual({
        ...RECIPE,
        sourceUrl: PAGE_URL,
      });
    },
  );

  it('moves a different source to the notes', () => {
    expect(replaceSourceUrl({ ...RECIPE, sourceUrl: 'https://example.org/rice' }, PAGE_URL)).toMatchObject({
      sourceUrl: PAGE_URL,
      notes: 'Good cold.\nhttps://example.org/rice',
    });
  });
});
