import { bulkRemoveTags } from '@application/tags/bulk-edit-tags';
import { Button } from '@presentation/components/buttons/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { showResultToast } from '@presentation/components/feedback/toast';
import { OptionRow } from '@presentation/components/lists/option-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Sheet } from '@presentation/components/sheets/sheet';
import { SheetActions } from '@presentation/components/sheets/sheet-actions';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { useIdSelection } from '@presentation/hooks/use-id-selection';
import { commonStrings } from '@presentation/strings/common';
import { selectionStrings } from '@presentation/strings/selection';
import type { ReactNode } from 'react';
import type { BulkSheetProps } from './bulk-sheet-props';

export function RemoveTagsSheet({ recipeIds, onDone, onClose }: BulkSheetProps): ReactNode {
  const context = useAppContext();
  const { selectedIds: tagIds, toggleId } = useIdSelection();
  const offeredTags = useCollectionQuery(['tagsOfRecipes', recipeIds], ({ tags }) =>
    tags.listTagsOfRecipes(recipeIds),
  );
  const title = selectionStrings.formatRemoveTagsTitle(recipeIds.length);

  async function removeTags(): Promise<void> {
    const result = await bulkRemoveTags(context, recipeIds, [...tagIds]);
    showResultToast(result, selectionStrings.formatTagsRemoved(tagIds.size));
    if (result.status === 'ok') onDone();
  }

  if (offeredTags === undefined) return null;
  if (offeredTags.length === 0) {
    return (
      <Sheet title={title} isTitleHidden onClose={onClose}>
        <EmptyState
          icon="pricetag-outline"
          title={selectionStrings.noTagsTitle}
          message={selectionStrings.noTagsMessage}
        />
        <Button variant="neutral" label={commonStrings.done} onPress={onClose} />
      </Sheet>
    );
  }
  const footer = (
    <SheetActions onCancel={onClose}>
      <Button
        label={selectionStrings.actions.removeTags}
        isDisabled={tagIds.size === 0}
        onPress={removeTags}
      />
    </SheetActions>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <RowGroup>
        {offeredTags.map((tag) => (
          <OptionRow
            key={tag.id}
            role="checkbox"
            title={tag.name}
            value={selectionStrings.formatTagUsage(tag.recipeCount)}
            isSelected={tagIds.has(tag.id)}
            onPress={() => toggleId(tag.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
