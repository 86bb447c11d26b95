import type { Entitlement } from '@domain/purchases/entitlement';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PurchaseResult } from './purchase-result';

interface PurchaseState {
  entitlement: Entitlement;
  /** The store has reported a pending purchase. Not stored, because no store reports a declined one. */
  isAwaitingApproval: boolean;
  /** The purchase that the store has not answered yet. */
  activePurchase: Promise<PurchaseResult> | null;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(entitlement: Entitlement): PurchaseStore {
  return createStore<PurchaseState>(() => ({ entitlement, isAwaitingApproval: false, activePurchase: null }));
}
