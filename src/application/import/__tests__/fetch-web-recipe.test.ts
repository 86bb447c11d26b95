import '@tests/support/install-xml-http-request';

import { startFixtureServer, type FixtureServer } from '@dev/fixture-server';
import { CANCELLED, failWith } from '@domain/result';
import { createAxiosHttpClient } from '@infrastructure/network/axios-http-client';

import { fetchWebRecipe } from '../fetch-web-recipe';

const httpClient = createAxiosHttpClient({ isOnline: async () => true });
let server: FixtureServer;

function fetchUrl(urlText: string, signal = new AbortController().signal) {
  return fetchWebRecipe({ httpClient }, urlText, signal);
}

beforeAll(async () => {
  server = await startFixtureServer();
});
afterAll(() => server.close());

describe('fetchWebRecipe', () => {
  it.each([
    ['/lemon-rice', { title: 'Lemon Rice', servings: 4, notes: '' }],
    [
      '/sections',
      {
        servings: 4,
        steps: ['Fruit:', expect.any(String), 'Topping:', expect.any(String), expect.any(String)],
      },
    ],
    ['/microdata', { title: 'Tomato Soup', ingredients: ['500 g tomatoes', '1 onion'] }],
    ['/broken-json', { title: 'The "No Oven" Flatbread', ingredients: ['250 g flour', '200 g yogurt'] }],
    ['/broken-image', { title: 'Cucumber Salad' }],
    ['/windows-1252', { title: 'Crème brûlée', ingredients: ['4 jaunes d’œufs', '½ l de crème'] }],
    ['/shift-jis', { title: '親子丼', servings: 2, ingredients: ['鶏もも肉 200g', '卵 3個'] }],
  ])('reads the recipe at %s', async (path, expected) => {
    expect(await fetchUrl(server.origin + path)).toMatchObject({ status: 'ok', value: expected });
  });

  it('takes the source and the base of the image from the URL after a redirect', async () => {
    expect(await fetchUrl(`${server.origin}/redirect`)).toMatchObject({
      value: { sourceUrl: `${server.origin}/lemon-rice`, imageUrl: `${server.origin}/images/lemon-rice.jpg` },
    });
  });

  it('accepts spaces around the URL and a capital letter in its scheme', async () => {
    const urlText = ` ${server.origin.replace('http', 'Http')}/lemon-rice \n`;
    expect(await fetchUrl(urlText)).toMatchObject({ value: { title: 'Lemon Rice' } });
  });

  it('rejects text that is not a full URL', async () => {
    expect(await fetchUrl('lemon rice')).toEqual(failWith({ kind: 'invalidUrl' }));
  });

  it.each([
    ['/no-recipe', 'noRecipeData'],
    ['/status/204', 'noRecipeData'],
    ['/not-html', 'notWebPage'],
    ['/images/lemon-rice.jpg', 'notWebPage'],
    ['/missing-page', 'pageNotFound'],
  ] as const)('reports %s as %s', async (path, kind) => {
    expect(await fetchUrl(server.origin + path)).toEqual(failWith({ kind }));
  });

  it('passes on a cancellation', async () => {
    expect(await fetchUrl(`${server.origin}/trickle`, AbortSignal.timeout(50))).toEqual(CANCELLED);
  });
});
