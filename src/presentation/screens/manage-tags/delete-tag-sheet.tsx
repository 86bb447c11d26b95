import { deleteTag } from '@application/tags/manage-tags';
import type { CountedTag } from '@domain/tags/tag';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { commonStrings } from '@presentation/strings/common';
import { manageTagsStrings } from '@presentation/strings/manage-tags';
import type { ReactNode } from 'react';

export function DeleteTagSheet({ tag, onClose }: { tag: CountedTag; onClose: () => void }): ReactNode {
  const context = useAppContext();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteTag(context, tag.id);
    showResultToast(result, manageTagsStrings.deleted);
    if (result.status === 'ok') onClose();
  }

  return (
    <ConfirmSheet
      title={manageTagsStrings.formatDeleteTitle(tag.name)}
      message={manageTagsStrings.formatDeleteMessage(tag.recipeCount)}
      confirmLabel={commonStrings.delete}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
