import { isInstruction } from './instruction-wording';
import { endsSentence, isLongSentence, isShortPhrase, startsWithNumber } from './line-shape';
import { isMetadataLine } from './metadata-lines';
import { createPhraseKey, createPrefixPattern } from './phrase-pattern';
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

interface TitleMatch {
  title: string;
  /** The index of the line that holds only the title, or -1 when the title is missing or merely mentioned. */
  titleIndex: number;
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

/** After an introduction, only a few words that start a paragraph are taken for the title. */
function isTitleParagraph(line: TextLine): boolean {
  return line.startsParagraph && isName(line) && isShortPhrase(line);
}

function findMarkedTitle(headerLines: TextLine[], leadingLines: TextLine[]): TextLine | undefined {
  return (
    leadingLines.find((line) => TITLE_LABEL.test(line.text)) ??
    leadingLines.find((line) => line.headingLevel === 1) ??
    findPageTitle(headerLines)
  );
}

function findPlainTitle(leadingLines: TextLine[]): TextLine | undefined {
  const [firstLine] = leadingLines;
  return firstLine && isName(firstLine) ? firstLine : (leadingLines.find(isTitleParagraph) ?? firstLine);
}

/** A line replaces `mentionedTitle` if it stands alone or repeats a word of it. Otherwise it may be "Salt". */
function findMessageTitle(
  lines: TextLine[],
  leadingLines: TextLine[],
  mentionedTitle: string,
): TextLine | undefined {
  const line = leadingLines.find(isTitleParagraph);
  if (!line) return undefined;
  const nextLine = lines[lines.indexOf(line) + 1];
  const isStandalone = nextLine === undefined || nextLine.startsParagraph || isMetadataLine(nextLine);
  const mentionedWords = createPhraseKey(mentionedTitle).split(' ');
  return isStandalone || line.key.split(' ').some((word) => mentionedWords.includes(word)) ? line : undefined;
}

/** Finds the title among the lines before the ingredients, or else in the subject or wording of a message. */
export function findTitle(lines: TextLine[]): TitleMatch {
  const firstHeading = lines.find(startsList);
  const headerLines = firstHeading ? lines.slice(0, lines.indexOf(firstHeading)) : lines;
  const endsAtIngredients = firstHeading !== undefined && findHeadingSection(firstHeading) === 'ingredients';
  const leadingLines = listLeadingLines(headerLines, endsAtIngredients);
  const mentionedTitle =
    findFirstCapture(headerLines, EMAIL_SUBJECT) ??
    findFirstCapture(headerLines.filter(isMetadataLine), NAMED_RECIPE);

  const titleLine =
    findMarkedTitle(headerLines, leadingLines) ??
    (mentionedTitle
      ? findMessageTitle(headerLines, leadingLines, mentionedTitle)
      : findPlainTitle(leadingLines));
  if (!titleLine) return { title: mentionedTitle ?? '', titleIndex: -1 };
  return {
    title: (TITLE_LABEL.exec(titleLine.text)?.[1] ?? titleLine.text).replace(/ ?:$|(?<!\.)\.$/, ''),
    titleIndex: lines.indexOf(titleLine),
  };
}
