import { analyzeMainAmount, type MainAmountLine } from './analyze-line';
import { isPlainText, parseSimpleLine } from './parse-simple-line';
import type { ParsedIngredient } from './parsed-ingredient';
import { skipBackward, skipForward } from './tokenize';
import { APPROXIMATION_WORDS, CLOSING_BRACKETS, createWordSet, OPENING_BRACKETS } from './vocabulary';

const ITEM_PREFIXES = createWordSet(...CLOSING_BRACKETS, '. , : - x of');
const ITEM_SUFFIXES = createWordSet(...OPENING_BRACKETS, ...APPROXIMATION_WORDS, '. , : - =');

/** Returns the text after a leading amount, or before a trailing one. */
function extractItem({ rawText, tokens, mainGroup, position }: MainAmountLine): string {
  if (position === 'leading') {
    const firstToken = tokens[skipForward(tokens, mainGroup.last.endIndex, ITEM_PREFIXES)];
    return firstToken ? rawText.slice(firstToken.start).trim() : '';
  }
  const lastToken = tokens[skipBackward(tokens, mainGroup.first.startIndex - 1, ITEM_SUFFIXES)];
  return lastToken ? rawText.slice(0, lastToken.end).trim() : '';
}

/** Reads the first amount of an ingredient line. A missing or doubtful amount is never guessed. */
export function parseIngredientLine(rawText: string): ParsedIngredient {
  const simpleIngredient = parseSimpleLine(rawText);
  if (simpleIngredient) return simpleIngredient;

  const line = isPlainText(rawText) ? null : analyzeMainAmount(rawText);
  if (!line) return { quantity: null, quantityMax: null, unit: null, item: rawText.trim(), parsed: false };

  const { min, max, unit } = line.mainGroup.first;
  return {
    quantity: min.value,
    quantityMax: max?.value ?? null,
    unit: unit?.symbol ?? null,
    item: extractItem(line),
    parsed: true,
  };
}
