import type { ParsedIngredient } from './parsed-ingredient';
import { OTHER_UNITS } from './read-amounts';
import { FLUID_WORDS } from './read-unit';
import { UNIT_BY_SPELLING } from './units';
import { createWordSet, MEASURE_ADJECTIVES } from './vocabulary';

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

/** Western European text that contains no numeral. */
const PLAIN_TEXT = '[ -/:-~À-ÿ’®]*';
const PLAIN_LINE = new RegExp(`^${PLAIN_TEXT}$`);

const SIMPLE_LINE = new RegExp(
  [
    String.raw`^(?:([1-9]\d{0,2})(?!\d) ?)?`, // 1: the integer
    `(?:(${Object.keys(FRACTION_VALUES).join('|')}) )?`, // 2: the fraction
    `(?=([a-z]${PLAIN_TEXT})([^]?))`, // 3: the plain text; 4: what follows it, since $ would backtrack
    '(?:small |medium |large )?([a-z]+)', // 5: the word that may be a unit
    String.raw`(?:\.? ([A-Za-z]{3}.*)|[ ,]|$)`, // 6: the item after that unit
  ].join(''),
);

/** After one of these, or a word shorter than MIN_COUNTED_WORD_LENGTH, a number may not be a count. */
const NON_COUNTED_WORDS = createWordSet(...MEASURE_ADJECTIVES, ...FLUID_WORDS, ...OTHER_UNITS);
const MIN_COUNTED_WORD_LENGTH = 3;

/** True only if `rawText` has no amount. It is much faster than tokenizing. */
export function isPlainText(rawText: string): boolean {
  return PLAIN_LINE.test(rawText);
}

/**
 * A fast path for a line with one leading amount, "1 1/2 cups rye flour" or "2 large eggs", which needs
 * no tokens. Returns what the full analysis would, or null for a line of any other shape.
 */
export function parseSimpleLine(rawText: string): ParsedIngredient | null {
  const match = SIMPLE_LINE.exec(rawText);
  if (!match || match[4] !== '') return null;
  const quantity = Number(match[1] ?? 0) + (FRACTION_VALUES[match[2] ?? ''] ?? 0);
  const word = match[5] ?? '';
  // A "c" can be cups, Celsius or a French spoon.
  if (quantity === 0 || word === 'c') return null;

  const unit = UNIT_BY_SPELLING.get(word);
  if (!unit && (word.length < MIN_COUNTED_WORD_LENGTH || NON_COUNTED_WORDS.has(word))) return null;
  const item = unit ? match[6] : match[3];
  if (item === undefined) return null;
  return { quantity, quantityMax: null, unit: unit?.symbol ?? null, item: item.trim(), parsed: true };
}
