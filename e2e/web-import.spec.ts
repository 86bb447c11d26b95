import { expect, test, type AppDriver } from './support/app-fixture';
import { writeClipboard } from './support/clipboard';

/** Longer than the 15 seconds after which a request fails. */
const FAILURE_TIMEOUT_MS = 25_000;

const FAILURES = [
  ['unreachable', '/connection-reset', 'Couldn’t reach that site; check the address'],
  ['refused', '/status/403', 'The site refused to share this page'],
  ['not-found', '/status/404', 'There’s no page at that address'],
  ['server-error', '/status/503', 'The site is having trouble; try again later'],
  ['too-large', '/oversized-chunked', 'That page is larger than 5 MB'],
  ['not-a-page', '/not-html', 'That address is a file, not a web page'],
  ['no-recipe', '/no-recipe', 'No recipe data found; paste the text instead'],
  ['timeout', '/trickle', 'The page took more than 15 seconds to load'],
];

async function importUrl(app: AppDriver, urlText: string) {
  await app.fillField('Web address', urlText);
  await app.pressButton('Import recipe');
}

test.beforeEach(({ app }) => app.pressButton('From web page'));

test('a copied URL becomes a saved recipe with its image', async ({ app, page }) => {
  await app.checkState('web-import-empty');
  await writeClipboard(page, app.getFixtureUrl('/lemon-rice'));
  await app.pressButton('Paste the address');
  await expect(app.getControl('textbox', 'Web address')).toHaveValue(app.getFixtureUrl('/lemon-rice'));
  await app.pressButton('Import recipe');
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await app.checkState('web-import-review');
  await app.pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Lemon Rice' })).toBeVisible();
});

test('a saved page is recognized behind a redirect', async ({ app, page }) => {
  await importUrl(app, app.getFixtureUrl('/lemon-rice?utm_source=mail'));
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressButton('Add');
  await app.pressButton('From web page');
  await importUrl(app, app.getFixtureUrl('/redirect'));
  await expect(page.getByRole('alert')).toBeHidden();
  await app.checkState('web-import-already-saved');
  await app.pressButton('Open recipe');

  await expect(page.getByRole('heading', { name: 'Lemon Rice' })).toBeVisible();
});

test('a recipe whose image fails still arrives', async ({ app, page }) => {
  await importUrl(app, app.getFixtureUrl('/broken-image'));

  await expect(page.getByText('Imported without its photo')).toBeVisible();
  await expect(app.getControl('textbox', 'Title')).toHaveValue('Cucumber Salad');
  await app.checkState('web-import-without-image');
});

test('a recipe that is imported on a full disk saves once space is free', async ({ app, page }) => {
  await app.runDevAction('Fill the disk');
  await importUrl(app, app.getFixtureUrl('/lemon-rice'));
  await expect(page.getByText('Not enough space; nothing was lost')).toBeVisible();
  await app.checkState('web-import-storage-full');
  await app.runDevAction('Clear all faults');
  await app.pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Lemon Rice' })).toBeVisible();
});

test('each failed request has its own message, keeps the URL and offers Paste', async ({ app, page }) => {
  for (const [stateName, path, message] of FAILURES) {
    await importUrl(app, app.getFixtureUrl(path));

    await expect(page.getByText(message)).toBeVisible({ timeout: FAILURE_TIMEOUT_MS });
    await expect(app.getControl('textbox', 'Web address')).toHaveValue(app.getFixtureUrl(path));
    await expect(app.getControl('button', 'Paste the text instead')).toBeVisible();
    await app.checkState(`web-import-${stateName}`);
  }
});

test('an incomplete URL is refused', async ({ app, page }) => {
  await importUrl(app, 'lemon rice');

  await expect(page.getByText('Enter a full web address')).toBeVisible();
  await app.checkState('web-import-invalid-url');
});

test('a clipboard without a URL is reported', async ({ app, page }) => {
  await writeClipboard(page, '2 cups rice');
  await app.pressButton('Paste the address');

  await expect(page.getByText('What you copied isn’t a full web address')).toBeVisible();
  await app.checkState('web-import-clipboard-without-url');
});

test('offline, the text can be pasted with the URL as its source', async ({ app, page, context }) => {
  await context.setOffline(true);
  await importUrl(app, app.getFixtureUrl('/lemon-rice'));
  await expect(page.getByText("You're offline; web import needs a connection")).toBeVisible();
  await app.checkState('web-import-offline');
  await app.pressButton('Paste the text instead');
  await app.checkState('paste-import-with-source');
  await app.fillField('Recipe text', 'Lemon Rice\n2 cups rice\nBoil the rice.');
  await app.pressButton('Parse');

  await expect(app.getControl('textbox', 'Source address')).toHaveValue(app.getFixtureUrl('/lemon-rice'));
});

test('a slow page can be cancelled', async ({ app }) => {
  await importUrl(app, app.getFixtureUrl('/trickle'));
  await app.pressButton('Cancel');

  await expect(app.getControl('button', 'Import recipe')).toBeEnabled();
});

test('progress shows while the image is stored', async ({ app, page }) => {
  await app.runDevAction('Pause file writes');
  await importUrl(app, app.getFixtureUrl('/lemon-rice'));

  await expect(page.getByRole('progressbar', { name: 'Getting the photo' })).toBeVisible();
  await app.checkState('web-import-progress');
});
