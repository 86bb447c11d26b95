import { hasOutcome, type PurchaseResult } from '@application/purchases/purchase-result';
import { restorePurchases } from '@application/purchases/restore-purchases';
import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Sheet } from '@presentation/components/sheets/sheet';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { commonStrings } from '@presentation/strings/common';
import { describeFailure } from '@presentation/strings/failures';
import { purchaseStrings } from '@presentation/strings/purchases';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { PackSummary } from './pack-summary';
import { PendingApproval } from './pending-approval';
import { StoreProgress } from './store-progress';
import { useStoreRequest } from './use-store-request';

function AnnouncedOutcome(props: ComponentProps<typeof EmptyState>): ReactNode {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <EmptyState {...props} />;
}

function RestoreStatus({ result }: { result: PurchaseResult | undefined }): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  if (hasOutcome(result, 'unlocked')) return <PackSummary status="restored" />;
  if (hasOutcome(result, 'pending')) {
    return isUnlocked ? <PackSummary status="purchased" /> : <PendingApproval />;
  }
  if (hasOutcome(result, 'notOwned')) {
    return (
      <AnnouncedOutcome
        icon="receipt-outline"
        title={purchaseStrings.nothingToRestoreTitle}
        message={
          isUnlocked ? purchaseStrings.nothingToRestoreWhileUnlocked : purchaseStrings.nothingToRestoreMessage
        }
      />
    );
  }
  if (result?.status === 'failed') {
    return (
      <AnnouncedOutcome
        icon={result.failure.kind === 'storeUnreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone="error"
        title={purchaseStrings.restoreFailedTitle}
        message={describeFailure(result.failure)}
      />
    );
  }
  return (
    <EmptyState
      icon="storefront-outline"
      title={purchaseStrings.restoringTitle}
      message={purchaseStrings.restoringMessage}
    />
  );
}

/** Starts a restore when it opens, and shows how it ends. */
export function RestoreSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  const { result, sendRequest } = useStoreRequest(restorePurchases);
  const isCancelled = result?.status === 'cancelled';
  const canRetry = result?.status === 'failed' || (hasOutcome(result, 'notOwned') && !isUnlocked);

  useEffect(() => sendRequest(), [sendRequest]);

  useEffect(() => {
    if (isCancelled) onClose();
  }, [isCancelled, onClose]);

  const footer =
    result === undefined || isCancelled ? (
      <StoreProgress label={purchaseStrings.restoring} onCancel={onClose} />
    ) : (
      <>
        {canRetry && <Button label={commonStrings.tryAgain} onPress={sendRequest} />}
        <Button variant={canRetry ? 'neutral' : 'primary'} label={commonStrings.done} onPress={onClose} />
      </>
    );

  return (
    <Sheet title={purchaseStrings.restore} isTitleHidden footer={footer} onClose={onClose}>
      <RestoreStatus result={result} />
    </Sheet>
  );
}
