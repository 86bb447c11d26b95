import { expect, test } from './support/app-fixture';

test('changes the preferences and keeps them after a restart', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.checkState('settings-free');

  await app.pressButton('About & privacy');
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await app.checkState('settings-about');
  await app.pressButton('Back');

  await app.pressButton('Default units');
  await app.pressButton(/^Unlock for/);
  await app.pressButton('Continue');
  await app.checkState('settings-default-units');
  await app.pressControl('radio', 'Metric');
  await app.checkState('settings-unlocked');

  await app.pressButton('Appearance');
  await app.checkState('settings-appearance');
  await app.pressControl('radio', 'Dark');

  await app.runDevAction('Restart the app');
  await app.openTab('Settings');
  await expect(app.getControl('button', 'Default units, Metric')).toBeVisible();
  await expect(app.getControl('button', 'Appearance, Dark')).toBeVisible();
});

test('leads from an empty tag list to the library', async ({ app }) => {
  await app.runDevAction('Restart with database reads paused');
  await app.openTab('Settings');
  await app.pressButton('Manage tags');
  await app.checkState('manage-tags-loading');

  await app.runDevAction('Clear all faults');
  await expect(app.getControl('heading', 'No tags yet')).toBeVisible();
  await app.checkState('manage-tags-empty');
  await app.pressButton('Go to Library');
  await expect(app.getControl('heading', 'Library')).toBeVisible();
});

test('searches, merges and deletes tags', async ({ app, page }) => {
  const longestName = 'recipes from the blue tin in the cellar!';
  const searchField = page.getByRole('searchbox', { name: 'Search tags' });
  await app.runDevAction('Load edge-case recipes');
  await app.openTab('Settings');
  await app.pressButton('Manage tags');
  await app.checkState('manage-tags-list');

  await app.pressButton('Rename “berries”');
  await app.fillField('Tag name', 'berries, fruit');
  await app.pressButton('Rename');
  await app.checkState('manage-tags-rename-error');
  await app.fillField('Tag name', 'Quick');
  await app.pressButton('Rename');
  await app.checkState('manage-tags-merge');
  await app.pressButton('Merge');
  await searchField.fill('quick');
  await expect(page.getByTestId('tag-row').filter({ visible: true })).toContainText(['2 recipes']);
  await app.checkState('manage-tags-merged');

  await searchField.fill('blue tin');
  await expect(page.getByText('Tags merged')).toBeHidden();
  await app.pressButton(`Delete “${longestName}”`);
  await app.checkState('manage-tags-delete');
  await app.pressButton('Delete');
  await expect(app.getControl('heading', 'No tags match')).toBeVisible();
  await app.checkState('manage-tags-no-results');
});
