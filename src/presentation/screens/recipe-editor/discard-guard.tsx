import { discardDraft } from '@application/drafts/discard-draft';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { editorStrings } from '@presentation/strings/editor';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

/** Asks before any navigation removes the editor with a dirty draft, and ends a clean draft silently. */
export function DiscardGuard({ isNewRecipe }: { isNewRecipe: boolean }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const isDirty = useStore(context.stores.draft, ({ draft }) => draft?.isDirty === true);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(isDirty, () => setIsConfirming(true));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!context.stores.draft.getState().draft?.isDirty) void discardDraft(context);
      }),
    [context, navigation],
  );

  if (!isConfirming) return null;
  return (
    <ConfirmSheet
      title={isNewRecipe ? editorStrings.discardNewTitle : editorStrings.discardChangesTitle}
      message={isNewRecipe ? editorStrings.discardNewMessage : editorStrings.discardChangesMessage}
      confirmLabel={editorStrings.discard}
      cancelLabel={editorStrings.keepEditing}
      onConfirm={() => void discardDraft(context)}
      onClose={() => setIsConfirming(false)}
    />
  );
}
