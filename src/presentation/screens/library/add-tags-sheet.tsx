import { bulkAddTags } from '@application/tags/bulk-edit-tags';
import { Button } from '@presentation/components/buttons/button';
import { showResultToast } from '@presentation/components/feedback/toast';
import { Card } from '@presentation/components/layout/card';
import { Sheet } from '@presentation/components/sheets/sheet';
import { SheetActions } from '@presentation/components/sheets/sheet-actions';
import { TagInput, type TagInputValue } from '@presentation/components/tags/tag-input';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { selectionStrings } from '@presentation/strings/selection';
import { useState, type ReactNode } from 'react';
import type { BulkSheetProps } from './bulk-sheet-props';

function AddTagsForm({ recipeIds, onDone, onClose }: BulkSheetProps): ReactNode {
  const context = useAppContext();
  const [input, setInput] = useState<TagInputValue>({ tagNames: [], pendingTagText: '' });
  const tagText = [...input.tagNames, input.pendingTagText].join(',');

  async function addTags(): Promise<void> {
    const result = await bulkAddTags(context, recipeIds, tagText);
    showResultToast(result, selectionStrings.formatTagsAdded(recipeIds.length));
    if (result.status === 'ok') onDone();
  }

  return (
    <>
      <Card>
        <TagInput {...input} onChange={setInput} autoFocus />
      </Card>
      <SheetActions onCancel={onClose}>
        <Button
          label={selectionStrings.actions.addTags}
          isDisabled={tagText.trim() === ''}
          onPress={addTags}
        />
      </SheetActions>
    </>
  );
}

export function AddTagsSheet(props: BulkSheetProps): ReactNode {
  return (
    <Sheet title={selectionStrings.formatAddTagsTitle(props.recipeIds.length)} onClose={props.onClose}>
      <AddTagsForm {...props} />
    </Sheet>
  );
}
