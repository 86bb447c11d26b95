import type { Browser } from '@playwright/test';
import { expect, test, type AppDriver } from './support/app-fixture';
import { createCookbook, pickRecipes } from './support/cookbook-actions';

const LONGEST_NAME = 'Everything that Grandma Rosalind cooked for the long summer holidays by the lake';

async function openPdfExport(app: AppDriver) {
  await app.runDevAction('Restart unlocked');
  await app.openTab('Settings');
  await app.pressButton('Export & Backup');
  await app.pressButton('Print / PDF');
}

/** Prints the HTML of a book with Chromium, the engine of Android's WebView. */
async function printBook(browser: Browser, html: string) {
  const page = await browser.newPage();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.setContent(html);
  const imageCount = await page.locator('img, image').count();
  const pageCount = (await page.pdf({ preferCSSPageSize: true }))
    .toString('latin1')
    .match(/\/Type \/Page\b/g).length;
  await page.close();
  return { pageCount, imageCount, requestUrls };
}

test('the sample recipes print as a cover, the contents and one page each', async ({ app, browser }) => {
  await app.runDevAction('Load 12 sample recipes');
  await openPdfExport(app);
  await app.checkState('pdf-options');

  const { buffer } = await app.receiveFile('Share PDF');

  expect(await printBook(browser, buffer.toString())).toEqual({
    pageCount: 14,
    imageCount: 13,
    requestUrls: [],
  });
});

test.describe('with the edge-case recipes', () => {
  test.beforeEach(({ app }) => app.runDevAction('Load edge-case recipes'));

  test('a book without photos keeps only the recipe that is a photo', async ({ app, browser }) => {
    await openPdfExport(app);
    await app.pressControl('radio', 'Without photos');
    await app.checkState('pdf-without-photos');

    const { buffer } = await app.receiveFile('Print');

    expect(await printBook(browser, buffer.toString())).toEqual({
      pageCount: 6,
      imageCount: 1,
      requestUrls: [],
    });
  });

  test('a cookbook is preselected and names the file', async ({ app, page }) => {
    await app.runDevAction('Restart unlocked');
    await app.openTab('Cookbooks');
    await createCookbook(app, 'Someday');
    await app.pressButton('Back');
    await createCookbook(app, LONGEST_NAME);
    await app.pressButton('Add recipes');
    await pickRecipes(app, page, ['Wilhelmina']);
    await app.pressButton('Export PDF');
    await expect(page.getByText('Added 1 recipe')).toBeHidden();
    await app.checkState('pdf-cookbook');

    expect((await app.receiveFile('Share PDF')).name).toMatch(/^Everything that Grandma Rosalind/);

    await app.pressButton(LONGEST_NAME);
    await app.checkState('pdf-choose-recipes');
    await app.pressControl('radio', 'Someday');
    await expect(app.getControl('button', 'Share PDF')).toBeDisabled();
    await app.checkState('pdf-empty-cookbook');
  });

  test('Cancel returns to the options', async ({ app, page }) => {
    await openPdfExport(app);
    await app.runDevAction('Pause file writes');
    await app.pressButton('Print');
    await expect(page.getByRole('progressbar', { name: 'Making your book' })).toBeVisible();
    await app.checkState('pdf-progress');

    await app.pressButton('Cancel');

    await expect(app.getControl('button', 'Print')).toBeEnabled();
  });

  test('unreadable photos are counted in a banner', async ({ app, page }) => {
    await app.runDevAction('Delete photo files');
    // The page caches decoded images until it reloads.
    await page.reload();
    await openPdfExport(app);

    await app.receiveFile('Share PDF');

    await expect(page.getByText('2 photos couldn’t be read and were left out.')).toBeVisible();
    await app.checkState('pdf-missing-photos');
  });

  test('a full disk shows a failure', async ({ app, page }) => {
    await openPdfExport(app);
    await app.runDevAction('Fill the disk');
    await app.pressButton('Share PDF');

    await expect(page.getByText('Not enough space; nothing was lost')).toBeVisible();
    await app.checkState('pdf-failure');
  });
});

test('a long book has a hint about its smaller photos', async ({ app, page }) => {
  await app.runDevAction('Load 1,000 generated recipes');
  await openPdfExport(app);

  await expect(page.getByText('Photos are smaller in a book this long')).toBeInViewport({ ratio: 1 });
  await app.checkState('pdf-long-book');
});

test('an empty collection shows a skeleton, then the empty state', async ({ app, page }) => {
  await app.runDevAction('Restart unlocked');
  await app.openTab('Settings');
  await app.pressButton('Export & Backup');
  await app.runDevAction('Pause database reads');
  await app.pressButton('Print / PDF');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.checkState('pdf-loading');

  await app.runDevAction('Clear all faults');

  await expect(page.getByText('Nothing to print yet')).toBeVisible();
  await app.checkState('pdf-empty');
});
