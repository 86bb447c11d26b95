import { observePurchases, syncPurchases } from '@application/purchases/sync-purchases';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useAppStateChange } from '@presentation/hooks/use-app-state-change';
import { useEffect } from 'react';

/** Keeps the entitlement current: at start-up, on each return to the app, and on the store's events. */
export function usePurchaseSync(): void {
  const context = useAppContext();

  useEffect(() => observePurchases(context), [context]);
  useEffect(() => void syncPurchases(context), [context]);

  useAppStateChange((appState) => {
    if (appState === 'active') void syncPurchases(context);
  });
}
