import { failWith, succeedWith } from '../../result';
import { validateCookbookName } from '../cookbook-name';

describe('validateCookbookName', () => {
  it.each([
    ['surrounding and repeated whitespace', '  Sunday \n lunch ', 'Sunday lunch'],
    ['decomposed accents', 'Pa\u0302te\u0301', 'Pâté'],
    ['80 characters', 'a'.repeat(80), 'a'.repeat(80)],
    ['80 emoji', '🍋'.repeat(80), '🍋'.repeat(80)],
  ])('accepts %s', (_, text, expectedName) => {
    expect(validateCookbookName(text)).toEqual(succeedWith(expectedName));
  });

  it.each([
    ['an empty name', '', 'cookbookNameEmpty'],
    ['only whitespace', ' \u00a0\t', 'cookbookNameEmpty'],
    ['81 characters', 'a'.repeat(81), 'cookbookNameTooLong'],
  ])('refuses %s', (_, text, kind) => {
    expect(validateCookbookName(text)).toEqual(failWith({ kind }));
  });
});
