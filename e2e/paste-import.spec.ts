import { expect, test } from './support/app-fixture';
import { writeClipboard } from './support/clipboard';

const RECIPE_TEXT = `Aunt Mira’s Plum Cake
Serves 8

Ingredients
- 6 ripe plums
- 1 1/2 cups flour
- 2 eggs
- 100 g butter

Method
1. Halve and stone the plums.
2. Beat the butter, eggs and flour to a thick batter.
3. Press in the plums and bake at 180°C for 40 minutes.`;

test.beforeEach(({ app }) => app.pressButton('Paste'));

test('text from the clipboard becomes a saved recipe', async ({ app, page }) => {
  await app.checkState('paste-import-empty');
  await writeClipboard(page, RECIPE_TEXT);
  await app.pressButton('Paste from clipboard');
  await expect(app.getControl('textbox', 'Recipe text')).toHaveValue(RECIPE_TEXT);
  await app.checkState('paste-import-filled');
  await app.pressButton('Parse');
  await app.checkState('paste-import-review');
  await app.pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Aunt Mira’s Plum Cake' })).toBeVisible();
  await expect(page.getByText('Halve and stone the plums.')).toBeVisible();
});

test('an empty clipboard is reported', async ({ app, page }) => {
  await writeClipboard(page, '');
  await app.pressButton('Paste from clipboard');

  await expect(page.getByText('Nothing to paste')).toBeVisible();
  await app.checkState('paste-import-clipboard-empty');
});

test('Parse without text asks for a recipe', async ({ app, page }) => {
  await app.pressButton('Parse');

  await expect(page.getByText('Paste or type a recipe first')).toBeVisible();
  await app.checkState('paste-import-blank');
});

test('text over the limit is refused and the earlier text stays', async ({ app, page }) => {
  await app.fillField('Recipe text', RECIPE_TEXT);
  await app.fillField('Recipe text', 'rice '.repeat(40_001));

  await expect(page.getByText('more than 200,000 characters')).toBeVisible();
  await expect(app.getControl('textbox', 'Recipe text')).toHaveValue(RECIPE_TEXT);
  await app.checkState('paste-import-too-long');
});

test('a bare URL is offered to web import', async ({ app }) => {
  await app.fillField('Recipe text', app.getFixtureUrl('/microdata'));
  await app.checkState('paste-import-bare-url');
  await app.pressButton('Import from web page');

  await expect(app.getControl('textbox', 'Title')).toHaveValue('Tomato Soup');
});

test('closing with text asks first', async ({ app, page }) => {
  await app.fillField('Recipe text', RECIPE_TEXT);
  await app.pressButton('Close');
  await app.checkState('paste-import-discard');
  await app.pressButton('Discard text');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
