import { getIntroducer } from './amount-group';
import { analyzeLine, type AnalyzedLine } from './analyze-line';
import { convertTerm } from './convert-term';
import { findTerms } from './find-terms';
import { scaleCompound, scaleContainerCount } from './scale-amount';
import { applyReplacements, type IngredientSegment } from './segments';
import type { UnitSystem } from './unit-system';
import { ADDITION_WORDS, createWordSet } from './vocabulary';

interface FormatOptions {
  /** A positive, finite number. */
  scaleFactor: number;
  unitSystem: UnitSystem;
}

/** After these words an amount is a different quantity, not a restatement: "7 g yeast in 2 tbsp water". */
const OTHER_QUANTITY_INTRODUCERS = createWordSet(...ADDITION_WORDS, 'with in');

function hasAmountInSystem({ tokens, scalableAmounts }: AnalyzedLine, unitSystem: UnitSystem): boolean {
  return scalableAmounts.some(
    (amount, index) =>
      amount.unit?.system === unitSystem &&
      (index === 0 || !OTHER_QUANTITY_INTRODUCERS.has(getIntroducer(tokens, amount))),
  );
}

/** Returns an ingredient line as displayed: scaled, then converted, then rounded. A flagged line is unchanged. */
export function formatIngredientLine(
  rawText: string,
  { scaleFactor, unitSystem }: FormatOptions,
): IngredientSegment[] {
  const line = analyzeLine(rawText);
  if (!line) return [{ text: rawText, isAmount: false }];

  const shouldConvert = unitSystem !== 'original' && !hasAmountInSystem(line, unitSystem);
  const replacements = findTerms(line).flatMap((term) => {
    const converted = shouldConvert ? convertTerm(line, term, scaleFactor, unitSystem) : null;
    return converted ?? term.flatMap((compound) => scaleCompound(line, compound, scaleFactor));
  });
  if (line.isContainerSize) replacements.push(scaleContainerCount(line, scaleFactor));
  return applyReplacements(rawText, replacements);
}
