import { deleteCookbook, renameCookbook } from '@application/cookbooks/edit-cookbook';
import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { Sheet } from '@presentation/components/sheets/sheet';
import { TextPromptSheet } from '@presentation/components/sheets/text-prompt-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { commonStrings } from '@presentation/strings/common';
import {
  cookbookDetailStrings as strings,
  cookbookStrings,
  coverStrings,
} from '@presentation/strings/cookbooks';
import { describeFailure } from '@presentation/strings/failures';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

interface CookbookOptionsSheetProps {
  cookbook: CookbookSummary;
  onChangeCover: () => void;
  onClose: () => void;
}

/** The cookbook's menu. Rename and Delete each replace it with their own sheet. */
export function CookbookOptionsSheet({
  cookbook,
  onChangeCover,
  onClose,
}: CookbookOptionsSheetProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);

  async function submitName(nameText: string): Promise<string | null> {
    const result = await renameCookbook(context, cookbook.id, nameText);
    if (result.status === 'failed') return describeFailure(result.failure);
    onClose();
    return null;
  }

  async function confirmDeletion(): Promise<void> {
    const result = await deleteCookbook(context, cookbook.id);
    showResultToast(result, strings.deleted);
    if (result.status === 'failed') return;
    onClose();
    navigation.goBack();
  }

  if (action === 'rename') {
    return (
      <TextPromptSheet
        title={strings.renameTitle}
        fieldLabel={cookbookStrings.nameLabel}
        initialText={cookbook.name}
        submitLabel={commonStrings.save}
        onSubmit={submitName}
        onClose={onClose}
      />
    );
  }
  if (action === 'delete') {
    return (
      <ConfirmSheet
        title={strings.formatDeleteTitle(cookbook.name)}
        message={strings.deleteMessage}
        confirmLabel={commonStrings.delete}
        onConfirm={confirmDeletion}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={cookbook.name} onClose={onClose}>
      <RowGroup>
        <ListRow icon="create-outline" title={strings.rename} onPress={() => setAction('rename')} />
        <ListRow icon="image-outline" title={coverStrings.changeCover} onPress={onChangeCover} />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={strings.deleteCookbook}
          onPress={() => setAction('delete')}
        />
      </RowGroup>
    </Sheet>
  );
}
