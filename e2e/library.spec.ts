import { expect, test } from './support/app-fixture';

test('a fresh install shows the first-run screen', async ({ app, page }) => {
  await expect(page.getByText('No recipes yet — add your first')).toBeVisible();
  await app.checkState('library-first-run');

  await app.pressButton('Restore a backup or import a collection');
  await app.checkState('library-restore-or-import');
});

test.describe('with the sample recipes', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.runDevAction('Load 12 sample recipes');
    await expect(page.getByText('12 recipes')).toBeVisible();
    await expect(app.getControl('button', 'Shakshuka')).toBeVisible();
  });

  test('search finds a recipe without its accent', async ({ app, page }) => {
    await app.checkState('library-list');
    await page.getByRole('searchbox').fill('rosti');

    await expect(page.getByTestId('recipe-card')).toHaveText([/Rösti with Fried Egg/]);
    await app.checkState('library-search');
  });

  test('a search without results offers the whole library again', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('marzipan');
    await app.checkState('library-no-results');
    await app.pressButton('Show all recipes');

    await expect(page.getByText('12 recipes', { exact: true })).toBeVisible();
  });

  test('a tag chip narrows the grid', async ({ app, page }) => {
    await app.pressButton('Show as grid');
    await app.checkState('library-grid');
    await app.pressControl('checkbox', /^quick,/);

    await expect(page.getByText(/^\d of 12 recipes$/)).toBeVisible();
    await app.checkState('library-tag-filter');
  });

  test('the sort order survives a reload', async ({ app, page }) => {
    await app.pressButton('Sort');
    await app.checkState('library-sort');
    await app.pressControl('radio', 'Title');
    await expect.poll(app.listCardTitles).toHaveProperty('0', 'Blueberry Pie');
    await page.reload();

    await expect.poll(app.listCardTitles).toHaveProperty('0', 'Blueberry Pie');
  });

  test('dragging a sheet down closes it', async ({ app, page }) => {
    await app.pressButton('Sort');
    await page.getByRole('heading', { name: 'Sort by' }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 830, { steps: 12 });
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a skeleton shows while the library loads', async ({ app, page }) => {
    await app.runDevAction('Restart with database reads paused');

    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await app.checkState('library-loading');
  });
});

test('the library shows edge-case recipes in both layouts', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await app.checkState('library-edge-cases-list');
  await app.pressButton('Show as grid');

  await expect(page.getByTestId('recipe-card')).toHaveCount(4);
  await app.checkState('library-edge-cases-grid');
});
