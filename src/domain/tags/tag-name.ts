import type { TagFailure } from '../failure';
import { failWith, succeedWith, type Result } from '../result';
import { countCharacters } from '../text/character-count';
import { collapseWhitespace, createNameKey } from '../text/normalize-text';
import { removeUnstorableCharacters } from '../text/storable-text';

export const TAG_NAME_MAX_LENGTH = 40;

/** A comma or semicolon, also in the full-width and Arabic forms that other keyboards type. */
export const TAG_SEPARATOR = /[,;，；、،؛]/;

/** Returns the name as it is stored. Every tag name passes through here before it is stored. */
export function validateTagName(text: string): Result<string, TagFailure> {
  const name = collapseWhitespace(removeUnstorableCharacters(text)).normalize('NFC');
  if (name === '') return failWith({ kind: 'tagNameEmpty' });
  if (TAG_SEPARATOR.test(name)) return failWith({ kind: 'tagNameHasSeparator' });
  if (countCharacters(name) > TAG_NAME_MAX_LENGTH) return failWith({ kind: 'tagNameTooLong' });
  return succeedWith(name);
}

/** Splits `text` at each TAG_SEPARATOR and validates the names. Blank parts are skipped. */
export function parseTagNames(text: string): Result<string[], TagFailure> {
  const names: string[] = [];
  for (const part of removeUnstorableCharacters(text).split(TAG_SEPARATOR)) {
    if (part.trim() === '') continue;
    const result = validateTagName(part);
    if (result.status === 'failed') return result;
    names.push(result.value);
  }
  return succeedWith(removeDuplicateTagNames(names));
}

/** Keeps the first spelling of each name. */
export function removeDuplicateTagNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = createNameKey(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}
