import { isJoiningHyphen, type Token } from './tokenize';

/** A number in a text. `start` and `end` are character offsets; `endIndex` is the next token's index. */
export interface NumberMatch {
  /** NaN for a number that has no single reading, such as "1,000", "22/3" or "1/0". */
  value: number;
  start: number;
  end: number;
  endIndex: number;
}

const MAX_DENOMINATOR = 64;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function parseDecimal(text: string): number {
  if (text.length >= '1,000'.length && THOUSANDS_PATTERN.test(text)) return NaN;
  return Number(text.replace(',', '.'));
}

function divideFraction(numerator: number, denominator: number): number {
  // Apart from sixteenths, a two-digit numerator is a lost space ("22/3") or a grade ("80/20", "16/20").
  const isNumeratorValid = Number.isInteger(numerator) && numerator < (denominator === 16 ? 16 : 10);
  const isDenominatorValid =
    Number.isInteger(denominator) && denominator > 0 && denominator <= MAX_DENOMINATOR;
  return isNumeratorValid && isDenominatorValid ? numerator / denominator : NaN;
}

function readFraction(tokens: Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  if (token?.kind === 'fraction') {
    const [numerator, denominator] = token.text.split('/');
    return {
      value: Number(numerator) / Number(denominator),
      start: token.start,
      end: token.end,
      endIndex: index + 1,
    };
  }
  if (token?.kind !== 'number' || tokens[index + 1]?.text !== '/') return null;
  const denominator = tokens[index + 2];
  if (denominator?.kind !== 'number') return null;
  const value = divideFraction(Number(token.text), Number(denominator.text));
  return { value, start: token.start, end: denominator.end, endIndex: index + 3 };
}

/** Reads the fraction of a mixed number, which follows a space, a hyphen, "and" or "&". */
function readFractionPart(tokens: Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  if (!token) return null;
  const { kind, text } = token;
  if (kind === 'number' || kind === 'fraction') return readFraction(tokens, index);
  const isJoiner =
    text === '-' ? isJoiningHyphen(tokens, index) : text === 'and' || text === '&' || text === '+';
  return isJoiner ? readFraction(tokens, index + 1) : null;
}

/** Reads the integer, decimal, fraction or mixed number that starts at `index`. */
export function readNumber(tokens: Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  const fraction = readFraction(tokens, index);
  if (fraction || token?.kind !== 'number') return fraction;

  const value = parseDecimal(token.text);
  const fractionPart = Number.isInteger(value) ? readFractionPart(tokens, index + 1) : null;
  if (!fractionPart) return { value, start: token.start, end: token.end, endIndex: index + 1 };
  return {
    value: fractionPart.value < 1 ? value + fractionPart.value : NaN,
    start: token.start,
    end: fractionPart.end,
    endIndex: fractionPart.endIndex,
  };
}
