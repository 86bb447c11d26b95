import { parseListItem } from '../text/list-marker';
import { isSchemaNode, listValues } from './schema-node';
import { prependHeading, readLines, readText } from './schema-text';

/** A comma or semicolon that precedes an amount and is not inside parentheses. */
const INGREDIENT_SEPARATOR = /[,;] (?=[\d¼-¾⅐-⅞])(?![^()]{0,60}\))/;
const AMOUNT_AND_ITEM = /^[\d¼-¾⅐-⅞]\S{0,10} \S/;
/** Recipe plugins put an ingredient's note in parentheses even if its author already has. */
const DOUBLE_PARENTHESES = /\((\([^()]*\))\)/g;

/** Returns the lines of a recipeIngredient property, which may be one string that lists them all. */
export function readIngredients(property: unknown): string[] {
  const values = listValues(property);
  const isOneString = values.length === 1 && typeof values[0] === 'string';
  const lines = isOneString ? splitIngredientList(readLines(values)) : values.flatMap(readListEntry);
  return lines.map((line) => removeBullet(line).replace(DOUBLE_PARENTHESES, '$1')).filter(Boolean);
}

/** A list number is kept, because the "2." of "2. eggs" may be the amount. */
function removeBullet(line: string): string {
  const { listKind, text } = parseListItem(line);
  return listKind === 'bullet' ? text : line;
}

function splitIngredientList(lines: string[]): string[] {
  return lines.length === 1 ? lines.flatMap((line) => line.split(INGREDIENT_SEPARATOR)) : lines;
}

/** An entry is one ingredient, a text with several on lines of their own, or an ItemList. */
function readListEntry(value: unknown): string[] {
  if (!isSchemaNode(value)) {
    const lines = readLines(value);
    return lines.filter((line) => AMOUNT_AND_ITEM.test(line)).length > 1 ? lines : [lines.join(' ')];
  }
  if (value.itemListElement === undefined) return [readIngredient(value)];
  return prependHeading(readText(value.name), listValues(value.itemListElement).map(readIngredient));
}

/** An ingredient is a text, or a PropertyValue with its amount, unit and name apart. */
function readIngredient(value: unknown): string {
  if (!isSchemaNode(value)) return readText(value);
  const parts = [value.value, value.unitText, value.name].map((part) => readText(part));
  return readText(value.text, value['@value']) || parts.filter(Boolean).join(' ');
}
