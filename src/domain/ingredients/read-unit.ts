import { getText, isAttached, isJoiningHyphen, isWord, skipForward, type Token } from './tokenize';
import { UNIT_BY_SPELLING, UNIT_NOUNS, UNITS, type Unit } from './units';
import { createWordSet, MEASURE_ADJECTIVES } from './vocabulary';

interface UnitMatch {
  unit: Unit;
  /** Index of the unit's last word: "ounces" in "fluid ounces". */
  wordIndex: number;
  endIndex: number;
}

const UNIT_PREFIXES = createWordSet(...MEASURE_ADJECTIVES, '-');
export const FLUID_WORDS = createWordSet('fl fld fluid');
const ABBREVIATION_MARKS = createWordSet('. -');
const FRENCH_SPOON_JOINERS = createWordSet('. a');
const FRENCH_SPOON_WORDS = createWordSet('à s c soupe café cafe thé');

/** True for a letter that belongs to another term: "T-bone", "l'oignon", "c. à soupe". */
function startsOtherTerm(tokens: Token[], index: number): boolean {
  const letter = getText(tokens, index);
  if (letter.length > 1) return false;
  if (isJoiningHyphen(tokens, index + 1)) return letter === 't' && isWord(tokens, index + 2);
  if (getText(tokens, index + 1) === "'") return isAttached(tokens, index + 1);
  return (
    letter === 'c' &&
    FRENCH_SPOON_WORDS.has(getText(tokens, skipForward(tokens, index + 1, FRENCH_SPOON_JOINERS)))
  );
}

function skipUnitPrefixes(tokens: Token[], index: number): number {
  if (getText(tokens, index) !== '(') return skipForward(tokens, index, UNIT_PREFIXES);
  const closingIndex = skipForward(tokens, index + 1, MEASURE_ADJECTIVES);
  return getText(tokens, closingIndex) === ')' ? closingIndex + 1 : index;
}

/** Reads the unit that follows a number ending before `index`: "cups", "-oz.", "heaped tbsp", "fl. oz". */
export function readUnit(tokens: Token[], index: number): UnitMatch | null {
  const firstIndex = skipUnitPrefixes(tokens, index);
  const isFluid = FLUID_WORDS.has(getText(tokens, firstIndex));
  const wordIndex = isFluid ? skipForward(tokens, firstIndex + 1, ABBREVIATION_MARKS) : firstIndex;
  const word = tokens[wordIndex];
  if (!word) return null;

  const unit = word.rawText === 'T' ? UNITS.tbsp : UNIT_BY_SPELLING.get(word.text);
  if (!unit || startsOtherTerm(tokens, wordIndex)) return null;

  const hasPeriod =
    getText(tokens, wordIndex + 1) === '.' && isAttached(tokens, wordIndex + 1) && !UNIT_NOUNS.has(word.text);
  return {
    unit: isFluid && unit === UNITS.oz ? UNITS.flOz : unit,
    wordIndex,
    endIndex: wordIndex + (hasPeriod ? 2 : 1),
  };
}
