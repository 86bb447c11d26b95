import { countImages } from '@application/drafts/draft-store';
import type { StorageFailure } from '@domain/failure';
import { ImageFailures } from '@presentation/capture/image-failures';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { commonStrings } from '@presentation/strings/common';
import { editorStrings } from '@presentation/strings/editor';
import { describeFailure } from '@presentation/strings/failures';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DiscardGuard } from './discard-guard';
import { useDraftState } from './editor-context';

interface EditorHeaderProps {
  saveFailure: StorageFailure | null;
  onSave: () => Promise<void>;
}

/** A failure is shown below Save, where it is in view at any scroll position. */
export function EditorHeader({ saveFailure, onSave }: EditorHeaderProps): ReactNode {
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

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  failure: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
