import type { StorageFailure, TagFailure } from '@domain/failure';
import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import type { Result } from '@domain/result';
import type { Tag } from '@domain/tags/tag';
import { validateTagName } from '@domain/tags/tag-name';
import { createNameKey } from '@domain/text/normalize-text';
import type { AppContext } from '../app-context';
import { attemptWrite } from '../storage/attempt-write';

type RenameOutcome = { kind: 'renamed' } | { kind: 'nameInUse'; existingTag: Tag };

/** Changes nothing when another tag has the name, so that the user can confirm mergeTags first. */
export async function renameTag(
  context: AppContext,
  tagId: string,
  nameText: string,
): Promise<Result<RenameOutcome, TagFailure | StorageFailure>> {
  const name = validateTagName(nameText);
  if (name.status === 'failed') return name;
  const nameKey = createNameKey(name.value);

  return attemptWrite<RenameOutcome>(context, async () => {
    const tags = await context.repositories.tags.listTags(EMPTY_FILTER);
    const existingTag = tags.find((tag) => tag.id !== tagId && createNameKey(tag.name) === nameKey);
    if (existingTag !== undefined) return { kind: 'nameInUse', existingTag };
    await context.repositories.tags.renameTag(tagId, name.value);
    return { kind: 'renamed' };
  });
}

/** Gives `targetTag` to the recipes of `sourceTag`, and deletes `sourceTag`. */
export function mergeTags(
  context: AppContext,
  sourceTag: Tag,
  targetTag: Tag,
): Promise<Result<void, StorageFailure>> {
  return attemptWrite(context, () => context.repositories.tags.renameTag(sourceTag.id, targetTag.name));
}

export function deleteTag(context: AppContext, tagId: string): Promise<Result<void, StorageFailure>> {
  return attemptWrite(context, () => context.repositories.tags.deleteTag(tagId));
}
