import '@tests/support/install-xml-http-request';

import type { AppContext } from '@application/app-context';
import { startNewDraft } from '@application/drafts/start-draft';
import { startFixtureServer, type FixtureServer } from '@dev/fixture-server';
import { parseRecipeText } from '@domain/import/parse-recipe-text';
import { CANCELLED, failWith, succeedWith } from '@domain/result';
import { createAxiosHttpClient } from '@infrastructure/network/axios-http-client';
import { createPageAnswer, IMAGE_URL, PAGE_URL, serveRecipePage } from '@tests/support/recipe-page';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext, type TestDevice } from '@tests/support/test-device';
import { importWebRecipe, type WebImportStage } from '../import-web-recipe';

let device: TestDevice;
let context: AppContext;
let controller: AbortController;

function importUrl(
  urlText: string,
  { allowsDuplicate = false, onProgress = (_: WebImportStage) => {} } = {},
) {
  return importWebRecipe(context, { urlText, allowsDuplicate }, { signal: controller.signal, onProgress });
}

const getDraft = () => context.stores.draft.getState().draft;

beforeEach(async () => {
  ({ device, context } = await createTestContext());
  controller = new AbortController();
});

describe('importWebRecipe against the fixture server', () => {
  let server: FixtureServer;

  beforeAll(async () => {
    server = await startFixtureServer();
  });
  afterAll(() => server.close());
  beforeEach(() => {
    context = { ...context, httpClient: createAxiosHttpClient({ isOnline: async () => true }) };
  });

  it.each([
    ['/connection-reset', 'hostUnreachable'],
    ['/status/403', 'requestRefused'],
    ['/status/404', 'pageNotFound'],
    ['/status/500', 'serverError'],
    ['/oversized', 'responseTooLarge'],
    ['/not-html', 'notWebPage'],
    ['/no-recipe', 'noRecipeData'],
  ] as const)('creates no draft when %s fails as %s', async (path, kind) => {
    expect(await importUrl(server.origin + path)).toEqual(failWith({ kind }));
    expect(getDraft()).toBeNull();
  });

  it('recognizes a saved recipe by the URL after a redirect', async () => {
    const { id } = await seedRecipe(context, { sourceUrl: `${server.origin}/lemon-rice` });

    expect(await importUrl(`${server.origin}/redirect`)).toMatchObject({
      value: { kind: 'alreadySaved', recipe: { id } },
    });
    expect(getDraft()).toBeNull();
  });
});

describe('importWebRecipe', () => {
  beforeEach(() => serveRecipePage(device));

  it('persists a draft with the recipe, its source and its image', async () => {
    expect(await importUrl(PAGE_URL)).toEqual(succeedWith({ kind: 'draftStarted', imageFailure: null }));
    expect(await context.repositories.drafts.getDraft()).toMatchObject({
      title: 'Lemon Rice',
      sourceKind: 'url',
      sourceUrlText: PAGE_URL,
      photos: [{ isSource: false }],
    });
  });

  it('keeps no copy of the downloaded image in the cache', async () => {
    await importUrl(PAGE_URL);
    expect(device.listCacheFiles()).toEqual([]);
  });

  it.each([
    ['requestTimeout', { kind: 'requestTimeout' }],
    ['responseTooLarge', { kind: 'responseTooLarge' }],
    ['imageUnreadable', createPageAnswer('<h1>Sign in</h1>')],
  ] as const)('imports the recipe alone when its image fails as %s', async (kind, answer) => {
    device.http.answersByUrl.set(IMAGE_URL, answer);

    expect(await importUrl(PAGE_URL)).toEqual(succeedWith({ kind: 'draftStarted', imageFailure: { kind } }));
    expect(getDraft()).toMatchObject({ title: 'Lemon Rice', photos: [] });
    expect(device.files.size).toBe(0);
  });

  it('imports the recipe alone when the disk is full', async () => {
    Object.assign(device.faults, { isFileSystemFull: true, isDatabaseFull: true });

    expect(await importUrl(PAGE_URL)).toMatchObject({ value: { imageFailure: { kind: 'storageFull' } } });
    expect(getDraft()).toMatchObject({ title: 'Lemon Rice', photos: [] });
  });

  it('recognizes a saved URL with tracking parameters, without a request', async () => {
    const { id } = await seedRecipe(context, { sourceUrl: PAGE_URL });

    expect(await importUrl(` ${PAGE_URL}?utm_source=mail `)).toMatchObject({
      value: { kind: 'alreadySaved', recipe: { id } },
    });
    expect(device.http.requestedUrls).toEqual([]);
  });

  it('imports a saved URL again when duplicates are allowed', async () => {
    await seedRecipe(context, { sourceUrl: PAGE_URL });
    expect(await importUrl(PAGE_URL, { allowsDuplicate: true })).toMatchObject({
      value: { kind: 'draftStarted' },
    });
  });

  it('creates no draft when cancelled during the image request', async () => {
    device.http.answersByUrl.set(IMAGE_URL, 'pending');
    const onProgress = (stage: WebImportStage) => {
      if (stage === 'image') setImmediate(() => controller.abort());
    };

    expect(await importUrl(PAGE_URL, { onProgress })).toEqual(CANCELLED);
    expect(getDraft()).toBeNull();
  });

  it('leaves no file when cancelled while the image is stored', async () => {
    device.faults.beforeOperation = (operation) => {
      if (operation === 'fileWrite') controller.abort();
    };

    expect(await importUrl(PAGE_URL)).toEqual(CANCELLED);
    expect(getDraft()).toBeNull();
    expect(device.files.size).toBe(0);
  });

  it('does not replace a dirty draft', async () => {
    await startNewDraft(context, { sourceKind: 'paste', recipe: parseRecipeText('Toast\n2 slices bread') });

    expect(await importUrl(PAGE_URL)).toEqual(CANCELLED);
    expect(getDraft()?.title).toBe('Toast');
    expect(device.files.size).toBe(0);
  });
});
