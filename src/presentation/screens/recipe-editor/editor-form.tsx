import { updateDraft } from '@application/drafts/update-draft';
import { TextField } from '@presentation/components/inputs/text-field';
import { Section } from '@presentation/components/layout/section';
import { RowGroup } from '@presentation/components/lists/row-group';
import { TagInput } from '@presentation/components/tags/tag-input';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { editorStrings } from '@presentation/strings/editor';
import { describeFailure } from '@presentation/strings/failures';
import { photoStrings } from '@presentation/strings/photos';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraftState, useEditor } from './editor-context';
import { FieldAnchor, useHasFieldError } from './field-anchor';
import { PhotoGrid } from './photo-grid';
import { RowList } from './row-list';
import { ServingsField } from './servings-field';
import { TitleField } from './title-field';

/** The distance from the caret to the keyboard, which leaves the tag suggestions visible. */
const KEYBOARD_CLEARANCE = 68;

function TagsField(): ReactNode {
  const context = useAppContext();
  const tagNames = useDraftState(({ draft }) => draft.tagNames);
  const pendingTagText = useDraftState(({ draft }) => draft.pendingTagText);
  return (
    <FieldAnchor field="pendingTagText">
      <TagInput
        tagNames={tagNames}
        pendingTagText={pendingTagText}
        onChange={(value) => updateDraft(context, value)}
      />
    </FieldAnchor>
  );
}

function NotesField(): ReactNode {
  const context = useAppContext();
  const notes = useDraftState(({ draft }) => draft.notes);
  return (
    <TextField
      label={editorStrings.notes}
      placeholder={editorStrings.notesPlaceholder}
      value={notes}
      onChangeText={(text) => updateDraft(context, { notes: text })}
      multiline
      scrollEnabled={false}
      style={styles.notes}
    />
  );
}

function SourceUrlField(): ReactNode {
  const context = useAppContext();
  const sourceUrlText = useDraftState(({ draft }) => draft.sourceUrlText);
  const hasError = useHasFieldError('sourceUrlText');
  return (
    <FieldAnchor field="sourceUrlText">
      <TextField
        label={editorStrings.sourceUrl}
        placeholder={editorStrings.sourceUrlPlaceholder}
        errorMessage={hasError ? describeFailure({ kind: 'invalidUrl' }) : null}
        value={sourceUrlText}
        onChangeText={(text) => updateDraft(context, { sourceUrlText: text })}
        inputMode="url"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FieldAnchor>
  );
}

export function EditorForm(): ReactNode {
  const { scrollRef, contentRef } = useEditor();
  const insets = useSafeAreaInsets();
  // There is little space between a source photo and the keyboard, so the text to transcribe comes first.
  const isTextFirst = useDraftState(({ draft }) => draft.sourceKind === 'photo');
  const details = (
    <RowGroup>
      <ServingsField />
      <TagsField />
    </RowGroup>
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      disableScrollOnKeyboardHide
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING.xl },
          isTextFirst && styles.textFirst,
        ]}
      >
        {!isTextFirst && <PhotoGrid />}
        <TitleField />
        {!isTextFirst && details}
        <RowList field="ingredients" />
        <RowList field="steps" />
        {isTextFirst && details}
        {isTextFirst && (
          <Section label={photoStrings.photos}>
            <PhotoGrid />
          </Section>
        )}
        <NotesField />
        <SourceUrlField />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  textFirst: { paddingTop: SPACING.xl },
  notes: { minHeight: 96, textAlignVertical: 'top' },
});
