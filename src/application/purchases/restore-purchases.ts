import type { AppContext } from '../app-context';
import { applyPurchase } from './apply-purchase';
import type { PurchaseResult } from './purchase-result';

export async function restorePurchases(context: AppContext): Promise<PurchaseResult> {
  const response = await context.purchaseService.restore();
  return response.status === 'ok' ? applyPurchase(context, response.value) : response;
}
