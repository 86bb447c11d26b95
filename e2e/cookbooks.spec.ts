import type { Page } from '@playwright/test';
import { expect, test, type AppDriver } from './support/app-fixture';
import { createCookbook, pickRecipes } from './support/cookbook-actions';

const LONG_PRESS = { delay: 800 };
const WEEKNIGHT_TITLES = ['Shakshuka', 'Miso Ramen', 'Greek Salad'];
const LONGEST_NAME = 'Everything that Grandma Rosalind cooked for the long summer holidays by the lake';

function listRecipeTitles(page: Page) {
  return page
    .getByTestId('cookbook-recipe')
    .evaluateAll((rows) => rows.map((row) => row.innerText.split('\n')[0]));
}

async function dragRow(page: Page, sourceIndex: number, targetIndex: number, testId = 'drag-handle') {
  const source = await page.getByTestId(testId).nth(sourceIndex).boundingBox();
  const target = await page.getByTestId(testId).nth(targetIndex).boundingBox();
  const centerX = source.x + source.width / 2;
  await page.mouse.move(centerX, source.y + source.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS.delay);
  await page.mouse.move(centerX, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

async function openCookbooks(app: AppDriver, dataAction?: string) {
  if (dataAction !== undefined) await app.runDevAction(dataAction);
  await app.runDevAction('Restart unlocked');
  await app.openTab('Cookbooks');
}

async function buildCookbook(app: AppDriver, page: Page, name: string, titles: string[]) {
  await createCookbook(app, name);
  await app.pressButton('Add recipes');
  await pickRecipes(app, page, titles);
}

test.describe('with a cookbook of three recipes', () => {
  test.beforeEach(async ({ app, page }) => {
    await openCookbooks(app, 'Load 12 sample recipes');
    await buildCookbook(app, page, 'Weeknights', WEEKNIGHT_TITLES);
    await expect.poll(() => listRecipeTitles(page)).toEqual(WEEKNIGHT_TITLES);
    await expect(page.getByText('Added 3 recipes')).toBeHidden();
  });

  test('acceptance 7: a dragged order is kept after a reload', async ({ app, page }) => {
    const expectedTitles = ['Greek Salad', 'Shakshuka', 'Miso Ramen'];
    await app.checkState('cookbook-detail');

    await dragRow(page, 2, 0);
    await expect.poll(() => listRecipeTitles(page)).toEqual(expectedTitles);
    await app.checkState('cookbook-reordered');
    await page.reload();
    await app.openTab('Cookbooks');
    await app.pressButton('Weeknights');

    await expect.poll(() => listRecipeTitles(page)).toEqual(expectedTitles);
  });

  test('a long press drags a row, also after an earlier drag', async ({ page }) => {
    await dragRow(page, 0, 1);
    await expect.poll(() => listRecipeTitles(page)).toEqual(['Miso Ramen', 'Shakshuka', 'Greek Salad']);

    await dragRow(page, 0, 2, 'cookbook-recipe');

    await expect.poll(() => listRecipeTitles(page)).toEqual(['Shakshuka', 'Greek Salad', 'Miso Ramen']);
  });

  test('the options of a recipe move and remove it', async ({ app, page }) => {
    await app.pressButton('Options for Shakshuka');
    await app.checkState('cookbook-recipe-options');
    await app.pressButton('Move to bottom');
    await app.pressButton('Options for Miso Ramen');
    await app.pressButton('Remove from cookbook');

    await expect.poll(() => listRecipeTitles(page)).toEqual(['Greek Salad', 'Shakshuka']);
    await app.checkState('cookbook-recipe-removed');
  });

  test('the picker keeps its selection through a search and a full disk', async ({ app, page }) => {
    await app.pressButton('Add recipes');
    await app.pressControl('checkbox', 'Chickpea Curry');
    await expect(app.getControl('checkbox', 'Greek Salad')).toBeDisabled();
    await app.checkState('picker-selection');
    await page.getByRole('dialog').getByRole('searchbox').fill('haggis');
    await app.checkState('picker-no-results');
    await page.getByRole('dialog').getByRole('searchbox').clear();
    await app.runDevAction('Fill the disk');
    await app.pressButton('Add 1 recipe');
    await expect(page.getByText('Not enough space; nothing was lost')).toBeVisible();
    await app.checkState('picker-failure');
    await app.runDevAction('Clear all faults');
    await app.pressButton('Add 1 recipe');

    await expect.poll(() => listRecipeTitles(page)).toEqual([...WEEKNIGHT_TITLES, 'Chickpea Curry']);
  });

  test('the cover comes from a recipe photo or the gallery', async ({ app, page }) => {
    await app.pressButton('Change cover');
    await app.pressControl('radio', /^Miso Ramen/);
    await expect(page.getByText('Cover changed')).toBeVisible();
    await expect(page.getByText('Cover changed')).toBeHidden();
    await app.pressButton('Change cover');
    await expect(app.getControl('radio', /^Miso Ramen/)).toBeChecked();
    await app.checkState('cookbook-cover-sheet');

    await app.runDevAction('Deny photo access');
    await app.pressButton('Choose from gallery');
    await expect(app.getControl('button', 'Open Settings')).toBeVisible();
    await app.checkState('cookbook-cover-denied');
    await app.runDevAction('Clear all faults');
    await app.pickFiles('Choose from gallery', 'dev/sample-data/pictures/pumpkin-soup.jpg');

    await expect(page.getByRole('dialog')).toBeHidden();
    await app.checkState('cookbook-gallery-cover');
    await app.pressButton('Change cover');
    await expect(app.getControl('radio', 'Current cover')).toBeChecked();
    await app.checkState('cookbook-cover-current');
  });

  test('a bulk move to a new cookbook can take recipes out of their old one', async ({ app, page }) => {
    await app.pressButton('Back');
    await app.openTab('Library');
    await app.getControl('button', 'Shakshuka').click(LONG_PRESS);
    await app.pressControl('checkbox', 'Buttermilk Pancakes');
    await app.pressButton('Cookbook');
    await createCookbook(app, 'Breakfast');
    await expect(app.getControl('radio', 'Breakfast')).toBeChecked();
    await app.checkState('cookbooks-move');
    await app.pressButton('Move');
    await app.checkState('cookbooks-move-choice');
    await app.pressButton('Remove from there');
    await app.openTab('Cookbooks');

    await expect(app.getControl('button', 'Weeknights, 2 recipes')).toBeVisible();
    await expect(app.getControl('button', 'Breakfast, 2 recipes')).toBeVisible();
  });

  test('a recipe shows its cookbooks and can start a new one', async ({ app }) => {
    await app.pressButton('Miso Ramen');
    await app.pressButton('Add to cookbook, Weeknights');
    await createCookbook(app, 'Soups');
    await expect(app.getControl('checkbox', 'Soups')).toBeChecked();
    await app.checkState('cookbooks-add-recipe');
    await app.pressButton('Done');

    await expect(app.getControl('button', 'Add to cookbook, 2 cookbooks')).toBeVisible();
  });

  test('the grid shows a mosaic for each count of photos', async ({ app, page }) => {
    await app.pressButton('Back');
    for (const [name, titles] of Object.entries({
      Baking: ['Blueberry Pie', 'Chocolate Chip Cookies', 'Margherita Pizza', 'Buttermilk Pancakes'],
      'Sunday lunch': ['Salmon with Asparagus', 'Pumpkin Soup'],
      'Something spicy': ['Chickpea Curry'],
    })) {
      await buildCookbook(app, page, name, titles);
      await app.pressButton('Back');
    }
    await createCookbook(app, 'Holidays');
    await expect(page.getByText('No recipes here yet')).toBeVisible();
    await app.pressButton('Back');

    await expect(page.getByText('5 cookbooks')).toBeVisible();
    await expect(page.getByText('Added 1 recipe')).toBeHidden();
    await app.checkState('cookbooks-grid');
  });
});

test('a cookbook is created, renamed and deleted', async ({ app, page }) => {
  await openCookbooks(app);
  await expect(page.getByText('Start your first cookbook')).toBeVisible();
  await app.checkState('cookbooks-empty');
  await createCookbook(app, 'Baking');
  await expect(page.getByText('No recipes here yet')).toBeVisible();
  await app.checkState('cookbook-empty');
  await app.pressButton('Add recipes');
  await expect(page.getByText('No recipes to choose from')).toBeVisible();
  await app.checkState('picker-empty');
  await app.pressButton('Done');
  await app.pressButton('Cookbook options');
  await app.pressButton('Change cover');
  await app.checkState('cookbook-cover-no-photos');
  await app.pressButton('Cancel');
  await app.pressButton('Back');

  await createCookbook(app, 'BAKING');
  await expect(page.getByText('You already have a cookbook with this name')).toBeVisible();
  await app.checkState('cookbooks-name-taken');
  await app.pressButton('Cancel');

  await app.pressButton('Baking');
  await app.pressButton('Cookbook options');
  await app.checkState('cookbook-options');
  await app.pressButton('Rename');
  await app.fillField('Name', 'Cakes');
  await app.checkState('cookbook-rename');
  await app.pressButton('Save');
  await app.pressButton('Cookbook options');
  await app.pressButton('Delete cookbook');
  await expect(page.getByText('Delete “Cakes”?')).toBeVisible();
  await app.checkState('cookbook-delete');
  await app.pressButton('Delete');

  await expect(page.getByText('Start your first cookbook')).toBeVisible();
});

test('the grid, a cookbook and the picker show a skeleton while they load', async ({ app, page }) => {
  async function checkLoadingState(stateName: string) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await app.checkState(stateName);
    await app.runDevAction('Clear all faults');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  }

  await app.runDevAction('Restart unlocked');
  await expect(app.getControl('tab', 'Cookbooks')).toBeVisible();
  await app.runDevAction('Pause database reads');
  await app.openTab('Cookbooks');
  await checkLoadingState('cookbooks-loading');
  await createCookbook(app, 'Baking');
  await app.pressButton('Back');
  await app.runDevAction('Pause database reads');
  await app.pressButton('Baking');
  await checkLoadingState('cookbook-loading');
  await app.runDevAction('Load edge-case recipes');
  await app.openTab('Cookbooks');
  await app.pressButton('Baking');
  await expect(page.getByText('No recipes here yet')).toBeVisible();
  await app.runDevAction('Pause database reads');
  await app.pressButton('Add recipes');
  await checkLoadingState('picker-loading');
});

test('a refund locks an open cookbook', async ({ app }) => {
  await openCookbooks(app);
  await createCookbook(app, 'Baking');
  await expect(app.getControl('button', 'Add recipes')).toBeVisible();

  await app.runDevAction('Refund the purchase');

  await expect(app.getControl('button', 'Restore purchases')).toBeVisible();
  await expect(app.getControl('button', 'Add recipes')).toBeHidden();
  await app.checkState('cookbook-locked');
});

test('the longest name and title fit', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await app.runDevAction('Restart unlocked');
  await app.getControl('button', 'Toast').click(LONG_PRESS);
  await app.pressButton('Select all');
  await app.pressButton('Cookbook');
  await app.checkState('cookbooks-move-empty');
  await createCookbook(app, LONGEST_NAME);
  await app.checkState('cookbooks-move-edge-cases');
  await app.pressButton('Move');
  await app.openTab('Cookbooks');
  await expect(page.getByRole('alert')).toBeHidden();
  await app.checkState('cookbooks-edge-cases');
  await app.pressButton(LONGEST_NAME);

  await expect(page.getByRole('heading', { name: LONGEST_NAME })).toBeVisible();
  await app.checkState('cookbook-edge-cases');
});

test('a cookbook of 1,000 recipes mounts fewer than 60 rows', async ({ app, page }) => {
  await app.runDevAction('Load 1,000 generated recipes');
  await app.runDevAction('Restart unlocked');
  await page.getByTestId('recipe-card').first().click(LONG_PRESS);
  await app.pressButton('Select all');
  await app.pressButton('Cookbook');
  await createCookbook(app, 'Everything');
  await app.pressButton('Move');
  await app.openTab('Cookbooks');
  await app.pressButton('Everything, 1,000 recipes');
  await page.getByTestId('cookbook-recipe').first().hover();

  const seenTitles = new Set();
  for (let scrollCount = 0; scrollCount < 15; scrollCount += 1) {
    await page.mouse.wheel(0, 700);
    await page.waitForTimeout(300);
    const titles = await listRecipeTitles(page);
    expect(titles.length).toBeLessThan(60);
    titles.forEach((title) => seenTitles.add(title));
  }

  expect(seenTitles.size).toBeGreaterThan(60);
  await app.checkState('cookbook-scrolled');
});
