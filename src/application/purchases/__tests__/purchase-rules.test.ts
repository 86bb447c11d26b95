import { createTestContext } from '@tests/support/test-device';
import { yieldToEventLoop } from '../../long-operation';
import { purchaseProduct } from '../purchase-product';
import { restorePurchases } from '../restore-purchases';
import { observePurchases, syncPurchases } from '../sync-purchases';

const UNLOCKED = { status: 'ok', value: 'unlocked' };

let device;
let store;
let context;
let stopObserving;

const getEntitlement = () => context.stores.purchase.getState().entitlement;
const getStoredEntitlement = () => context.repositories.entitlement.getEntitlement();

/** `whileClosed` runs while no listener receives the store's events. */
async function restartApp(whileClosed = () => undefined) {
  stopObserving();
  whileClosed();
  context = await device.openContext();
  stopObserving = observePurchases(context);
  await syncPurchases(context);
}

beforeEach(async () => {
  ({ device, context } = await createTestContext());
  store = device.store;
  store.delayMs = 0;
  stopObserving = observePurchases(context);
});

describe('purchaseProduct', () => {
  it('stores the entitlement before it finishes the transaction', async () => {
    let rowsAtFinish;
    jest.spyOn(store, 'finishTransaction').mockImplementation(async () => {
      rowsAtFinish = device.selectRows('SELECT unlocked, has_pending_purchase FROM entitlement');
    });

    expect(await purchaseProduct(context)).toEqual(UNLOCKED);
    expect(rowsAtFinish).toEqual([{ unlocked: 1, has_pending_purchase: 0 }]);
  });

  it('starts one purchase for two simultaneous calls', async () => {
    const results = await Promise.all([purchaseProduct(context), purchaseProduct(context)]);

    expect(results).toEqual([UNLOCKED, UNLOCKED]);
    expect(store.calls.filter((name) => name === 'purchase')).toHaveLength(1);
  });

  it('unlocks with the existing purchase when the product is already owned', async () => {
    const { purchaseToken } = store.addPurchase();

    await purchaseProduct(context);

    expect(getEntitlement()).toMatchObject({ unlocked: true, purchaseToken });
  });

  it.each([
    ['cancel', { status: 'cancelled' }, false],
    ['stayPending', { status: 'ok', value: 'pending' }, true],
    ['refuse', { status: 'failed', failure: { kind: 'storeRefused' } }, true],
    ['unreachable', { status: 'failed', failure: { kind: 'storeUnreachable' } }, true],
  ])('stays locked when the store behavior is %s', async (behavior, expectedResult, hasPendingPurchase) => {
    store.behavior = behavior;

    expect(await purchaseProduct(context)).toEqual(expectedResult);
    expect(await getStoredEntitlement()).toMatchObject({ unlocked: false, hasPendingPurchase });
    expect(store.finishedTokens.size).toBe(0);
  });

  it('fails when the store answers without a valid purchase', async () => {
    jest.spyOn(store, 'purchase').mockResolvedValue({ status: 'ok', value: store.addPurchase('refunded') });

    expect(await purchaseProduct(context)).toEqual({ status: 'failed', failure: { kind: 'storeRefused' } });
  });

  it('succeeds on a retry after a failure', async () => {
    store.behavior = 'refuse';
    await purchaseProduct(context);
    store.behavior = 'succeed';

    expect(await purchaseProduct(context)).toEqual(UNLOCKED);
  });

  it('starts no payment when the disk is full', async () => {
    device.faults.isDatabaseFull = true;

    expect(await purchaseProduct(context)).toEqual({ status: 'failed', failure: { kind: 'storageFull' } });
    expect(store.calls).toEqual([]);
  });

  it('leaves the transaction unfinished when the disk fills during payment', async () => {
    jest.spyOn(store, 'purchase').mockImplementation(async () => {
      device.faults.isDatabaseFull = true;
      return { status: 'ok', value: store.addPurchase() };
    });

    expect((await purchaseProduct(context)).failure).toEqual({ kind: 'entitlementNotStored' });
    expect(store.finishedTokens.size).toBe(0);
  });
});

