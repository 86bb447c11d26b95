export interface StorePurchase {
  productId: string;
  purchaseToken: string | null;
  state: 'purchased' | 'pending' | 'cancelled' | 'refunded' | 'notOwned';
}

/** The app stores' billing. */
export interface PurchaseService {
  getProduct(): Promise<StorePurchase & { localizedPrice: string }>;
  purchase(): Promise<StorePurchase>;
  restore(): Promise<StorePurchase>;
  finishTransaction(purchase: StorePurchase): Promise<void>;
  onPurchaseUpdated(listener: (purchase: StorePurchase) => void): () => void;
  onRefund(listener: (purchase: StorePurchase) => void): () => void;
}
