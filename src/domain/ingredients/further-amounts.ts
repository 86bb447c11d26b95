import {
  CONJUNCTIONS,
  followsPartPhrase,
  getIntroducer,
  getIntroducerIndex,
  precedesContainer,
  type AmountGroup,
} from './amount-group';
import { findCountedNoun } from './counted-noun';
import { hasHyphenatedUnit, type Amount } from './read-amounts';
import { getText, isWord, skipBackward, skipForward, type Token } from './tokenize';
import {
  APPROXIMATION_WORDS,
  CLOSING_BRACKETS,
  CONTAINER_NOUNS,
  COUNT_NOUNS,
  createWordSet,
  MEASURE_ADJECTIVES,
  NUMBER_WORDS,
  OPENING_BRACKETS,
  QUALIFIERS,
} from './vocabulary';

const EACH_WORDS = createWordSet('each ea apiece');
const TOTAL_WORDS = createWordSet('total altogether combined');
const SIZE_PREFIXES = createWordSet(...OPENING_BRACKETS, 'x * - ,');
const MARKER_GAP = createWordSet(...QUALIFIERS, ...OPENING_BRACKETS, 'weighing weight of at least :');
const ITEM_MODIFIERS = createWordSet(
  ...MEASURE_ADJECTIVES,
  'whole ripe fresh frozen boneless skinless lean thick thin of',
);
const SIZE_INTRODUCERS = createWordSet('x à je');
const PORTION_PREPOSITIONS = createWordSet('in into');
const PORTION_VERBS = createWordSet(
  'cut split divide divided shape shaped form formed roll rolled portioned sliced',
);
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
  if (isWord(tokens, last.endIndex) || CONJUNCTIONS.has(getIntroducer(tokens, first))) return false;
  // "15 oz can corn (425 g)" restates the size, whereas "15 oz can corn (1½ cups)" gives the yield.
  if (previous.unit)
    return previous.unit.dimension === first.unit?.dimension && precedesContainer(tokens, previous);
  return CONTAINER_NOUNS.has(getText(tokens, findCountedNoun(tokens, previous)));
}

/** True for a measure between a count and its item: "2 (6 oz) fillets", "½ of a 3 lb duck", "two 1 lb trout". */
function separatesCountFromItem(tokens: Token[], { first, last }: AmountGroup, previous: Amount): boolean {
  if (!isWord(tokens, skipForward(tokens, last.endIndex, CLOSING_BRACKETS))) return false;
  return [SIZE_PREFIXES, ITEM_MODIFIERS].some((skippedTexts) => {
    const index = skipBackward(tokens, first.startIndex - 1, skippedTexts);
    const text = getText(tokens, index);
    // "A ¼ cup" is one amount, and "half" usually ends a name: "half and half (240 ml)".
    if (text === 'a' || text === 'an') return first.min.value >= 1;
    return (NUMBER_WORDS.has(text) && text !== 'half') || (!previous.unit && index === previous.endIndex - 1);
  });
}

/** True for the measure in "cut into 100 g balls", but not for that in "stirred into 2 tbsp water". */
function isPortionSize(tokens: Token[], amount: Amount): boolean {
  const index = getIntroducerIndex(tokens, amount);
  return PORTION_PREPOSITIONS.has(getText(tokens, index)) && PORTION_VERBS.has(getText(tokens, index - 1));
}

function isItemSize(tokens: Token[], group: AmountGroup, previous: Amount): boolean {
  const { first, last } = group;
  return (
    hasHyphenatedUnit(tokens, first) ||
    SIZE_INTRODUCERS.has(getIntroducer(tokens, first)) ||
    isPortionSize(tokens, first) ||
    separatesCountFromItem(tokens, group, previous) ||
    precedesContainer(tokens, last) ||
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
    return (
      (scope === 'total' && !precedesContainer(tokens, group.last)) || !isItemSize(tokens, group, previous)
    );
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
