import { removeUnstorableCharacters } from '../storable-text';

test.each([
  ['a NUL', 'one\0two', 'onetwo'],
  ['a lone high surrogate', 'Lemon \ud83c', 'Lemon '],
  ['a lone low surrogate', '\udf4b Lemon', ' Lemon'],
  ['the lone surrogates around an emoji', '\ud83c🍋\udf4b', '🍋'],
  ['nothing from well-formed text', 'Rösti\t和食\n👩‍🍳', 'Rösti\t和食\n👩‍🍳'],
])('removeUnstorableCharacters removes %s', (_description, text, expected) => {
  expect(removeUnstorableCharacters(text)).toBe(expected);
});
