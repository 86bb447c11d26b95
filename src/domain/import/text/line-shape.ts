import type { TextLine } from './text-line';

export const SHORT_LINE_MAX_WORDS = 6;
const COMMA_LIST_MIN_ITEMS = 3;
const COMMA_LIST_WORDS_PER_ITEM = 3;
const OPEN_CLAUSE_END = /(?:,| (?:a|an|and|or|the|of|to|with|until|into|for|und|mit|et|de|con|y))$/i;

/** True when `line` ends in a period, an exclamation mark or a question mark. */
export function endsSentence(line: TextLine): boolean {
  return /[.!?…。][)"'”’]?$/.test(line.text.slice(-2));
}

export function endsWithColon(line: TextLine): boolean {
  return line.text.endsWith(':');
}

/** True when `line` ends in a comma, a conjunction, an article or a preposition. */
export function endsWithOpenClause(line: TextLine): boolean {
  return OPEN_CLAUSE_END.test(line.text);
}

export function hasUnclosedParenthesis(line: TextLine): boolean {
  return line.text.lastIndexOf('(') > line.text.lastIndexOf(')');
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

/** True for several short items in one line: "rice, 2 eggs, peas, soy sauce". */
export function isCommaList(line: TextLine): boolean {
  const itemCount = line.text.split(', ').length;
  return (
    line.listKind === null &&
    itemCount >= COMMA_LIST_MIN_ITEMS &&
    line.wordCount <= itemCount * COMMA_LIST_WORDS_PER_ITEM
  );
}
