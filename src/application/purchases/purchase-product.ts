import { failWith } from '@domain/result';
import type { AppContext } from '../app-context';
import { applyPurchase, updateEntitlement } from './apply-purchase';
import { hasOutcome, type PurchaseResult } from './purchase-result';

async function runPurchase(context: AppContext): Promise<PurchaseResult> {
  const hadPendingPurchase = context.stores.purchase.getState().entitlement.hasPendingPurchase;
  // Stored first, so that the next start completes the purchase if the app is killed during payment.
  const marked = await updateEntitlement(context, (entitlement) => ({
    ...entitlement,
    hasPendingPurchase: true,
  }));
  if (marked.status === 'failed') return marked;

  const response = await context.purchaseService.purchase();
  // A failure keeps the flag: the store can still charge, as after a lost connection or updated card details.
  if (response.status === 'failed') return response;
  if (response.status === 'cancelled') {
    await updateEntitlement(context, (entitlement) => ({
      ...entitlement,
      hasPendingPurchase: hadPendingPurchase,
    }));
    return response;
  }

  const result = await applyPurchase(context, response.value);
  return hasOutcome(result, 'notOwned') ? failWith({ kind: 'storeRefused' }) : result;
}

/** A call made while the store has not answered joins that purchase instead of starting another. */
export function purchaseProduct(context: AppContext): Promise<PurchaseResult> {
  const store = context.stores.purchase;
  const activePurchase =
    store.getState().activePurchase ??
    runPurchase(context).finally(() => store.setState({ activePurchase: null }));
  store.setState({ activePurchase });
  return activePurchase;
}
