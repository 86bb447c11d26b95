import { decodeHTML } from 'entities/decode';
import { jsonrepair } from 'jsonrepair';

// Some template engines write the plus sign as a character reference.
const JSON_LD_TYPE = /application\/ld(\+|&#?\w+;)json/i;

/** Tried in order, until one gives valid JSON. */
const JSON_REPAIRS: ((json: string) => string)[] = [
  (json) => json,
  (json) => jsonrepair(json.includes('"') ? json : decodeHTML(json)),
];

/** Returns the parsed content of each JSON-LD script of `html`. One beyond repair gives null. */
export function readJsonLd(html: string): unknown[] {
  return findJsonLdScripts(html).map(parseScript);
}

/** Jumps from script to script, which is many times faster than tokenizing the whole page. */
function findJsonLdScripts(html: string): string[] {
  const blockStart = /<(?:!(?=--)|script\b[^<>]*>)/gi;
  const scriptEnd = /<\/script/gi;
  const commentEnd = /--!?>/g;
  const scripts: string[] = [];
  for (let match = blockStart.exec(html); match; match = blockStart.exec(html)) {
    const blockEnd = match[0] === '<!' ? commentEnd : scriptEnd;
    blockEnd.lastIndex = blockStart.lastIndex;
    const endIndex = blockEnd.exec(html)?.index ?? html.length;
    if (JSON_LD_TYPE.test(match[0])) scripts.push(html.slice(blockStart.lastIndex, endIndex));
    blockStart.lastIndex = endIndex;
  }
  return scripts;
}

function parseScript(script: string): unknown {
  // CDATA markers, comment markers and a final semicolon lie outside the outermost brackets.
  const endIndex = Math.max(script.lastIndexOf('}'), script.lastIndexOf(']'));
  const json = script.slice(script.search(/[[{]/), endIndex + 1);
  for (const repairJson of JSON_REPAIRS) {
    try {
      return JSON.parse(repairJson(json));
    } catch {
      continue;
    }
  }
  return null;
}
