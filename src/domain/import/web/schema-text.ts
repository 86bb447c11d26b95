import { convertHtmlToLines } from './html-text';
import { isSchemaNode, listValues } from './schema-node';

/** Returns the lines of the first value in `properties` that has any text. */
export function readLines(...properties: unknown[]): string[] {
  for (const value of properties.flatMap(listValues)) {
    const literal = isSchemaNode(value) ? value['@value'] : value;
    if (typeof literal !== 'string' && typeof literal !== 'number') continue;
    const lines = convertHtmlToLines(String(literal));
    if (lines.length > 0) return lines;
  }
  return [];
}

/** Returns the first value in `properties` that has any text, as one line. */
export function readText(...properties: unknown[]): string {
  return readLines(...properties).join(' ');
}

/** Puts `name` before `lines` as a heading. A section without lines or without a name gets none. */
export function prependHeading(name: string, lines: string[]): string[] {
  if (name === '' || lines.length === 0) return lines;
  return [`${name.replace(/ ?[:：.]$/, '')}:`, ...lines];
}
