import { failWith, type Result } from '@domain/result';
import { parseTagNames } from '@domain/tags/tag-name';
import type { AppContext } from '../app-context';
import { attemptPaidWrite, type PaidResult } from '../purchases/require-entitlement';

/** `tagText` holds one or more names, separated by commas or semicolons. */
export async function bulkAddTags(
  context: AppContext,
  recipeIds: readonly string[],
  tagText: string,
): Promise<Result> {
  const tagNames = parseTagNames(tagText);
  if (tagNames.status === 'failed') return tagNames;
  if (tagNames.value.length === 0) return failWith({ kind: 'tagNameEmpty' });
  return attemptPaidWrite(context, () => context.repositories.tags.addTags(recipeIds, tagNames.value));
}

export function bulkRemoveTags(
  context: AppContext,
  recipeIds: readonly string[],
  tagIds: readonly string[],
): Promise<PaidResult> {
  return attemptPaidWrite(context, () => context.repositories.tags.removeTags(recipeIds, tagIds));
}
