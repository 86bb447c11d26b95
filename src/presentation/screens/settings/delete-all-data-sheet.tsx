import { deleteAllData } from '@application/backup/delete-all-data';
import { showToast } from '@presentation/components/feedback/toast';
import { TextPromptSheet } from '@presentation/components/sheets/text-prompt-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { deleteAllDataStrings } from '@presentation/strings/backup';
import { describeFailure } from '@presentation/strings/failures';
import type { ReactNode } from 'react';

export function DeleteAllDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const context = useAppContext();

  async function submitConfirmation(text: string): Promise<string | null> {
    const isConfirmed = text.trim().toUpperCase() === deleteAllDataStrings.confirmationWord;
    if (!isConfirmed) return deleteAllDataStrings.notConfirmed;
    const result = await deleteAllData(context);
    if (result.status === 'failed') return describeFailure(result.failure);
    showToast(deleteAllDataStrings.deleted);
    onClose();
    return null;
  }

  return (
    <TextPromptSheet
      title={deleteAllDataStrings.title}
      message={deleteAllDataStrings.message}
      fieldLabel={deleteAllDataStrings.fieldLabel}
      inputProps={{ autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' }}
      submitLabel={deleteAllDataStrings.submit}
      submitVariant="destructive"
      onSubmit={submitConfirmation}
      onClose={onClose}
    />
  );
}