describe('restorePurchases', () => {
  it('stores the entitlement of an earlier purchase', async () => {
    const { purchaseToken } = store.addPurchase();

    expect(await restorePurchases(context)).toEqual(UNLOCKED);
    expect(await getStoredEntitlement()).toMatchObject({ unlocked: true, purchaseToken });
  });

  it.each([
    [[], 'notOwned'],
    [['refunded'], 'notOwned'],
    [['refunded', 'pending'], 'pending'],
    [['refunded', 'purchased'], 'unlocked'],
    [['purchased', 'refunded'], 'unlocked'],
  ])('ends a restore of the purchases %j in %s', async (states, expectedOutcome) => {
    states.forEach((state) => store.addPurchase(state));

    expect(await restorePurchases(context)).toEqual({ status: 'ok', value: expectedOutcome });
    expect(getEntitlement().unlocked).toBe(expectedOutcome === 'unlocked');
  });

  it.each(['succeed', 'cancel', 'refuse', 'unreachable'])(
    'keeps the entitlement when the account is empty and the store behavior is %s',
    async (behavior) => {
      await purchaseProduct(context);
      store.switchToNewAccount();
      store.behavior = behavior;

      await restorePurchases(context);

      expect((await getStoredEntitlement()).unlocked).toBe(true);
    },
  );

  it('tracks a pending purchase that it finds after a reinstall', async () => {
    store.addPurchase('pending');
    await restorePurchases(context);

    await restartApp(store.approvePendingPurchase);

    expect(getEntitlement().unlocked).toBe(true);
  });
});

describe('start-up', () => {
  it('does not contact the store on a fresh install', async () => {
    await restartApp();

    expect(store.calls).toEqual([]);
  });

  it('does not contact the store after a cancelled purchase', async () => {
    store.behavior = 'cancel';
    await purchaseProduct(context);
    store.calls.length = 0;

    await restartApp();

    expect(store.calls).toEqual([]);
  });

  it.each([
    ['is unreachable', () => (store.behavior = 'unreachable')],
    ['lists no purchase', () => store.switchToNewAccount()],
  ])('keeps the cached entitlement when the store %s', async (_description, changeStore) => {
    await purchaseProduct(context);

    await restartApp(changeStore);

    expect(getEntitlement().unlocked).toBe(true);
  });

  it('completes a purchase during which the app was killed', async () => {
    jest.spyOn(store, 'purchase').mockReturnValue(new Promise(() => undefined));
    void purchaseProduct(context);
    await yieldToEventLoop();

    await restartApp(store.addPurchase);

    expect(getEntitlement()).toMatchObject({ unlocked: true, hasPendingPurchase: false });
  });

  it('finishes a transaction whose first finish failed', async () => {
    jest
      .spyOn(store, 'finishTransaction')
      .mockResolvedValueOnce({ status: 'failed', failure: { kind: 'storeUnreachable' } });
    await purchaseProduct(context);
    expect(store.finishedTokens.size).toBe(0);

    await restartApp();

    expect([...store.finishedTokens]).toEqual([getEntitlement().purchaseToken]);
  });
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    store.behavior = 'stayPending';
    await purchaseProduct(context);
  });

  it('unlocks when the store reports its approval', async () => {
    store.approvePendingPurchase();
    await yieldToEventLoop();

    expect(getEntitlement().unlocked).toBe(true);
  });

  it('is still tracked after a start at which the store listed nothing, as during Ask to Buy', async () => {
    await restartApp(store.switchToNewAccount);

    await restartApp(store.addPurchase);

    expect(getEntitlement().unlocked).toBe(true);
  });

  it('is still tracked after a second attempt was cancelled', async () => {
    store.behavior = 'cancel';
    await purchaseProduct(context);

    await restartApp(store.approvePendingPurchase);

    expect(getEntitlement().unlocked).toBe(true);
  });
});

describe('a refund', () => {
  let firstPurchase;

  beforeEach(async () => {
    firstPurchase = store.addPurchase();
    await restorePurchases(context);
  });

  it.each(['succeed', 'unreachable'])(
    'revokes the entitlement when the store behavior is %s',
    async (behavior) => {
      store.behavior = behavior;

      store.refundPurchase();
      await yieldToEventLoop();

      expect(await getStoredEntitlement()).toMatchObject({ unlocked: false, purchaseToken: null });
    },
  );

  it('revokes the entitlement at the next start when the app was closed', async () => {
    await restartApp(store.refundPurchase);

    expect(getEntitlement().unlocked).toBe(false);
  });

  it.each(['succeed', 'unreachable'])(
    'of an older purchase keeps the entitlement when the store behavior is %s',
    async (behavior) => {
      await restartApp(store.refundPurchase);
      await purchaseProduct(context);
      store.behavior = behavior;

      store.refundPurchase(firstPurchase);
      await yieldToEventLoop();

      expect(getEntitlement().unlocked).toBe(true);
    },
  );

  it('moves the entitlement to another valid purchase of the account', async () => {
    const { purchaseToken } = store.addPurchase();

    store.refundPurchase(firstPurchase);
    await yieldToEventLoop();

    expect(getEntitlement()).toMatchObject({ unlocked: true, purchaseToken });
  });
});
