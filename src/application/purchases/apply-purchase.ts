import type { StorageFailure } from '@domain/failure';
import { LOCKED_ENTITLEMENT, type Entitlement } from '@domain/purchases/entitlement';
import type { StorePurchase } from '@domain/purchases/store-purchase';
import { failWith, succeedWith, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { attemptWrite } from '../storage/attempt-write';
import type { PurchaseResult } from './purchase-result';

export function updateEntitlement(
  context: AppContext,
  update: (entitlement: Entitlement) => Entitlement,
): Promise<Result<void, StorageFailure>> {
  return attemptWrite(context, async () => {
    const entitlement = await context.repositories.entitlement.updateEntitlement(update);
    context.stores.purchase.setState({ entitlement });
  });
}

async function grantEntitlement(context: AppContext, purchase: StorePurchase): Promise<PurchaseResult> {
  const entitlement: Entitlement = {
    unlocked: true,
    productId: purchase.productId,
    purchaseToken: purchase.purchaseToken,
    verifiedAt: new Date().toISOString(),
    hasPendingPurchase: false,
  };
  const saved = await attemptWrite(context, () =>
    context.repositories.entitlement.saveEntitlement(entitlement),
  );
  if (saved.status === 'failed') return failWith({ kind: 'entitlementNotStored' });

  context.stores.purchase.setState({ entitlement, isAwaitingApproval: false });
  // If this fails, syncPurchases repeats it at the next start or return to the app.
  void context.purchaseService.finishTransaction(purchase);
  return succeedWith('unlocked');
}

/** Does nothing unless `refund` is of the purchase that granted the entitlement. */
async function revokeEntitlement(context: AppContext, refund: StorePurchase): Promise<void> {
  await updateEntitlement(context, (entitlement) =>
    entitlement.unlocked && entitlement.purchaseToken === refund.purchaseToken
      ? LOCKED_ENTITLEMENT
      : entitlement,
  );
}

/** Every answer and event of the store changes the entitlement through this function. Idempotent. */
export async function applyPurchase(context: AppContext, purchase: StorePurchase): Promise<PurchaseResult> {
  switch (purchase.state) {
    case 'purchased':
      return grantEntitlement(context, purchase);
    case 'pending':
      context.stores.purchase.setState({ isAwaitingApproval: true });
      // After a reinstall the flag is not stored yet, and without it the approval would be missed.
      await updateEntitlement(context, (entitlement) => ({ ...entitlement, hasPendingPurchase: true }));
      return succeedWith('pending');
    case 'refunded':
      await revokeEntitlement(context, purchase);
      return succeedWith('notOwned');
    case 'notOwned':
      // hasPendingPurchase stays, because StoreKit lists nothing while Ask to Buy awaits approval.
      return succeedWith('notOwned');
  }
}
