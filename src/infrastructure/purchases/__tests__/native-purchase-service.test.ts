import { COOKBOOK_PACK_PRODUCT_ID as productId } from '@domain/purchases/entitlement';

const UNREACHABLE = { status: 'failed', failure: { kind: 'storeUnreachable' } };
const REFUSED = { status: 'failed', failure: { kind: 'storeRefused' } };
const UNAVAILABLE = { status: 'failed', failure: { kind: 'productUnavailable' } };
const CANCELLED = { status: 'cancelled' };
const PURCHASE = { productId, purchaseToken: 'token-1', state: 'purchased' };

const createTransaction = (overrides = {}) => ({
  productId,
  token: 'token-1',
  state: 'purchased',
  ...overrides,
});
const rejectWithCode = (code: string) => () => Promise.reject(Object.assign(new Error(code), { code }));

function loadService(methods: object | null, { isConnected = true } = {}) {
  const nativeModule = methods && { listTransactions: async () => [], ...methods };
  jest.resetModules();
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: (name: string) => (name === 'StoreBilling' ? nativeModule : null),
  }));
  jest.doMock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected }) }));
  return jest.requireActual('../native-purchase-service').nativePurchaseService;
}

describe('without the native module', () => {
  it.each(['getProduct', 'purchase', 'restore', 'listPurchases', 'finishTransaction'])(
    '%s reports the store as unreachable',
    async (methodName) => {
      expect(await loadService(null)[methodName](PURCHASE)).toEqual(UNREACHABLE);
    },
  );

  it.each(['onPurchaseUpdated', 'onRefund'])('%s returns a working unsubscribe function', (methodName) => {
    expect(loadService(null)[methodName](jest.fn())).not.toThrow();
  });
});

describe('getProduct', () => {
  it('gives the localized price unchanged', async () => {
    const service = loadService({ getLocalizedPrice: async () => '10,99 €' });

    expect((await service.getProduct()).value).toEqual({
      productId,
      purchaseToken: null,
      state: 'notOwned',
      localizedPrice: '10,99 €',
    });
  });
});

describe('purchase', () => {
  it.each([
    ['a purchased transaction', 'purchased', createTransaction()],
    ['a pending transaction', 'pending', createTransaction({ state: 'pending' })],
    ['no transaction', 'pending', null],
    ['an unverified transaction', 'notOwned', createTransaction({ state: 'unverified' })],
    ['a transaction of another product', 'notOwned', createTransaction({ productId: 'other' })],
  ])('reports %s as %s', async (_description, expectedState, transaction) => {
    const service = loadService({ purchaseProduct: async () => transaction });

    expect((await service.purchase()).value.state).toBe(expectedState);
  });

  it('gives the existing purchase after ITEM_ALREADY_OWNED', async () => {
    const service = loadService({
      purchaseProduct: rejectWithCode('ERR_BILLING_7'),
      listTransactions: async () => [createTransaction()],
    });

    expect((await service.purchase()).value).toEqual(PURCHASE);
  });

  it.each([
    ['ERR_USER_CANCELLED', CANCELLED],
    ['ERR_BILLING_1', CANCELLED],
    ['ERR_NETWORK', UNREACHABLE],
    ['ERR_BILLING_-1', UNREACHABLE],
    ['ERR_BILLING_2', UNREACHABLE],
    ['ERR_BILLING_12', UNREACHABLE],
    ['ERR_PRODUCT_NOT_FOUND', UNAVAILABLE],
    ['ERR_BILLING_4', UNAVAILABLE],
    ['ERR_BILLING_3', REFUSED],
    ['ERR_STORE_KIT', REFUSED],
  ])('translates the error code %s to %j', async (code, expectedResult) => {
    expect(await loadService({ purchaseProduct: rejectWithCode(code) }).purchase()).toEqual(expectedResult);
  });
});

describe('restore', () => {
  it('shows no sign-in prompt when the device already has the purchase, even offline', async () => {
    const syncTransactions = jest.fn();
    const listTransactions = async () => [
      createTransaction({ token: 'old', state: 'revoked' }),
      createTransaction(),
    ];

    const result = await loadService(
      { syncTransactions, listTransactions },
      { isConnected: false },
    ).restore();

    expect(result.value).toEqual(PURCHASE);
    expect(syncTransactions).not.toHaveBeenCalled();
  });

  it('finds a purchase that only a sync downloads', async () => {
    const transactions = [];
    const service = loadService({
      listTransactions: async () => transactions,
      syncTransactions: async () => transactions.push(createTransaction()),
    });

    expect((await service.restore()).value).toEqual(PURCHASE);
  });

  it('reports notOwned for an empty account', async () => {
    expect((await loadService({}).restore()).value.state).toBe('notOwned');
  });

  it('reports a dismissed sign-in prompt as a cancellation', async () => {
    const service = loadService({ syncTransactions: rejectWithCode('ERR_USER_CANCELLED') });

    expect(await service.restore()).toEqual(CANCELLED);
  });

  it.each([
    ['an empty list', {}],
    ['a cancellation', { syncTransactions: rejectWithCode('ERR_USER_CANCELLED') }],
  ])('reports %s as unreachable while offline', async (_description, methods) => {
    expect(await loadService(methods, { isConnected: false }).restore()).toEqual(UNREACHABLE);
  });
});

describe('finishTransaction', () => {
  it.each([
    [undefined, [['token-1']]],
    [false, [['token-1']]],
    [true, []],
  ])('with isAcknowledged %s makes the native calls %j', async (isAcknowledged, expectedCalls) => {
    const finishTransaction = jest.fn();
    const listTransactions = async () => [createTransaction({ isAcknowledged })];

    await loadService({ finishTransaction, listTransactions }).finishTransaction(PURCHASE);

    expect(finishTransaction.mock.calls).toEqual(expectedCalls);
  });
});

describe('events', () => {
  it.each([
    ['onPurchaseUpdated', ['purchased', 'pending']],
    ['onRefund', ['refunded']],
  ])('%s receives only the states %j', (methodName, expectedStates) => {
    const addListener = jest.fn();
    const receivedStates = [];
    loadService({ addListener })[methodName]((purchase) => receivedStates.push(purchase.state));
    const [, emitTransaction] = addListener.mock.lastCall;

    for (const state of ['purchased', 'pending', 'revoked', 'unverified'])
      emitTransaction(createTransaction({ state }));

    expect(receivedStates).toEqual(expectedStates);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    const unsubscribe = loadService({ addListener: () => ({ remove }) }).onRefund(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
