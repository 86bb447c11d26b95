import { COOKBOOK_PACK_PRODUCT_ID } from '@domain/purchases/entitlement';
import type { PurchaseService } from '@domain/purchases/purchase-service';

export type FakeStore = PurchaseService;

export function createFakeStore(): FakeStore {
  const purchase = {
    productId: COOKBOOK_PACK_PRODUCT_ID,
    purchaseToken: 'fake',
    state: 'purchased',
  } as const;
  return {
    getProduct: async () => ({ ...purchase, localizedPrice: '$9.99' }),
    purchase: async () => purchase,
    restore: async () => purchase,
    finishTransaction: async () => undefined,
    onPurchaseUpdated: () => () => undefined,
    onRefund: () => () => undefined,
  };
}
