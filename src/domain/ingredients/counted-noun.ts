import type { Amount } from './read-amounts';
import { getText, isJoiningHyphen, isWord, type Token } from './tokenize';
import { UNIT_BY_SPELLING } from './units';
import {
  CLOSING_BRACKETS,
  CONTAINER_NOUNS,
  COUNT_NOUNS,
  createWordSet,
  MEASURE_ADJECTIVES,
  OPENING_BRACKETS,
} from './vocabulary';

/** Bounds the search, so that a line of many counts takes linear time. */
const MAX_NOUN_DISTANCE = 16;

/** These belong to a size ("1 4 to 5 in piece"), but end the phrase after an ingredient ("1 lemon in slices"). */
const PREPOSITIONS = createWordSet('in to of');
const NOUN_MODIFIERS = createWordSet(
  ...MEASURE_ADJECTIVES,
  ...UNIT_BY_SPELLING.keys(),
  'sm md med lg extra very size sized whole fresh fat plump thick thin long short tiny little regular',
  ...PREPOSITIONS,
  'x fl fluid inch cm mm a',
);
const PHRASE_BOUNDARIES = createWordSet(', ; : + and or plus with for from into cut');

function endsPhrase(tokens: Token[], index: number): boolean {
  const nextText = getText(tokens, index + 1);
  return (
    !isWord(tokens, index + 1) ||
    nextText === 'of' ||
    nextText.endsWith('ed') ||
    PHRASE_BOUNDARIES.has(nextText)
  );
}

/**
 * Returns the index of the count noun or container that `count` counts, or -1. The noun follows the number
 * and its modifiers ("2 large (14 oz) cans beans") or ends the phrase ("2 garlic cloves, minced").
 */
export function findCountedNoun(tokens: Token[], count: Amount): number {
  let bracketDepth = 0;
  let hasOnlyModifiers = true;
  const endIndex = Math.min(tokens.length, count.endIndex + MAX_NOUN_DISTANCE);
  for (let index = count.endIndex; index < endIndex && bracketDepth >= 0; index++) {
    const text = getText(tokens, index);
    if (OPENING_BRACKETS.has(text)) bracketDepth++;
    if (CLOSING_BRACKETS.has(text)) bracketDepth--;
    if (bracketDepth > 0) continue;
    if (PHRASE_BOUNDARIES.has(text) || (!hasOnlyModifiers && PREPOSITIONS.has(text))) break;

    const isNoun =
      (COUNT_NOUNS.has(text) || CONTAINER_NOUNS.has(text)) && !isJoiningHyphen(tokens, index + 1);
    if (isNoun && (hasOnlyModifiers || endsPhrase(tokens, index))) return index;

    const isHyphenated = isJoiningHyphen(tokens, index - 1) || isJoiningHyphen(tokens, index + 1);
    if (isWord(tokens, index) && !isHyphenated && !NOUN_MODIFIERS.has(text)) hasOnlyModifiers = false;
  }
  return -1;
}
