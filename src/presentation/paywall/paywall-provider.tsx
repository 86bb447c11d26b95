import { useState, type ReactNode } from 'react';
import { Sheet } from '../components/sheets/sheet';
import { OpenPaywallContext } from '../hooks/use-entitlement-gate';

export function PaywallProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<{ onUnlocked?: () => void } | null>(null);
  return (
    <OpenPaywallContext value={(onUnlocked) => setRequest({ onUnlocked })}>
      {children}
      {request !== null && (
        <Sheet title="Cookbook Pack" onClose={() => setRequest(null)}>
          {null}
        </Sheet>
      )}
    </OpenPaywallContext>
  );
}
