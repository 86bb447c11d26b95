import { createNameKey, createSearchText } from '../text/normalize-text';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the existing names that contain `typedText` and are not chosen yet, prefix matches first. */
export function suggestTagNames(
  existingNames: readonly string[],
  chosenNames: readonly string[],
  typedText: string,
): string[] {
  const chosenKeys = new Set(chosenNames.map(createNameKey));
  const candidates = existingNames.filter((name) => !chosenKeys.has(createNameKey(name)));
  const searchText = createSearchText(typedText.trim());
  const findMatchIndex = (name: string): number => createSearchText(name).indexOf(searchText);
  return [
    ...candidates.filter((name) => findMatchIndex(name) === 0),
    ...candidates.filter((name) => findMatchIndex(name) > 0),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
