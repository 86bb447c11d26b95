import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from './use-app-context';

type OpenPaywall = (onUnlocked?: () => void) => void;

export const OpenPaywallContext = createContext<OpenPaywall | null>(null);

interface EntitlementGate {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Runs `action` now, or opens the paywall and runs it once the user has unlocked. */
  runWhenUnlocked: (action: () => void) => void;
}

export function useEntitlementGate(): EntitlementGate {
  const isUnlocked = useStore(useAppContext().stores.purchase, (state) => state.entitlement.unlocked);
  const openPaywall = use(OpenPaywallContext);
  if (openPaywall === null) throw new Error('useEntitlementGate was called outside PaywallProvider');

  return {
    isUnlocked,
    openPaywall: () => openPaywall(),
    runWhenUnlocked: (action) => (isUnlocked ? action() : openPaywall(action)),
  };
}
