import { bulkDeleteRecipes } from '@application/recipes/delete-recipes';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { commonStrings } from '@presentation/strings/common';
import { selectionStrings } from '@presentation/strings/selection';
import { useState, type ReactNode } from 'react';
import type { BulkSheetProps } from './bulk-sheet-props';

interface DeleteRecipesSheetProps extends BulkSheetProps {
  /** How many of `recipeIds` the current filter hides. */
  hiddenCount: number;
}

export function DeleteRecipesSheet({
  recipeIds,
  hiddenCount,
  onDone,
  onClose,
}: DeleteRecipesSheetProps): ReactNode {
  const context = useAppContext();
  // While the photo files are being deleted, the deleted rows would count as hidden.
  const [initialHiddenCount] = useState(hiddenCount);

  async function deleteRecipes(): Promise<void> {
    const result = await bulkDeleteRecipes(context, recipeIds);
    showResultToast(result, selectionStrings.formatDeleted(recipeIds.length));
    if (result.status === 'ok') onDone();
  }

  return (
    <ConfirmSheet
      title={selectionStrings.formatDeleteTitle(recipeIds.length)}
      message={selectionStrings.formatDeleteMessage(recipeIds.length, initialHiddenCount)}
      confirmLabel={commonStrings.delete}
      onConfirm={deleteRecipes}
      onClose={onClose}
    />
  );
}
