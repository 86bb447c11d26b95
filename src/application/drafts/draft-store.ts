import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface DraftState {
  draft: RecipeDraft | null;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(persistedDraft: RecipeDraft | null): DraftStore {
  return createStore(() => ({ draft: persistedDraft }));
}
