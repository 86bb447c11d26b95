export interface Token {
  /** A `number` is digits with any inner periods and commas. A `fraction` is one glyph such as ½. */
  kind: 'number' | 'fraction' | 'word' | 'symbol';
  /** Lower case, with typographic variants folded: every dash is "-", and ½ is "1/2". */
  text: string;
  rawText: string;
  start: number;
  end: number;
}

type CharacterClass = Token['kind'] | 'space' | 'scriptDigit';

const SPACE_CODE = 0x20;
const UPPER_A_CODE = 0x41;
const LOWER_A_CODE = 0x61;
const LOWER_Z_CODE = 0x7a;

const SYMBOL_VARIANTS = new Map([
  ...Array.from('‐‑‒–—―−', (dash) => [dash, '-'] as const),
  ['∕', '/'],
  ['×', 'x'],
  ['º', '°'],
  ['˚', '°'],
  ['’', "'"],
  ['”', '"'],
  ['″', '"'],
]);

function classifyCharacter(character: string): CharacterClass {
  if (SYMBOL_VARIANTS.has(character)) return 'symbol';
  if (/[¼-¾⅐-⅞↉]/.test(character)) return 'fraction';
  if (/[\p{L}\p{M}]/u.test(character) && character !== '\ufe0f') return 'word';
  // U+FE0F follows an emoji bullet. Like the format characters (Cf), it is invisible.
  if (/[\s\p{Cf}]|\ufe0f/u.test(character)) return 'space';
  if (/[0-9０-９]/.test(character)) return 'number';
  return /[⁰¹²³⁴-⁹₀-₉]/.test(character) ? 'scriptDigit' : 'symbol';
}

// Regular expressions are slow on Hermes, so the common characters are classified once.
const ASCII_CLASSES = Array.from({ length: 128 }, (_, code) => classifyCharacter(String.fromCharCode(code)));

function getCharacterClass(text: string, offset: number): CharacterClass {
  if (offset < 0 || offset >= text.length) return 'space';
  return ASCII_CLASSES[text.charCodeAt(offset)] ?? classifyCharacter(text.charAt(offset));
}

function isSeparatorBeforeDigit(text: string, offset: number): boolean {
  return (text[offset] === '.' || text[offset] === ',') && getCharacterClass(text, offset + 1) === 'number';
}

/** True for the period of ".5", but not for that of "approx.5". */
function isLeadingDecimalPoint(text: string, offset: number): boolean {
  return (
    text[offset] === '.' &&
    isSeparatorBeforeDigit(text, offset) &&
    getCharacterClass(text, offset - 1) !== 'word'
  );
}

function foldVariants(rawText: string): string {
  return SYMBOL_VARIANTS.get(rawText) ?? rawText.normalize('NFKC').replace('⁄', '/');
}

/** Reads the token that starts at the character offset `start`. Returns null for whitespace. */
function readToken(text: string, start: number): Token | null {
  let tokenClass = getCharacterClass(text, start);
  if (tokenClass === 'space') return null;
  if (tokenClass === 'symbol' && isLeadingDecimalPoint(text, start)) tokenClass = 'number';

  let isAscii = text.charCodeAt(start) < ASCII_CLASSES.length;
  let end = start + 1;
  const maxEnd = tokenClass === 'symbol' || tokenClass === 'fraction' ? end : text.length;
  for (; end < maxEnd; end++) {
    const asciiClass = ASCII_CLASSES[text.charCodeAt(end)];
    if (asciiClass === tokenClass) continue;
    if (tokenClass === 'number' && asciiClass === 'symbol' && isSeparatorBeforeDigit(text, end)) continue;
    if (asciiClass !== undefined || classifyCharacter(text.charAt(end)) !== tokenClass) break;
    isAscii = false;
  }

  const rawText = text.slice(start, end);
  const foldedText = (isAscii ? rawText : foldVariants(rawText)).toLowerCase();
  return {
    kind: tokenClass === 'scriptDigit' ? 'number' : tokenClass,
    text: foldedText,
    rawText,
    start,
    end,
  };
}

/** Splits `text` into tokens in linear time. Whitespace produces no token. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  const { length } = text;
  let start = 0;
  while (start < length) {
    let end = start;
    let code = text.charCodeAt(end);
    while (code >= LOWER_A_CODE && code <= LOWER_Z_CODE) code = text.charCodeAt(++end);

    // Most tokens are a lower-case ASCII word, which needs no classification or folding.
    if (end > start && (code < UPPER_A_CODE || end === length)) {
      const word = text.slice(start, end);
      tokens.push({ kind: 'word', text: word, rawText: word, start, end });
      start = code === SPACE_CODE ? end + 1 : end;
    } else if (code === SPACE_CODE) {
      start++;
    } else {
      const token = readToken(text, start);
      if (token) tokens.push(token);
      start = token?.end ?? start + 1;
    }
  }
  return tokens;
}

/** Returns the folded text of the token at `index`, or "" where `index` is out of range. */
export function getText(tokens: Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

export function isWord(tokens: Token[], index: number): boolean {
  return tokens[index]?.kind === 'word';
}

/** True when no whitespace separates the token at `index` from the one before it. */
export function isAttached(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token !== undefined && token.start === tokens[index - 1]?.end;
}

/** True when the token at `index` is a hyphen attached to both of its neighbors. */
export function isJoiningHyphen(tokens: Token[], index: number): boolean {
  return getText(tokens, index) === '-' && isAttached(tokens, index) && isAttached(tokens, index + 1);
}

/** Returns the first index from `index` upward whose token is not in `skippedTexts`. */
export function skipForward(tokens: Token[], index: number, skippedTexts: ReadonlySet<string>): number {
  let nextIndex = index;
  while (skippedTexts.has(tokens[nextIndex]?.text ?? '')) nextIndex++;
  return nextIndex;
}

/** Returns the first index from `index` downward whose token is not in `skippedTexts`, or -1. */
export function skipBackward(tokens: Token[], index: number, skippedTexts: ReadonlySet<string>): number {
  let previousIndex = index;
  while (previousIndex >= 0 && skippedTexts.has(getText(tokens, previousIndex))) previousIndex--;
  return previousIndex;
}
