type Container = unknown[] | Record<string, unknown>;
type Scalar = string | number | boolean | null;

type Token =
  { kind: 'open'; value: Container } | { kind: 'close' } | { kind: 'key' | 'scalar'; value: Scalar };

/** A comment, a bracket, an opening quotation mark or unquoted text. Commas and colons are skipped. */
const TOKEN_START =
  /\/\/.*|\/\*[^]*?(?:\*\/|$)|[{}[\]"'“”]|(?:https?:)?[^\s,:{}[\]"][^\n,:{}[\]"]*?(?=\s\/[/*]|[\n,:{}[\]"]|$)/g;
const COLON = /\s*:/y;
const JSON_LITERAL = /^(?:true|false|null|-?(?:0|[1-9]\d*)(?:\.\d+)?)$/;
const ESCAPE_SEQUENCE = /\\(?:u([\da-fA-F]{4})|([^]))/g;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

const CLOSING_QUOTES = new Map([
  ['"', '"'],
  ["'", "'"],
  ['“', '”″"'],
  ['”', '”″"'],
]);

/** What follows the end of a string. Any other quotation mark is text that the site failed to escape. */
const STRING_SUCCESSOR = new RegExp(
  String.raw`\s*(?:${[
    String.raw`$|[:{}[\]]|/[/*]`,
    // The next string, after a missing comma.
    String.raw`["'“][^,}\]]`,
    // A comma and then a string, a bracket, a comment, a literal or an unquoted key.
    String.raw`,[\s,]*(?:$|["'“”{}[\]]|/[/*]|(?:[\d.-]+|true|false|null)\s*[,\]]|[\w@]+\s*:)`,
  ].join('|')})`,
  'y',
);

function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

function findStringEnd(text: string, startIndex: number, closingQuotes: string): number {
  for (let index = startIndex; index < text.length; index++) {
    const character = text.charAt(index);
    if (character === '\\') index++;
    else if (closingQuotes.includes(character) && matchesAt(STRING_SUCCESSOR, text, index + 1)) return index;
  }
  return text.length;
}

function unescapeString(content: string): string {
  return content.replace(ESCAPE_SEQUENCE, (_sequence, hexCode: string | undefined, character: string) =>
    hexCode ? String.fromCharCode(parseInt(hexCode, 16)) : (ESCAPED_CHARACTERS[character] ?? character),
  );
}

function parseUnquotedText(text: string): Scalar {
  if (text === 'undefined' || text === 'None') return null;
  return JSON_LITERAL.test(text) ? (JSON.parse(text) as Scalar) : text;
}

function tokenizeJson(text: string): Token[] {
  const tokens: Token[] = [];
  const tokenStart = new RegExp(TOKEN_START);
  for (let match = tokenStart.exec(text); match; match = tokenStart.exec(text)) {
    const [source] = match;
    if (source === '{' || source === '[') tokens.push({ kind: 'open', value: source === '{' ? {} : [] });
    else if (source === '}' || source === ']') tokens.push({ kind: 'close' });
    else if (!/^\/[/*]/.test(source)) {
      const closingQuotes = CLOSING_QUOTES.get(source);
      let value = parseUnquotedText(source.trim());
      if (closingQuotes) {
        const endIndex = findStringEnd(text, tokenStart.lastIndex, closingQuotes);
        value = unescapeString(text.slice(tokenStart.lastIndex, endIndex));
        tokenStart.lastIndex = endIndex + 1;
      }
      tokens.push({ kind: matchesAt(COLON, text, tokenStart.lastIndex) ? 'key' : 'scalar', value });
    }
  }
  return tokens;
}

/**
 * Returns the top-level values of JSON as site templates break it: with missing or surplus commas and
 * brackets, missing values, comments, raw line breaks, and absent, single or unescaped quotation marks.
 * It takes linear time, whereas the jsonrepair package takes over a minute on some 45 KB of such text.
 */
export function parseLenientJson(text: string): unknown[] {
  const topLevelValues: unknown[] = [];
  const openContainers: Container[] = [];
  let key: string | null = null;
  const getParent = (): Container => openContainers.at(-1) ?? topLevelValues;
  const expectsKey = (): boolean => key === null && !Array.isArray(getParent());

  for (const token of tokenizeJson(text)) {
    if (token.kind === 'close') {
      openContainers.pop();
      key = null;
    } else if (token.kind === 'key' || (token.kind === 'scalar' && expectsKey())) {
      // A key in an array follows a missing "]".
      while (Array.isArray(openContainers.at(-1))) openContainers.pop();
      key = String(token.value);
    } else {
      // A container without a key in an object follows a missing "}".
      while (token.kind === 'open' && expectsKey()) openContainers.pop();
      const parent = getParent();
      if (Array.isArray(parent)) parent.push(token.value);
      else if (key !== null && key !== '__proto__') parent[key] = token.value;
      if (token.kind === 'open') openContainers.push(token.value);
      key = null;
    }
  }
  return topLevelValues;
}
