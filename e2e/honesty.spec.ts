import type { BrowserContext, Page, Request } from '@playwright/test';
import { createFile } from '@tests/support/collection-files';
import { test as appTest, expect, type AppDriver } from './support/app-fixture';
import { createCookbook, pickRecipes } from './support/cookbook-actions';
import { getPicturePath } from './support/editor-driver';

const PASSPHRASE = 'tomato-42';
const KEY_DERIVATION = { timeout: 60_000 };
const LONG_PRESS = { delay: 800 };
const IN_MEMORY_PROTOCOLS = ['blob:', 'data:'];
// The preview's service worker answers /device-files/, which holds the photos, from the Cache API.
const APP_FILE_PATH = /^\/(|favicon\.ico|file-service-worker\.js|(_expo|assets|device-files)\/.+)$/;

function isAppFileRequest(request: Request) {
  const { protocol, origin, pathname, search } = new URL(request.url());
  if (IN_MEMORY_PROTOCOLS.includes(protocol)) return true;
  const hasPayload = request.method() !== 'GET' || search !== '';
  return origin === process.env.PREVIEW_ORIGIN && APP_FILE_PATH.test(pathname) && !hasPayload;
}

/** Returns a live list with the URL of each WebSocket, and of each request that is not for an app file. */
function recordExternalUrls(context: BrowserContext) {
  const urls: string[] = [];
  context.on('request', (request) => {
    if (!isAppFileRequest(request)) urls.push(request.url());
  });
  context.on('page', (page) => page.on('websocket', (socket) => urls.push(socket.url())));
  return urls;
}

const test = appTest.extend<{ externalUrls: string[] }>({
  // An automatic fixture is set up before `app`, so the recording includes the app's start.
  externalUrls: [({ context }, runTest) => runTest(recordExternalUrls(context)), { auto: true }],
});

async function saveRecipe(app: AppDriver, title: string) {
  await app.fillField('Title', title);
  await app.pressButton('Save');
  await expect(app.getControl('heading', title)).toBeVisible();
  await app.pressButton('Back');
}

async function startRecipe(app: AppDriver, optionTitle: string) {
  await app.pressButton('Add');
  await app.pressButton(optionTitle);
}

async function addRecipes(app: AppDriver, page: Page) {
  await app.pressButton('Manual');
  await app.fillField('Servings', '4');
  await app.fillField('Ingredient 1', '1 lb flour');
  await app.fillField('Source address', app.getFixtureUrl('/lemon-rice'));
  await saveRecipe(app, 'Flatbread');

  await startRecipe(app, 'Paste');
  await app.fillField('Recipe text', `Dal\n\n1 cup lentils\n\nBoil.\n\n${app.getFixtureUrl('/microdata')}`);
  await app.pressButton('Parse');
  await saveRecipe(app, 'Dal');

  await startRecipe(app, 'From photo');
  await app.pickFiles('Choose from gallery', getPicturePath('recipe-card'));
  await saveRecipe(app, 'Plum Cake');

  await startRecipe(app, 'From photo');
  await app.pressButton('Take photos');
  await app.pressButton('Take photo');
  await expect(page.getByLabel('1 photo taken')).toBeVisible();
  await app.pressButton('Done');
  await saveRecipe(app, 'Waffles');
}

async function findAndScaleRecipe(app: AppDriver, page: Page) {
  await page.getByRole('searchbox').fill('flour');
  await expect(page.getByText('1 of 4 recipes')).toBeVisible();
  await app.pressButton('Flatbread');
  await app.pressButton('4 servings');
  await app.pressButton('×2');
  await expect(page.getByText('2 lb flour')).toBeVisible();
}

async function purchaseAndConvertUnits(app: AppDriver, page: Page) {
  await app.pressControl('radio', 'Metric');
  await app.pressButton('Unlock for $9.99');
  await app.pressButton('Continue');
  await expect(page.getByText('907.2 g flour')).toBeVisible();
  await page.reload();
}

