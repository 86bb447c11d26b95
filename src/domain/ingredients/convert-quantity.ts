import { formatFraction } from './format-fraction';
import { isWithinTolerance, roundToCoarseFraction, roundToDecimals } from './round-quantity';
import { UNITS, type Unit } from './units';

/** One end of a converted range, or a single converted quantity. */
interface ConvertedQuantity {
  numberText: string;
  unitText: string;
}

/** Largest first. A unit applies from `minQuantity`. */
const US_TARGETS = [
  { unit: UNITS.cup, minQuantity: 1 / 4 },
  { unit: UNITS.tbsp, minQuantity: 1 },
  { unit: UNITS.tsp, minQuantity: 0 },
  { unit: UNITS.lb, minQuantity: 1 },
  { unit: UNITS.oz, minQuantity: 0 },
];

const METRIC_TARGETS = {
  volume: { baseUnit: UNITS.ml, largeUnit: UNITS.l },
  mass: { baseUnit: UNITS.g, largeUnit: UNITS.kg },
};

/** Expresses `baseQuantities` (milliliters or grams) in the metric unit that suits the smallest of them. */
export function convertToMetric(baseQuantities: number[], dimension: Unit['dimension']): ConvertedQuantity[] {
  const { baseUnit, largeUnit } = METRIC_TARGETS[dimension];
  const isLarge = roundToDecimals(Math.min(...baseQuantities), 1) >= largeUnit.baseFactor;
  const unit = isLarge ? largeUnit : baseUnit;
  return baseQuantities.map((baseQuantity) => ({
    numberText: String(roundToDecimals(baseQuantity / unit.baseFactor, isLarge ? 2 : 1)),
    unitText: unit.symbol,
  }));
}

/** Expresses `baseQuantities` in the largest US unit that fits all of them. Returns [] when none does. */
export function convertToUs(baseQuantities: number[], dimension: Unit['dimension']): ConvertedQuantity[] {
  for (const { unit, minQuantity } of US_TARGETS) {
    if (unit.dimension !== dimension) continue;
    const quantities = baseQuantities.map((baseQuantity) => {
      const exact = baseQuantity / unit.baseFactor;
      return { exact, rounded: roundToCoarseFraction(exact) };
    });
    if (
      quantities.every(({ exact, rounded }) => rounded >= minQuantity && isWithinTolerance(rounded, exact))
    ) {
      return quantities.map(({ rounded }) => ({
        numberText: formatFraction(rounded),
        unitText: unit === UNITS.cup && rounded > 1 ? 'cups' : unit.symbol,
      }));
    }
  }
  return [];
}
