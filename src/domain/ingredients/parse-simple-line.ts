import { GROUP_JOINERS } from './amount-group';
import type { ParsedIngredient } from './parsed-ingredient';
import { OTHER_UNITS } from './read-amounts';
import { FLUID_WORDS } from './read-unit';
import { UNIT_BY_SPELLING } from './units';
import { createWordSet, RANGE_WORDS } from './vocabulary';

const FRACTION_VALUES: Record<string, number> = {
  '1/8': 1 / 8,
  '1/4': 1 / 4,
  '1/3': 1 / 3,
  '1/2': 1 / 2,
  '2/3': 2 / 3,
  '3/4': 3 / 4,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const FRACTION = Object.keys(FRACTION_VALUES).join('|');

/** Western European text that contains no numeral. */
const PLAIN_TEXT = '[ -/:-~À-ÿ’®]*';
const PLAIN_LINE = new RegExp(`^${PLAIN_TEXT}$`);

const SIMPLE_LINE = new RegExp(
  [
    String.raw`^(?:([1-9]\d{0,2})(?!\d) ?)?`, // 1: the integer
    `(?:(${FRACTION}) )?`, // 2: the fraction
    `(?=([a-z]${PLAIN_TEXT})([^]*))`, // 3: the plain text after the number; 4: what follows that text
    '(?:small |medium |large )?([a-z]+)', // 5: the word that may be a unit
    String.raw`(?:\.? ([A-Za-z]{3}.*)|[ ,]|$)`, // 6: the item after that unit
  ].join(''),
);

/** One valid number and plain text, as at the end of "2 carrots, cut into 1/2-inch pieces". */
const LAST_NUMBER = new RegExp(
  String.raw`^(?:[1-9]\d{0,2}|(?:[1-9] )?(?:${FRACTION}))[ a-z)-]${PLAIN_TEXT}$`,
);

/** After one of these, or a word shorter than MIN_COUNTED_WORD_LENGTH, a number may not be a count. */
const NON_COUNTED_WORDS = createWordSet(...GROUP_JOINERS, ...RANGE_WORDS, ...FLUID_WORDS, ...OTHER_UNITS);
const MIN_COUNTED_WORD_LENGTH = 3;

/** True only if `rawText` has no amount. It is much faster than tokenizing. */
export function isPlainText(rawText: string): boolean {
  return PLAIN_LINE.test(rawText);
}

/** True if `tail`, which follows `plainText`, starts with its only number, and that one is not doubtful. */
function hasOneValidNumber(plainText: string, tail: string): boolean {
  return (plainText.endsWith(' ') || plainText.endsWith('(')) && LAST_NUMBER.test(tail);
}

/** True if `item` may continue the measure before it, as in "1 cup plus 2 tbsp". */
function startsWithJoiner(item: string): boolean {
  return GROUP_JOINERS.has(/^[a-z]*/i.exec(item)?.[0].toLowerCase() ?? '');
}

/**
 * A fast path for a line with a simple leading amount, "1 1/2 cups rye flour" or "2 large eggs", which needs
 * no tokens. Returns what the full analysis would, or null for a line of any other shape.
 */
export function parseSimpleLine(rawText: string): ParsedIngredient | null {
  const match = SIMPLE_LINE.exec(rawText);
  if (!match) return null;
  const quantity = Number(match[1] ?? 0) + (FRACTION_VALUES[match[2] ?? ''] ?? 0);
  const word = match[5] ?? '';
  // A "c" can be cups, Celsius or a French spoon.
  if (quantity === 0 || word === 'c') return null;

  const unit = UNIT_BY_SPELLING.get(word);
  if (!unit && (word.length < MIN_COUNTED_WORD_LENGTH || NON_COUNTED_WORDS.has(word))) return null;
  const plainText = match[3] ?? '';
  const tail = match[4] ?? '';
  const item = unit ? match[6] : plainText + tail;
  if (item === undefined) return null;
  if (tail !== '' && (!hasOneValidNumber(plainText, tail) || (unit && startsWithJoiner(item)))) return null;
  return { quantity, quantityMax: null, unit: unit?.symbol ?? null, item: item.trim(), parsed: true };
}
