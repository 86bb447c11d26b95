import { isHeadingLine } from '@domain/ingredients/heading';

import { endsSentence, endsWithColon, isShortPhrase, startsWithNumber } from './line-shape';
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
  'teig|fullung|belag|garniture|relleno|impasto|ripieno|recheio|cobertura|deeg|vulling',
]);

/** True when the formatting or wording of `line` alone makes it a heading within a section. */
export function isExplicitSubheading(line: TextLine): boolean {
  if (line.wordCount > SUBHEADING_MAX_WORDS || line.hasAmount || endsSentence(line)) return false;
  if (isHeadingLine(line.text)) return true;
  if (line.listKind !== null || line.text.includes(':')) return false;
  return line.headingLevel !== null || line.isEmphasized || PURPOSE_PHRASE.test(line.key);
}

/** True when `line` is a heading for the group that starts with `nextLine`. */
export function isSubheading(line: TextLine, nextLine: TextLine | undefined): boolean {
  if (nextLine === undefined) return false;
  if (isExplicitSubheading(line)) return true;
  if (line.listKind !== null || line.hasAmount || startsWithNumber(line) || !isShortPhrase(line))
    return false;
  return nextLine.listKind !== null || COMPONENT_NAME.test(line.key);
}

/** Returns the text of each line of one section, with a colon after each subheading. */
export function formatSectionLines(lines: TextLine[]): string[] {
  return lines.map((line, index) =>
    isSubheading(line, lines[index + 1]) && !endsWithColon(line) ? `${line.text}:` : line.text,
  );
}
