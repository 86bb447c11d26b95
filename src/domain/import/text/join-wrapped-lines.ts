import { isInstruction } from './instruction-wording';
import {
  endsSentence,
  endsWithColon,
  endsWithOpenClause,
  hasUnclosedParenthesis,
  isShortPhrase,
  startsWithNumber,
} from './line-shape';
import { isMetadataLine } from './metadata-lines';
import { isExplicitSubheading } from './subheadings';
import { groupLines, mergeLines, type TextLine } from './text-line';

const WRAP_WIDTH_MIN = 38;
const WRAP_WIDTH_MAX = 125;
// Text wrapped by hand or in a proportional font breaks a little before the widest line ends.
const WRAP_WIDTH_TOLERANCE = 0.9;

/** Returns the column at which `lines` may have been hard-wrapped, or Infinity. */
function estimateWrapWidth(lines: TextLine[]): number {
  const [maxWidth = 0, secondWidth = 0, thirdWidth = 0] = lines
    .filter((line) => !isMetadataLine(line))
    .map((line) => line.width)
    .sort((first, second) => second - first);
  // One line that was left unwrapped does not move a margin on which the next widest lines agree.
  const isOutlier =
    secondWidth < maxWidth * WRAP_WIDTH_TOLERANCE &&
    thirdWidth >= Math.max(secondWidth * WRAP_WIDTH_TOLERANCE, WRAP_WIDTH_MIN);
  const width = isOutlier ? secondWidth : maxWidth;
  return width >= WRAP_WIDTH_MIN && width <= WRAP_WIDTH_MAX ? width : Infinity;
}

function reachesMargin(line: TextLine, nextLine: TextLine, wrapWidth: number): boolean {
  const [nextWord = ''] = nextLine.text.split(' ', 1);
  return line.width <= wrapWidth && line.width + 1 + nextWord.length > wrapWidth * WRAP_WIDTH_TOLERANCE;
}

function canContinue(line: TextLine, nextLine: TextLine): boolean {
  if (nextLine.startsParagraph || nextLine.listKind !== null || nextLine.headingLevel !== null) return false;
  return !endsWithColon(line) && !isExplicitSubheading(line) && !isMetadataLine(nextLine);
}

/** Returns, per line, whether it breaks at the margin within a sentence that a later line ends. */
function findWrappedSentences(lines: TextLine[], wrapWidth: number): boolean[] {
  const isWrapped = lines.map(() => false);
  for (let index = lines.length - 2; index >= 0; index -= 1) {
    const line = lines[index];
    const nextLine = lines[index + 1];
    if (!line || !nextLine || endsSentence(line) || !reachesMargin(line, nextLine, wrapWidth)) continue;
    isWrapped[index] =
      canContinue(line, nextLine) && (endsSentence(nextLine) || isWrapped[index + 1] === true);
  }
  return isWrapped;
}

/** The line break between the joined lines `firstLine` to `previousLine` and the next `line`. */
interface LineBreak {
  firstLine: TextLine;
  previousLine: TextLine;
  line: TextLine;
  isAtMargin: boolean;
  isWithinSentence: boolean;
  /** True when several sentences of the text break at the margin. */
  isTextWrapped: boolean;
  precedesNumberedItem: boolean;
}

function continuesListItem(lineBreak: LineBreak): boolean {
  const { firstLine, previousLine, line, isAtMargin, precedesNumberedItem } = lineBreak;
  if (endsWithOpenClause(previousLine)) return true;
  if (isExplicitSubheading(line)) return false;
  if (isAtMargin && (!endsSentence(previousLine) || isInstruction(line.key))) return true;
  return firstLine.listKind === 'number' && precedesNumberedItem && !isShortPhrase(line);
}

function continuesParagraph(lineBreak: LineBreak): boolean {
  const { firstLine, previousLine, line, isAtMargin, isWithinSentence, isTextWrapped } = lineBreak;
  const isClauseOpen = endsWithOpenClause(previousLine);
  if (!isAtMargin) return isClauseOpen && isInstruction(firstLine.key);
  if (hasUnclosedParenthesis(previousLine) && /^[^(]*\)/.test(line.text)) return true;
  if (startsWithNumber(firstLine)) return isClauseOpen && !startsWithNumber(line);
  if (isClauseOpen || isWithinSentence) return true;
  // Within a wrapped paragraph, a sentence can end at the margin by chance.
  return (
    isTextWrapped && (endsSentence(previousLine) ? firstLine.startsParagraph : isInstruction(firstLine.key))
  );
}

/** The widest line of a text always reaches the margin, also when it is a whole ingredient or step. */
function startsNewStep({ firstLine, previousLine, line, isTextWrapped }: LineBreak): boolean {
  const mayBeComplete =
    previousLine === firstLine && firstLine.listKind !== 'number' && !endsWithOpenClause(firstLine);
  const isWrappedStep = isTextWrapped && isInstruction(firstLine.key);
  return mayBeComplete && !isWrappedStep && isInstruction(line.key);
}

/** Joins the lines of each hard-wrapped paragraph or list item. */
export function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const wrapWidth = estimateWrapWidth(lines);
  const isWrapped = findWrappedSentences(lines, wrapWidth);
  const isTextWrapped = isWrapped.filter(Boolean).length > 1;
  const lastNumberedIndex = lines.findLastIndex((line) => line.listKind === 'number');

  const groups = groupLines(lines, (line, index, group) => {
    const [firstLine] = group;
    const previousLine = group.at(-1) ?? firstLine;
    const lineBreak = {
      firstLine,
      previousLine,
      line,
      isAtMargin: reachesMargin(previousLine, line, wrapWidth),
      isWithinSentence: isWrapped[index - 1] === true,
      isTextWrapped,
      precedesNumberedItem: index < lastNumberedIndex,
    };
    if (!canContinue(previousLine, line) || startsNewStep(lineBreak)) return true;
    return !(firstLine.listKind === null ? continuesParagraph(lineBreak) : continuesListItem(lineBreak));
  });
  return groups.map(mergeLines);
}
