import type { StorageFailure } from '@domain/failure';
import type { PurchaseFailure } from '@domain/purchases/purchase-failure';
import type { CancellableResult } from '@domain/result';

type PurchaseOutcome = 'unlocked' | 'pending' | 'notOwned';

/** How a purchase or a restore ended. */
export type PurchaseResult = CancellableResult<PurchaseOutcome, PurchaseFailure | StorageFailure>;

export function hasOutcome(result: PurchaseResult | undefined, outcome: PurchaseOutcome): boolean {
  return result?.status === 'ok' && result.value === outcome;
}
