import { createSearchText } from '@domain/text/normalize-text';

// Phrases are matched at the start of a line, so the rest of a long line is not normalized.
const KEY_MAX_LENGTH = 120;

/** Returns the words and numbers of `text`, without case or accents: "🍽 Étape:2" gives "etape 2". */
export function createPhraseKey(text: string): string {
  const searchText = createSearchText(text.slice(0, KEY_MAX_LENGTH)).replaceAll("'", '');
  const key = searchText.match(/\p{L}+|\p{N}+/gu)?.join(' ') ?? '';
  // The ellipsis prevents a truncated key from matching an exact pattern.
  return text.length > KEY_MAX_LENGTH ? `${key} …` : key;
}

/** Returns a pattern for a phrase key that equals one of `alternatives` (regular expression sources). */
export function createExactPattern(alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}

/** Returns a pattern for a phrase key whose first words are one of `alternatives`. */
export function createPrefixPattern(alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})(?= |$)`);
}
