import type { Entitlement } from '@domain/purchases/entitlement';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface PurchaseState {
  entitlement: Entitlement;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(entitlement: Entitlement): PurchaseStore {
  return createStore(() => ({ entitlement }));
}
