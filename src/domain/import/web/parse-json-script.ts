import { decodeHTML } from 'entities/decode';

import { parseLenientJson } from './parse-lenient-json';

/** Parses the JSON in `script`, leniently if it is not valid. */
export function parseJsonScript(script: string): unknown {
  const json = extractJson(script);
  try {
    return JSON.parse(json);
  } catch {
    return parseLenientJson(json);
  }
}

function extractJson(script: string): string {
  // Without a single quotation mark, the template engine has escaped the whole script as HTML.
  const text = script.includes('"') ? script : decodeHTML(script);
  const unwrappedText = text.replace('<![CDATA[', '').replace(']]>', '');
  // Comment markers and a final semicolon lie outside the outermost brackets.
  const endIndex = Math.max(unwrappedText.lastIndexOf('}'), unwrappedText.lastIndexOf(']')) + 1;
  return unwrappedText.slice(unwrappedText.search(/[[{]/), endIndex);
}
