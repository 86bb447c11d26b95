import { MIN_BARE_CELSIUS } from './read-amounts';
import { readNumber, type NumberMatch } from './read-number';
import { getText, isAttached, isWord, skipBackward, skipForward, type Token } from './tokenize';
import { createWordSet, QUALIFIERS, RANGE_WORDS } from './vocabulary';

export type TemperatureScale = 'C' | 'F';

/** A temperature, or a range of two, that names its scale. */
export interface Temperature {
  scale: TemperatureScale;
  /** The "350" of "350-375°F". */
  rangeStart: NumberMatch | null;
  number: NumberMatch;
  /** Character offset of the end of the scale's name. */
  end: number;
  isDifference: boolean;
}

interface SignedNumber extends NumberMatch {
  /** The text of the token before the number, its sign and its qualifiers. */
  introducer: string;
  startIndex: number;
}

const CELSIUS_NAMES = createWordSet('c °c celsius celcius centigrade');
const FAHRENHEIT_NAMES = createWordSet('f °f fahrenheit farenheit');
const DEGREE_WORDS = createWordSet('° * " o degree degrees deg degs grad grados gradi graus graden degrés');
const TEMPERATURE_PREPOSITIONS = createWordSet('at below above under');
const DIFFERENCE_SUFFIXES = createWordSet(
  'lower higher hotter cooler warmer colder less more below above increments increase decrease',
);
const INTRODUCER_GAP = createWordSet(...QUALIFIERS, 'only just');
const MAX_DIFFERENCE = 100;

/** Numbers this close share a scale ("200/180C fan"); those of "180/350F" do not. */
const MAX_ALTERNATIVE_DISTANCE = 50;

/** A positive number up to this value names a gas mark or a shelf: "gas 4 - 350°F". */
const MAX_OVEN_SETTING = 10;

function readSignedNumber(tokens: Token[], index: number): SignedNumber | null {
  const number = readNumber(tokens, index);
  if (!number) return null;
  const hasDash = getText(tokens, index - 1) === '-' && isAttached(tokens, index);
  const isNegative =
    hasDash &&
    tokens[index - 2]?.kind !== 'number' &&
    (!isAttached(tokens, index - 1) || '(/~'.includes(getText(tokens, index - 2)));
  const startIndex = isNegative ? index - 1 : index;
  const introducer = getText(tokens, skipBackward(tokens, startIndex - 1, INTRODUCER_GAP));
  return isNegative
    ? { ...number, value: -number.value, start: number.start - 1, startIndex, introducer }
    : { ...number, startIndex, introducer };
}

/** Skips "°", "degrees", "-degree" or "deg." at `index`. */
function skipDegreeMark(tokens: Token[], index: number): number {
  const markIndex = getText(tokens, index) === '-' ? index + 1 : index;
  const endIndex = skipForward(tokens, markIndex, DEGREE_WORDS);
  if (endIndex === markIndex) return index;
  return getText(tokens, endIndex - 1) === 'deg' && getText(tokens, endIndex) === '.'
    ? endIndex + 1
    : endIndex;
}

/** Tells "180C" and "at 25 C" from the cups of "2 C flour". */
function isBareCelsius(tokens: Token[], { value, introducer, endIndex }: SignedNumber): boolean {
  if (value >= MIN_BARE_CELSIUS || value <= 0 || TEMPERATURE_PREPOSITIONS.has(introducer)) return true;
  return introducer === 'to' && isAttached(tokens, endIndex) && !isWord(tokens, endIndex + 1);
}

function readScale(tokens: Token[], number: SignedNumber, scaleIndex: number): TemperatureScale | null {
  const name = getText(tokens, scaleIndex);
  if (FAHRENHEIT_NAMES.has(name)) return 'F';
  if (name === 'c' && scaleIndex === number.endIndex) return isBareCelsius(tokens, number) ? 'C' : null;
  return CELSIUS_NAMES.has(name) ? 'C' : null;
}

function isRange(tokens: Token[], first: SignedNumber, second: SignedNumber): boolean {
  const joinerIndex = skipDegreeMark(tokens, first.endIndex);
  if (joinerIndex + 1 !== second.startIndex) return false;
  const joiner = getText(tokens, joinerIndex);
  if (joiner === 'and') return first.introducer === 'between';
  if (!RANGE_WORDS.has(joiner) && joiner !== '/') return false;
  if (Math.abs(second.value - first.value) <= MAX_ALTERNATIVE_DISTANCE) return true;
  const isOvenSetting = first.value > 0 && first.value <= MAX_OVEN_SETTING;
  return joiner !== '/' && joiner !== 'or' && !isOvenSetting;
}

/** Returns the temperatures that name their scale in the `tokens` of one sentence. */
export function readTemperatures(tokens: Token[]): Temperature[] {
  const temperatures: Temperature[] = [];
  let previousNumber: SignedNumber | null = null;
  let differenceEndIndex = -1;
  let index = 0;
  while (index < tokens.length) {
    const number = readSignedNumber(tokens, index);
    index = number?.endIndex ?? index + 1;
    if (!number) continue;

    const rangeStart = previousNumber && isRange(tokens, previousNumber, number) ? previousNumber : null;
    previousNumber = number;
    const { introducer, startIndex } = rangeStart ?? number;
    const scaleIndex = skipDegreeMark(tokens, index);
    const scaleToken = tokens[scaleIndex];
    const scale = readScale(tokens, { ...number, introducer }, scaleIndex);
    if (!scale || !scaleToken) continue;

    const isDifference =
      (introducer === 'by' && getText(tokens, startIndex - 2) !== 'followed') ||
      (number.value <= MAX_DIFFERENCE &&
        (DIFFERENCE_SUFFIXES.has(getText(tokens, scaleIndex + 1)) ||
          // The upper end of "by 10°C to 20°C".
          (RANGE_WORDS.has(introducer) && startIndex - 1 === differenceEndIndex)));
    if (isDifference) differenceEndIndex = scaleIndex + 1;
    temperatures.push({ scale, rangeStart, number, end: scaleToken.end, isDifference });
  }
  return temperatures;
}
