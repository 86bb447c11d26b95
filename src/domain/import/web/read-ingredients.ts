import { isSchemaNode, listValues, type SchemaNode } from './schema-node';
import { prependHeading, readLines, readText } from './schema-text';

const BULLET = /^(?:[•▢☐◦▪]|[-–*·] ) ?/;

/** Returns the lines of a recipeIngredient property. */
export function readIngredients(property: unknown): string[] {
  const values = listValues(property);
  const lines = values.flatMap((value) => {
    if (!isSchemaNode(value)) return values.length === 1 ? readLines(value) : readText(value);
    if (value.itemListElement === undefined) return readIngredient(value);
    return prependHeading(
      readText(value.name),
      listValues(value.itemListElement).map(readIngredient).filter(Boolean),
    );
  });
  return lines.map((line) => line.replace(BULLET, '')).filter(Boolean);
}

function readIngredient(value: unknown): string {
  if (!isSchemaNode(value)) return readText(value);
  return readText(value.text, value['@value']) || joinPropertyValue(value);
}

function joinPropertyValue({ value, unitText, name }: SchemaNode): string {
  return [value, unitText, name]
    .map((part) => readText(part))
    .filter(Boolean)
    .join(' ');
}
