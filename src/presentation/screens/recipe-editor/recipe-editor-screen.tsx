import { countImages } from '@application/drafts/draft-store';
import type { StorageFailure } from '@domain/failure';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { commonStrings } from '@presentation/strings/common';
import { editorStrings } from '@presentation/strings/editor';
import { describeFailure } from '@presentation/strings/failures';
import { SPACING } from '@presentation/theme/tokens';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { ImageFailures } from '../photo-import/image-failures';
import { createDraftView, EditorContext, useDraftState } from './editor-context';
import { EditorForm } from './editor-form';
import { InvalidDraftContext } from './field-anchor';
import { DiscardGuard } from './discard-guard';
import { SourcePhotoPane } from './source-photo-pane';
import { useDraftAutosave } from './use-draft-autosave';
import { useRecipeEditor } from './use-recipe-editor';

interface EditorHeaderProps {
  saveFailure: StorageFailure | null;
  onSave: () => Promise<void>;
}

/** A failure sits below Save, where it is in view at any scroll position. */
function EditorHeader({ saveFailure, onSave }: EditorHeaderProps): ReactNode {
  const isNewRecipe = useDraftState(({ draft }) => draft.baseUpdatedAt === null);
  const queuedImages = useDraftState((state) => state.queuedImages);
  const hasSourcePhoto = useDraftState(({ draft }) => draft.photos.some((photo) => photo.isSource));
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // A banner, a source photo and the keyboard together would leave no room for the focused row.
  const failureStyle = hasSourcePhoto && isKeyboardVisible ? styles.hidden : styles.failure;
  return (
    <>
      <BarHeader
        title={isNewRecipe ? editorStrings.newRecipe : editorStrings.editRecipe}
        leadingAction="close"
      >
        <Button isCompact label={commonStrings.save} onPress={onSave} />
      </BarHeader>
      {saveFailure === null || countImages(queuedImages, 'storageFull') > 0 ? (
        <ImageFailures queuedImages={queuedImages} style={failureStyle} />
      ) : (
        <View style={failureStyle}>
          <Banner tone="error" message={describeFailure(saveFailure)} />
        </View>
      )}
      <DiscardGuard isNewRecipe={isNewRecipe} />
    </>
  );
}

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

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  failure: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
