import { readNumber } from '../ingredients/read-number';
import { tokenizeText } from '../ingredients/tokenize';
import { SERVINGS_MAX, SERVINGS_MIN } from '../recipes/recipe';

/**
 * Reads a typed number such as "4", "1,5", "1/2" or "1½". Returns null if `text` is anything else, or
 * if the number is below SERVINGS_MIN or above SERVINGS_MAX.
 */
export function parseServingsText(text: string): number | null {
  const tokens = tokenizeText(text);
  const match = readNumber(tokens, 0);
  if (match?.endIndex !== tokens.length) return null;
  return match.value >= SERVINGS_MIN && match.value <= SERVINGS_MAX ? match.value : null;
}
