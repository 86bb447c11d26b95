// Only the Combining Diacritical Marks block: stripping all of \p{M} would destroy Hindi and Thai.
const DIACRITICAL_MARKS = /[\u0300-\u036f]/g;

/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Upper-casing first maps "ß" to "ss". The final sigma depends on position, so it is folded too. */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Returns the key under which a tag or cookbook name is unique. Case is ignored, accents are not. */
export function createNameKey(name: string): string {
  return foldCase(collapseWhitespace(name)).normalize('NFC');
}

/** Returns `text` as search compares it: without case, accents or typographic apostrophes. */
export function createSearchText(text: string): string {
  return foldCase(text).normalize('NFD').replace(DIACRITICAL_MARKS, '').normalize('NFC').replaceAll('’', "'");
}
