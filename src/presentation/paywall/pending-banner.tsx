import { Banner } from '@presentation/components/feedback/banner';
import { purchaseStrings } from '@presentation/strings/purchases';
import type { ReactNode } from 'react';
import { useIsAwaitingApproval } from './use-is-awaiting-approval';

/** Renders nothing unless a purchase awaits approval. */
export function PendingBanner(): ReactNode {
  return (
    useIsAwaitingApproval() && <Banner icon="hourglass-outline" message={purchaseStrings.pendingMessage} />
  );
}
