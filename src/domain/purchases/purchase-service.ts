import type { CancellableResult } from '../result';
import type { StoreFailure } from './purchase-failure';
import type { StorePurchase } from './store-purchase';

export type StoreResult<Value> = CancellableResult<Value, StoreFailure>;

export type PurchaseListener = (purchase: StorePurchase) => void;

/** The product, with the store account's purchase of it. */
export interface StoreProduct extends StorePurchase {
  localizedPrice: string;
}

/** The app stores' billing for the one product. No method rejects. */
export interface PurchaseService {
  getProduct(): Promise<StoreResult<StoreProduct>>;
  /** Gives the existing purchase when the store account already owns the product. */
  purchase(): Promise<StoreResult<StorePurchase>>;
  /** Can show the store's sign-in prompt, so only a user's action may call it. */
  restore(): Promise<StoreResult<StorePurchase>>;
  /** Shows no prompt. Includes refunded purchases where the store reports them. */
  listPurchases(): Promise<StoreResult<StorePurchase[]>>;
  /** Idempotent. Google Play refunds a purchase that stays unfinished for three days. */
  finishTransaction(purchase: StorePurchase): Promise<StoreResult<void>>;
  /** Reports a purchase that became pending or purchased. Returns the function that unsubscribes. */
  onPurchaseUpdated(listener: PurchaseListener): () => void;
  /** Google Play sends the app no refund event. Returns the function that unsubscribes. */
  onRefund(listener: PurchaseListener): () => void;
}
