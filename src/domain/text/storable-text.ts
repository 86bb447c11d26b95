// Surrogate pairs are matched too, so that neither of their halves matches alone.
const NUL_OR_SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/**
 * Removes the code units that do not come back from the database: on iOS a NUL ends a bound string, and
 * UTF-8 cannot encode a lone surrogate, such as half of an emoji that a site has cut off.
 */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(NUL_OR_SURROGATES, (match) => (match.length === 2 ? match : ''));
}