async function organizeRecipes(app: AppDriver, page: Page) {
  await app.getControl('button', 'Flatbread').click(LONG_PRESS);
  await app.pressButton('Select all');
  await app.pressButton('Add tags');
  await app.fillField('Add tag', 'quick,');
  await app.pressButton('Add tags');
  await expect(app.getControl('checkbox', 'quick, 4 recipes')).toBeVisible();

  await app.openTab('Cookbooks');
  await createCookbook(app, 'Weeknights');
  await app.pressButton('Add recipes');
  await pickRecipes(app, page, ['Flatbread', 'Plum Cake']);
  await expect(page.getByTestId('cookbook-recipe')).toHaveCount(2);
  await app.pressButton('Back');

  await app.openTab('Meal Plan');
  await app.pressButton(/^Plan today/);
  await pickRecipes(app, page, ['Flatbread']);
  await expect(app.getControl('button', /^Remove Flatbread/)).toBeVisible();
}

async function exportRecipes(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton('Export & Backup');
  const files = [await app.receiveFile('Export CSV'), await app.receiveFile('Export JSON')];
  await app.pressButton('Print / PDF');
  files.push(await app.receiveFile('Share PDF'));
  await app.pressButton('Back');
  for (const { buffer } of files) expect(buffer.toString()).toContain('Flatbread');
}

async function createBackup(app: AppDriver, page: Page) {
  await app.pressButton('Create encrypted backup');
  await app.fillField('Passphrase', PASSPHRASE);
  await app.fillField('Repeat passphrase', PASSPHRASE);
  await app.pressButton('Create backup');
  await expect(app.getControl('button', 'Save to…')).toBeVisible(KEY_DERIVATION);
  const backupFile = await app.receiveFile('Save to…');
  await expect(page.getByText('Backup saved')).toBeVisible();
  await app.pressButton('Back');
  return backupFile;
}

async function deleteAllData(app: AppDriver, page: Page) {
  await app.pressButton('Delete all data');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await app.openTab('Library');
}

async function restoreBackup(app: AppDriver, backupFile: Awaited<ReturnType<typeof createBackup>>) {
  await app.pressButton('Restore a backup or import a collection');
  await app.pressButton('Restore backup');
  await app.pickFiles('Choose backup file', backupFile);
  await app.fillField('Passphrase', PASSPHRASE);
  await app.pressButton('Open backup');
  await app.getControl('button', 'Restore everything').click(KEY_DERIVATION);
  await app.pressButton('Go to Library');
}

async function importCollection(app: AppDriver) {
  const { name, bytes } = createFile('recipes.json', {
    '@type': 'Recipe',
    name: 'Lemon Rice',
    recipeIngredient: ['2 cups rice'],
    url: app.getFixtureUrl('/sections'),
    image: app.getFixtureUrl('/images/lemon-rice.jpg'),
  });
  await app.openTab('Settings');
  await app.pressButton('Import a collection');
  await app.pickFiles('Choose a file', { name, mimeType: 'application/json', buffer: Buffer.from(bytes) });
  await app.pressButton('Import 1 recipe');
  await app.pressButton('Go to Library');
}

test('no feature other than web import makes a network request', async ({ app, page, externalUrls }) => {
  test.slow();
  await addRecipes(app, page);
  await findAndScaleRecipe(app, page);
  await purchaseAndConvertUnits(app, page);
  await organizeRecipes(app, page);
  await exportRecipes(app);
  const backupFile = await createBackup(app, page);
  await deleteAllData(app, page);
  await restoreBackup(app, backupFile);
  await importCollection(app);
  await expect(page.getByText('5 recipes', { exact: true })).toBeVisible();

  expect(externalUrls).toEqual([]);
});

test('the recording includes the requests of the page and of its workers', async ({
  app,
  page,
  context,
  externalUrls,
}) => {
  const [databaseWorker] = page.workers();
  const [serviceWorker] = context.serviceWorkers();

  for (const [scopeName, scope] of Object.entries({ page, databaseWorker, serviceWorker })) {
    const url = app.getFixtureUrl(`/status/200?scope=${scopeName}`);
    await scope.evaluate(async (requestUrl) => void (await fetch(requestUrl)), url);

    await expect.poll(() => externalUrls).toContain(url);
  }
});
