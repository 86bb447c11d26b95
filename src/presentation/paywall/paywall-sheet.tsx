import { hasOutcome } from '@application/purchases/purchase-result';
import { Button } from '@presentation/components/buttons/button';
import { Sheet } from '@presentation/components/sheets/sheet';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { commonStrings } from '@presentation/strings/common';
import { purchaseStrings } from '@presentation/strings/purchases';
import type { ReactNode } from 'react';
import { PackSummary } from './pack-summary';
import { PaywallBanner } from './paywall-banner';
import { PaywallMainAction } from './paywall-main-action';
import { PendingApproval } from './pending-approval';
import { usePaywall } from './use-paywall';

interface PaywallSheetProps {
  /** The action that opened the sheet. It runs when the user leaves the sheet with the entitlement. */
  onUnlocked?: () => void;
  onClose: () => void;
}

export function PaywallSheet({ onUnlocked, onClose }: PaywallSheetProps): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  const paywall = usePaywall();

  function continueAction(): void {
    onClose();
    onUnlocked?.();
  }

  if (isUnlocked) {
    // The entitlement changes just before `restoreResult` arrives.
    const isRestored = paywall.isRestoring || hasOutcome(paywall.restoreResult, 'unlocked');
    return (
      <Sheet
        title={purchaseStrings.packName}
        isTitleHidden
        onClose={continueAction}
        footer={<Button label={purchaseStrings.continue} onPress={continueAction} />}
      >
        <PackSummary status={isRestored ? 'restored' : 'purchased'} />
      </Sheet>
    );
  }

  const isPending = hasOutcome(paywall.purchaseResult ?? paywall.restoreResult, 'pending');
  return (
    <Sheet
      title={purchaseStrings.packName}
      isTitleHidden
      onClose={onClose}
      footer={
        <>
          {isPending ? (
            <Button label={commonStrings.done} onPress={onClose} />
          ) : (
            <>
              <PaywallBanner paywall={paywall} />
              <PaywallMainAction paywall={paywall} onClose={onClose} />
            </>
          )}
          <Button
            variant="text"
            isCompact
            label={purchaseStrings.restore}
            isDisabled={paywall.isRestoring}
            onPress={paywall.startRestore}
          />
        </>
      }
    >
      {isPending ? <PendingApproval /> : <PackSummary status="locked" />}
    </Sheet>
  );
}
