import { readNumber, type NumberMatch } from './read-number';
import { readUnit } from './read-unit';
import { getText, isAttached, isJoiningHyphen, isWord, skipForward, type Token } from './tokenize';
import type { Unit } from './units';
import { CONTAINER_NOUNS, createWordSet, RANGE_WORDS } from './vocabulary';

/** A number or a range, with its unit. An amount without a unit is a count. */
export interface Amount {
  min: NumberMatch;
  max: NumberMatch | null;
  unit: Unit | null;
  /** Index of the unit's last word; -1 for a count. */
  unitIndex: number;
  startIndex: number;
  endIndex: number;
  /** Character offset of the end of the unit, or of the last number of a count. */
  end: number;
  isDoubtful: boolean;
}

const MIN_QUANTITY = 0.001;
const MAX_QUANTITY = 1_000_000;

/** From this value, a number before a bare "C" is a temperature and not cups. */
export const MIN_BARE_CELSIUS = 30;

/** "2 x 5cm pieces" is a count of two, whereas "9 x 13 inch" is a dimension. */
const MAX_COUNT_BEFORE_DIMENSION = 4;

/** "2-15 oz cans" is a count and a size, whereas "14-16 oz can" is a range of sizes. */
const MIN_SIZE_TO_COUNT_RATIO = 3;

/** Units of length, proportion, temperature, time and grade, none of which scales. */
export const OTHER_UNITS = createWordSet(
  'inch inches in " \' cm cms mm centimeter centimeters centimetre centimetres',
  'millimeter millimeters millimetre millimetres foot ft',
  '% percent per proof count ct size times',
  '° °f °c f degree degrees deg fahrenheit celsius',
  'second seconds sec secs minute minutes min mins hour hours hr hrs days weeks months years',
);
const FLOUR_GRADE = '00';
const NAME_SUFFIXES = createWordSet('nd rd th up');
const DIMENSION_JOINERS = createWordSet('x by');

/** True for the "1." or "1)" that starts an item of a numbered list. */
export function hasListNumber(tokens: Token[]): boolean {
  const marker = getText(tokens, 1);
  return (marker === '.' || marker === ')') && tokens[0]?.kind === 'number' && isAttached(tokens, 1);
}

/** True for an amount that is written as an adjective: "8-ounce". */
export function hasHyphenatedUnit(tokens: Token[], { min, max, unit }: Amount): boolean {
  return unit !== null && isJoiningHyphen(tokens, (max ?? min).endIndex);
}

function isContainerSize(tokens: Token[], number: NumberMatch): boolean {
  const unitMatch = readUnit(tokens, number.endIndex);
  return unitMatch !== null && CONTAINER_NOUNS.has(getText(tokens, unitMatch.endIndex));
}

function readRangeEnd(tokens: Token[], min: NumberMatch): NumberMatch | null {
  // Several joiners occur in "4- to 5-pound".
  let maxIndex = skipForward(tokens, min.endIndex, RANGE_WORDS);
  // "A" joins the range in "2 a 3 huevos", but is an article in "½ a 2 lb squash".
  if (getText(tokens, min.endIndex) === 'a' && Number.isInteger(min.value)) maxIndex++;
  const max = maxIndex > min.endIndex ? readNumber(tokens, maxIndex) : null;
  if (!max) return null;
  const isCountAndSize =
    getText(tokens, maxIndex - 1) === '-' &&
    max.value >= min.value * MIN_SIZE_TO_COUNT_RATIO &&
    isContainerSize(tokens, max);
  return isCountAndSize ? null : max;
}

/** True for the second half of "1 000 g", but not for the size in "2 400 g cans". */
function isThousandsGroup(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'number' || !/^\d{3}(?!\d)/.test(token.text)) return false;
  const number = readNumber(tokens, index);
  return token.text.startsWith('0') || !number || !isContainerSize(tokens, number);
}

/** True when the tokens from `index` make the unitless `value` a description: "2%", "9 x 13", "7-grain". */
function isDescriptiveNumber(tokens: Token[], index: number, value: number): boolean {
  const text = getText(tokens, index);
  if (text === '-') {
    return (
      OTHER_UNITS.has(getText(tokens, index + 1)) ||
      (isJoiningHyphen(tokens, index) && isWord(tokens, index + 1))
    );
  }
  if (DIMENSION_JOINERS.has(text)) {
    const side = readNumber(tokens, index + 1);
    if (!side || readUnit(tokens, (readRangeEnd(tokens, side) ?? side).endIndex)) return false;
    return text === 'by' || value > MAX_COUNT_BEFORE_DIMENSION || isAttached(tokens, index + 1);
  }
  return OTHER_UNITS.has(text) || (NAME_SUFFIXES.has(text) && isAttached(tokens, index));
}

/** Returns every amount in `tokens`, whatever its role. Dimensions, percentages and durations are left out. */
export function readAmounts(tokens: Token[]): Amount[] {
  const amounts: Amount[] = [];
  let index = hasListNumber(tokens) ? 2 : 0;
  while (index < tokens.length) {
    const startIndex = index++;
    const kind = tokens[startIndex]?.kind;
    const min = kind === 'word' || kind === 'symbol' ? null : readNumber(tokens, startIndex);
    if (!min) continue;

    const max = readRangeEnd(tokens, min);
    const lastNumber = max ?? min;
    const unitMatch = readUnit(tokens, lastNumber.endIndex);
    index = (unitMatch ?? lastNumber).endIndex;

    const isDescription = unitMatch
      ? min.value >= MIN_BARE_CELSIUS && getText(tokens, unitMatch.wordIndex) === 'c'
      : getText(tokens, startIndex) === FLOUR_GRADE || isDescriptiveNumber(tokens, index, min.value);
    if (isDescription) continue;

    // A comparison with NaN is false, so an unreadable number is invalid too.
    const isValid =
      MIN_QUANTITY <= min.value && min.value <= lastNumber.value && lastNumber.value <= MAX_QUANTITY;
    amounts.push({
      min,
      max,
      unit: unitMatch?.unit ?? null,
      unitIndex: unitMatch?.wordIndex ?? -1,
      startIndex,
      endIndex: index,
      end: (tokens[index - 1] ?? lastNumber).end,
      isDoubtful: !isValid || isThousandsGroup(tokens, lastNumber.endIndex),
    });
  }
  return amounts;
}
