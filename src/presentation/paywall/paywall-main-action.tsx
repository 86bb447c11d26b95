import { Button } from '@presentation/components/buttons/button';
import { commonStrings } from '@presentation/strings/common';
import { purchaseStrings } from '@presentation/strings/purchases';
import type { ReactNode } from 'react';
import { StoreProgress } from './store-progress';
import type { Paywall } from './use-paywall';

interface PaywallMainActionProps {
  paywall: Paywall;
  onClose: () => void;
}

export function PaywallMainAction({ paywall, onClose }: PaywallMainActionProps): ReactNode {
  const { productResult, purchaseResult, cancelWait } = paywall;
  if (paywall.isPurchasing) return <StoreProgress label={purchaseStrings.purchasing} onCancel={cancelWait} />;
  if (paywall.isRestoring) return <StoreProgress label={purchaseStrings.restoring} onCancel={cancelWait} />;
  if (productResult === undefined) {
    return <StoreProgress label={purchaseStrings.loadingPrice} onCancel={onClose} />;
  }
  if (productResult.status !== 'ok') {
    return <Button label={commonStrings.tryAgain} onPress={paywall.loadProduct} />;
  }
  if (paywall.isOwned) return <Button label={purchaseStrings.unlockOwned} onPress={paywall.startRestore} />;

  const label =
    purchaseResult?.status === 'failed'
      ? commonStrings.tryAgain
      : purchaseStrings.formatUnlockFor(productResult.value.localizedPrice);
  return <Button label={label} onPress={paywall.startPurchase} />;
}
