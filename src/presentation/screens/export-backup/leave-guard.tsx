import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { backupStrings } from '@presentation/strings/backup';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

interface LeaveGuardProps {
  title: string;
  message: string;
  confirmLabel: string;
  onLeave: () => void;
}

/** While it is mounted, leaving the screen needs a confirmation. */
export function LeaveGuard({ onLeave, ...texts }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));

  function leaveScreen(action: NavigationAction): void {
    setPendingAction(null);
    onLeave();
    navigation.dispatch(action);
  }

  if (pendingAction === null) return null;
  return (
    <ConfirmSheet
      {...texts}
      cancelLabel={backupStrings.stay}
      onConfirm={() => leaveScreen(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
