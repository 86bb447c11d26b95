import { selectEffectivePurchase, type StorePurchase } from '@domain/purchases/store-purchase';
import type { AppContext } from '../app-context';
import { applyPurchase } from './apply-purchase';

/** False for a user who has never started a purchase, whose app must not contact the store by itself. */
function hasPurchaseToTrack(context: AppContext): boolean {
  const { unlocked, hasPendingPurchase } = context.stores.purchase.getState().entitlement;
  return unlocked || hasPendingPurchase;
}

/** A failure gives an empty list, which changes nothing. */
async function listKnownPurchases(context: AppContext): Promise<StorePurchase[]> {
  const result = await context.purchaseService.listPurchases();
  return result.status === 'ok' ? result.value : [];
}

/** Applies no refund while `purchases` also holds a valid purchase. */
async function reconcilePurchases(context: AppContext, purchases: StorePurchase[]): Promise<void> {
  const effectivePurchase = selectEffectivePurchase(purchases);
  const applicablePurchases = effectivePurchase.state === 'purchased' ? [effectivePurchase] : purchases;
  for (const purchase of applicablePurchases) await applyPurchase(context, purchase);
}

async function handleRefund(context: AppContext, refund: StorePurchase): Promise<void> {
  const purchases = await listKnownPurchases(context);
  const otherPurchases = purchases.filter(({ purchaseToken }) => purchaseToken !== refund.purchaseToken);
  await reconcilePurchases(context, [refund, ...otherPurchases]);
}

/** Applies the purchases and refunds that happened while the app was closed or in the background. */
export async function syncPurchases(context: AppContext): Promise<void> {
  if (hasPurchaseToTrack(context)) await reconcilePurchases(context, await listKnownPurchases(context));
}

/** Applies the store's events once there is a purchase to track. Returns the function that unsubscribes. */
export function observePurchases(context: AppContext): () => void {
  const { purchaseService, stores } = context;
  let eventSubscriptions: (() => void)[] = [];

  function subscribeIfTracking(): void {
    if (eventSubscriptions.length > 0 || !hasPurchaseToTrack(context)) return;
    eventSubscriptions = [
      purchaseService.onPurchaseUpdated((purchase) => void applyPurchase(context, purchase)),
      purchaseService.onRefund((refund) => void handleRefund(context, refund)),
    ];
  }

  subscribeIfTracking();
  const unsubscribeFromState = stores.purchase.subscribe(subscribeIfTracking);
  return () => [unsubscribeFromState, ...eventSubscriptions].forEach((unsubscribe) => unsubscribe());
}
