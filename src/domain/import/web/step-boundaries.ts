const SENTENCE_END = /[.!?:。]/;
const LOWER_CASE_START = /^\p{Ll}/u;
/** A step number after the end of a sentence, or after a space in Chinese or Japanese text. */
const INLINE_STEP_NUMBER = /(?<=^|[.!?:)。！] ?|[\u3040-\u9fff] )(?:step (\d{1,2})\b|(\d{1,2})[.)](?!\d))/gi;
/** Where a site removed paragraph tags without leaving a space, as in "for an hour.Heat the oven". */
const PARAGRAPH_BOUNDARY = /([\p{Ll})][.!?])(\p{Lu}\p{Ll})/gu;

/** Joins each line that continues a sentence to the line before it. */
export function joinWrappedLines(lines: string[]): string[] {
  // Steps that are written entirely in lower case give no evidence of wrapping.
  if (LOWER_CASE_START.test(lines[0] ?? '')) return lines;
  const paragraphs: string[][] = [];
  let isSentenceOpen = false;
  for (const line of lines) {
    if (isSentenceOpen && LOWER_CASE_START.test(line)) paragraphs.at(-1)?.push(line);
    else paragraphs.push([line]);
    isSentenceOpen = !SENTENCE_END.test(line.slice(-1));
  }
  return paragraphs.map((paragraph) => paragraph.join(' '));
}

/** Splits instructions that were given as one line, where it shows the boundaries of their steps. */
export function splitJoinedSteps(text: string): string[] {
  const startIndexes = findStepNumbers(text);
  if (startIndexes.length < 2) return text.replace(PARAGRAPH_BOUNDARY, '$1\n$2').split('\n');
  return [0, ...startIndexes].map((startIndex, index) => text.slice(startIndex, startIndexes[index]).trim());
}

/** Returns the indexes of "1.", "2." and so on. A number out of sequence is part of its step. */
function findStepNumbers(text: string): number[] {
  const indexes: number[] = [];
  for (const match of text.matchAll(INLINE_STEP_NUMBER)) {
    if (Number(match[1] ?? match[2]) === indexes.length + 1) indexes.push(match.index);
  }
  return indexes;
}
