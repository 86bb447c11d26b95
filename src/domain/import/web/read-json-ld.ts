import { parseJsonScript } from './parse-json-script';

// Some template engines write the plus sign as a character reference.
const JSON_LD_TYPE = /application\/ld(\+|&#?\w+;)json/i;

/** Returns the parsed content of each JSON-LD script of `html`. */
export function readJsonLd(html: string): unknown[] {
  return findJsonLdScripts(html).map(parseJsonScript);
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
