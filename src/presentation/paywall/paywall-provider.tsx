import {
  OpenPurchaseSheetContext,
  type PurchaseSheetRequest,
} from '@presentation/hooks/use-entitlement-gate';
import { useState, type ReactNode } from 'react';
import { PaywallSheet } from './paywall-sheet';
import { RestoreSheet } from './restore-sheet';
import { useEntitlementFeedback } from './use-entitlement-feedback';
import { usePurchaseSync } from './use-purchase-sync';

/** Owns the purchase sheets, because an unlock can unmount the component that opened one. */
export function PaywallProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<PurchaseSheetRequest | null>(null);
  usePurchaseSync();
  useEntitlementFeedback(request !== null);

  function closeSheet(): void {
    setRequest(null);
  }

  return (
    <OpenPurchaseSheetContext value={setRequest}>
      {children}
      {request?.kind === 'paywall' && <PaywallSheet onUnlocked={request.onUnlocked} onClose={closeSheet} />}
      {request?.kind === 'restore' && <RestoreSheet onClose={closeSheet} />}
    </OpenPurchaseSheetContext>
  );
}
