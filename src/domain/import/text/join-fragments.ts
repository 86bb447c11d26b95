import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { isShortPhrase, startsWithNumber } from './line-shape';
import { isValueLabel } from './metadata-lines';
import { findHeadingSection } from './section-headings';
import { groupLines, mergeLines, type TextLine } from './text-line';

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
    .map(mergeLines)
    .filter((line) => line.text !== '');
}
