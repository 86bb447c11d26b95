import { updateDraft } from '@application/drafts/update-draft';
import { applyRowEdit, removeRow, type RowEdit } from '@domain/drafts/draft-rows';
import { moveItem } from '@domain/drafts/move-item';
import type { DraftRow, RowField } from '@domain/drafts/recipe-draft';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useRef } from 'react';
import { useEditor } from './editor-context';
import type { MoveHandler } from './reorder-grid';

export interface RowActions {
  /** Returns the function that unregisters. */
  registerInput: (key: string, focusAtEnd: () => void) => () => void;
  editRow: (key: string, edit: RowEdit) => void;
  appendRow: () => void;
  deleteRow: (key: string) => void;
  /** Focuses the row above `key`, or the one below if it is the first. */
  focusAdjacentRow: (key: string) => void;
  moveRow: MoveHandler;
  handleListLayout: () => void;
}

/** The actions read the rows when they run, so their identity does not change with a keystroke. */
export function useRowActions(field: RowField): RowActions {
  const context = useAppContext();
  const { draftView, scrollRef } = useEditor();
  const focusCallbacksRef = useRef(new Map<string, () => void>());
  // The grid keeps a new row off screen until it is measured, which ends with a layout of the list.
  const afterLayoutRef = useRef<(() => void) | null>(null);

  const getRows = (): DraftRow[] => draftView.getState().draft[field];
  const setRows = (rows: DraftRow[]): void => updateDraft(context, { [field]: rows });
  const focusRow = (key: string): void => focusCallbacksRef.current.get(key)?.();

  return {
    registerInput: (key, focusAtEnd) => {
      focusCallbacksRef.current.set(key, focusAtEnd);
      return () => void focusCallbacksRef.current.delete(key);
    },
    editRow: (key, edit) => {
      if (edit.precedingTexts.length > 0) {
        afterLayoutRef.current = () => scrollRef.current?.assureFocusedInputVisible();
      }
      setRows(applyRowEdit(getRows(), key, edit, () => context.random.createUuid()));
    },
    appendRow: () => {
      const lastRow = getRows().at(-1);
      if (lastRow?.text === '') return focusRow(lastRow.key);
      const key = context.random.createUuid();
      afterLayoutRef.current = () => focusRow(key);
      setRows([...getRows(), { key, text: '' }]);
    },
    deleteRow: (key) => setRows(removeRow(getRows(), key)),
    focusAdjacentRow: (key) => {
      const rows = getRows();
      const index = rows.findIndex((row) => row.key === key);
      const adjacentRow = rows[index - 1] ?? rows[index + 1];
      if (adjacentRow !== undefined) focusRow(adjacentRow.key);
    },
    moveRow: (fromIndex, toIndex) => setRows(moveItem(getRows(), fromIndex, toIndex)),
    handleListLayout: () => {
      if (afterLayoutRef.current !== null) requestAnimationFrame(afterLayoutRef.current);
      afterLayoutRef.current = null;
    },
  };
}
