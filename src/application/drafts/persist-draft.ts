import type { StorageFailure } from '@domain/failure';
import type { Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { attemptWrite } from '../storage/attempt-write';
import { countImages } from './draft-store';

const AUTOSAVE_INTERVAL_MS = 400;

/**
 * Writes the current draft if it is dirty, and deletes the persisted one otherwise. The database runs
 * writes in call order, so a slow write cannot restore a draft that has since been saved or discarded.
 */
export function persistDraft(context: AppContext): Promise<Result<void, StorageFailure>> {
  const { draft } = context.stores.draft.getState();
  const { drafts } = context.repositories;
  return attemptWrite(context, () => (draft?.isDirty ? drafts.saveDraft(draft) : drafts.deleteDraft()));
}

/** Persists the draft unless its recipe is being committed, since a later write would restore its row. */
export function autosaveDraft(context: AppContext): void {
  const { savingDraftId, queuedImages } = context.stores.draft.getState();
  const isCommitting = savingDraftId !== null && countImages(queuedImages, 'pending') === 0;
  if (!isCommitting) void persistDraft(context);
}

/** Persists each change within AUTOSAVE_INTERVAL_MS. Returns the function that unsubscribes. */
export function startDraftAutosave(context: AppContext): () => void {
  let isScheduled = false;
  return context.stores.draft.subscribe(({ draft }) => {
    if (isScheduled || draft === null) return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      autosaveDraft(context);
    }, AUTOSAVE_INTERVAL_MS);
  });
}
