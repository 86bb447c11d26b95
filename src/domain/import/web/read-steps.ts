import { removeBareNumbers, removeListMarker } from '../text/list-marker';
import { markStepHeadings } from './mark-headings';
import { hasSchemaType, isSchemaNode, listValues, type SchemaNode } from './schema-node';
import { prependHeading, readLines, readText } from './schema-text';
import { joinWrappedLines, splitJoinedSteps } from './step-boundaries';

const MAX_SECTION_DEPTH = 8;
const HTML_HEADING_END = /([^:>\s]) ?(<\/h[2-6]>)/gi;
const NUMBER_ONLY_LINE = /^\d{1,2}:?$/;
/** A name such as "3", "Step 3" or "Krok 3", which the app's own numbering replaces. */
const NUMBERING_NAME = /\d[.):]?$|^\d{1,2}[.)º°]? ?(step|schritt|[ée]tape|pass?o|stap|krok)$/i;
/** A name that shares this many leading characters with the step's text is an excerpt of it. */
const EXCERPT_LENGTH = 24;

/** Returns the steps of a recipeInstructions property, with the names of sections as headings. */
export function readSteps(property: unknown): string[] {
  const lines = readStepList(property, 0);
  const steps = lines.length === 1 ? lines.flatMap(splitJoinedSteps) : lines;
  const unmarkedSteps = steps.map(removeListMarker).filter((step) => step && !NUMBER_ONLY_LINE.test(step));
  return markStepHeadings(removeBareNumbers(unmarkedSteps));
}

function readStepList(property: unknown, depth: number): string[] {
  if (depth > MAX_SECTION_DEPTH) return [];
  const values = listValues(property);
  // Names that repeat are categories, such as "Add an ingredient", and not titles.
  const names = values
    .filter(isSchemaNode)
    .map(({ name }) => name)
    .filter(Boolean);
  const hasDistinctNames = new Set(names).size > names.length / 2;
  return values.flatMap((value) =>
    isSchemaNode(value) ? readStepNode(value, depth, hasDistinctNames) : readStepText(value),
  );
}

function readStepText(value: unknown): string[] {
  if (typeof value !== 'string') return [];
  return joinWrappedLines(readLines(value.replace(HTML_HEADING_END, '$1:$2')));
}

function readStepNode(node: SchemaNode, depth: number, canHaveTitle: boolean): string[] {
  const name = readText(node.name);
  const childLines = readStepList(node.itemListElement ?? node.item, depth + 1);
  if (childLines.length > 0) return prependHeading(name, childLines);

  const lines = joinWrappedLines(readLines(node.text, node.description, node['@value']));
  if (hasSchemaType(node, 'HowToSection')) {
    return prependHeading(
      name,
      lines.filter((line) => line !== name),
    );
  }
  if (lines.length === 0) return readLines(node.name);
  return canHaveTitle && isStepTitle(name, lines.join(' ')) ? prependHeading(name, lines) : lines;
}

/** Most sites fill a step's name with its number or the start of its text; few give it a title. */
function isStepTitle(name: string, text: string): boolean {
  if (name === text || NUMBERING_NAME.test(name)) return false;
  return !createExcerptKey(text).startsWith(createExcerptKey(name));
}

function createExcerptKey(text: string): string {
  return removeListMarker(text)
    .replace(/[ .,:;…]/g, '')
    .slice(0, EXCERPT_LENGTH)
    .toLowerCase();
}
