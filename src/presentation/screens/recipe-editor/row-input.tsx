import { parseRowEdit } from '@domain/drafts/draft-rows';
import { AppTextInput, type AppTextInputProps } from '@presentation/components/inputs/app-text-input';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  Platform,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextInputSubmitEditingEvent,
} from 'react-native';
import type { RowActions } from './use-row-actions';

/** Android reports a key after the change that it caused, so the Backspace that emptied a row is skipped. */
const LATE_KEY_EVENT_MS = Platform.OS === 'android' ? 100 : 0;

type RowInputProps = AppTextInputProps & { rowKey: string; text: string; actions: RowActions };

/** The text of one row, with Return, Backspace and multi-line paste as in a list of a text editor. */
export function RowInput({ rowKey, text, actions, ...inputProps }: RowInputProps): ReactNode {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const caretOffsetRef = useRef<number | null>(null);
  const lastChangeTimeRef = useRef(0);
  // Controlled only until the input next reports, because a controlled selection disturbs typing.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  useEffect(
    () =>
      actions.registerInput(rowKey, () => {
        inputRef.current?.focus();
        caretOffsetRef.current = null;
        setSelection({ start: text.length, end: text.length });
      }),
    [actions, rowKey, text.length],
  );

  function changeText(changedText: string, previousText = text): void {
    const edit = parseRowEdit(previousText, changedText);
    const isSplit = edit.kind === 'return' && edit.text !== '';
    lastChangeTimeRef.current = Date.now();
    if (edit.kind !== 'typing') caretOffsetRef.current = isSplit ? 0 : null;
    setSelection(isSplit ? { start: 0, end: 0 } : undefined);
    actions.editRow(rowKey, edit);
    // Return in an empty row ends the list.
    if (edit.kind === 'return' && previousText === '') inputRef.current?.blur();
  }

  // An autocorrection arrives with Return, before the next render, so `text` can be stale here.
  function insertLineBreak({ nativeEvent: { text: nativeText } }: TextInputSubmitEditingEvent): void {
    const offset = caretOffsetRef.current ?? nativeText.length;
    changeText(`${nativeText.slice(0, offset)}\n${nativeText.slice(offset)}`, nativeText);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Backspace' || text !== '') return;
    if (Date.now() - lastChangeTimeRef.current < LATE_KEY_EVENT_MS) return;
    event.preventDefault();
    actions.focusAdjacentRow(rowKey);
    actions.deleteRow(rowKey);
  }

  return (
    <AppTextInput
      ref={inputRef}
      value={text}
      selection={selection}
      onChangeText={changeText}
      onKeyPress={handleKeyPress}
      onSubmitEditing={insertLineBreak}
      onSelectionChange={({ nativeEvent }) => {
        caretOffsetRef.current = nativeEvent.selection.end;
        if (selection !== undefined) setSelection(undefined);
      }}
      // A single-line input would neither wrap nor keep the line breaks of a paste.
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      enterKeyHint="next"
      {...inputProps}
    />
  );
}
