import { expect, test, type AppDriver } from './support/app-fixture';

const UNLOCK_FOR_PRICE = 'Unlock for $9.99';

async function openPaywall(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton('Unlock Cookbook Pack');
}

test('buys, reinstalls and restores', async ({ app, page }) => {
  await app.openTab('Meal Plan');
  await app.checkState('purchases-locked-meal-plan');
  await app.openTab('Cookbooks');
  await app.checkState('purchases-locked-cookbooks');

  await app.pressButton('Unlock');
  await expect(app.getControl('button', UNLOCK_FOR_PRICE)).toBeVisible();
  await app.checkState('purchases-ready');
  await app.pressButton(UNLOCK_FOR_PRICE);
  await expect(app.getControl('heading', 'Cookbook Pack unlocked')).toBeVisible();
  await app.checkState('purchases-unlocked');
  await app.pressButton('Continue');
  await expect(page.getByText('Make your own cookbooks')).toBeHidden();

  await app.runDevAction('Reinstall the app');
  await page.reload();
  await app.openTab('Cookbooks');
  await app.pressButton('Unlock');
  await expect(page.getByText('You’ve bought this before')).toBeVisible();
  await app.checkState('purchases-already-owned');
  await page.keyboard.press('Escape');

  await app.pressButton('Restore purchases');
  await expect(app.getControl('heading', 'Cookbook Pack restored')).toBeVisible();
  await app.checkState('purchases-restored');
  await app.pressButton('Done');

  await app.runDevAction('Store is unreachable');
  await app.runDevAction('Restart the app');
  await app.openTab('Settings');
  await expect(page.getByText('Cookbook Pack unlocked')).toBeVisible();
});

test('unlocks when a slow store answers after Cancel', async ({ app, page }) => {
  await app.runDevAction('Store does not answer');
  await openPaywall(app);
  await expect(page.getByText('Getting the price…')).toBeVisible();
  await app.checkState('purchases-loading-price');
  await app.runDevAction('Store succeeds');
  await expect(app.getControl('button', UNLOCK_FOR_PRICE)).toBeVisible();

  await app.runDevAction('Store does not answer');
  await app.pressButton(UNLOCK_FOR_PRICE);
  await expect(page.getByText('Waiting for the store…')).toBeVisible();
  await app.checkState('purchases-in-progress');
  await app.pressButton('Cancel');
  await page.keyboard.press('Escape');

  await app.runDevAction('Store succeeds');
  await expect(page.getByText('It’s all yours')).toBeVisible();
});

test('retries after the price and then the purchase have failed', async ({ app, page }) => {
  await app.runDevAction('Store is unreachable');
  await openPaywall(app);
  await expect(page.getByText('Couldn’t reach the store')).toBeVisible();
  await app.checkState('purchases-price-failed');

  await app.runDevAction('Store refuses');
  await app.pressButton('Try again');
  await app.pressButton(UNLOCK_FOR_PRICE);
  await expect(page.getByText('The store declined the request')).toBeVisible();
  await app.checkState('purchases-failed');

  await app.runDevAction('Store does not answer');
  await app.pressButton('Restore purchases');
  await app.checkState('purchases-sheet-restoring');
  await app.runDevAction('Store succeeds');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await app.checkState('purchases-sheet-nothing-to-restore');

  await app.pressButton(UNLOCK_FOR_PRICE);
  await expect(app.getControl('heading', 'Cookbook Pack unlocked')).toBeVisible();
});

test('unlocks on approval and locks on a refund', async ({ app, page }) => {
  await app.runDevAction('Store keeps the purchase pending');
  await openPaywall(app);
  await app.pressButton(UNLOCK_FOR_PRICE);
  await expect(app.getControl('heading', 'Waiting for approval')).toBeVisible();
  await app.checkState('purchases-pending');
  await app.pressButton('Done');
  await app.checkState('settings-pending');
  await app.openTab('Cookbooks');
  await app.checkState('purchases-locked-pending');

  await app.runDevAction('Approve the pending purchase');
  await expect(page.getByText('Make your own cookbooks')).toBeHidden();

  await app.runDevAction('Refund the purchase');
  await expect(page.getByText('Make your own cookbooks')).toBeVisible();
  const unlockBox = await app.getControl('button', 'Unlock').boundingBox();
  await expect
    .poll(() => page.getByRole('alert').evaluate((toast) => toast.getBoundingClientRect().bottom))
    .toBeLessThan(unlockBox.y);
  await app.checkState('purchases-refunded');
});

test('ends a restore in a retry message or in nothing to restore', async ({ app }) => {
  await app.runDevAction('Store does not answer');
  await app.openTab('Settings');
  await app.pressButton('Restore purchases');
  await app.checkState('purchases-restoring');

  await app.runDevAction('Store is unreachable');
  await expect(app.getControl('heading', 'Restore didn’t finish')).toBeVisible();
  await app.checkState('purchases-restore-failed');

  await app.runDevAction('Store succeeds');
  await app.pressButton('Try again');
  await expect(app.getControl('heading', 'Nothing to restore')).toBeVisible();
  await app.checkState('purchases-nothing-to-restore');
});

test('stays unlocked after an empty restore', async ({ app, page }) => {
  await app.runDevAction('Restart unlocked');
  await app.runDevAction('Switch to a new store account');
  await app.openTab('Settings');
  await app.pressButton('Restore purchases');

  await expect(page.getByText('it stays unlocked on this phone')).toBeVisible();
  await app.checkState('purchases-nothing-to-restore-unlocked');
});
