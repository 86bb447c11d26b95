import { Screen } from '@presentation/components/layout/screen';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { createDraftView, EditorContext } from './editor-context';
import { EditorForm } from './editor-form';
import { EditorHeader } from './editor-header';
import { InvalidDraftContext } from './field-anchor';
import { SourcePhotoPane } from './source-photo-pane';
import { useDraftAutosave } from './use-draft-autosave';
import { useRecipeEditor } from './use-recipe-editor';

export function RecipeEditorScreen(): ReactNode {
  const store = useAppContext().stores.draft;
  const { invalidDraft, saveFailure, saveRecipe } = useRecipeEditor();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const [draftView] = useState(() => {
    const { draft } = store.getState();
    return draft && createDraftView(store, draft);
  });
  useDraftAutosave();

  if (draftView === null) return null;
  return (
    <EditorContext value={{ draftView, scrollRef, contentRef }}>
      <Screen>
        <EditorHeader saveFailure={saveFailure} onSave={saveRecipe} />
        <SourcePhotoPane />
        <InvalidDraftContext value={invalidDraft}>
          <EditorForm />
        </InvalidDraftContext>
      </Screen>
    </EditorContext>
  );
}
