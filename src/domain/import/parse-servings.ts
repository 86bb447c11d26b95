import { readNumber } from '@domain/ingredients/read-number';
import { readUnit } from '@domain/ingredients/read-unit';
import { getText, tokenizeText, type Token } from '@domain/ingredients/tokenize';
import { UNITS } from '@domain/ingredients/units';
import { SERVINGS_MAX, SERVINGS_MIN } from '@domain/recipes/recipe';
import { collapseWhitespace, createSearchText } from '@domain/text/normalize-text';

interface ParsedServings {
  servings: number | null;
  /** A line for the recipe's notes, or null if the wording says no more than `servings`. */
  note: string | null;
}

interface YieldAmount {
  value: number;
  /** What the number counts: "4 people", "8 buns" or "500 g". */
  kind: 'servings' | 'items' | 'measure';
}

// These patterns match the tokens of tokenizeYield: lower case, without accents.
const SERVINGS_WORD =
  /^(serv(es?|ings?)|feeds|people|pers(on\w*)?|pessoas?|port(ion\w*|ies?)?|por(zion|cion|sjon|cao|coes)\w*|raciones|comensales|人[分前份]?)$/;
const LABEL_WORD = /^(makes?|yields?|for|fur|ergibt|pour|para|per|voor|rende|rendimento|dosi)$/;
const DIMENSION_WORD = /^(inch(es)?|[cm]m|x|by|")$/;
const RANGE_WORD = /^([-~〜]|to|or|bis|a|tot)$/;
/** "6/8 personnes" is a range. "1/2" and "2 3/4" are fractions. */
const SLASH_RANGE = /(?<!\d ?)([2-9]|\d\d)\/(\d+) ?([a-z]*)/;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');

/**
 * Reads a servings count from `yieldValue`: a number, a text or an array of them. A range gives its
 * lower bound; a weight, a volume or a pan size gives null.
 */
export function parseServings(yieldValue: unknown): ParsedServings {
  const texts = [yieldValue].flat().map(getYieldText).filter(Boolean);
  const servings = selectServings(texts.map((text) => findAmounts(tokenizeYield(text))));
  const [wording] = texts
    .filter((text) => hasExtraWording(tokenizeYield(text), servings))
    .sort((first, second) => second.length - first.length);
  return { servings, note: wording === undefined ? null : formatNote(wording) };
}

function getYieldText(yieldValue: unknown): string {
  if (typeof yieldValue === 'string') return collapseWhitespace(yieldValue);
  return typeof yieldValue === 'number' && yieldValue > 0 ? String(yieldValue) : '';
}

/** Returns the tokens of `text`, with every number in digits. */
function tokenizeYield(text: string): Token[] {
  const normalizedText = createSearchText(text)
    .replace(/\((s|en)\)/g, '')
    .replace(/\b(a )?half[ -](a )?dozen/, '1/2 dozen')
    .replace(/\ba dozen/, '1 dozen')
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(/(\d)(-?in\b| in\.)/g, '$1 inch')
    .replace(SLASH_RANGE, (match, lowerBound: string, upperBound: string, nextWord: string) =>
      nextWord === '' || SERVINGS_WORD.test(nextWord) ? `${lowerBound}-${upperBound} ${nextWord}` : match,
    );
  return tokenizeText(normalizedText);
}

function findAmounts(tokens: Token[]): YieldAmount[] {
  const amounts: YieldAmount[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const number = readNumber(tokens, index);
    if (number === null) continue;
    const isRange = RANGE_WORD.test(getText(tokens, number.endIndex));
    const { endIndex } = (isRange ? readNumber(tokens, number.endIndex + 1) : null) ?? number;
    amounts.push({
      value: number.value * getMultiplier(tokens, endIndex),
      kind: getKind(tokens, index, endIndex),
    });
    index = endIndex - 1;
  }
  // In "one 9-inch pie", the 1 is the whole dish and not a count of servings.
  const [first, second] = amounts;
  const isWholeDish = first?.kind === 'items' && first.value === 1 && second?.kind === 'measure';
  return isWholeDish ? amounts.slice(1) : amounts;
}

function getMultiplier(tokens: Token[], index: number): number {
  return /^dozens?$/.test(getText(tokens, index)) ? 12 : 1;
}

/** Classifies the number from `startIndex` up to `endIndex` by the words around it. */
function getKind(tokens: Token[], startIndex: number, endIndex: number): YieldAmount['kind'] {
  const previousWord = getText(tokens, startIndex - (getText(tokens, startIndex - 1) === ':' ? 2 : 1));
  const nextWord = getText(tokens, endIndex + (getText(tokens, endIndex) === '-' ? 1 : 0));
  const unit = readUnit(tokens, endIndex)?.unit;
  // A spoonful is the usual serving of a sauce or a spice mix, so "20 tablespoons" is a count.
  const isBulkUnit = unit !== undefined && unit !== UNITS.tbsp && unit !== UNITS.tsp;
  if (isBulkUnit || DIMENSION_WORD.test(nextWord)) return 'measure';
  return SERVINGS_WORD.test(nextWord) || SERVINGS_WORD.test(previousWord) ? 'servings' : 'items';
}

/** Prefers an explicit count of servings anywhere to a count of items at the start of a text. */
function selectServings(amountsPerText: YieldAmount[][]): number | null {
  const leadingAmounts = amountsPerText.flatMap((amounts) => amounts.slice(0, 1));
  // Sites repeat the number of a measure without its unit, as in ["500", "500 g"].
  const measures = new Set(leadingAmounts.filter(({ kind }) => kind === 'measure').map(({ value }) => value));
  const candidates = [
    ...amountsPerText.flat().filter(({ kind }) => kind === 'servings'),
    ...leadingAmounts.filter(({ value }) => !measures.has(value)),
  ];
  return candidates.find(({ value }) => value >= SERVINGS_MIN && value <= SERVINGS_MAX)?.value ?? null;
}

function isLabel(word: string): boolean {
  return SERVINGS_WORD.test(word) || LABEL_WORD.test(word);
}

function hasExtraWording(tokens: Token[], servings: number | null): boolean {
  const contentTokens = tokens.filter(({ kind, text }) =>
    kind === 'symbol' ? text === '/' : !isLabel(text),
  );
  const number = readNumber(contentTokens, 0);
  if (number === null) return contentTokens.length > 0;
  // Apps write a yield of "0" for "not set".
  return number.endIndex < contentTokens.length || number.value !== (servings ?? 0);
}

function formatNote(text: string): string {
  return isLabel(getText(tokenizeYield(text), 0)) ? text : `Yield: ${text}`;
}
