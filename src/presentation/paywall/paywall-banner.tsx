import { hasOutcome } from '@application/purchases/purchase-result';
import { Banner } from '@presentation/components/feedback/banner';
import { describeFailure } from '@presentation/strings/failures';
import { purchaseStrings } from '@presentation/strings/purchases';
import type { ReactNode } from 'react';
import { useIsAwaitingApproval } from './use-is-awaiting-approval';
import type { Paywall } from './use-paywall';

/** Shows one message at most. A purchase or restore result takes precedence over `productResult`. */
export function PaywallBanner({ paywall }: { paywall: Paywall }): ReactNode {
  const { productResult, purchaseResult, restoreResult } = paywall;
  const isAwaitingApproval = useIsAwaitingApproval();
  if (paywall.isPurchasing || paywall.isRestoring) return null;
  if (hasOutcome(restoreResult, 'notOwned')) {
    return <Banner icon="receipt-outline" message={purchaseStrings.nothingToRestoreBanner} />;
  }
  const failedResult = [purchaseResult, restoreResult, productResult].find(
    (result) => result?.status === 'failed',
  );
  if (failedResult !== undefined) {
    return <Banner tone="error" message={describeFailure(failedResult.failure)} />;
  }
  if (paywall.isOwned) {
    return <Banner tone="primary" icon="receipt-outline" message={purchaseStrings.alreadyOwned} />;
  }
  return isAwaitingApproval && <Banner icon="hourglass-outline" message={purchaseStrings.pendingMessage} />;
}
