import { commonStrings } from '@presentation/strings/common';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';

interface LeaveGuardProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Lets the screen replace itself with another without the question. */
  allowsReplace?: boolean;
  onLeave?: () => void;
}

/** While it is mounted, leaving the screen needs a confirmation. */
export function LeaveGuard({ allowsReplace = false, onLeave, ...texts }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data: { action } }) => {
    if (allowsReplace && action.type === 'REPLACE') navigation.dispatch(action);
    else setPendingAction(action);
  });

  function leaveScreen(action: NavigationAction): void {
    setPendingAction(null);
    onLeave?.();
    navigation.dispatch(action);
  }

  if (pendingAction === null) return null;
  return (
    <ConfirmSheet
      cancelLabel={commonStrings.stay}
      {...texts}
      onConfirm={() => leaveScreen(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
