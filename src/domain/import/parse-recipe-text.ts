import { countCharacters } from '../text/character-count';
import type { ImportedRecipe } from './imported-recipe';
import { limitTitleLength } from './limit-title';
import { assignSections } from './text/assign-sections';
import { findTitle } from './text/find-title';
import { joinFragments } from './text/join-fragments';
import { isCommaList } from './text/line-shape';
import { removeBareNumbers } from './text/list-marker';
import { readLines } from './text/read-lines';
import { listLinkUrls, readNotes } from './text/read-notes';
import { splitIngredientList, splitInlineSections, splitMethodParagraph } from './text/split-lines';
import { formatSectionLines } from './text/subheadings';
import type { Section, TextLine } from './text/text-line';

export const PASTED_TEXT_MAX_LENGTH = 200_000;

/** Callers refuse such text before they show or parse it. */
export function isPastedTextTooLong(text: string): boolean {
  if (text.length <= PASTED_TEXT_MAX_LENGTH) return false;
  // A character is one or two code units, so text of twice the length needs no count.
  return text.length > 2 * PASTED_TEXT_MAX_LENGTH || countCharacters(text) > PASTED_TEXT_MAX_LENGTH;
}

function formatIngredients(ingredientLines: TextLine[]): string[] {
  const [firstLine] = ingredientLines;
  return firstLine && ingredientLines.length === 1 && isCommaList(firstLine)
    ? splitIngredientList(firstLine.text)
    : formatSectionLines(ingredientLines);
}

function formatSteps(stepLines: TextLine[]): string[] {
  const [firstLine] = stepLines;
  return firstLine && stepLines.length === 1
    ? splitMethodParagraph(firstLine)
    : removeBareNumbers(formatSectionLines(stepLines));
}

/**
 * Reads a recipe from a note, a message, Markdown or the text of a web page. A line that is not the
 * title, an ingredient, a step, the servings or the source goes into the notes.
 */
export function parseRecipeText(text: string): ImportedRecipe {
  const lines = joinFragments(readLines(text)).flatMap(splitInlineSections);
  const { title, titleIndex } = findTitle(lines);
  const assignedLines = assignSections(lines.slice(titleIndex + 1));
  const selectLines = (section: Section): TextLine[] =>
    assignedLines.filter((line) => line.section === section);

  const ingredientLines = selectLines('ingredients');
  const stepLines = selectLines('steps');
  const linesBeforeTitle = lines.slice(0, Math.max(titleIndex, 0));
  const { servings, notes, sourceUrl } = readNotes([...linesBeforeTitle, ...selectLines('notes')]);
  const titleLines = lines.slice(linesBeforeTitle.length, titleIndex + 1);
  const linkUrls = [...titleLines, ...ingredientLines, ...stepLines].flatMap(listLinkUrls);

  return limitTitleLength({
    title,
    servings,
    ingredients: formatIngredients(ingredientLines),
    steps: formatSteps(stepLines),
    notes: [notes, ...linkUrls].join('\n').trim(),
    sourceUrl,
  });
}
