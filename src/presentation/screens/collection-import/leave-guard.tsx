import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** While mounted, asks before the screen is left, which stops the running import. */
export function LeaveGuard(): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title={strings.leaveTitle}
      message={strings.leaveMessage}
      confirmLabel={strings.leaveConfirm}
      cancelLabel={strings.leaveCancel}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
