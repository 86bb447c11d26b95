import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** An image that the user added and that is not yet one of the draft's photos. */
export interface QueuedImage {
  id: string;
  uri: string;
  isSource: boolean;
  status: 'pending' | 'storageFull' | 'unreadable';
}

export interface DraftState {
  draft: RecipeDraft | null;
  queuedImages: QueuedImage[];
  /** Resolves once every image that was queued so far has been processed. */
  lastImageTask: Promise<void>;
  /** The id of the draft that is being saved as a recipe. */
  savingDraftId: string | null;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(persistedDraft: RecipeDraft | null): DraftStore {
  return createStore<DraftState>(() => ({
    draft: persistedDraft,
    queuedImages: [],
    lastImageTask: Promise.resolve(),
    savingDraftId: null,
  }));
}

export function countImages(images: readonly QueuedImage[], status: QueuedImage['status']): number {
  return images.filter((image) => image.status === status).length;
}
