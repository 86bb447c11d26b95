export type PurchaseFailure = { kind: 'storeUnreachable' };
