import type { TextLine } from './text-line';

export const SHORT_LINE_MAX_WORDS = 6;

/** True when `line` ends in a period, an exclamation mark or a question mark. */
export function endsSentence(line: TextLine): boolean {
  return /[.!?…。][)"'”’]?$/.test(line.text.slice(-2));
}

export function endsWithColon(line: TextLine): boolean {
  return line.text.endsWith(':');
}

/** True for a few words that are not a sentence, such as a name or a heading. */
export function isShortPhrase(line: TextLine): boolean {
  return line.wordCount <= SHORT_LINE_MAX_WORDS && !endsSentence(line);
}

export function isLongSentence(line: TextLine): boolean {
  return line.wordCount > SHORT_LINE_MAX_WORDS && endsSentence(line);
}

/** Also true for a number that the ingredient parser rejects, as in "5cm piece of ginger". */
export function startsWithNumber(line: TextLine): boolean {
  return /^\p{N}/u.test(line.key);
}
