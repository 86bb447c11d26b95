import { EmptyState } from '@presentation/components/feedback/empty-state';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { purchaseStrings } from '@presentation/strings/purchases';
import type { ReactNode } from 'react';

export function PendingApproval(): ReactNode {
  useAnnouncement(purchaseStrings.pendingTitle);
  return (
    <EmptyState
      icon="hourglass-outline"
      tone="warning"
      title={purchaseStrings.pendingTitle}
      message={purchaseStrings.pendingMessage}
    />
  );
}
