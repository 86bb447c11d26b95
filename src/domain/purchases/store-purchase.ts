import { COOKBOOK_PACK_PRODUCT_ID } from './entitlement';

/** In order of precedence: a valid purchase outweighs the refund of another. */
const PURCHASE_STATES = ['purchased', 'pending', 'refunded', 'notOwned'] as const;

export interface StorePurchase {
  productId: string;
  /** Null when the store has no transaction. */
  purchaseToken: string | null;
  state: (typeof PURCHASE_STATES)[number];
}

export const NO_PURCHASE: StorePurchase = {
  productId: COOKBOOK_PACK_PRODUCT_ID,
  purchaseToken: null,
  state: 'notOwned',
};

/** Returns the item of `purchases` that decides whether the store account owns the product. */
export function selectEffectivePurchase(purchases: readonly StorePurchase[]): StorePurchase {
  const [purchase = NO_PURCHASE] = PURCHASE_STATES.flatMap((state) =>
    purchases.filter((candidate) => candidate.state === state),
  );
  return purchase;
}
