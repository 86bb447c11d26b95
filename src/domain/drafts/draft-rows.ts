import { removeListMarker } from '../import/text/list-marker';
import { LINE_BREAK } from '../import/text/read-lines';
import { countListItems } from '../ingredients/count-list-items';
import { numberLines } from '../recipes/number-lines';
import type { DraftRow } from './recipe-draft';

export interface RowEdit {
  kind: 'typing' | 'return' | 'paste';
  /** The texts of the new rows above the edited row. */
  precedingTexts: string[];
  /** The text that stays in the edited row. */
  text: string;
}

/**
 * Interprets the change of a row's input from `previousText` to `text`. The edited row keeps the last
 * line, so the focus never moves and a keystroke right after Return cannot reach the wrong row.
 */
export function parseRowEdit(previousText: string, text: string): RowEdit {
  const lines = text.split(LINE_BREAK);
  const previousLines = previousText.split(LINE_BREAK);
  const addedLineCount = lines.length - previousLines.length;
  if (addedLineCount <= 0) return { kind: 'typing', precedingTexts: [], text };

  const isReturn = addedLineCount === 1 && lines.join('') === previousLines.join('');
  const texts = lines.map((line) => (isReturn ? line.trim() : removeListMarker(line)));
  const lastText = texts.pop() ?? '';
  // Return at the start of a row is the way to insert a blank row above it.
  const precedingTexts = isReturn && lastText !== '' ? texts : texts.filter((line) => line !== '');
  return { kind: isReturn ? 'return' : 'paste', precedingTexts, text: lastText };
}

export function applyRowEdit(
  rows: readonly DraftRow[],
  key: string,
  edit: RowEdit,
  createKey: () => string,
): DraftRow[] {
  const precedingRows = edit.precedingTexts.map((text) => ({ key: createKey(), text }));
  return rows.flatMap((row) => (row.key === key ? [...precedingRows, { key, text: edit.text }] : row));
}

/** The only row is emptied instead, so that there is always one to type in. */
export function removeRow(rows: readonly DraftRow[], key: string): DraftRow[] {
  const otherRows = rows.filter((row) => row.key !== key);
  return otherRows.length > 0 ? otherRows : [{ key, text: '' }];
}

/** Numbers the rows from 1. A heading gets null and is not counted. */
export function listRowNumbers(rows: readonly DraftRow[]): (number | null)[] {
  return numberLines(rows.map((row) => row.text)).map((line) => line.itemNumber);
}

export function countFilledRows(rows: readonly DraftRow[]): number {
  return countListItems(rows.map((row) => row.text));
}
