import type { AmountGroup } from './amount-group';
import type { AnalyzedLine } from './analyze-line';
import { convertToMetric, convertToUs } from './convert-quantity';
import type { Term } from './find-terms';
import type { Replacement } from './segments';
import type { Unit } from './units';
import { MEASURE_ADJECTIVES } from './vocabulary';

/** Returns the milliliters or grams of a compound: its sum, or both ends of its range. NaN without a factor. */
function getBaseQuantities({ amounts, first }: AmountGroup): number[] {
  const sum = amounts.reduce((total, { min, unit }) => total + min.value * (unit?.baseFactor ?? NaN), 0);
  return first.max ? [sum, first.max.value * (first.unit?.baseFactor ?? NaN)] : [sum];
}

/** Scales `term` and converts it to `targetSystem`. Returns null when it has to stay in its own unit. */
export function convertTerm(
  { rawText, tokens }: AnalyzedLine,
  term: Term,
  scaleFactor: number,
  targetSystem: Unit['system'],
): Replacement | null {
  const [lowerCompound, upperCompound] = term;
  const { first } = lowerCompound;
  const { last } = upperCompound ?? lowerCompound;
  if (!first.unit || first.unit.system === targetSystem) return null;

  const baseQuantities = term.flatMap(getBaseQuantities).map((quantity) => quantity * scaleFactor);
  if (baseQuantities.some(Number.isNaN)) return null;
  const convertQuantities = targetSystem === 'metric' ? convertToMetric : convertToUs;
  const [lower, upper] = convertQuantities(baseQuantities, first.unit.dimension);
  if (!lower) return null;

  let text = `${(upper ?? lower).numberText} ${(upper ?? lower).unitText}`;
  if (upperCompound) {
    const joiner = rawText.slice(lowerCompound.last.end, upperCompound.first.min.start);
    text = `${lower.numberText} ${lower.unitText}${joiner}${text}`;
  } else if (first.max) {
    // The converted unit has no hyphen, so the suspended one of "3- to 4-pound" goes too.
    text = lower.numberText + rawText.slice(first.min.end, first.max.start).replace('- to', ' to') + text;
  }

  // "14.8 heaped ml" is no measure, but dropping "heaped" would change the recipe.
  const adjectives = tokens
    .slice(first.startIndex, last.endIndex)
    .filter((token) => MEASURE_ADJECTIVES.has(token.text));
  if (adjectives.length > 0) text += ` (${adjectives.map((token) => token.rawText).join(' ')})`;
  return { start: first.min.start, end: last.end, text, isAmount: true };
}
