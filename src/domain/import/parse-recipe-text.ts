import type { ImportedRecipe } from './imported-recipe';
import { limitTitleLength } from './limit-title';
import { assignSections } from './text/assign-sections';
import { extractTitle } from './text/extract-title';
import { joinFragments } from './text/join-lines';
import { readLines } from './text/read-lines';
import { listLinkUrls, readNotes } from './text/read-notes';
import { splitInlineSections, splitMethodParagraph } from './text/split-lines';
import { formatSectionLines } from './text/subheadings';
import type { TextLine } from './text/text-line';

/** Callers refuse longer text before parsing it. */
export const PASTED_TEXT_MAX_LENGTH = 200_000;

function formatSteps(stepLines: TextLine[]): string[] {
  const [firstLine] = stepLines;
  return firstLine && stepLines.length === 1
    ? splitMethodParagraph(firstLine)
    : formatSectionLines(stepLines);
}

/**
 * Reads a recipe from a note, a message, Markdown or the text of a web page. A line that is not the
 * title, an ingredient, a step, the servings or the source goes into the notes.
 */
export function parseRecipeText(text: string): ImportedRecipe {
  const lines = joinFragments(readLines(text)).flatMap(splitInlineSections);
  const { title, remainingLines } = extractTitle(lines);
  const assignedLines = assignSections(remainingLines);

  const ingredientLines = assignedLines.filter((line) => line.section === 'ingredients');
  const stepLines = assignedLines.filter((line) => line.section === 'steps');
  const { servings, notes, sourceUrl } = readNotes(assignedLines.filter((line) => line.section === 'notes'));
  const linkUrls = [...ingredientLines, ...stepLines].flatMap(listLinkUrls);

  return limitTitleLength({
    title,
    servings,
    ingredients: formatSectionLines(ingredientLines),
    steps: formatSteps(stepLines),
    notes: [notes, ...linkUrls].join('\n').trim(),
    sourceUrl,
  });
}
