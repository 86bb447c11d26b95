import { createCookbook } from '@application/cookbooks/edit-cookbook';
import { TextPromptSheet } from '@presentation/components/sheets/text-prompt-sheet';
import { playSuccessHaptic } from '@presentation/haptics';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import { describeFailure } from '@presentation/strings/failures';
import type { ReactNode } from 'react';

interface NewCookbookSheetProps {
  /** The recipes that the new cookbook starts with. */
  recipeIds?: readonly string[];
  /** Called after `onClose`. */
  onCreated?: (cookbookId: string) => void;
  onClose: () => void;
}

export function NewCookbookSheet({ recipeIds, onCreated, onClose }: NewCookbookSheetProps): ReactNode {
  const context = useAppContext();

  async function submitName(nameText: string): Promise<string | null> {
    const result = await createCookbook(context, nameText, recipeIds);
    if (result.status === 'failed') return describeFailure(result.failure);
    playSuccessHaptic();
    onClose();
    onCreated?.(result.value);
    return null;
  }

  return (
    <TextPromptSheet
      title={cookbookStrings.newCookbook}
      fieldLabel={cookbookStrings.nameLabel}
      inputProps={{ placeholder: cookbookStrings.namePlaceholder }}
      submitLabel={cookbookStrings.create}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
