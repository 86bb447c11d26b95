/** Absorbs floating-point error, so that a tie such as 1.005 rounds upward. */
export const EPSILON = 1e-9;

const MAX_RELATIVE_ERROR = 0.06;
const MIN_WHOLE_QUANTITY = 10;

function listFractions(...denominators: number[]): number[] {
  return denominators
    .flatMap((denominator) =>
      Array.from({ length: denominator + 1 }, (_, numerator) => numerator / denominator),
    )
    .sort((left, right) => left - right);
}

const COARSE_FRACTIONS = listFractions(8, 3);
const FINE_FRACTIONS = listFractions(16, 6);

/** `candidates` is in ascending order, so a tie goes to the larger one. */
function findNearest(value: number, candidates: number[]): number {
  return candidates.reduce((nearest, candidate) =>
    Math.abs(candidate - value) <= Math.abs(nearest - value) + EPSILON ? candidate : nearest,
  );
}

export function roundToInteger(value: number): number {
  return Math.floor(value + 0.5 + EPSILON);
}

export function isWithinTolerance(rounded: number, exact: number): boolean {
  return Math.abs(rounded - exact) <= exact * (MAX_RELATIVE_ERROR + EPSILON);
}

/** Rounds to `decimalCount` decimals, or to one significant digit where that would give 0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const multiplier = 10 ** decimalCount;
  return roundToInteger(value * multiplier) / multiplier || Number(value.toPrecision(1));
}

/** Rounds to a whole number from 10, and to the nearest eighth or third below. The result may be 0. */
export function roundToCoarseFraction(value: number): number {
  if (value >= MIN_WHOLE_QUANTITY) return roundToInteger(value);
  return Math.floor(value) + findNearest(value % 1, COARSE_FRACTIONS);
}

/** Rounds a count or a quantity in a US unit. A positive `value` never gives 0. */
export function roundToFraction(value: number): number {
  if (value < 1 / 8) return findNearest(value, [1 / Math.ceil(1 / value), 1 / Math.floor(1 / value)]);
  const rounded = roundToCoarseFraction(value);
  return value >= 1 || isWithinTolerance(rounded, value) ? rounded : findNearest(value, FINE_FRACTIONS);
}

/** Rounds a quantity that stays in the metric unit in which it was typed. */
export function roundMetricQuantity(value: number): number {
  return roundToDecimals(value, value >= MIN_WHOLE_QUANTITY ? 0 : 2);
}
