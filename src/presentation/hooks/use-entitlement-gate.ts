import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from './use-app-context';

export type PurchaseSheetRequest = { kind: 'paywall'; onUnlocked?: () => void } | { kind: 'restore' };

export const OpenPurchaseSheetContext = createContext<((request: PurchaseSheetRequest) => void) | null>(null);

interface EntitlementGate {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Opens the sheet that restores purchases. */
  startRestore: () => void;
  /** Runs `action` now, or opens the paywall and runs it once the user has unlocked. */
  runWhenUnlocked: (action: () => void) => void;
}

export function useEntitlementGate(): EntitlementGate {
  const isUnlocked = useStore(useAppContext().stores.purchase, (state) => state.entitlement.unlocked);
  const openSheet = use(OpenPurchaseSheetContext);
  if (openSheet === null) throw new Error('useEntitlementGate was called outside PaywallProvider');

  return {
    isUnlocked,
    openPaywall: () => openSheet({ kind: 'paywall' }),
    startRestore: () => openSheet({ kind: 'restore' }),
    runWhenUnlocked: (action) => (isUnlocked ? action() : openSheet({ kind: 'paywall', onUnlocked: action })),
  };
}
