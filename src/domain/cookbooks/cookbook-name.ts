import { failWith, succeedWith, type Result } from '../result';
import { countCharacters } from '../text/character-count';
import { collapseWhitespace } from '../text/normalize-text';
import { removeUnstorableCharacters } from '../text/storable-text';
import { COOKBOOK_NAME_MAX_LENGTH } from './cookbook';
import type { CookbookFailure } from './cookbook-failure';

/** Returns the name as it is stored. The repository checks uniqueness. */
export function validateCookbookName(text: string): Result<string, CookbookFailure> {
  const name = collapseWhitespace(removeUnstorableCharacters(text)).normalize('NFC');
  if (name === '') return failWith({ kind: 'cookbookNameEmpty' });
  if (countCharacters(name) > COOKBOOK_NAME_MAX_LENGTH) return failWith({ kind: 'cookbookNameTooLong' });
  return succeedWith(name);
}
