import { serializeContent } from '@domain/drafts/draft-content';
import type { DraftFields } from '@domain/drafts/recipe-draft';
import type { AppContext } from '../app-context';

/** Changes the draft in memory and recomputes isDirty. Does nothing once the draft is saved or discarded. */
export function updateDraft(
  context: AppContext,
  changes: Partial<DraftFields>,
  queuedImages = context.stores.draft.getState().queuedImages,
): void {
  const { draft } = context.stores.draft.getState();
  if (draft === null) return;
  const changedDraft = { ...draft, ...changes };
  const isDirty =
    serializeContent(changedDraft) !== draft.baseContent ||
    queuedImages.some((image) => image.status !== 'unreadable');
  context.stores.draft.setState({ draft: { ...changedDraft, isDirty }, queuedImages });
}
