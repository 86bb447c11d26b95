import { COOKBOOK_PACK_PRODUCT_ID } from '@domain/purchases/entitlement';
import type { PurchaseListener, PurchaseService, StoreResult } from '@domain/purchases/purchase-service';
import { NO_PURCHASE, selectEffectivePurchase, type StorePurchase } from '@domain/purchases/store-purchase';
import { failWith, succeedWith } from '@domain/result';
import { isDeviceOnline } from '@infrastructure/network/connectivity';
import { storeBilling, type NativeTransaction, type StoreBillingModule } from '@modules/store-billing';
import { isAlreadyOwnedError, translateBillingError } from './billing-errors';

/** Returns null for a transaction that is unverified or belongs to another product. */
function toStorePurchase({ productId, token, state }: NativeTransaction): StorePurchase | null {
  if (productId !== COOKBOOK_PACK_PRODUCT_ID || state === 'unverified') return null;
  return { productId, purchaseToken: token, state: state === 'revoked' ? 'refunded' : state };
}

async function callStore<Value>(
  request: (billing: StoreBillingModule) => Promise<Value>,
): Promise<StoreResult<Value>> {
  if (storeBilling === null) return failWith({ kind: 'storeUnreachable' });
  return request(storeBilling).then(succeedWith, translateBillingError);
}

async function listPurchases(billing: StoreBillingModule): Promise<StorePurchase[]> {
  const transactions = await billing.listTransactions();
  return transactions.map(toStorePurchase).filter((purchase) => purchase !== null);
}

async function getEffectivePurchase(billing: StoreBillingModule): Promise<StorePurchase> {
  return selectEffectivePurchase(await listPurchases(billing));
}

async function purchaseProduct(billing: StoreBillingModule): Promise<StorePurchase> {
  try {
    const transaction = await billing.purchaseProduct(COOKBOOK_PACK_PRODUCT_ID);
    if (!transaction) return { ...NO_PURCHASE, state: 'pending' };
    return toStorePurchase(transaction) ?? NO_PURCHASE;
  } catch (error) {
    if (isAlreadyOwnedError(error)) return getEffectivePurchase(billing);
    throw error;
  }
}

/** Reads the device's transactions first, which spares most users the sign-in prompt. */
async function findPurchaseToRestore(billing: StoreBillingModule): Promise<StorePurchase> {
  const purchase = await getEffectivePurchase(billing);
  if (purchase.state === 'purchased' || billing.syncTransactions === undefined) return purchase;
  await billing.syncTransactions();
  return getEffectivePurchase(billing);
}

function subscribeToStates(states: StorePurchase['state'][], listener: PurchaseListener): () => void {
  const subscription = storeBilling?.addListener('onTransactionUpdated', (transaction) => {
    const purchase = toStorePurchase(transaction);
    if (purchase !== null && states.includes(purchase.state)) listener(purchase);
  });
  return () => subscription?.remove();
}

export const nativePurchaseService: PurchaseService = {
  getProduct: () =>
    callStore(async (billing) => ({
      localizedPrice: await billing.getLocalizedPrice(COOKBOOK_PACK_PRODUCT_ID),
      ...(await getEffectivePurchase(billing)),
    })),

  purchase: () => callStore(purchaseProduct),

  async restore() {
    const result = await callStore(findPurchaseToRestore);
    if (result.status === 'ok' && result.value.state !== 'notOwned') return result;
    // Offline, Google Play can answer from an empty cache, and AppStore.sync() can report a cancellation.
    return (await isDeviceOnline()) ? result : failWith({ kind: 'storeUnreachable' });
  },

  listPurchases: () => callStore(listPurchases),

  finishTransaction: ({ purchaseToken }) =>
    callStore(async (billing) => {
      if (purchaseToken === null) return;
      const transactions = await billing.listTransactions();
      const transaction = transactions.find(({ token }) => token === purchaseToken);
      if (!transaction?.isAcknowledged) await billing.finishTransaction(purchaseToken);
    }),

  onPurchaseUpdated: (listener) => subscribeToStates(['purchased', 'pending'], listener),

  onRefund: (listener) => subscribeToStates(['refunded'], listener),
};
