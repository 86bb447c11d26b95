import { hasSchemaType, isSchemaNode, listValues, type SchemaNode } from './schema-node';
import { prependHeading, readLines, readText } from './schema-text';

const MAX_SECTION_DEPTH = 8;
const STEP_NUMBER =
  /^(?:(?:step|schritt|[ée]tape|paso|passo|stap) ?\d{1,2}\b ?[.):–-]?|\d{1,2}(?:[.)](?!\d)|$)) ?/i;

/** Returns the steps of a recipeInstructions property, with section names as headings. */
export function readSteps(property: unknown, depth = 0): string[] {
  if (depth > MAX_SECTION_DEPTH) return [];
  return listValues(property).flatMap((value) =>
    isSchemaNode(value) ? readStepNode(value, depth) : splitSteps(readLines(value)),
  );
}

function readStepNode(node: SchemaNode, depth: number): string[] {
  const childSteps = readSteps(node.itemListElement ?? node.item, depth + 1);
  if (childSteps.length > 0) return prependHeading(readText(node.name), childSteps);
  if (hasSchemaType(node, 'HowToSection'))
    return prependHeading(readText(node.name), splitSteps(readLines(node.text)));
  return splitSteps(readLines(node.text, node.description, node['@value'], node.name));
}

function splitSteps(lines: string[]): string[] {
  return lines.map((line) => line.replace(STEP_NUMBER, '')).filter(Boolean);
}
