import { observePurchases, syncPurchases } from '@application/purchases/sync-purchases';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Keeps the entitlement current: at start-up, on each return to the app, and on the store's events. */
export function usePurchaseSync(): void {
  const context = useAppContext();

  useEffect(() => observePurchases(context), [context]);

  useEffect(() => {
    void syncPurchases(context);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncPurchases(context);
    });
    return () => subscription.remove();
  }, [context]);
}
