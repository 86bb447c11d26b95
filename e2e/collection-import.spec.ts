import { createFile, createPaprikaExport, type CollectionFile } from '@tests/support/collection-files';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, type AppDriver } from './support/app-fixture';

function readPhoto(name: string) {
  return { data: readFileSync(join(__dirname, `../dev/sample-data/pictures/${name}.jpg`), 'base64') };
}

const RECIPES = [
  ['Shakshuka', 'Breakfast'],
  ['Chickpea Curry', 'Weeknight'],
  ['Blueberry Pie', 'Baking'],
  ['Greek Salad', 'Quick'],
  ['Miso Ramen', 'Soup'],
  ['Pumpkin Soup', 'Soup'],
].map(([name, category]) => ({
  name,
  servings: '4',
  categories: [category],
  photos: [readPhoto(name.toLowerCase().replace(' ', '-'))],
}));

async function openImportScreen(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton('Import a collection');
}

function chooseFile(app: AppDriver, { name, bytes }: CollectionFile) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  return app.pickFiles(/^(Choose|Import) a(nother)? file$/, file);
}

test('imports a Paprika export and reports what was added, skipped and failed', async ({ app, page }) => {
  await openImportScreen(app);
  await app.checkState('collection-import-start');
  await app.pressButton('Paprika');
  await app.checkState('collection-import-guide');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Moving from Paprika')).toBeHidden();

  await chooseFile(app, createPaprikaExport(RECIPES.slice(3)));
  await app.pressButton('Import 3 recipes');
  await expect(page.getByRole('heading', { name: '3 recipes added' })).toBeVisible();
  await app.checkState('collection-import-done');

  await chooseFile(app, createPaprikaExport(RECIPES.slice(3)));
  await expect(page.getByText('There is nothing new to add from this file.')).toBeVisible();
  await app.checkState('collection-import-nothing-new');

  const damagedRecipes = [
    { name: 'Plum Cake', ingredients: { invalid: true } },
    { name: 'Flatbread', photos: [{ data: 'AAAA' }] },
  ];
  await chooseFile(app, createPaprikaExport([...RECIPES, ...damagedRecipes]));
  await expect(page.getByRole('heading', { name: '8 recipes found' })).toBeVisible();
  await app.checkState('collection-import-preview');
  await app.pressButton('Import 4 recipes');
  await expect(page.getByText('1 photo couldn’t be read')).toBeVisible();
  await app.checkState('collection-import-report');

  await app.pressButton('Go to Library');
  await expect(page.getByText('7 recipes', { exact: true })).toBeVisible();
});

test('shows progress, asks before leaving, and resumes after Cancel or a full disk', async ({
  app,
  page,
}) => {
  await openImportScreen(app);
  await app.runDevAction('Pause after 10 file writes');
  await chooseFile(app, createPaprikaExport(RECIPES));
  await expect(page.getByText('3 recipes so far')).toBeVisible();
  await app.checkState('collection-import-reading');
  await app.runDevAction('Clear all faults');
  await expect(page.getByRole('heading', { name: '6 recipes found' })).toBeVisible();

  await app.runDevAction('Pause after 10 file writes');
  await app.pressButton('Import 6 recipes');
  await expect(page.getByText(/^Recipe [3-6] of 6$/)).toBeVisible();
  await app.checkState('collection-import-progress');
  await app.pressButton('Back');
  await app.checkState('collection-import-leave');
  await app.pressButton('Stay here');
  await app.pressButton('Cancel');
  await app.runDevAction('Clear all faults');
  await expect(page.getByRole('heading', { name: 'Import stopped' })).toBeVisible();
  await app.checkState('collection-import-cancelled');

  await app.runDevAction('Fill the disk');
  await app.pressButton('Import the rest');
  await expect(page.getByText('Not enough space; nothing was lost')).toBeVisible();
  await app.checkState('collection-import-storage-full');

  await app.runDevAction('Clear all faults');
  await app.pressButton('Try again');
  await expect(page.getByRole('heading', { name: '6 recipes added' })).toBeVisible();
});

test('explains an unknown file, then lists a long spreadsheet without mounting every row', async ({
  app,
  page,
}) => {
  await openImportScreen(app);
  await chooseFile(app, createFile('menu.pdf', '%PDF-1.7'));
  await expect(page.getByText(/doesn’t recognize this file/)).toBeVisible();
  await app.checkState('collection-import-unknown-file');
  await chooseFile(app, createFile('Backup.keepspoon', 'KEEPSPOON'));
  await expect(app.getControl('button', 'Restore a backup')).toBeVisible();
  await app.checkState('collection-import-backup-file');

  const longTitle = 'Grandmother’s slow Sunday roast with all the trimmings '.repeat(4);
  const rows = Array.from({ length: 1199 }, (_, index) => `Soup ${index + 1};1 leek`);
  const name = 'Family recipes from the blue binder, typed up over the winter (final copy).csv';
  await chooseFile(
    app,
    createFile(name, ['Name;Ingredients', `${longTitle};1 kg beef`, ...rows].join('\r\n')),
  );
  await expect(page.getByRole('heading', { name: '1,200 recipes found' })).toBeVisible();
  await app.checkState('collection-import-long-preview');

  await app.pressButton('Show all 1,200');
  await expect(page.getByText('Soup 6', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Soup \d+$/).count()).toBeLessThan(60);
  await app.checkState('collection-import-full-list');
});

test('merges a Keepspoon JSON export with its cookbooks', async ({ app, page }) => {
  const createdAt = '2026-01-01T00:00:00.000Z';
  const recipe = {
    id: 'toast',
    title: 'Cinnamon Toast',
    servings: 2,
    steps: ['Toast the bread.'],
    notes: '',
    sourceUrl: null,
    sourceKind: 'manual',
    createdAt,
    updatedAt: createdAt,
    ingredients: [],
    photos: [],
    tags: [],
  };
  const file = createFile('Keepspoon recipes.json', {
    schemaVersion: 1,
    exportedAt: createdAt,
    recipes: [recipe],
    cookbooks: [{ id: 'weeknights', name: 'Weeknights', coverPhotoUri: null, createdAt }],
    cookbookEntries: [{ cookbookId: 'weeknights', recipeId: 'toast', position: 0 }],
    mealPlanEntries: [{ id: 'monday', date: '2026-01-05', recipeId: 'toast', position: 0 }],
    settings: { unitSystem: 'original', weekStartsOn: 'monday' },
  });

  await openImportScreen(app);
  await chooseFile(app, file);
  await expect(page.getByText('1 cookbook and 1 planned meal')).toBeVisible();
  await app.checkState('collection-import-json-preview');
  await app.pressButton('Import 1 recipe');

  await expect(page.getByRole('heading', { name: '1 recipe added' })).toBeVisible();
  await app.checkState('collection-import-json-done');
});
