import { expect, test } from './support/app-fixture';

const LONG_PRESS = { delay: 800 };

test.describe('with two recipes selected', () => {
  test.beforeEach(async ({ app }) => {
    await app.runDevAction('Load 12 sample recipes');
    await app.runDevAction('Restart unlocked');
    await app.getControl('button', 'Shakshuka').click(LONG_PRESS);
    await app.pressControl('checkbox', 'Buttermilk Pancakes');
  });

  test('adding a tag creates its chip', async ({ app }) => {
    await app.checkState('selection-list');
    await app.pressButton('Add tags');
    await app.fillField('Add tag', 'brunch,');
    await app.checkState('selection-add-tags');
    await app.pressButton('Add tags');

    await expect(app.getControl('checkbox', 'brunch, 2 recipes')).toBeAttached();
    await app.checkState('selection-tags-added');
  });

  test('removing a tag lowers its count', async ({ app, page }) => {
    await app.pressButton('Remove tags');
    await page.getByRole('dialog').getByRole('checkbox', { name: 'breakfast' }).click();
    await app.checkState('selection-remove-tags');
    await app.pressButton('Remove tags');
    await page.getByRole('searchbox').fill('breakfast');

    await expect(page.getByText('1 of 12 recipes')).toBeVisible();
  });

  test('deleting includes a recipe that the filter hides', async ({ app, page }) => {
    await page.getByRole('searchbox').fill('pancakes');
    await expect(page.getByTestId('recipe-card')).toHaveCount(1);
    await app.pressButton('Delete');
    await app.checkState('selection-delete');
    await app.pressButton('Delete');

    await expect(page.getByText('0 of 10 recipes')).toBeVisible();
  });
});

test('a selection without tags has none to remove', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await app.runDevAction('Restart unlocked');
  await app.pressButton('Show as grid');
  await app.getControl('button', 'Toast').click(LONG_PRESS);
  await app.checkState('selection-grid');
  await app.pressButton('Remove tags');

  await expect(page.getByText('No tags to remove')).toBeVisible();
  await app.checkState('selection-no-tags');
});
