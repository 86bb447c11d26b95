import { showToast } from '@presentation/components/feedback/toast';
import { playSuccessHaptic } from '@presentation/haptics';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { purchaseStrings } from '@presentation/strings/purchases';
import { useEffect } from 'react';

/** Reports each change of the entitlement, which a late approval or a refund can cause on any screen. */
export function useEntitlementFeedback(isPurchaseSheetOpen: boolean): void {
  const store = useAppContext().stores.purchase;

  useEffect(
    () =>
      store.subscribe(({ entitlement }, previousState) => {
        if (entitlement.unlocked === previousState.entitlement.unlocked) return;
        if (entitlement.unlocked) {
          playSuccessHaptic();
          if (!isPurchaseSheetOpen) showToast(purchaseStrings.unlockedTitle);
        } else {
          showToast(purchaseStrings.refunded, 'info');
        }
      }),
    [store, isPurchaseSheetOpen],
  );
}
