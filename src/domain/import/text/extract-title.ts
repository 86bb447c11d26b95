import { isInstruction } from './instruction-wording';
import { endsSentence, endsWithColon, isLongSentence, startsWithNumber } from './line-shape';
import { isMetadataLine } from './metadata-lines';
import { createPrefixPattern } from './phrase-pattern';
import { findHeadingSection, findNamedSection } from './section-headings';
import type { TextLine } from './text-line';

const TITLE_MAX_WORDS = 15;
const TITLE_LABEL =
  /^(?:title|recipe(?: name)?|name|titel|rezept|titre|recette|t[ií]tulo|receta|titolo|ricetta|receita|recept) ?: ?(?! |https?:|www\.)["']?(.+?)["']?$/i;
const EMAIL_SUBJECT =
  /^(?:subject|betreff|objet|asunto|oggetto|assunto|onderwerp) ?: (?:(?:re|fwd?|aw|wg|tr) ?: ){0,5}(.+)$/i;
// "Here's my banana bread recipe" and "the recipe for banana bread"
const NAMED_RECIPE =
  /\b(?:my|the|that|your) ((?:(?!(?:my|the|that|your) )[\p{L}'’-]{1,30} ){1,5})recipe\b|\brecipe for (?:the |my |that |your )?([\p{L}'’ -]{1,40})(?:[.,:!?]|$)/iu;
const NUMBERED_NAME = createPrefixPattern([
  '\\d+ (?:min|minutes?|hour|ingredients?|layer|bean|cheese|spice|pot|pan|bowl)',
]);

interface TitleExtraction {
  title: string;
  remainingLines: TextLine[];
}

function isName(line: TextLine): boolean {
  return line.wordCount <= TITLE_MAX_WORDS && !isLongSentence(line) && !/[,?]$/.test(line.text);
}

/** True when `line`, the first content line of a text without an ingredients heading, starts the recipe. */
function startsRecipeBody(line: TextLine, nextLine: TextLine | undefined): boolean {
  if (line.headingLevel !== null || line.isEmphasized) return false;
  if (line.listKind !== null || line.hasUnit || line.key.startsWith('for the ')) return true;
  if (startsWithNumber(line))
    return line.hasAmount && !NUMBERED_NAME.test(line.key) && !nextLine?.startsParagraph;
  return isInstruction(line.key) && endsSentence(line);
}

/** On a page that was copied whole, the navigation comes first and the title precedes "Jump to Recipe". */
function findPageTitle(headerLines: TextLine[]): TextLine | undefined {
  const jumpIndex = headerLines.findIndex((line) => line.key.includes('jump to recipe'));
  const names = headerLines
    .slice(0, Math.max(jumpIndex, 0))
    .filter((line) => isName(line) && !isMetadataLine(line));
  // The recipe card repeats the title of the post.
  const laterKeys = new Set(headerLines.slice(jumpIndex).map((line) => line.key));
  return (
    names.findLast((line) => laterKeys.has(line.key)) ??
    names.findLast((line) => !/\d{4}|\d comments/.test(line.key))
  );
}

function findFirstCapture(lines: TextLine[], pattern: RegExp): string | undefined {
  for (const line of lines) {
    const match = pattern.exec(line.text);
    if (match) return (match[1] ?? match[2])?.trim();
  }
  return undefined;
}

/** Returns the content lines that precede the first ingredient or step. */
function listLeadingLines(headerLines: TextLine[], endsAtIngredients: boolean): TextLine[] {
  const contentLines = headerLines.filter(
    (line) => !isMetadataLine(line) && findNamedSection(line.key) === null,
  );
  if (endsAtIngredients) return contentLines;
  const bodyIndex = contentLines.findIndex((line, index) => startsRecipeBody(line, contentLines[index + 1]));
  return bodyIndex === -1 ? contentLines : contentLines.slice(0, bodyIndex);
}

function startsList(line: TextLine, index: number): boolean {
  const section = findHeadingSection(line);
  // As the first line, "How to make pancakes" is a title.
  return section !== null && section !== 'notes' && !(index === 0 && line.key.startsWith('how to make '));
}

/** Finds the title. A line that holds only the title is removed; one that merely mentions it remains. */
export function extractTitle(lines: TextLine[]): TitleExtraction {
  const firstHeading = lines.find(startsList);
  const headerLines = firstHeading ? lines.slice(0, lines.indexOf(firstHeading)) : lines;
  const endsAtIngredients = firstHeading !== undefined && findHeadingSection(firstHeading) === 'ingredients';
  const leadingLines = listLeadingLines(headerLines, endsAtIngredients);
  const mentionedTitle =
    findFirstCapture(headerLines, EMAIL_SUBJECT) ??
    findFirstCapture(headerLines.filter(isMetadataLine), NAMED_RECIPE);

  const titleLine =
    headerLines.find((line) => TITLE_LABEL.test(line.text)) ??
    leadingLines.find((line) => line.headingLevel === 1) ??
    findPageTitle(headerLines) ??
    leadingLines.find(
      (line, index) => isName(line) && isStandalone(line, index, leadingLines, mentionedTitle),
    ) ??
    (mentionedTitle === undefined ? leadingLines[0] : undefined);

  if (!titleLine) return { title: mentionedTitle ?? '', remainingLines: lines };
  const title = TITLE_LABEL.exec(titleLine.text)?.[1] ?? titleLine.text;
  return {
    title: endsWithColon(titleLine) ? title.slice(0, -1).trim() : title,
    remainingLines: lines.filter((line) => line !== titleLine),
  };
}

function isStandalone(
  line: TextLine,
  index: number,
  leadingLines: TextLine[],
  mentionedTitle: string | undefined,
): boolean {
  if (index === 0 && mentionedTitle === undefined) return true;
  return !endsSentence(line) && line.wordCount <= 8 && (index === 0 || line.startsParagraph);
}
