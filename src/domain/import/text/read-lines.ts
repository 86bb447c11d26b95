import { collapseWhitespace } from '@domain/text/normalize-text';

import { isDecorationLine } from './markdown';
import { createTextLine, type TextLine } from './text-line';

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// The zero-width joiner and non-joiner are kept, because emoji and Persian spelling depend on them.
const INVISIBLE_CHARACTERS = /[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC]/g;
const QUOTE_PREFIX = /^>[> ]*/;

const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?`;
const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`;
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}(?:, ${DATE})?)`;
// "[08/01/2026, 18:42:10] Ann: " or "08/01/2026, 18:42 - Ann: "
const CHAT_PREFIX = new RegExp(String.raw`^(?:\[${TIMESTAMP}\]|${DATE},? ${TIME} -) [^:]{1,40}:(?: |$)`, 'i');

interface RawLine {
  text: string;
  precedingBlankCount: number;
  startsMessage: boolean;
}

function splitRawLines(text: string): RawLine[] {
  const rawLines: RawLine[] = [];
  let precedingBlankCount = Infinity;
  for (const line of text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').split(LINE_BREAK)) {
    const unquotedLine = collapseWhitespace(line).replace(QUOTE_PREFIX, '');
    const content = unquotedLine.replace(CHAT_PREFIX, '');
    if (content === '' || isDecorationLine(content)) {
      precedingBlankCount += 1;
    } else {
      rawLines.push({ text: content, precedingBlankCount, startsMessage: content !== unquotedLine });
      precedingBlankCount = 0;
    }
  }
  return rawLines;
}

/** Returns the non-blank lines of `text`, without email quoting or chat timestamps. */
export function readLines(text: string): TextLine[] {
  const rawLines = splitRawLines(text);
  // In double-spaced text, only a gap wider than the line spacing separates paragraphs.
  const lineSpacing = rawLines.reduce(
    (minimum, line) => Math.min(minimum, line.precedingBlankCount),
    Infinity,
  );
  return rawLines.map((line) =>
    createTextLine(line.text, line.startsMessage || line.precedingBlankCount > lineSpacing),
  );
}
