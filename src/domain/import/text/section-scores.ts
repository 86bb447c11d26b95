import { isInstruction } from './instruction-wording';
import { endsSentence, isCommaList, SHORT_LINE_MAX_WORDS, startsWithNumber } from './line-shape';
import { createPrefixPattern } from './phrase-pattern';
import type { Section, TextLine } from './text-line';

type SectionScores = Record<Section, number>;

interface ScoringRule extends SectionScores {
  matches: (line: TextLine) => boolean;
}

const PROSE_MIN_WORDS = 11;
const AMOUNT_IN_WORDS = createPrefixPattern([
  'one|two|three|four|five|six|seven|eight|nine|ten|twelve|half|some',
  'an? (?:\\S+ ){1,2}of|a (?:few|little)',
]);
const DURATION = createPrefixPattern(['(?:\\d+ ){1,3}(?:hrs?|hours?|mins?|minutes)']);
const INGREDIENT_REMARK =
  /\b(?:to taste|optional|pinch|handful|dash|for (?:serving|garnish|frying|dusting))\b/;

/** Also true after a step number that has no punctuation: "2 Add the eggs." */
function isInstructionLine(line: TextLine): boolean {
  return isInstruction(endsSentence(line) ? line.key.replace(/^\d+ /, '') : line.key);
}

function startsWithAmount(line: TextLine): boolean {
  return (startsWithNumber(line) || AMOUNT_IN_WORDS.test(line.key)) && !isInstructionLine(line);
}

function hasIngredientWording(line: TextLine): boolean {
  return (
    (line.hasAmount || isCommaList(line) || INGREDIENT_REMARK.test(line.key)) && !isInstructionLine(line)
  );
}

/** Words in parentheses are not counted, because a remark does not make an ingredient line prose. */
function countMainWords(line: TextLine): number {
  return line.text.replace(/ \([^()]*\)/g, '').split(' ').length;
}

function isListPhrase(line: TextLine): boolean {
  return countMainWords(line) <= SHORT_LINE_MAX_WORDS && !endsSentence(line);
}

function isProse(line: TextLine): boolean {
  return countMainWords(line) >= PROSE_MIN_WORDS;
}

// An introduction is prose too, so prose counts for notes unless it is worded or numbered as a step.
const SCORING_RULES: ScoringRule[] = [
  { matches: startsWithAmount, ingredients: 4, steps: 0, notes: 0 },
  { matches: hasIngredientWording, ingredients: 2, steps: 0, notes: 0 },
  { matches: isListPhrase, ingredients: 2, steps: 0, notes: 0.5 },
  { matches: (line) => line.listKind === 'bullet', ingredients: 3, steps: 1.5, notes: 0 },
  { matches: (line) => line.listKind === 'number', ingredients: 1, steps: 4, notes: 0 },
  { matches: isInstructionLine, ingredients: 0, steps: 5, notes: 3 },
  { matches: (line) => DURATION.test(line.key), ingredients: 0, steps: 10, notes: 10 },
  { matches: endsSentence, ingredients: 0, steps: 2, notes: 2.25 },
  { matches: isProse, ingredients: 0, steps: 2, notes: 2.25 },
];

/** Returns how well `line` fits each section. Only the differences between the scores matter. */
export function scoreSections(line: TextLine): SectionScores {
  const scores = { ingredients: 0, steps: 0, notes: 0 };
  for (const rule of SCORING_RULES) {
    if (!rule.matches(line)) continue;
    scores.ingredients += rule.ingredients;
    scores.steps += rule.steps;
    scores.notes += rule.notes;
  }
  return scores;
}
