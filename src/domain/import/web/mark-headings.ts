import { formatSubheading, isSubheading } from '../text/subheadings';
import { createTextLine, type TextLine } from '../text/text-line';

type HeadingPredicate = (line: TextLine, index: number, lines: TextLine[]) => boolean;

/** A step that introduces a component of the dish: "Make the salsa." or "Meanwhile, for the dip, …". */
const COMPONENT_INTRODUCTION = /^(?:meanwhile,? )?(?:(?:to )?make|for) (?:the )?([^.,:]{3,40})[.,:]/i;
const GROUP_NAME = /^(?:\S+ ){1,3}ingredients$/i;

/**
 * Adds a colon to each of `ingredients` that names a group. schema.org has no ingredient groups,
 * so sites list a heading such as "For the sauce" as if it were an ingredient.
 */
export function markIngredientHeadings(ingredients: string[], steps: string[]): string[] {
  const componentNames = new Set(steps.map((step) => COMPONENT_INTRODUCTION.exec(step)?.[1]?.toLowerCase()));
  return markHeadings(ingredients, (line, index, lines) => {
    if (isSubheading(line, index, lines)) return true;
    const precedesAmount = !line.hasAmount && lines[index + 1]?.hasAmount === true;
    return precedesAmount && (componentNames.has(line.text.toLowerCase()) || GROUP_NAME.test(line.text));
  });
}

/** Adds a colon to each of `steps` that only names the part of the dish that follows. */
export function markStepHeadings(steps: string[]): string[] {
  return markHeadings(steps, isSubheading);
}

function markHeadings(texts: string[], isHeading: HeadingPredicate): string[] {
  const lines = texts.map((text) => createTextLine(text, false));
  return texts.map((text, index) => {
    const line = lines[index];
    return line && isHeading(line, index, lines) ? formatSubheading(line) : text;
  });
}
