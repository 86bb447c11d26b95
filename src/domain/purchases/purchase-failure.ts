export type StoreFailure =
  { kind: 'storeUnreachable' } | { kind: 'storeRefused' } | { kind: 'productUnavailable' };

/** `entitlementNotStored` means that the store confirmed the purchase and the database write failed. */
export type PurchaseFailure = StoreFailure | { kind: 'entitlementNotStored' };
