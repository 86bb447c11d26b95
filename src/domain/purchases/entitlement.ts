export interface Entitlement {
  unlocked: boolean;
  productId: string;
  purchaseToken: string | null;
  verifiedAt: string | null;
  /** True while a purchase has started and its outcome is not yet stored. */
  hasPendingPurchase: boolean;
}

export const COOKBOOK_PACK_PRODUCT_ID = 'app.keepspoon.cookbook_pack';

export const LOCKED_ENTITLEMENT: Entitlement = {
  unlocked: false,
  productId: COOKBOOK_PACK_PRODUCT_ID,
  purchaseToken: null,
  verifiedAt: null,
  hasPendingPurchase: false,
};

export interface EntitlementRepository {
  getEntitlement(): Promise<Entitlement>;
  saveEntitlement(entitlement: Entitlement): Promise<void>;
  /** Stores and returns the result of `update`. No other write runs between the read and the write. */
  updateEntitlement(update: (entitlement: Entitlement) => Entitlement): Promise<Entitlement>;
}
