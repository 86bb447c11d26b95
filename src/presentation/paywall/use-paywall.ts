import { purchaseProduct } from '@application/purchases/purchase-product';
import type { PurchaseResult } from '@application/purchases/purchase-result';
import { restorePurchases } from '@application/purchases/restore-purchases';
import type { StoreProduct, StoreResult } from '@domain/purchases/purchase-service';
import { useEffect } from 'react';
import { useStoreRequest } from './use-store-request';

export interface Paywall {
  /** Undefined while the price is loading. */
  productResult: StoreResult<StoreProduct> | undefined;
  /** At most one of `purchaseResult` and `restoreResult` is defined: that of the latest request. */
  purchaseResult: PurchaseResult | undefined;
  restoreResult: PurchaseResult | undefined;
  /** The store account already has the product, as after a reinstall. */
  isOwned: boolean;
  isPurchasing: boolean;
  isRestoring: boolean;
  loadProduct: () => void;
  startPurchase: () => void;
  startRestore: () => void;
  cancelWait: () => void;
}

export function usePaywall(): Paywall {
  const { result: productResult, sendRequest: loadProduct } = useStoreRequest(({ purchaseService }) =>
    purchaseService.getProduct(),
  );
  const purchase = useStoreRequest(purchaseProduct);
  const restore = useStoreRequest(restorePurchases);

  useEffect(() => loadProduct(), [loadProduct]);

  function startPurchase(): void {
    restore.dismissRequest();
    purchase.sendRequest();
  }

  function startRestore(): void {
    purchase.dismissRequest();
    restore.sendRequest();
  }

  function cancelWait(): void {
    purchase.dismissRequest();
    restore.dismissRequest();
  }

  return {
    productResult,
    purchaseResult: purchase.result,
    restoreResult: restore.result,
    isOwned: productResult?.status === 'ok' && productResult.value.state === 'purchased',
    isPurchasing: purchase.isWaiting,
    isRestoring: restore.isWaiting,
    loadProduct,
    startPurchase,
    startRestore,
    cancelWait,
  };
}
