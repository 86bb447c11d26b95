import {
  CONJUNCTIONS,
  followsPartPhrase,
  getIntroducer,
  getIntroducerIndex,
  precedesContainer,
  type AmountGroup,
} from './amount-group';
import { findCountedNoun } from './counted-noun';
import type { Amount } from './read-amounts';
import { getText, isJoiningHyphen, isWord, skipBackward, skipForward, type Token } from './tokenize';
import {
  APPROXIMATION_WORDS,
  CLOSING_BRACKETS,
  CONTAINER_NOUNS,
  COUNT_NOUNS,
  createWordSet,
  NUMBER_WORDS,
  OPENING_BRACKETS,
  QUALIFIERS,
} from './vocabulary';

const EACH_WORDS = createWordSet('each ea apiece');
const TOTAL_WORDS = createWordSet('total altogether combined');
const SIZE_PREFIXES = createWordSet(...OPENING_BRACKETS, 'x * - ,');
const MARKER_GAP = createWordSet(...QUALIFIERS, ...OPENING_BRACKETS, 'weighing weight of at least :');
const SIZE_INTRODUCERS = createWordSet('into x à je');
const LIST_SEPARATORS = createWordSet(...OPENING_BRACKETS, ', ; : /');

/** Reads a marker before or after `group` that says whether it is stated per item or for all items. */
function readScopeMarker(tokens: Token[], { first, last }: AmountGroup): 'each' | 'total' | null {
  const precedingIndex = skipBackward(tokens, first.startIndex - 1, MARKER_GAP);
  const precedingText = getText(tokens, precedingIndex);
  // In "6 oz each (2 lb)", the marker belongs to the earlier amount.
  if (!OPENING_BRACKETS.has(getText(tokens, precedingIndex + 1))) {
    if (EACH_WORDS.has(precedingText)) return 'each';
    if (TOTAL_WORDS.has(precedingText)) return 'total';
  }

  const startIndex = skipForward(tokens, last.endIndex, CLOSING_BRACKETS);
  for (let index = startIndex; isWord(tokens, index); index++) {
    const text = getText(tokens, index);
    if (TOTAL_WORDS.has(text)) return 'total';
    if (text === 'per') return 'each';
    if (!EACH_WORDS.has(text)) continue;
    // "Plus 1 tsp each salt and pepper" lists ingredients; it gives no size.
    const isDirectMarker = index === startIndex && !CONJUNCTIONS.has(getIntroducer(tokens, first));
    if (isDirectMarker || !isWord(tokens, index + 1)) return 'each';
  }
  return null;
}

/** True for the measure in "1 can (400 g) tomatoes" and in "1 can tomatoes, 400 g". */
function followsContainer(tokens: Token[], { first, last }: AmountGroup, previous: Amount): boolean {
  if (CONTAINER_NOUNS.has(getText(tokens, skipBackward(tokens, first.startIndex - 1, MARKER_GAP))))
    return true;
  if (previous.unit || isWord(tokens, last.endIndex) || CONJUNCTIONS.has(getIntroducer(tokens, first)))
    return false;
  return CONTAINER_NOUNS.has(getText(tokens, findCountedNoun(tokens, previous)));
}

function isItemSize(tokens: Token[], group: AmountGroup, previous: Amount): boolean {
  const { first } = group;
  const precedingIndex = skipBackward(tokens, first.startIndex - 1, SIZE_PREFIXES);
  const followsCount = !previous.unit && precedingIndex === previous.endIndex - 1;
  // "Half" more often ends an ingredient's name ("half and half (240 ml)") than it counts one.
  const followsNumberWord =
    NUMBER_WORDS.has(getText(tokens, precedingIndex)) && getText(tokens, precedingIndex) !== 'half';
  const isAdjective = isJoiningHyphen(tokens, (first.max ?? first.min).endIndex);
  return (
    followsCount ||
    followsNumberWord ||
    isAdjective ||
    SIZE_INTRODUCERS.has(getIntroducer(tokens, first)) ||
    precedesContainer(tokens, group) ||
    followsContainer(tokens, group, previous)
  );
}

function isScalableCount(tokens: Token[], count: Amount, previous: Amount): boolean {
  const introducerIndex = getIntroducerIndex(tokens, count);
  const introducer = getText(tokens, introducerIndex);
  if (CONJUNCTIONS.has(introducer) || introducer === 'from' || followsPartPhrase(tokens, count)) return true;
  if (tokens.slice(introducerIndex + 1, count.startIndex).some(({ text }) => APPROXIMATION_WORDS.has(text)))
    return true;
  if (COUNT_NOUNS.get(getText(tokens, count.endIndex)) === 'stick') return introducer !== 'into';
  // "1 lb onions (2 medium)" restates the amount, and would contradict it if only the mass were scaled.
  if (!LIST_SEPARATORS.has(introducer) || count.isDoubtful) return false;
  return isWord(tokens, count.endIndex) || (previous.unit !== null && previous.endIndex === introducerIndex);
}

function isScalable(tokens: Token[], group: AmountGroup, previous: Amount): boolean {
  const scope = readScopeMarker(tokens, group);
  if (scope === 'each') return false;
  if (group.first.unit) {
    return (scope === 'total' && !precedesContainer(tokens, group)) || !isItemSize(tokens, group, previous);
  }
  return isScalableCount(tokens, group.first, previous);
}

/** Returns the amounts after the first of `groups` that scale with it. Sizes per item are left out. */
export function findFurtherAmounts(tokens: Token[], groups: AmountGroup[]): Amount[] {
  return groups.flatMap((group, index) => {
    const previousGroup = groups[index - 1];
    return previousGroup && isScalable(tokens, group, previousGroup.last) ? group.amounts : [];
  });
}
