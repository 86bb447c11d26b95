import { findPageUrl } from '../find-page-url';

const PAGE_URL = 'https://example.com/lemon-rice';

describe('findPageUrl', () => {
  it.each([
    ['a bare URL', PAGE_URL],
    ['a URL with spaces around it and a capital in its scheme', ' \nHttps://example.com/lemon-rice\t\n'],
    ['a title above the URL', `Lemon Rice\n${PAGE_URL}`],
    ['a title before the URL', `Lemon Rice | Example Kitchen ${PAGE_URL}`],
    ['a title below the URL', `${PAGE_URL}\r\nLemon Rice`],
    ['a title that starts with a number', `30 Minute Lemon Rice\n${PAGE_URL}`],
    ['a title with commas', `Rice with Lemon, Peanuts, Curry Leaves and Turmeric ${PAGE_URL}`],
    ['a title and a description', `Lemon Rice\n\nBright, quick and good cold.\n\n${PAGE_URL}`],
    ['a sentence around the URL', `Try this one (${PAGE_URL}).`],
    ['the same URL twice', `${PAGE_URL}\n${PAGE_URL}`],
  ])('finds the URL in %s', (_, text) => {
    expect(findPageUrl(text)).toBe(PAGE_URL);
  });

  it('adds the scheme to a URL that starts with www', () => {
    expect(findPageUrl('www.example.com/rice')).toBe('https://www.example.com/rice');
  });

  it('keeps the punctuation at the end of a bare URL', () => {
    expect(findPageUrl(`${PAGE_URL}!`)).toBe(`${PAGE_URL}!`);
  });

  it.each([
    ['text without a URL', 'Lemon Rice'],
    ['another scheme', 'ftp://example.com/rice'],
    ['two different URLs', `${PAGE_URL}\nhttps://example.com/dal`],
    ['a recipe with its source', `Lemon Rice\n2 cups rice\nBoil the rice.\n${PAGE_URL}`],
    ['a recipe on two lines', `Lemon Rice\nIngredients: 2 cups rice, 1 lemon, 1 tsp salt\n${PAGE_URL}`],
    ['a long paragraph', `${'Boil the rice and stir in the lemon. '.repeat(10)}${PAGE_URL}`],
  ])('returns null for %s', (_, text) => {
    expect(findPageUrl(text)).toBeNull();
  });
});
