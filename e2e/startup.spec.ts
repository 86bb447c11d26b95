import { expect, test } from './support/app-fixture';

test('a database from a newer version is refused', async ({ app, page }) => {
  await app.runDevAction('Restart with a newer database');

  await expect(page.getByText('Keepspoon needs an update')).toBeVisible();
  await app.checkState('startup-database-too-new');
});

test('a database that cannot be read opens on a retry', async ({ app, page }) => {
  await app.runDevAction('Fail database reads');
  await app.runDevAction('Restart the app');
  await app.checkState('startup-database-unavailable');
  await app.runDevAction('Clear all faults');
  await app.pressButton('Try again');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('the error boundary recovers on a retry', async ({ app, page }) => {
  await app.runDevAction('Load edge-case recipes');
  await expect(page.getByTestId('recipe-card')).toHaveCount(4);
  await app.runDevAction('Fail database reads');
  await page.getByRole('searchbox').fill('toast');
  await app.checkState('startup-error-boundary');
  await app.runDevAction('Clear all faults');
  await app.pressButton('Try again');

  await expect(page.getByTestId('recipe-card')).toHaveCount(4);
});
