import type { AmountGroup } from './amount-group';
import type { AnalyzedLine } from './analyze-line';
import { findCountedNoun } from './counted-noun';
import { formatFraction } from './format-fraction';
import { hasHyphenatedUnit, type Amount } from './read-amounts';
import { roundMetricQuantity, roundToCoarseFraction, roundToFraction } from './round-quantity';
import { joinSegments, type Replacement } from './segments';
import type { Token } from './tokenize';
import { UNIT_NOUNS, UNITS } from './units';
import { COUNT_NOUNS, pluralizeNoun } from './vocabulary';

const OUNCES_PER_POUND = 16;

/** Returns `noun` in the number that `quantity` requires, in its typed case. Abbreviations do not change. */
function inflectNoun(noun: Token, quantity: number): string {
  const singular = UNIT_NOUNS.get(noun.text) ?? COUNT_NOUNS.get(noun.text);
  if (!singular) return noun.rawText;
  const stem = noun.rawText.slice(0, singular.length);
  const suffix = quantity > 1 ? pluralizeNoun(singular).slice(singular.length) : '';
  return stem + (stem === stem.toUpperCase() ? suffix.toUpperCase() : suffix);
}

function scaleAmount({ rawText, tokens }: AnalyzedLine, amount: Amount, scaleFactor: number): Replacement[] {
  const { min, max, unit } = amount;
  const { start } = min;
  const nounIndex = unit ? amount.unitIndex : findCountedNoun(tokens, amount);
  const noun = tokens[nounIndex];
  const isNounInAmount = noun !== undefined && nounIndex <= amount.endIndex;
  const end = isNounInAmount ? Math.max(amount.end, noun.end) : amount.end;
  if (scaleFactor === 1) return [{ start, end, text: rawText.slice(start, end), isAmount: true }];

  const isMetric = unit?.system === 'metric';
  const roundQuantity = isMetric ? roundMetricQuantity : roundToFraction;
  const formatQuantity = isMetric ? String : formatFraction;
  const lastNumber = max ?? min;
  const lastQuantity = roundQuantity(lastNumber.value * scaleFactor);
  const rangePrefix = max
    ? formatQuantity(roundQuantity(min.value * scaleFactor)) + rawText.slice(min.end, max.start)
    : '';

  const replacements = [
    { start, end: lastNumber.end, text: rangePrefix + formatQuantity(lastQuantity), isAmount: true },
  ];
  if (isNounInAmount) {
    const nounText = hasHyphenatedUnit(tokens, amount) ? noun.rawText : inflectNoun(noun, lastQuantity);
    const text = rawText.slice(lastNumber.end, noun.start) + nounText + rawText.slice(noun.end, end);
    replacements.push({ start: lastNumber.end, end, text, isAmount: true });
  } else if (noun) {
    replacements.push({
      start: noun.start,
      end: noun.end,
      text: inflectNoun(noun, lastQuantity),
      isAmount: false,
    });
  }
  return replacements;
}

/** Scales "1 lb 12 oz" as one mass. 16 oz carry into a pound, and a part that becomes 0 is dropped. */
function scalePoundsAndOunces(
  line: AnalyzedLine,
  { first, last }: AmountGroup,
  scaleFactor: number,
): Replacement {
  const totalOunces = (first.min.value * OUNCES_PER_POUND + last.min.value) * scaleFactor;
  const remainder = totalOunces % OUNCES_PER_POUND;
  const roundedOunces =
    totalOunces < 1
      ? roundToFraction(totalOunces)
      : totalOunces - remainder + roundToCoarseFraction(remainder);

  const formatPart = (part: Amount, quantity: number): string[] =>
    quantity > 0 ? [joinSegments(scaleAmount(line, part, quantity / part.min.value))] : [];
  const text = [
    ...formatPart(first, Math.floor(roundedOunces / OUNCES_PER_POUND)),
    ...formatPart(last, roundedOunces % OUNCES_PER_POUND),
  ].join(line.rawText.slice(first.end, last.min.start));
  return { start: first.min.start, end: last.end, text, isAmount: true };
}

/** Multiplies each amount of `compound` by `scaleFactor`, in the units in which it was typed. */
export function scaleCompound(line: AnalyzedLine, compound: AmountGroup, scaleFactor: number): Replacement[] {
  const { amounts, first, last } = compound;
  const isPoundsAndOunces = amounts.length === 2 && first.unit === UNITS.lb && last.unit === UNITS.oz;
  if (isPoundsAndOunces && scaleFactor !== 1) return [scalePoundsAndOunces(line, compound, scaleFactor)];
  return amounts.flatMap((amount) => scaleAmount(line, amount, scaleFactor));
}

/** Keeps the container size that starts a line, and puts `scaleFactor` before it: "2 × 15 oz". */
export function scaleContainerCount({ rawText, mainGroup }: AnalyzedLine, scaleFactor: number): Replacement {
  const { min, end } = mainGroup.first;
  const containerCount = roundToFraction(scaleFactor);
  const prefix = containerCount === 1 ? '' : `${formatFraction(containerCount)} × `;
  return { start: min.start, end, text: prefix + rawText.slice(min.start, end), isAmount: true };
}
