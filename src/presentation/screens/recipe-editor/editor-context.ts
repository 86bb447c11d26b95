import type { DraftState, DraftStore } from '@application/drafts/draft-store';
import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { createContext, use, useSyncExternalStore, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

type EditedDraftState = DraftState & { draft: RecipeDraft };

interface DraftView {
  getState: () => EditedDraftState;
  subscribe: (listener: () => void) => () => void;
}

/**
 * Returns a read-only store that follows `draft` and keeps its last state once it is saved or discarded,
 * so that the editor's content does not change while the screen animates out.
 */
export function createDraftView(store: DraftStore, draft: RecipeDraft): DraftView {
  let lastState: EditedDraftState = { ...store.getState(), draft };
  const hasDraft = (state: DraftState): state is EditedDraftState => state.draft?.id === draft.id;

  function getState(): EditedDraftState {
    const state = store.getState();
    if (hasDraft(state)) lastState = state;
    return lastState;
  }

  return { getState, subscribe: store.subscribe };
}

interface Editor {
  draftView: DraftView;
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  /** The only child of the scroll view. */
  contentRef: RefObject<ComponentRef<typeof View> | null>;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (editor === null) throw new Error('useEditor was called outside EditorContext');
  return editor;
}

/** Each part of the editor selects only what it shows, so that a keystroke renders one field. */
export function useDraftState<Value>(selectValue: (state: EditedDraftState) => Value): Value {
  const { getState, subscribe } = useEditor().draftView;
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}
