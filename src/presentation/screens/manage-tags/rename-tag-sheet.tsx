import { mergeTags, renameTag } from '@application/tags/manage-tags';
import type { CountedTag, Tag } from '@domain/tags/tag';
import { showResultToast, showToast } from '@presentation/components/feedback/toast';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { TextPromptSheet } from '@presentation/components/sheets/text-prompt-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { describeFailure } from '@presentation/strings/failures';
import { manageTagsStrings } from '@presentation/strings/manage-tags';
import { useState, type ReactNode } from 'react';

export function RenameTagSheet({ tag, onClose }: { tag: CountedTag; onClose: () => void }): ReactNode {
  const context = useAppContext();
  const [submittedText, setSubmittedText] = useState(tag.name);
  const [mergeTarget, setMergeTarget] = useState<Tag | null>(null);

  async function submitName(text: string): Promise<string | null> {
    const result = await renameTag(context, tag.id, text);
    if (result.status === 'failed') return describeFailure(result.failure);
    if (result.value.kind === 'nameInUse') {
      setSubmittedText(text);
      setMergeTarget(result.value.existingTag);
    } else {
      if (text !== tag.name) showToast(manageTagsStrings.renamed);
      onClose();
    }
    return null;
  }

  async function confirmMerge(targetTag: Tag): Promise<void> {
    const result = await mergeTags(context, tag, targetTag);
    showResultToast(result, manageTagsStrings.merged);
    if (result.status === 'ok') onClose();
  }

  if (mergeTarget !== null) {
    return (
      <ConfirmSheet
        title={manageTagsStrings.formatMergeTitle(mergeTarget.name)}
        message={manageTagsStrings.formatMergeMessage(tag.name, mergeTarget.name, tag.recipeCount)}
        confirmLabel={manageTagsStrings.merge}
        confirmVariant="primary"
        onConfirm={() => confirmMerge(mergeTarget)}
        onClose={() => setMergeTarget(null)}
      />
    );
  }
  return (
    <TextPromptSheet
      title={manageTagsStrings.formatRenameLabel(tag.name)}
      message={manageTagsStrings.mergeHint}
      fieldLabel={manageTagsStrings.nameLabel}
      initialText={submittedText}
      inputProps={{ autoCapitalize: 'none' }}
      submitLabel={manageTagsStrings.rename}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
