import { decodeHTML } from 'entities/decode';
import { jsonrepair } from 'jsonrepair';

/** jsonrepair takes time proportional to length times faults, so it gets this many characters per page. */
const FULL_REPAIR_MAX_LENGTH = 50_000;
const STRING_OR_TRAILING_COMMA = /"[^"\\]*(?:\\[^][^"\\]*)*"?|,(?=\s*[\]}])/g;

/** Parses the JSON in each of a page's `scripts`, repairing it if needed. One beyond repair gives null. */
export function parseJsonScripts(scripts: string[]): unknown[] {
  let remainingRepairLength = FULL_REPAIR_MAX_LENGTH;
  return scripts.map(extractJson).map((json) => {
    const value = parseJson(() => json) ?? parseJson(() => repairCommonFaults(json));
    if (value !== null || json.length > remainingRepairLength || !/recipe/i.test(json)) return value;
    remainingRepairLength -= json.length;
    return parseJson(() => jsonrepair(json));
  });
}

function extractJson(script: string): string {
  // Without a single quotation mark, the template engine has escaped the whole script as HTML.
  const text = script.includes('"') ? script : decodeHTML(script);
  const unwrappedText = text.replace('<![CDATA[', '').replace(']]>', '');
  // Comment markers and a final semicolon lie outside the outermost brackets.
  const endIndex = Math.max(unwrappedText.lastIndexOf('}'), unwrappedText.lastIndexOf(']')) + 1;
  return unwrappedText.slice(unwrappedText.search(/[[{]/), endIndex);
}

/** Escapes raw line breaks and tabs in strings and removes trailing commas, in linear time. */
function repairCommonFaults(json: string): string {
  return json.replace(STRING_OR_TRAILING_COMMA, (match) =>
    match === ',' ? '' : match.replace(/[\r\n]/g, '\\n').replaceAll('\t', ' '),
  );
}

/** Returns null if `createJson` throws or its result is not JSON. */
function parseJson(createJson: () => string): unknown {
  try {
    return JSON.parse(createJson());
  } catch {
    return null;
  }
}
