import { expect, test } from './support/app-fixture';
import { writeClipboard } from './support/clipboard';

const AUTOSAVE_DELAY_MS = 2000;

test.describe('after a reload during the review of a shared page', () => {
  test.beforeEach(async ({ app, page }) => {
    await writeClipboard(page, `Lemon Rice\n${app.getFixtureUrl('/lemon-rice')}`);
    await app.runDevAction('Share the clipboard into the app');
    await expect(app.getControl('textbox', 'Title')).toHaveValue('Lemon Rice');
    await page.reload();
    await expect(page.getByText('No recipes yet — add your first')).toBeVisible();
    await expect(app.getControl('button', 'Resume draft')).toBeVisible();
  });

  test('the draft resumes with its photo', async ({ app, page }) => {
    await app.checkState('draft-first-run');
    await app.pressButton('Resume draft');

    await expect(app.getControl('textbox', 'Title')).toHaveValue('Lemon Rice');
    await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  });

  test('the draft is discarded after a confirmation', async ({ app, page }) => {
    await app.pressButton('Discard draft');
    await app.checkState('draft-discard');
    await app.pressButton('Discard');

    await expect(page.getByText('Lemon Rice')).toHaveCount(0);
  });

  test('adding another recipe asks about the draft', async ({ app, page }) => {
    await app.runDevAction('Load 12 sample recipes');
    await expect(page.getByTestId('recipe-card').first()).toBeVisible();
    await app.checkState('draft-library');
    await app.pressButton('Add');
    await app.pressButton('Manual');
    await app.checkState('draft-guard');
    await app.pressButton('Discard it and continue');

    await expect(app.getControl('textbox', 'Title')).toHaveValue('');
  });

  test('an edit whose recipe is deleted resumes as a new recipe', async ({ app, page }) => {
    for (const name of ['Resume draft', 'Save', /^Edit/]) await app.pressButton(name);
    await app.fillField('Title', 'Lime Rice');
    await page.waitForTimeout(AUTOSAVE_DELAY_MS);
    await page.reload();
    await expect(page.getByText('Unsaved changes')).toBeVisible();
    await app.checkState('draft-of-saved-recipe');
    for (const name of ['Lemon Rice', 'More', 'Delete recipe', 'Delete']) await app.pressButton(name);
    await app.pressButton('Resume draft');

    await expect(app.getControl('heading', 'New recipe')).toBeVisible();
    await expect(app.getControl('textbox', 'Title')).toHaveValue('Lime Rice');
    await app.checkState('draft-resumed-as-new');
  });
});

test('a share waits until the open draft is saved', async ({ app }) => {
  await app.pressButton('Manual');
  await app.fillField('Title', 'Plum cake with brown butter and cardamom, '.repeat(5).slice(0, 200));
  await app.runDevAction('Share text into the app');
  await app.checkState('share-over-draft');
  await app.pressButton('Resume draft');
  await app.pressButton('Save');

  await expect(app.getControl('textbox', 'Recipe text')).toHaveValue(/^Garlic Toast/);
});

test('a share waits until the open sheet is closed', async ({ app, page }) => {
  await app.runDevAction('Load 12 sample recipes');
  await app.pressButton('Add');
  await app.checkState('add-menu');
  await app.runDevAction('Share text into the app');
  await app.checkState('share-over-sheet');
  await page.keyboard.press('Escape');

  await expect(app.getControl('textbox', 'Recipe text')).toHaveValue(/^Garlic Toast/);
});

test('a shared image becomes a source photo', async ({ app, page }) => {
  await app.runDevAction('Share an image into the app');

  await expect(page.getByText('Source photo', { exact: true })).toBeVisible();
  await app.checkState('share-image');
});

test('shared text over the limit is refused', async ({ app, page }) => {
  await writeClipboard(page, 'rice '.repeat(40_001));
  await app.runDevAction('Share the clipboard into the app');

  await expect(page.getByText('more than 200,000 characters')).toBeVisible();
  await app.checkState('share-too-long');
});
