import { isHeadingLine } from '@domain/ingredients/heading';

import {
  endsSentence,
  endsWithColon,
  endsWithOpenClause,
  isShortPhrase,
  startsWithNumber,
} from './line-shape';
import { createExactPattern } from './phrase-pattern';
import type { TextLine } from './text-line';

const SUBHEADING_MAX_WORDS = 10;
const PURPOSE_PHRASE = createExactPattern([
  '(?:for the|to make the|fur (?:den|die|das)|pour (?:le|la|les)|para (?:el|la|los|las|o|a)|per (?:il|la|lo|i|le)|voor (?:de|het))(?: [a-z]+){1,4}',
  '(?:to|for) (?:serve|serving|finish|garnish|decorate|assemble)',
  '(?:dry|wet) ingredients',
]);
const COMPONENT_NAME = createExactPattern([
  '(?:the )?(?:base|batter|cake|crust|dough|dressing|filling|frosting|garnish|glaze|icing|marinade|pastry|sauce|toppings?|assembly)(?: ingredients)?',
  'teig|fullung|belag|garniture|relleno|impasto|ripieno|massa|recheio|cobertura|deeg|vulling',
]);

/** True when the formatting or wording of `line` alone makes it a heading within a section. */
export function isExplicitSubheading(line: TextLine): boolean {
  if (line.wordCount > SUBHEADING_MAX_WORDS || line.hasAmount || endsSentence(line)) return false;
  if (isHeadingLine(line.text)) return true;
  if (line.listKind !== null || line.text.includes(':')) return false;
  return line.headingLevel !== null || line.isEmphasized || PURPOSE_PHRASE.test(line.key);
}

/** True when `line`, at `index` in `lines`, is a heading for the lines after it. */
export function isSubheading(line: TextLine, index: number, lines: TextLine[]): boolean {
  const nextLine = lines[index + 1];
  if (nextLine === undefined) return false;
  if (isExplicitSubheading(line)) return true;
  if (line.listKind !== null || line.hasAmount || startsWithNumber(line) || !isShortPhrase(line))
    return false;
  const continuesUnmarkedList = !line.startsParagraph && lines[index - 1]?.listKind === null;
  return COMPONENT_NAME.test(line.key) || (nextLine.listKind !== null && !continuesUnmarkedList);
}

/** Turns "Step 1: Melt" into a subheading where each numbered line is such a title above its text. */
export function markStepTitles(lines: TextLine[]): TextLine[] {
  const numberedCount = lines.filter((line) => line.listKind === 'number').length;
  const titleCount = lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    const precedesText = nextLine?.listKind === null && !isShortPhrase(nextLine);
    return line.listKind === 'number' && isShortPhrase(line) && !endsWithOpenClause(line) && precedesText;
  }).length;
  if (titleCount < 2 || titleCount < numberedCount) return lines;
  return lines.map((line) =>
    line.listKind === 'number' ? { ...line, listKind: null, text: formatSubheading(line) } : line,
  );
}

export function formatSubheading(line: TextLine): string {
  return endsWithColon(line) ? line.text : `${line.text}:`;
}

/** Returns the text of each line of one section, with a colon after each subheading. */
export function formatSectionLines(lines: TextLine[]): string[] {
  return lines.map((line, index) => (isSubheading(line, index, lines) ? formatSubheading(line) : line.text));
}
