import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { isInstruction } from './instruction-wording';
import { endsSentence, endsWithColon, isShortPhrase, startsWithNumber } from './line-shape';
import { isMetadataLine, isValueLabel } from './metadata-lines';
import { findHeadingSection } from './section-headings';
import { isExplicitSubheading } from './subheadings';
import { groupLines, mergeLines, type TextLine } from './text-line';

const WRAP_WIDTH_MIN = 38;
const WRAP_WIDTH_MAX = 125;
// Text wrapped by hand or in a proportional font breaks a little before the widest line ends.
const WRAP_WIDTH_TOLERANCE = 0.9;
const OPEN_CLAUSE_END = /(?:,| (?:a|an|and|or|the|of|to|with|until|into|for|und|mit|et|de|con|y))$/i;

function isFragmentOf(fragment: TextLine, nextLine: TextLine): boolean {
  if (findHeadingSection(nextLine) !== null) return false;
  if (fragment.text === '') return nextLine.listKind !== 'number';
  if (nextLine.listKind !== null) return false;
  if (isValueLabel(fragment))
    return startsWithNumber(nextLine) && isShortPhrase(nextLine) && !nextLine.hasUnit;
  const isBareAmount =
    fragment.hasAmount && fragment.wordCount <= 3 && parseIngredientLine(fragment.text).item === '';
  return isBareAmount && !startsWithNumber(nextLine);
}

/** Joins a list marker, an amount or a label that a copied page put on a line of its own to the next line. */
export function joinFragments(lines: TextLine[]): TextLine[] {
  return groupLines(lines, (line, _index, group) => group.length > 1 || !isFragmentOf(group[0], line))
    .map(([firstLine, ...followingLines]) => mergeLines(firstLine, followingLines))
    .filter((line) => line.text !== '');
}

/** Returns the column at which `lines` may have been hard-wrapped, or Infinity. */
function estimateWrapWidth(lines: TextLine[]): number {
  const maxWidth = lines
    .filter((line) => !line.text.includes('://'))
    .reduce((maximum, line) => Math.max(maximum, line.width), 0);
  return maxWidth >= WRAP_WIDTH_MIN && maxWidth <= WRAP_WIDTH_MAX ? maxWidth : Infinity;
}

function reachesMargin(line: TextLine, nextLine: TextLine, wrapWidth: number): boolean {
  const [nextWord = ''] = nextLine.text.split(' ', 1);
  return line.width + 1 + nextWord.length > wrapWidth * WRAP_WIDTH_TOLERANCE;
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

/** Joins the lines of each hard-wrapped paragraph or list item. */
export function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const wrapWidth = estimateWrapWidth(lines);
  const isWrapped = findWrappedSentences(lines, wrapWidth);
  const lastNumberedIndex = lines.findLastIndex((line) => line.listKind === 'number');

  function continuesGroup(line: TextLine, index: number, group: [TextLine, ...TextLine[]]): boolean {
    const [firstLine] = group;
    const previousLine = group.at(-1) ?? firstLine;
    if (!canContinue(previousLine, line)) return false;
    const isAtMargin = reachesMargin(previousLine, line, wrapWidth);
    const isClauseOpen = OPEN_CLAUSE_END.test(previousLine.text.slice(-8));

    if (firstLine.listKind !== null) {
      if (isClauseOpen) return true;
      if (isExplicitSubheading(line)) return false;
      if (isAtMargin && (!endsSentence(previousLine) || isInstruction(line.key))) return true;
      return firstLine.listKind === 'number' && index < lastNumberedIndex && !isShortPhrase(line);
    }
    if (startsWithNumber(firstLine)) return isClauseOpen && isAtMargin && !startsWithNumber(line);
    if (isClauseOpen && (isAtMargin || isInstruction(firstLine.key))) return true;
    // Within a wrapped paragraph, a sentence can end at the margin by chance.
    return isWrapped[index - 1] === true || (group.length > 1 && isAtMargin);
  }

  return groupLines(lines, (line, index, group) => !continuesGroup(line, index, group)).map(
    ([firstLine, ...followingLines]) => mergeLines(firstLine, followingLines),
  );
}
