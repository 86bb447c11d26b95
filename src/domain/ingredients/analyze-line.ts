import {
  followsPartPhrase,
  getIntroducer,
  groupAmounts,
  precedesContainer,
  type AmountGroup,
} from './amount-group';
import { findFurtherAmounts } from './further-amounts';
import { hasListNumber, readAmounts, type Amount } from './read-amounts';
import { skipForward, tokenizeText, type Token } from './tokenize';
import { CLOSING_BRACKETS, CONTAINER_NOUNS, createWordSet, NUMBER_WORDS, QUALIFIERS } from './vocabulary';

export interface MainAmountLine {
  rawText: string;
  tokens: Token[];
  groups: AmountGroup[];
  /** The line's first amount, with the measures that restate it. */
  mainGroup: AmountGroup;
  position: 'leading' | 'trailing';
}

export interface AnalyzedLine extends MainAmountLine {
  /** True when `mainGroup` is the size of a container: "15 oz can pumpkin". */
  isContainerSize: boolean;
  /** The amounts that scaling and conversion rewrite, in line order. */
  scalableAmounts: Amount[];
}

const LEADING_WORDS = createWordSet(...QUALIFIERS, 'up to at least');
const NON_BULLET_SYMBOLS = createWordSet('# $ € £ / ,');
const FINAL_PUNCTUATION = createWordSet(...CLOSING_BRACKETS, '. , ; *');

function isLeadingToken({ kind, text }: Token): boolean {
  return kind === 'symbol' ? !NON_BULLET_SYMBOLS.has(text) : LEADING_WORDS.has(text);
}

function isLeadingAmount(tokens: Token[], amount: Amount): boolean {
  if (amount.startIndex === 0 || followsPartPhrase(tokens, amount)) return true;
  const prefix = tokens.slice(hasListNumber(tokens) ? 2 : 0, amount.startIndex);
  // The article of "a 5-lb duck" is a number word; that of "a scant ½ cup" is not.
  const lastText = prefix.at(-1)?.text;
  return lastText !== 'a' && lastText !== 'an' && prefix.every(isLeadingToken);
}

function isTrailingMeasure(tokens: Token[], { first, last }: AmountGroup, groupCount: number): boolean {
  if (!first.unit || skipForward(tokens, last.endIndex, FINAL_PUNCTUATION) < tokens.length) return false;
  // Before a colon, numbers are part of the name: "Type 405 flour: 200 g", "Five spice: 1 tsp".
  if (getIntroducer(tokens, first) === ':') return true;
  // Scaling only the measure of "Eggs, 2 (100 g)" or "Two cans (400 g)" would half-scale the line.
  return groupCount === 1 && !tokens.some(({ text }) => NUMBER_WORDS.has(text) || CONTAINER_NOUNS.has(text));
}

function findMainAmount(rawText: string): MainAmountLine | null {
  const tokens = tokenizeText(rawText);
  const groups = groupAmounts(tokens, readAmounts(tokens));
  const isLeading = groups[0] !== undefined && isLeadingAmount(tokens, groups[0].first);
  const mainGroup = isLeading ? groups[0] : groups.at(-1);
  if (!mainGroup || (!isLeading && !isTrailingMeasure(tokens, mainGroup, groups.length))) return null;
  return { rawText, tokens, groups, mainGroup, position: isLeading ? 'leading' : 'trailing' };
}

function hasDoubtfulAmount(amounts: Amount[]): boolean {
  return amounts.some((amount) => amount.isDoubtful);
}

function addScalableAmounts(line: MainAmountLine): AnalyzedLine | null {
  const { tokens, groups, mainGroup, position } = line;
  const isContainerSize = precedesContainer(tokens, mainGroup.last);
  let scalableAmounts = isContainerSize ? [] : mainGroup.amounts;
  if (position === 'leading') scalableAmounts = scalableAmounts.concat(findFurtherAmounts(tokens, groups));
  if (mainGroup.first.isDoubtful || hasDoubtfulAmount(scalableAmounts)) return null;
  return { ...line, isContainerSize, scalableAmounts };
}

/** Finds the amounts of an ingredient line. Returns null when it has none, or when one is doubtful. */
export function analyzeLine(rawText: string): AnalyzedLine | null {
  const line = findMainAmount(rawText);
  return line && addScalableAmounts(line);
}

/** Returns null exactly when analyzeLine does, but classifies the other amounts only if one is doubtful. */
export function analyzeMainAmount(rawText: string): MainAmountLine | null {
  const line = findMainAmount(rawText);
  return line?.groups.some((group) => hasDoubtfulAmount(group.amounts)) ? addScalableAmounts(line) : line;
}
