import { SERVINGS_MAX, SERVINGS_MIN } from '../recipes/recipe';
import { collapseWhitespace, createSearchText } from '../text/normalize-text';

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

/** Amounts are read from this many leading characters, which bounds the patterns' running time. */
const SCANNED_LENGTH = 200;

// These patterns match the output of normalizeYield: lower case, without accents.
const SERVINGS_WORD =
  /^(serv(es?|ings?)|people|pers(on\w*)?|pessoas?|port(ion\w*|ies?)?|por(zion|cion|sjon|cao|coes)\w*|raciones|comensales|人[分前份]?)$/;
const LABEL_WORD = /^(makes?|yields?|for|fur|ergibt|pour|para|per|voor|rende|rendimento|dosi)$/;
const MEASURE_WORD =
  /^([kmcd]?[gl]|gr|grams?|grammes?|gramm|kilos?|lit(er|re)s?|oz|fl|ounces?|lbs?|pounds?|cups?|pints?|quarts?|qt|gallons?|tbsp|tsp|(table|tea)spoons?|in|inch(es)?|[cm]m|["”″×x])$/;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');
const NUMBER = String.raw`(?:\d+ )?\d+/\d+|\d+(?:[.,]\d+)?`;
const RANGE_END = String.raw`(?: ?(?:[-–—~〜]|to|or|bis|a|tot) ?(?:${NUMBER}))?`;
const AMOUNT = new RegExp(String.raw`(${NUMBER})${RANGE_END}[ -]?(\p{L}+|["”″×])?`, 'gu');

/**
 * Reads a servings count from `yieldValue`: a number, a text, a schema.org QuantitativeValue or an
 * array of them. A range gives its lower bound; a weight, a volume or a pan size gives null.
 */
export function parseServings(yieldValue: unknown): ParsedServings {
  const texts = [yieldValue].flat().map(getYieldText).map(collapseWhitespace).filter(Boolean);
  const servings = selectServings(texts.flatMap((text) => findAmounts(normalizeYield(text))));
  const wording = texts.find((text) => hasExtraWording(text, servings));
  return { servings, note: wording === undefined ? null : formatNote(wording) };
}

function getYieldText(yieldValue: unknown): string {
  const isQuantity = typeof yieldValue === 'object' && yieldValue !== null && 'value' in yieldValue;
  const parts = isQuantity
    ? [yieldValue.value, 'unitText' in yieldValue && yieldValue.unitText]
    : [yieldValue];
  return parts.filter((part) => typeof part === 'string' || Number.isFinite(part)).join(' ');
}

/** Returns the start of `text` in lower case, with every number in ASCII digits. */
function normalizeYield(text: string): string {
  const spacedText = text.slice(0, SCANNED_LENGTH).replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2');
  return createSearchText(spacedText.normalize('NFKC'))
    .replaceAll('⁄', '/')
    .replace(/\((s|en)\)/g, '')
    .replace(/\b(a )?half[ -](a )?dozen/, '1/2 dozen')
    .replace(/\ba dozen/, '1 dozen')
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(/(\d),(\d{3})/g, '$1$2');
}

function splitTokens(normalizedText: string): string[] {
  return normalizedText.match(/\p{L}+|\d+(?:[.,]\d+)?/gu) ?? [];
}

function parseNumber(numberText: string): number {
  return numberText.split(' ').reduce((sum, term) => {
    const [numerator, denominator = 1] = term.replace(',', '.').split('/');
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

function findAmounts(normalizedText: string): YieldAmount[] {
  const amounts = Array.from(normalizedText.matchAll(AMOUNT), (match): YieldAmount => {
    const [, numberText = '', nextWord = ''] = match;
    const previousWord = splitTokens(normalizedText.slice(0, match.index)).at(-1) ?? '';
    const isSecondDimension = /\d["”]? ?(x|×|by|-by-) ?$/.test(normalizedText.slice(0, match.index));
    const value = parseNumber(numberText);
    if (nextWord === 'dozen') return { value: value * 12, kind: 'items' };
    if (isSecondDimension || MEASURE_WORD.test(nextWord)) return { value, kind: 'measure' };
    const isServings = SERVINGS_WORD.test(nextWord) || SERVINGS_WORD.test(previousWord);
    return { value, kind: isServings ? 'servings' : 'items' };
  });
  // In "one 9-inch pie", the 1 is the whole dish and not a count of servings.
  const [first, second] = amounts;
  const isWholeDish = first?.kind === 'items' && first.value === 1 && second?.kind === 'measure';
  return isWholeDish ? amounts.slice(1) : amounts;
}

function selectServings(amounts: YieldAmount[]): number | null {
  // Sites repeat the number of a measure without its unit, as in ["500", "500 g"].
  const measures = new Set(amounts.filter(({ kind }) => kind === 'measure').map(({ value }) => value));
  const candidates = amounts.filter(({ value }) => value >= SERVINGS_MIN && value <= SERVINGS_MAX);
  const amount =
    candidates.find(({ kind }) => kind === 'servings') ??
    candidates.find(({ value }) => !measures.has(value));
  return amount?.value ?? null;
}

function isLabel(token: string): boolean {
  return SERVINGS_WORD.test(token) || LABEL_WORD.test(token);
}

/** A yield of 0, which apps write for "not set", says as little as a null `servings`. */
function hasExtraWording(text: string, servings: number | null): boolean {
  if (text.length > SCANNED_LENGTH) return true;
  const tokens = splitTokens(normalizeYield(text));
  return tokens.some((token) => !isLabel(token) && parseNumber(token) !== (servings ?? 0));
}

function formatNote(text: string): string {
  const [firstToken = ''] = splitTokens(normalizeYield(text));
  return isLabel(firstToken) ? text : `Yield: ${text}`;
}
