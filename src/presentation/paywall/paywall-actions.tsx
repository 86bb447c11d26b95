import { hasOutcome } from '@application/purchases/purchase-result';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { commonStrings } from '@presentation/strings/common';
import { describeFailure } from '@presentation/strings/failures';
import { purchaseStrings } from '@presentation/strings/purchases';
import type { ReactNode } from 'react';
import { StoreProgress } from './store-progress';
import { useIsAwaitingApproval } from './use-is-awaiting-approval';
import type { Paywall } from './use-paywall';

/** Shows one message at most. The result of the user's latest request comes before that of the price. */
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
  if (failedResult !== undefined)
    return <Banner tone="error" message={describeFailure(failedResult.failure)} />;
  if (paywall.isOwned) {
    return <Banner tone="primary" icon="receipt-outline" message={purchaseStrings.alreadyOwned} />;
  }
  return isAwaitingApproval && <Banner icon="hourglass-outline" message={purchaseStrings.pendingMessage} />;
}

export function PaywallMainAction({
  paywall,
  onClose,
}: {
  paywall: Paywall;
  onClose: () => void;
}): ReactNode {
  const { productResult, purchaseResult, cancelWait } = paywall;
  if (paywall.isPurchasing) return <StoreProgress label={purchaseStrings.purchasing} onCancel={cancelWait} />;
  if (paywall.isRestoring) return <StoreProgress label={purchaseStrings.restoring} onCancel={cancelWait} />;
  if (productResult === undefined)
    return <StoreProgress label={purchaseStrings.loadingPrice} onCancel={onClose} />;
  if (productResult.status !== 'ok')
    return <Button label={commonStrings.tryAgain} onPress={paywall.loadProduct} />;
  if (paywall.isOwned) return <Button label={purchaseStrings.unlockOwned} onPress={paywall.startRestore} />;

  const label =
    purchaseResult?.status === 'failed'
      ? commonStrings.tryAgain
      : purchaseStrings.formatUnlockFor(productResult.value.localizedPrice);
  return <Button label={label} onPress={paywall.startPurchase} />;
}
