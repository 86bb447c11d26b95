import { isHeadingLine } from '../ingredients/heading';

export interface NumberedLine {
  text: string;
  /** Null for a heading. */
  itemNumber: number | null;
}

/** Numbers ingredient lines or steps from 1. The numbering skips headings and continues after them. */
export function numberLines(texts: readonly string[]): NumberedLine[] {
  let itemCount = 0;
  return texts.map((text) => ({ text, itemNumber: isHeadingLine(text) ? null : ++itemCount }));
}
