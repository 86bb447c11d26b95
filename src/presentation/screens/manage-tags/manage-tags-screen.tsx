import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import type { CountedTag } from '@domain/tags/tag';
import { OpenLibraryButton } from '@presentation/components/buttons/open-library-button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { useTags } from '@presentation/hooks/use-tags';
import { manageTagsStrings } from '@presentation/strings/manage-tags';
import { useState, type ReactNode } from 'react';
import { DeleteTagSheet } from './delete-tag-sheet';
import { RenameTagSheet } from './rename-tag-sheet';
import { TagList } from './tag-list';
import { TagListSkeleton } from './tag-list-skeleton';

export function ManageTagsScreen(): ReactNode {
  const tags = useTags(EMPTY_FILTER);
  const [tagToRename, setTagToRename] = useState<CountedTag | null>(null);
  const [tagToDelete, setTagToDelete] = useState<CountedTag | null>(null);

  return (
    <Screen>
      <BarHeader title={manageTagsStrings.title} />
      {tags === undefined && <TagListSkeleton />}
      {tags?.length === 0 && (
        <ScreenBody>
          <EmptyState
            icon="pricetags-outline"
            title={manageTagsStrings.emptyTitle}
            message={manageTagsStrings.emptyMessage}
          >
            <OpenLibraryButton />
          </EmptyState>
        </ScreenBody>
      )}
      {tags !== undefined && tags.length > 0 && (
        <TagList tags={tags} onRename={setTagToRename} onDelete={setTagToDelete} />
      )}
      {tagToRename !== null && <RenameTagSheet tag={tagToRename} onClose={() => setTagToRename(null)} />}
      {tagToDelete !== null && <DeleteTagSheet tag={tagToDelete} onClose={() => setTagToDelete(null)} />}
    </Screen>
  );
}
