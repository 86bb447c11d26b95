import { screen } from '@testing-library/react-native';
import { emitAppState } from '@tests/support/app-state';
import { advanceTime, longPressButton, openTab, pressButton, renderApp } from '@tests/support/render-app';
import { seedRecipe } from '@tests/support/seed-recipes';
import { createTestContext } from '@tests/support/test-device';

const UNLOCK_FOR_PRICE = 'Unlock for $9.99';

async function renderSettings(storeOptions = {}, { isUnlocked = false } = {}) {
  const { device } = await createTestContext({ isUnlocked });
  Object.assign(device.store, storeOptions);
  await renderApp(device);
  await openTab('Settings');
  return device.store;
}

async function renderPaywall(storeOptions = {}) {
  const store = await renderSettings(storeOptions);
  await pressButton('Unlock Cookbook Pack');
  return store;
}

describe('start-up', () => {
  it('makes no store request on a fresh install, even on the locked tabs', async () => {
    const store = await renderSettings();

    await openTab('Cookbooks');
    await emitAppState('active');

    expect(store.calls).toEqual([]);
  });

  it('shows the cached entitlement while the store does not answer', async () => {
    await renderSettings({ delayMs: Infinity }, { isUnlocked: true });

    expect(screen.getByText('Cookbook Pack unlocked')).toBeOnTheScreen();
  });
});

describe('the unlock sheet', () => {
  it('does not list scaling', async () => {
    await renderPaywall();

    expect(screen.getByText('US and metric units')).toBeOnTheScreen();
    expect(screen.queryByText(/scal/i)).toBeNull();
  });

  it.each([
    [UNLOCK_FOR_PRICE, 'Continue', 'Cookbook Pack unlocked'],
    [UNLOCK_FOR_PRICE, 'Close', 'Cookbook Pack unlocked'],
    ['Restore purchases', 'Continue', 'Cookbook Pack restored'],
  ])(
    'continues the action that opened it after %j and %j',
    async (unlockLabel, closeLabel, expectedHeading) => {
      const { device, context } = await createTestContext();
      await seedRecipe(context);
      await renderApp(device);
      await longPressButton('Lemon Rice');
      device.store.addPurchase();

      await pressButton(unlockLabel);
      expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
      await pressButton(closeLabel);

      expect(screen.getByText('1 selected')).toBeOnTheScreen();
    },
  );

  it('discards the action when it is closed while locked', async () => {
    await renderSettings();
    await pressButton('Default units');
    await pressButton('Close');

    await pressButton('Unlock Cookbook Pack');
    await pressButton(UNLOCK_FOR_PRICE);
    await pressButton('Continue');

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('shows no price to an account that already owns the product', async () => {
    const store = await renderSettings();
    store.addPurchase();
    await pressButton('Unlock Cookbook Pack');

    await pressButton('Unlock for free');

    expect(screen.getByText('Cookbook Pack restored')).toBeOnTheScreen();
    expect(store.calls).not.toContain('purchase');
  });

  it('restores although the price failed to load', async () => {
    const store = await renderPaywall({ behavior: 'unreachable' });
    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
    store.behavior = 'succeed';
    store.addPurchase();

    await pressButton('Restore purchases');

    expect(screen.getByText('Cookbook Pack restored')).toBeOnTheScreen();
  });

  it('returns to the offer when the purchase is cancelled in the store', async () => {
    await renderPaywall({ behavior: 'cancel' });

    await pressButton(UNLOCK_FOR_PRICE);

    expect(screen.getByRole('button', { name: UNLOCK_FOR_PRICE })).toBeEnabled();
    expect(screen.queryByText(/try again/i)).toBeNull();
  });

  it('unlocks on a retry after a refusal', async () => {
    const store = await renderPaywall({ behavior: 'refuse' });
    await pressButton(UNLOCK_FOR_PRICE);
    store.behavior = 'succeed';

    await pressButton('Try again');

    expect(screen.getByText('Cookbook Pack unlocked')).toBeOnTheScreen();
  });

  it('unlocks with a toast when the purchase completes after the wait was cancelled', async () => {
    const store = await renderPaywall();
    store.delayMs = Infinity;
    await pressButton(UNLOCK_FOR_PRICE);
    await pressButton('Cancel');
    await pressButton('Close');

    store.delayMs = 0;
    await advanceTime();

    expect(screen.getAllByText('Cookbook Pack unlocked')).toHaveLength(2);
  });

  it('completes a pending purchase on return to the app, without an event', async () => {
    const store = await renderPaywall({ behavior: 'stayPending' });
    await pressButton(UNLOCK_FOR_PRICE);
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    store.addPurchase();

    await emitAppState('active');

    expect(screen.getByText('Cookbook Pack unlocked')).toBeOnTheScreen();
  });
});

describe('the restore sheet', () => {
  it.each([
    ['succeed', 'Nothing to restore'],
    ['unreachable', 'Restore didn’t finish'],
  ])('with the store behavior %s shows %j', async (behavior, expectedHeading) => {
    await renderSettings({ behavior });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  it.each(['succeed', 'unreachable'])(
    'restores on a retry after a first attempt with the store behavior %s',
    async (behavior) => {
      const store = await renderSettings({ behavior });
      await pressButton('Restore purchases');
      store.behavior = 'succeed';
      store.addPurchase();

      await pressButton('Try again');

      expect(screen.getByText('Cookbook Pack restored')).toBeOnTheScreen();
    },
  );

  it('says that an empty restore keeps the entitlement', async () => {
    await renderSettings({}, { isUnlocked: true });

    await pressButton('Restore purchases');

    expect(screen.getByText(/stays unlocked on this phone/)).toBeOnTheScreen();
  });

  it('offers no retry after an empty restore with the entitlement', async () => {
    await renderSettings({}, { isUnlocked: true });

    await pressButton('Restore purchases');

    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('closes when the sign-in prompt is cancelled', async () => {
    await renderSettings({ behavior: 'cancel' });

    await pressButton('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a refund', () => {
  beforeEach(async () => {
    const store = await renderPaywall();
    await pressButton(UNLOCK_FOR_PRICE);
    await pressButton('Continue');
    store.refundPurchase();
    await advanceTime();
  });

  it('makes Settings offer the unlock again', () => {
    expect(screen.getByText('Unlock Cookbook Pack')).toBeOnTheScreen();
  });

  it('is explained in a toast', () => {
    expect(screen.getByText('The Cookbook Pack was refunded. Nothing was deleted.')).toBeOnTheScreen();
  });
});
