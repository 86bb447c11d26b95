import type { PurchaseFailure } from '@domain/purchases/purchase-failure';
import type { FailureMessages } from './failure-messages';

export const purchaseFailureMessages: FailureMessages<PurchaseFailure> = {
  storeUnreachable: 'Couldn’t reach the store.',
};
