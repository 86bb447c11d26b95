import { groupAdjacent, type AmountGroup } from './amount-group';
import type { AnalyzedLine } from './analyze-line';
import type { Amount } from './read-amounts';
import { getText, type Token } from './tokenize';
import { UNITS, type Unit } from './units';
import { ADDITION_WORDS } from './vocabulary';

/**
 * One compound, or the two that form a range with a unit at each end ("900 g - 1.2 kg"). A compound is a
 * single amount, or several that add up: "1 lb 4 oz", "1 cup plus 2 tbsp".
 */
export type Term = [AmountGroup] | [AmountGroup, AmountGroup];

function areUnitsCompatible(left: Unit | null, right: Unit | null): boolean {
  return left !== null && left.system === right?.system && left.dimension === right.dimension;
}

function isAddend(tokens: Token[], previous: Amount, amount: Amount): boolean {
  const { unit } = amount;
  if (previous.max || amount.max || !areUnitsCompatible(previous.unit, unit)) return false;

  const hasComma = getText(tokens, previous.endIndex) === ',';
  const joinerIndex = previous.endIndex + (hasComma ? 1 : 0);
  if (joinerIndex < amount.startIndex) {
    return joinerIndex + 1 === amount.startIndex && ADDITION_WORDS.has(getText(tokens, joinerIndex));
  }
  // Without "plus", only a remainder adds up: "1 lb 4 oz" does, "½ lb 8 oz" and "1 lb, 16 oz" do not.
  const isRemainder = amount.min.value * (unit?.baseFactor ?? 0) < (previous.unit?.baseFactor ?? Infinity);
  return isRemainder && previous.min.value >= 1 && (!hasComma || unit === UNITS.oz);
}

function isRangeEnd(tokens: Token[], { last }: AmountGroup, { first }: AmountGroup): boolean {
  const joiner = getText(tokens, last.endIndex);
  if ((joiner !== '-' && joiner !== 'to') || first.startIndex !== last.endIndex + 1) return false;
  return !last.max && !first.max && areUnitsCompatible(last.unit, first.unit);
}

/** Splits the scalable amounts of a line into the terms that are converted independently. */
export function findTerms({ tokens, scalableAmounts }: AnalyzedLine): Term[] {
  const terms: Term[] = [];
  for (const compound of groupAdjacent(scalableAmounts, (previous, amount) =>
    isAddend(tokens, previous, amount),
  )) {
    const term = terms.at(-1);
    if (term?.length === 1 && isRangeEnd(tokens, term[0], compound)) term.push(compound);
    else terms.push([compound]);
  }
  return terms;
}
