import type { PurchaseListener, PurchaseService, StoreResult } from '@domain/purchases/purchase-service';
import { NO_PURCHASE, selectEffectivePurchase, type StorePurchase } from '@domain/purchases/store-purchase';
import { CANCELLED, failWith, SUCCEEDED, succeedWith } from '@domain/result';

const DEFAULT_DELAY_MS = 100;
const POLL_INTERVAL_MS = 50;

export type FakeStoreBehavior = 'succeed' | 'cancel' | 'stayPending' | 'refuse' | 'unreachable';

export interface FakeStore extends PurchaseService {
  /** A change to `behavior` or `delayMs` also applies to the requests that are waiting. */
  behavior: FakeStoreBehavior;
  delayMs: number;
  /** The name of each PurchaseService method that was called, in order. */
  calls: (keyof PurchaseService)[];
  finishedTokens: Set<string | null>;
  /** Adds a purchase to the account without an event, as if it had been made on another device. */
  addPurchase: (state?: StorePurchase['state']) => StorePurchase;
  approvePendingPurchase: () => void;
  /** Refunds the account's valid purchase unless `purchase` is given. */
  refundPurchase: (purchase?: StorePurchase) => void;
  switchToNewAccount: () => void;
}

interface FakeStoreOptions {
  initialPurchases?: StorePurchase[];
  onPurchasesChanged?: (purchases: StorePurchase[]) => void;
}

export function createFakeStore({
  initialPurchases = [],
  onPurchasesChanged,
}: FakeStoreOptions = {}): FakeStore {
  const listeners = { purchased: new Set<PurchaseListener>(), refunded: new Set<PurchaseListener>() };
  let purchases = initialPurchases;

  function setPurchases(nextPurchases: StorePurchase[]): void {
    purchases = nextPurchases;
    onPurchasesChanged?.(purchases);
  }

  function findPurchase(state: StorePurchase['state']): StorePurchase | undefined {
    return purchases.find((purchase) => purchase.state === state);
  }

  function changeState(purchase: StorePurchase | undefined, state: keyof typeof listeners): void {
    if (purchase === undefined) throw new Error(`The account has no purchase that can become ${state}`);
    const changed = { ...purchase, state };
    setPurchases(purchases.map((other) => (other.purchaseToken === changed.purchaseToken ? changed : other)));
    listeners[state].forEach((listener) => listener(changed));
  }

  function addListener(
    methodName: keyof PurchaseService,
    state: keyof typeof listeners,
    listener: PurchaseListener,
  ): () => void {
    store.calls.push(methodName);
    listeners[state].add(listener);
    return () => listeners[state].delete(listener);
  }

  async function answerRequest<Value>(
    methodName: keyof PurchaseService,
    createResult: () => StoreResult<Value>,
  ): Promise<StoreResult<Value>> {
    store.calls.push(methodName);
    for (let elapsedMs = 0; elapsedMs < store.delayMs; elapsedMs += POLL_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return store.behavior === 'unreachable' ? failWith({ kind: 'storeUnreachable' }) : createResult();
  }

  /** Answers a request for which a real store shows a dialog. */
  function answerDialog(
    methodName: keyof PurchaseService,
    getPurchase: () => StorePurchase,
  ): Promise<StoreResult<StorePurchase>> {
    return answerRequest(methodName, () => {
      if (store.behavior === 'cancel') return CANCELLED;
      return store.behavior === 'refuse' ? failWith({ kind: 'storeRefused' }) : succeedWith(getPurchase());
    });
  }

  function findOrAddPurchase(): StorePurchase {
    const existingPurchase = findPurchase('purchased') ?? findPurchase('pending');
    return existingPurchase ?? store.addPurchase(store.behavior === 'stayPending' ? 'pending' : 'purchased');
  }

  const store: FakeStore = {
    behavior: 'succeed',
    delayMs: DEFAULT_DELAY_MS,
    calls: [],
    finishedTokens: new Set(),

    getProduct: () =>
      answerRequest('getProduct', () =>
        succeedWith({ ...selectEffectivePurchase(purchases), localizedPrice: '$9.99' }),
      ),
    purchase: () => answerDialog('purchase', findOrAddPurchase),
    restore: () => answerDialog('restore', () => selectEffectivePurchase(purchases)),
    listPurchases: () => answerRequest('listPurchases', () => succeedWith(purchases)),
    finishTransaction: ({ purchaseToken }) =>
      answerRequest('finishTransaction', () => {
        store.finishedTokens.add(purchaseToken);
        return SUCCEEDED;
      }),
    onPurchaseUpdated: (listener) => addListener('onPurchaseUpdated', 'purchased', listener),
    onRefund: (listener) => addListener('onRefund', 'refunded', listener),

    addPurchase(state = 'purchased') {
      const purchase = { ...NO_PURCHASE, purchaseToken: `fake-${Date.now()}-${purchases.length}`, state };
      setPurchases([...purchases, purchase]);
      return purchase;
    },
    approvePendingPurchase: () => changeState(findPurchase('pending'), 'purchased'),
    refundPurchase: (purchase = findPurchase('purchased')) => changeState(purchase, 'refunded'),
    switchToNewAccount: () => setPurchases([]),
  };
  return store;
}
