/** Counts code points, as SQLite's length() does, so that an emoji counts once against a limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns `text` cut to `maxLength` code points, the last of which is an ellipsis if it was cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const keptText = characters.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}
